// The app's storage on the phone.
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import { fault, FAULTS } from '../system/fault'

const FULL_DISK = /ENOSPC|No space left|ENSCOCOAERRORDOMAIN640|ENSPOSIXERRORDOMAIN28/
const NEARLY_FULL_BYTES = 2 ** 20

// iOS shows Documents in the Files app, so the app's own copies go under Library.
const storageFolder = () => Platform.OS === 'ios' ? `${RNFS.LibraryDirectoryPath}/files` : RNFS.DocumentDirectoryPath

export const absolutePath = path => `${/^temp(\/|$)/.test(path) ? RNFS.CachesDirectoryPath : storageFolder()}/${path}`

export const fileUri = path => `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`

export const fileExists = path => RNFS.exists(absolutePath(path))

export const freeBytes = async () => (await RNFS.getFSInfo()).freeSpace

// For the `catch` of any write. On iOS some failed writes give no reason, so the disk is asked.
export async function rethrowWriteError (error, sizeBytes = 0) {
  const isFull = FULL_DISK.test(`${error.code} ${error.message}`) || await freeBytes() < sizeBytes + NEARLY_FULL_BYTES
  throw isFull ? fault(FAULTS.NO_SPACE, 'Not enough space', error) : error
}

// The two systems word a missing file differently, and differently for each call.
const missing = path => async error => {
  throw await fileExists(path) ? error : fault(FAULTS.MISSING, `${path} is missing`, error)
}

export async function openFile (path) {
  const { size: sizeBytes } = await RNFS.stat(absolutePath(path)).catch(missing(path))
  return {
    sizeBytes,
    async read (offset, length) {
      // Asked for nothing, iOS reads to the end; asked past the end, Android throws.
      const available = Math.min(length, sizeBytes - offset)
      if (available <= 0) return new Uint8Array(0)
      return toByteArray(await RNFS.read(absolutePath(path), available, offset, 'base64').catch(missing(path)))
    }
  }
}

export const makeFolder = path =>
  RNFS.mkdir(absolutePath(path), { NSURLIsExcludedFromBackupKey: true }).catch(rethrowWriteError)

const makeParentFolder = path => makeFolder(path.split('/').slice(0, -1).join('/'))

export async function writeBytes (path, bytes) {
  await makeParentFolder(path)
  await RNFS.writeFile(absolutePath(path), fromByteArray(bytes), 'base64')
    .catch(error => rethrowWriteError(error, bytes.length))
}

export async function removeFile (path) {
  if (await fileExists(path)) await RNFS.unlink(absolutePath(path))
}

// Files only. Replaces what is there, which iOS would refuse to do.
export async function moveFile (from, to) {
  await RNFS.stat(absolutePath(from)).catch(missing(from))
  await makeParentFolder(to)
  await removeFile(to)
  await RNFS.moveFile(absolutePath(from), absolutePath(to)).catch(rethrowWriteError)
}

export const listFolder = async path => await fileExists(path) ? RNFS.readdir(absolutePath(path)) : []
