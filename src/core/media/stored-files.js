import { listFolder, removeFile } from '@platform/files'
import { MEDIA_FOLDER } from './media-file'

const indexPathOf = path => `${path}.index`

// A file that will not go now is a stray at the next launch.
const removeAll = paths => Promise.allSettled(paths.map(path => removeFile(path)))

export const removeMedia = paths => removeAll([...paths, ...paths.map(indexPathOf)])

export const listMedia = async () => (await listFolder(MEDIA_FOLDER)).map(name => `${MEDIA_FOLDER}/${name}`)

export function removeStrays (storedPaths, wantedPaths) {
  const wanted = new Set([...wantedPaths, ...wantedPaths.map(indexPathOf)])
  return removeAll(storedPaths.filter(path => !wanted.has(path)))
}
