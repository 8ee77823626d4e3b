import { fileHandle } from './files'

// An address from which a video view can play a stored file, and the function that gives it up.
export async function openMediaUri (path) {
  const uri = URL.createObjectURL(await (await fileHandle(path)).getFile())
  return { uri, release: () => URL.revokeObjectURL(uri) }
}
