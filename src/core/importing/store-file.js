import { mediaPathFor, removeMedia } from '@core/media'
import { newId, nowIso } from '@core/utils'
import { MAX_FILE_BYTES } from '@engine/reader/limits'
import { fault, FAULTS } from '@platform/system/fault'
import { freeBytes, openFile } from '@platform/storage/files'
import { copyIntoStorage } from '@platform/storage/import'

const GIB = 2 ** 30

export function failureText (error, name) {
  if (error.code === FAULTS.NO_SPACE) return 'Not enough space'
  if (error.code === FAULTS.TOO_LARGE) return `Can't play ${name}: it is too large (the limit is ${Math.round(MAX_FILE_BYTES / GIB)} GB)`
  return `Can't play ${name}`
}

// Copies a picked file or a sample into storage, and gives its MediaFile fields. A failure leaves no file.
export async function storeFile (engine, source, onProgress = () => {}) {
  const id = newId()
  const localPath = mediaPathFor(id, source.name)
  if (source.sizeBytes > MAX_FILE_BYTES) throw fault(FAULTS.TOO_LARGE, `${source.name} is too large`)
  if (source.sizeBytes > await freeBytes()) throw fault(FAULTS.NO_SPACE, 'Not enough space')

  try {
    await copyIntoStorage(source, localPath, onProgress)
    const { kind, durationMs, channels } = await engine.probe(localPath)
    const { sizeBytes } = await openFile(localPath)
    return { id, localPath, originalName: source.name, kind, durationMs, channels, sizeBytes, importedAt: nowIso() }
  } catch (error) {
    await removeMedia([localPath])
    throw error
  }
}
