// react-native-zip-archive as its Java and Objective-C sources read, writing through the react-native-fs double, so
// that a full or failing disk reaches it. It shows that the app copes with these answers, not that a phone gives them.
const fs = require('fs')
const path = require('path')
const { listZip, packZip } = require('../support/zip-bytes')
const RNFS = require('./react-native-fs')

const listeners = new Set()
let isCancelled = false

const zipError = (code, message) => Object.assign(new Error(message), { code })
const write = (file, bytes) => RNFS.writeFile(file, bytes.toString('base64'), 'base64')

const operation = (fallbackCode, work) => async (...args) => {
  isCancelled = false
  try {
    return await work(...args)
  } catch (error) {
    throw error.code?.startsWith('ERR_') ? error : zipError(fallbackCode, error.message)
  }
}

// Progress and cancelling both go a file at a time.
async function eachWithProgress (items, handle) {
  for (const [index, item] of items.entries()) {
    if (isCancelled) throw zipError('ERR_CANCELLED', 'Operation cancelled')
    await handle(item)
    listeners.forEach(listener => listener({ progress: (index + 1) / items.length, filePath: '' }))
  }
}

// A listed folder gives its contents, and a listed file its bare name.
function namesUnder (source) {
  if (fs.statSync(source).isFile()) return [{ name: path.basename(source), file: source }]
  return fs.readdirSync(source, { recursive: true }).map(name => ({ name, file: path.join(source, name) }))
}

// As on Android: folders have entries, and level 0 is deflate without compression.
async function zip (sources, target, level) {
  const entries = []
  await eachWithProgress(sources.flatMap(namesUnder), ({ name, file }) =>
    entries.push(fs.statSync(file).isFile() ? { name, bytes: fs.readFileSync(file), level } : { name: `${name}/` }))
  await write(target, packZip(entries))
  return target
}

async function unzip (source, target, wanted) {
  const isWanted = ({ name }) => wanted.some(path => name === path || name.startsWith(`${path}/`))
  const entries = listZip(fs.readFileSync(source)).filter(isWanted)
  if (!entries.length) throw zipError('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive')
  await eachWithProgress(entries, async ({ name, read }) => {
    const file = path.join(target, name)
    if (!file.startsWith(`${target}/`)) throw zipError('ERR_UNSAFE_PATH', `Found Zip Path Traversal Vulnerability with ${name}`)
    await RNFS.mkdir(path.dirname(file))
    await write(file, read())
  })
  return target
}

const listContents = source => listZip(fs.readFileSync(source)).map(({ name, sizeBytes, packedBytes, isEncrypted }) =>
  ({ path: name, size: sizeBytes, compressedSize: packedBytes, isDirectory: name.endsWith('/'), isEncrypted }))

module.exports = {
  NO_COMPRESSION: 0,
  zip: operation('ERR_ZIP', zip),
  unzip: operation('ERR_UNZIP', unzip),
  listContents: operation('ERR_UNZIP', listContents),
  async cancel () { isCancelled = true },
  subscribe (listener) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  }
}
