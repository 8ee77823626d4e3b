import { absolutePath, makeFolder, openFile, rethrowWriteError } from './files'

const PROGRESS_INTERVAL_MS = 200

// Copies a source from the picker or the samples to `path`. After a failure the caller removes what is there.
// The system's copy cannot be stopped and reports no progress, so the growing file is measured.
export async function copyIntoStorage (source, path, { onProgress }) {
  await makeFolder(path.slice(0, path.lastIndexOf('/')))
  const measure = () =>
    openFile(path).then(({ sizeBytes }) => onProgress(Math.min(1, sizeBytes / source.sizeBytes)), () => {})
  const timer = source.sizeBytes && setInterval(measure, PROGRESS_INTERVAL_MS)
  try {
    await source.copyTo(absolutePath(path)).catch(rethrowWriteError)
  } finally {
    clearInterval(timer)
  }
}
