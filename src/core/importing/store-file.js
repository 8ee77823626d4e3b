import { mediaPathFor, removeMedia } from '@core/media'
import { requireSpace } from '@core/transfer'
import { newId, nowIso } from '@core/utils'
import { checkFileSize } from '@engine/reader/limits'
import { READER_VERSION } from '@engine/reader/version'
import { openFile } from '@platform/storage/files'
import { copyIntoStorage } from '@platform/storage/import'
import { stopIfCancelled } from '@platform/system/fault'

// Copies a picked file or a sample into storage, and gives its MediaFile fields. A failure leaves no file.
export async function storeFile (engine, source, { signal, onProgress = () => {} } = {}) {
  const id = newId()
  const localPath = mediaPathFor(id, source.name)
  checkFileSize(source.sizeBytes)
  await requireSpace(source.sizeBytes)

  try {
    await copyIntoStorage(source, localPath, { signal, onProgress })
    stopIfCancelled(signal)
    const { kind, durationMs, channels } = await engine.probe(localPath)
    const { sizeBytes } = await openFile(localPath)
    stopIfCancelled(signal)
    const measured = { kind, durationMs, channels, readerVersion: READER_VERSION }
    return { id, localPath, originalName: source.name, sizeBytes, importedAt: nowIso(), ...measured }
  } catch (error) {
    await removeMedia([localPath])
    throw error
  }
}
