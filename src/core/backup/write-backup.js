import { requireSpace } from '@core/transfer'
import { nowIso } from '@core/utils'
import { FAULTS } from '@platform/system/fault'
import { openFile } from '@platform/storage/files'
import { writeZip } from '@platform/storage/zip'
import { checkLimits, MANIFEST_NAME, totalBytes } from './format'

// The disk is asked, not the store: a file may have gone, or been cut short, since it was last played.
const sizeOnDisk = path => openFile(path).then(({ sizeBytes }) => sizeBytes, error => {
  if (error.code === FAULTS.MISSING) return null
  throw error
})

// Writes the stored document and its media to a zip at `path`. Resolves with how many files were missing.
export async function writeBackup (stored, path, task) {
  const { sleepTimer, settings: { lastPickerFolder, ...settings }, ...document } = stored
  const sizes = await Promise.all(document.mediaFiles.map(({ localPath }) => sizeOnDisk(localPath)))
  const mediaFiles = document.mediaFiles.map((file, index) => ({ ...file, sizeBytes: sizes[index] ?? file.sizeBytes }))
  const missingFileIds = mediaFiles.filter((file, index) => sizes[index] === null).map(({ id }) => id)
  const files = mediaFiles
    .filter((file, index) => sizes[index] !== null)
    .map(({ localPath, sizeBytes }) => ({ name: localPath, path: localPath, sizeBytes }))

  const text = JSON.stringify({ ...document, mediaFiles, settings, missingFileIds, createdAt: nowIso() })
  const manifestBytes = new TextEncoder().encode(text).length
  const sizeBytes = totalBytes(files) + manifestBytes
  checkLimits({ sizeBytes, manifestBytes, fileCount: mediaFiles.length })
  await requireSpace(sizeBytes)
  await writeZip(path, { texts: [{ name: MANIFEST_NAME, text }], files }, task)
  return missingFileIds.length
}
