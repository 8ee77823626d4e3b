import { fileHandle, rethrowWriteError } from './files'

// Streams a source from the picker or the samples to `path`. After a failure the caller removes what is there.
export async function copyIntoStorage (source, path, { signal, onProgress }) {
  const blob = await source.open()
  const handle = await fileHandle(path, { create: true })
  let copiedBytes = 0
  const counter = new TransformStream({
    transform (chunk, controller) {
      copiedBytes += chunk.length
      onProgress(copiedBytes / blob.size)
      controller.enqueue(chunk)
    }
  })
  await handle.createWritable()
    .then(writable => blob.stream().pipeThrough(counter).pipeTo(writable, { signal }))
    .catch(rethrowWriteError)
}
