// An m4a file in the browser's storage, written as the sound arrives.
import { fileHandle, removeFile, rethrowWriteError } from '../storage/files'

export async function openAacEncoder (path) {
  // A megabyte of WebAssembly that only an export needs.
  const { startM4a } = await import('./m4a-stream')
  let m4a

  async function discard () {
    await m4a?.cancel()
    await removeFile(path)
  }

  try {
    const file = await fileHandle(path, { create: true })
    m4a = await startM4a(await file.createWritable())
  } catch (error) {
    await discard()
    rethrowWriteError(error)
  }

  return {
    append: (left, right) => m4a.append(left, right).catch(rethrowWriteError),
    finish: () => m4a.finish().catch(rethrowWriteError),
    discard
  }
}
