// Zip files in the browser, streamed to and from storage. After a failure the caller removes what was written.
import { fault, FAULTS } from '../system/fault'
import { fileHandle, rethrowWriteError } from './files'

const loadLibrary = () =>
  import(/* webpackExports: ["BlobReader", "TextWriter", "ZipReader", "ZipWriter"] */ '@zip.js/zip.js')

function unreadable (error) {
  throw error.name === 'QuotaExceededError' ? error : fault(FAULTS.UNSUPPORTED, 'The zip cannot be read', error)
}

// The file stays locked, and cannot be removed, until its stream is closed or aborted.
async function writeTo (path, fill) {
  const file = await (await fileHandle(path, { create: true })).createWritable()
  try {
    await fill(new WritableStream({ write: bytes => file.write(bytes) }))
    await file.close()
  } catch (error) {
    await file.abort()
    throw error
  }
}

// Runs `copy(file, options)` for one file after another, and reports progress by bytes.
async function copyEach (files, { signal, onProgress }, copy) {
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  let doneBytes = 0
  for (const file of files) {
    const onprogress = (done, total) => onProgress((doneBytes + file.sizeBytes * done / total) / totalBytes)
    await copy(file, { signal, onprogress })
    doneBytes += file.sizeBytes
  }
}

// `texts` are { name, text } and `files` { name, path, sizeBytes }. Nothing is compressed: sound hardly shrinks.
export async function writeZip (path, { texts, files }, task) {
  const { BlobReader, ZipWriter } = await loadLibrary()
  await writeTo(path, async stream => {
    const zip = new ZipWriter(stream, { level: 0 })
    for (const { name, text } of texts) await zip.add(name, new BlobReader(new Blob([text])))
    await copyEach(files, task, async (file, options) =>
      zip.add(file.name, new BlobReader(await (await fileHandle(file.path)).getFile()), options))
    await zip.close()
  }).catch(rethrowWriteError)
}

// Opens a source from the picker. Whatever cannot be read, or fails its checksum, is UNSUPPORTED.
export async function openZip (source) {
  const { BlobReader, TextWriter, ZipReader } = await loadLibrary()
  const zip = new ZipReader(new BlobReader(await source.open()), { checkCrc32: true })
  const entries = await zip.getEntries().catch(unreadable)
  const byName = new Map(entries.map(entry => [entry.filename, entry]))

  return {
    sizeBytes: source.sizeBytes,
    entries: entries.map(entry =>
      ({ name: entry.filename, sizeBytes: entry.uncompressedSize, isEncrypted: entry.encrypted })),
    readText: name => byName.get(name).getData(new TextWriter()).catch(unreadable),
    // `files` are { name, path, sizeBytes }.
    extract: (files, task) => copyEach(files, task, ({ name, path }, options) =>
      writeTo(path, stream => byName.get(name).getData(stream, options).catch(unreadable))).catch(rethrowWriteError),
    close: () => zip.close()
  }
}
