// The storage, for tests that run it through scripts/host.
import { openFile, writeBytes } from '@platform/storage/files'

export { fileExists, listFolder, makeFolder, moveFile, removeFile } from '@platform/storage/files'

export const write = (path, bytes) => writeBytes(path, Uint8Array.from(bytes))

export const read = async (path, offset = 0, length = 100) => [...await (await openFile(path)).read(offset, length)]
