// The app's storage in the browser: the origin's private file system.
import { fault, FAULTS } from '../system/fault'

const namesIn = path => path.split('/').filter(Boolean)
const isAbsent = error => ['NotFoundError', 'TypeMismatchError'].includes(error.name)

const ifAbsent = recover => error => {
  if (isAbsent(error)) return recover(error)
  throw error
}

const missing = path => ifAbsent(error => { throw fault(FAULTS.MISSING, `${path} is missing`, error) })

// For the `catch` of any write.
export function rethrowWriteError (error) {
  throw error.name === 'QuotaExceededError' ? fault(FAULTS.NO_SPACE, 'Not enough space', error) : error
}

async function folderHandle (names, options) {
  let folder = await navigator.storage.getDirectory()
  for (const name of names) folder = await folder.getDirectoryHandle(name, options)
  return folder
}

async function locate (path, options) {
  const names = namesIn(path)
  const name = names.pop()
  return { folder: await folderHandle(names, options), name }
}

export const fileHandle = (path, options) => locate(path, options)
  .then(({ folder, name }) => folder.getFileHandle(name, options))
  .catch(missing(path))
  .catch(rethrowWriteError)

export async function openFile (path) {
  const file = await (await fileHandle(path)).getFile()
  return {
    sizeBytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer().catch(missing(path)))
  }
}

// True of a folder too, as on the phone.
export const fileExists = path => locate(path)
  .then(({ folder, name }) => folder.getFileHandle(name))
  .then(() => true, ifAbsent(error => error.name === 'TypeMismatchError'))

export async function writeBytes (path, bytes) {
  const handle = await fileHandle(path, { create: true })
  await handle.createWritable()
    .then(writable => new Blob([bytes]).stream().pipeTo(writable))
    .catch(rethrowWriteError)
}

// Files only. Replaces what is there.
export async function moveFile (from, to) {
  const handle = await fileHandle(from)
  await locate(to, { create: true }).then(({ folder, name }) => handle.move(folder, name)).catch(rethrowWriteError)
}

export const removeFile = path => locate(path)
  .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
  .catch(ifAbsent(() => {}))

export async function makeFolder (path) {
  await folderHandle(namesIn(path), { create: true }).catch(rethrowWriteError)
}

export const listFolder = path => folderHandle(namesIn(path))
  .then(folder => Array.fromAsync(folder.keys()), ifAbsent(() => []))

export async function freeBytes () {
  const { quota, usage } = await navigator.storage.estimate()
  return quota - usage
}
