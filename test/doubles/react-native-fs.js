// react-native-fs on Node's file system, as strict as the stricter of iOS and Android at each call.
// The phone lives in $PHONE_DEVICE_FOLDER, or in a fresh temporary folder. Tests steer it through `device`.
const fs = require('fs')
const os = require('os')
const path = require('path')

const ASSETS_FOLDER = path.resolve(__dirname, '../../assets/samples')
const ROOMY_DISK_BYTES = 64 * 2 ** 30
const ENCODINGS = { utf8: 'utf8', ascii: 'latin1', base64: 'base64' }

let deviceFolder = process.env.PHONE_DEVICE_FOLDER
let capacityBytes = null
let plannedFailure = null

function onDevice (name) {
  deviceFolder ??= fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-device-'))
  const folder = path.join(deviceFolder, name)
  fs.mkdirSync(folder, { recursive: true })
  return folder
}

const local = location => location.replace(/^file:\/\//, '')
const encodingOf = (options = 'utf8') => ENCODINGS[options.encoding ?? options]

function sizeOf (location) {
  const stats = fs.lstatSync(location)
  if (!stats.isDirectory()) return stats.size
  return fs.readdirSync(location).reduce((sum, name) => sum + sizeOf(path.join(location, name)), 0)
}

const freeBytes = () => capacityBytes === null ? ROOMY_DISK_BYTES : Math.max(0, capacityBytes - sizeOf(onDevice('')))

// Like a real disk, a full one keeps the part that fitted.
function store (location, bytes, flag) {
  const room = freeBytes()
  fs.writeFileSync(local(location), bytes.subarray(0, room), { flag })
  if (bytes.length > room) throw new Error('write failed: ENOSPC (No space left on device)')
}

function refuseToReplace (location) {
  if (fs.existsSync(local(location))) throw new Error(`${location} already exists`)
}

function describe (location) {
  const stats = fs.statSync(location)
  const { size, ctime, mtime } = stats
  return { path: location, size, ctime, mtime, isFile: () => stats.isFile(), isDirectory: () => stats.isDirectory() }
}

const changing = change => async (...args) => {
  if (plannedFailure && plannedFailure.skip-- <= 0) {
    const { error, lasting } = plannedFailure
    if (!lasting) plannedFailure = null
    throw error
  }
  change(...args)
}

const device = {
  get folder () { return onDevice('') },
  // Each call that has changed the disk since the last reset, as [name, path].
  changes: [],
  setFreeBytes (bytes) { capacityBytes = sizeOf(onDevice('')) + bytes },
  // Lets `skip` changes to the disk through and fails the next: with `lasting`, all later ones too, as if the app had stopped.
  failWrite ({ skip = 0, lasting = false, error = new Error('write failed: EIO (I/O error)') } = {}) {
    plannedFailure = { skip, lasting, error }
  },
  mend () { capacityBytes = plannedFailure = null },
  // As an update does on iOS.
  moveTo (folder) {
    fs.renameSync(onDevice(''), folder)
    deviceFolder = folder
  },
  reset () {
    device.mend()
    device.changes.length = 0
    fs.rmSync(onDevice(''), { recursive: true })
  }
}

const CHANGES = {
  mkdir: folder => fs.mkdirSync(local(folder), { recursive: true }),
  unlink: location => fs.rmSync(local(location), { recursive: true }),
  writeFile: (file, text, options) => store(file, Buffer.from(text, encodingOf(options)), 'w'),
  appendFile: (file, text, options) => store(file, Buffer.from(text, encodingOf(options)), 'a'),
  copyFileAssets: (asset, to) => store(to, fs.readFileSync(path.join(ASSETS_FOLDER, asset)), 'w'),
  copyFile (from, to) {
    refuseToReplace(to)
    store(to, fs.readFileSync(local(from)), 'w')
  },
  moveFile (from, to) {
    refuseToReplace(to)
    fs.renameSync(local(from), local(to))
  }
}

module.exports = {
  device,
  MainBundlePath: ASSETS_FOLDER,
  get LibraryDirectoryPath () { return onDevice('') },
  get DocumentDirectoryPath () { return onDevice('files') },
  get CachesDirectoryPath () { return onDevice('cache') },
  get TemporaryDirectoryPath () { return onDevice('cache') },

  ...Object.fromEntries(Object.entries(CHANGES).map(([name, change]) => [name, changing((...args) => {
    change(...args)
    device.changes.push([name, args[0]])
  })])),

  exists: async location => fs.existsSync(local(location)),
  existsAssets: async asset => fs.existsSync(path.join(ASSETS_FOLDER, asset)),
  stat: async location => describe(local(location)),
  readdir: async folder => fs.readdirSync(local(folder)),
  readDir: async folder => fs.readdirSync(local(folder)).map(name => ({ name, ...describe(path.join(local(folder), name)) })),
  readFile: async (file, options) => fs.readFileSync(local(file)).toString(encodingOf(options)),
  getFSInfo: async () => ({ totalSpace: capacityBytes ?? ROOMY_DISK_BYTES, freeSpace: freeBytes() }),

  async read (file, length, position, options) {
    const descriptor = fs.openSync(local(file))
    try {
      const bytes = Buffer.allocUnsafe(length)
      const count = fs.readSync(descriptor, bytes, 0, length, position)
      if (!count) throw new Error('Nothing to read at that position')
      return bytes.toString(encodingOf(options), 0, count)
    } finally {
      fs.closeSync(descriptor)
    }
  }
}
