// Zip files on the phone: the same calls as zip.js. The library works on whole folders, so files pass through one.
import RNFS from 'react-native-fs'
import { cancel, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive'
import { fault, FAULTS, stopIfCancelled } from '../system/fault'
import { absolutePath, makeFolder, moveFile, openFile, removeFile, rethrowWriteError } from './files'
import { copyIntoStorage } from './import'

const WORK_FOLDER = 'temp/zip'
const ARCHIVE = `${WORK_FOLDER}/archive.zip`
const CONTENTS = `${WORK_FOLDER}/contents`

const staged = name => `${CONTENTS}/${name}`
const makeParentFolder = path => makeFolder(path.slice(0, path.lastIndexOf('/')))

// A failure is ignored, since the next zip and the next launch clear the folder too.
const tidy = () => removeFile(WORK_FOLDER).catch(() => {})

// The library's errors do not tell a damaged zip from a full disk.
const unreadable = error => rethrowWriteError(fault(FAULTS.UNSUPPORTED, error.message, error))

// Given the signal itself, the library would reject while it was still writing.
async function watched ({ signal, onProgress }, work) {
  stopIfCancelled(signal)
  const subscription = subscribe(({ progress }) => onProgress(progress))
  signal.addEventListener('abort', cancel)
  try {
    await work()
  } finally {
    signal.removeEventListener('abort', cancel)
    subscription.remove()
  }
}

// On iOS a copy shares the original's blocks. On Android it takes room until the zip is written.
async function stage ({ texts, files }, signal) {
  await makeFolder(CONTENTS)
  for (const { name, text } of texts) await RNFS.writeFile(absolutePath(staged(name)), text, 'utf8')
  for (const { name, path } of files) {
    stopIfCancelled(signal)
    await makeParentFolder(staged(name))
    await RNFS.copyFile(absolutePath(path), absolutePath(staged(name)))
  }
}

// A zip is read back before it is trusted, since iOS does not report every failed write.
async function confirmHolds (path, files) {
  const sizes = new Map((await listContents(absolutePath(path))).map(entry => [entry.path, entry.size]))
  if (files.some(({ name, sizeBytes }) => sizes.get(name) !== sizeBytes)) throw new Error('The zip is incomplete')
}

export async function writeZip (path, contents, task) {
  try {
    await removeFile(WORK_FOLDER)
    await stage(contents, task.signal)
    await makeParentFolder(path)
    // As a list, the only form that iOS can cancel.
    await watched(task, () => zip([absolutePath(CONTENTS)], absolutePath(path), NO_COMPRESSION))
    await confirmHolds(path, contents.files)
  } catch (error) {
    await rethrowWriteError(error)
  } finally {
    await tidy()
  }
}

const unpack = names => unzip(absolutePath(ARCHIVE), absolutePath(CONTENTS), names).catch(unreadable)

async function readText (name) {
  await unpack([name])
  return RNFS.readFile(absolutePath(staged(name)), 'utf8').catch(unreadable)
}

async function extract (files, task) {
  // The library refuses an empty list.
  if (files.length) await watched(task, () => unpack(files.map(({ name }) => name)))
  for (const { name, path, sizeBytes } of files) {
    // It skips links, and checks the checksum but not the size.
    const unpacked = await openFile(staged(name)).catch(unreadable)
    if (unpacked.sizeBytes !== sizeBytes) throw fault(FAULTS.UNSUPPORTED, `${name} is not its stated size`)
    await moveFile(staged(name), path)
  }
}

export async function openZip (source, task) {
  try {
    await removeFile(WORK_FOLDER)
    // Android's picker gives an address that the library cannot open.
    await copyIntoStorage(source, ARCHIVE, task)
    const listed = await listContents(absolutePath(ARCHIVE)).catch(unreadable)
    const entries = listed.map(({ path, size, isEncrypted }) => ({ name: path, sizeBytes: size, isEncrypted }))
    const { sizeBytes } = await openFile(ARCHIVE)
    return { sizeBytes, entries, readText, extract, close: tidy }
  } catch (error) {
    await tidy()
    throw error
  }
}
