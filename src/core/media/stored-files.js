import { listFolder, removeFile } from '@platform/storage/files'
import { MEDIA_FOLDER } from './media-file'

const indexPathOf = path => `${path}.index`

// A file that will not go now is an orphan at the next launch.
const removeAll = paths => Promise.allSettled(paths.map(path => removeFile(path)))

export const removeMedia = paths => removeAll([...paths, ...paths.map(indexPathOf)])

export const listMedia = async () => (await listFolder(MEDIA_FOLDER)).map(name => `${MEDIA_FOLDER}/${name}`)

export function removeOrphans (storedPaths, wantedPaths) {
  const wanted = new Set([...wantedPaths, ...wantedPaths.map(indexPathOf)])
  return removeAll(storedPaths.filter(path => !wanted.has(path)))
}
