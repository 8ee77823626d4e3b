import { fileUri } from './files'

// iOS takes the container from the file's ending, which is why a stored video keeps it.
export const openMediaUri = async path => ({ uri: fileUri(path), release () {} })
