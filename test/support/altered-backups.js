// What can happen to a backup between being made and being restored. Each takes a good zip's bytes and gives another's.
const { listZip, packZip, unpackZip } = require('./zip-bytes')

const MIB = 2 ** 20
const DAMAGED = "Can't restore: the file is damaged, or is not a backup"
const INCOMPLETE = /^Can't restore: .+ is missing from the backup, or damaged$/

const isManifest = ({ name }) => name === 'manifest.json'
const text = (name, content) => ({ name, bytes: Buffer.from(content) })
const manifestOf = zip => JSON.parse(unpackZip(zip).find(isManifest).bytes)

const repacked = change => zip => packZip(change(unpackZip(zip)))
const withEntries = (...extras) => repacked(entries => [...entries, ...extras])
const withManifestEntry = changes => repacked(entries => entries.map(entry => isManifest(entry) ? { ...entry, ...changes } : entry))
const withManifest = change => zip => withManifestEntry({ bytes: Buffer.from(JSON.stringify(change(manifestOf(zip)))) })(zip)

// The last, so that the others have been unpacked by the time it is met.
const withLastSound = change => zip => {
  const { localPath } = manifestOf(zip).mediaFiles.at(-1)
  return repacked(entries => entries.flatMap(entry => entry.name === localPath ? change(entry) : entry))(zip)
}

function withBitFlipped (zip) {
  const stored = packZip(unpackZip(zip))
  const sound = listZip(stored).findLast(({ name }) => name.startsWith('media/')).read()
  sound[sound.length >> 1] ^= 1
  return stored
}

const REFUSED = [
  ['an empty file', () => Buffer.alloc(0), DAMAGED],
  ['a file that is no zip', () => Buffer.from('Dear diary, '.repeat(100)), DAMAGED],
  ['a zip cut off half way', zip => zip.subarray(0, zip.length >> 1), DAMAGED],
  ['a sound with one bit changed', withBitFlipped, DAMAGED],
  ['a manifest that fails its checksum', withManifestEntry({ crc: 1 }), DAMAGED],
  ['a manifest that is no JSON', withManifestEntry({ bytes: Buffer.from('{"schemaVersion":1,') }), DAMAGED],
  ['a manifest with no version', withManifest(({ schemaVersion, ...rest }) => rest), DAMAGED],
  ['a track with no scene', withManifest(manifest => ({ ...manifest, scenes: [] })), DAMAGED],
  ['a sound whose path leaves the folder', withManifest(manifest =>
    ({ ...manifest, mediaFiles: manifest.mediaFiles.map(file => ({ ...file, localPath: `../${file.id}` })) })), DAMAGED],
  ['an entry named ../x', withEntries(text('../x', 'x')), DAMAGED],
  ['an entry named media\\..\\..\\x', withEntries(text('media\\..\\..\\x', 'x')), DAMAGED],
  ['an entry named /x', withEntries(text('/x', 'x')), DAMAGED],
  ['two entries of one name', withLastSound(entry => [entry, entry]), DAMAGED],
  ['a sound that unpacks to more than it says', withLastSound(entry =>
    ({ ...entry, sizeBytes: entry.bytes.length, bytes: Buffer.alloc(8 * MIB), level: 9 })), DAMAGED],
  ['a missing media entry', withLastSound(() => []), INCOMPLETE],
  ['a sound of another size', withLastSound(entry => ({ ...entry, bytes: entry.bytes.subarray(1) })), INCOMPLETE],
  ['an unknown version', withManifest(() => ({ schemaVersion: 2, pads: [] })),
    "Can't restore: the backup is in format 2, which this version of the app does not know"],
  ['some other zip', () => packZip([text('holiday/photo.jpg', 'x')]), "Can't restore: this zip is not a backup"],
  ['a zip with a password', withManifestEntry({ isEncrypted: true }), "Can't restore: this zip is locked with a password"],
  ['a zip bomb', withEntries({ ...text('media/bomb', 'x'), level: 9, sizeBytes: 4000 * MIB }),
    "Can't restore: this zip unpacks to far more than a backup would"],
  ['more than 256 GB', withEntries(...Array.from({ length: 70 }, (_, index) => ({ ...text(`media/big${index}`, 'x'), level: 9, sizeBytes: 4000 * MIB }))),
    "Can't restore: the limit is 256 GB"],
  ['a manifest of more than 16 MB', withManifestEntry({ bytes: Buffer.alloc(17 * MIB, ' '), level: 9 }),
    "Can't restore: the limit is 16 MB of scenes and settings"]
]

const inFolder = folder => entries => entries.map(entry => ({ ...entry, name: `${folder}/${entry.name}`, level: 6 }))

const ACCEPTED = [
  ['repacked by the Finder in one folder', repacked(entries => [
    { name: 'My backup 雨/' },
    text('My backup 雨/.DS_Store', 'Bud1'),
    text('My backup 雨/media/.DS_Store', 'Bud1'),
    ...inFolder('My backup 雨')(entries),
    ...entries.map(({ name }) => text(`__MACOSX/My backup 雨/${name.replace(/[^/]*$/, '._$&')}`, 'attributes'))
  ])],
  ['repacked in another order, with a note', repacked(entries => [text('read me.txt', 'Keep this'), ...entries.reverse()])]
]

module.exports = { ACCEPTED, manifestOf, REFUSED }
