// Checks all that can be checked of a backup without unpacking its media.
import * as v from 'valibot'
import { mediaPathFor } from '@core/media'
import { parseDocument } from '@core/persistence'
import { newId } from '@core/utils'
import { fault, FAULTS } from '@platform/system/fault'
import { checkLimits, MANIFEST_NAME, totalBytes } from './format'

// Sound hardly shrinks, so a zip that swells more than this is a bomb. A small one may well be a silent WAV, repacked.
const MAX_SWELLING = 100
const HARMLESS_BYTES = 256 * 2 ** 20

const LEAVES_FOLDER = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)/i

const extrasSchema = v.object({
  createdAt: v.fallback(v.pipe(v.string(), v.isoTimestamp()), null),
  missingFileIds: v.fallback(v.array(v.string()), [])
})

const refusal = (reason, details) =>
  Object.assign(fault(FAULTS.UNSUPPORTED, `The backup is refused: ${reason}`), { reason, ...details })

function checkEntries ({ entries, sizeBytes: zipBytes }) {
  const sizeBytes = totalBytes(entries)
  checkLimits({ sizeBytes })
  if (sizeBytes > Math.max(HARMLESS_BYTES, zipBytes * MAX_SWELLING)) throw refusal('bomb')
  if (entries.some(({ name }) => LEAVES_FOLDER.test(name))) throw refusal('damaged')
  // Readers differ in which of two entries of one name they take.
  if (new Set(entries.map(({ name }) => name)).size < entries.length) throw refusal('damaged')
}

// At the top, or in the one folder that a file manager has put round everything.
function findManifest (entries) {
  const inFolders = entries.filter(({ name }) => name.slice(name.indexOf('/') + 1) === MANIFEST_NAME)
  const manifest = inFolders.find(({ name }) => name === MANIFEST_NAME) ?? (inFolders.length === 1 && inFolders[0])
  if (!manifest) throw refusal('foreign')
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw refusal('locked')
  checkLimits({ manifestBytes: manifest.sizeBytes })
  return manifest
}

function parseManifest (text) {
  try {
    const data = JSON.parse(text)
    return { document: parseDocument(data), ...v.parse(extrasSchema, data) }
  } catch ({ unknownVersion }) {
    throw unknownVersion === undefined ? refusal('damaged') : refusal('version', { unknownVersion })
  }
}

// Gives the `document` to swap in, the `files` to extract first, the `missingPaths` and a `summary` for the question.
// Every file gets a new path, so that nothing which the old data uses is touched before the swap.
export async function planRestore (zip) {
  checkEntries(zip)
  const manifest = findManifest(zip.entries)
  const topFolder = manifest.name.slice(0, -MANIFEST_NAME.length)
  const { document, createdAt, missingFileIds } = parseManifest(await zip.readText(manifest.name))
  checkLimits({ fileCount: document.mediaFiles.length })

  const sizes = new Map(zip.entries.map(({ name, sizeBytes }) => [name, sizeBytes]))
  const missingIds = new Set(missingFileIds)
  const files = []
  const missingPaths = []
  const mediaFiles = document.mediaFiles.map(file => {
    const name = topFolder + file.localPath
    const path = mediaPathFor(newId(), file.localPath)
    if (missingIds.has(file.id)) missingPaths.push(path)
    else if (sizes.get(name) === file.sizeBytes) files.push({ name, path, sizeBytes: file.sizeBytes })
    else throw refusal('incomplete', { fileName: file.originalName })
    return { ...file, localPath: path }
  })

  const sceneCount = document.scenes.length
  const summary = { createdAt, sceneCount, fileCount: files.length, missingCount: missingPaths.length }
  return { document: { ...document, mediaFiles }, files, missingPaths, summary }
}
