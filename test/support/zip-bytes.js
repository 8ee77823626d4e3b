// A plain zip writer and reader for tests, apart from both libraries that the app uses. No zip64.
const crypto = require('crypto')
const zlib = require('zlib')

const STORED = 0
const DEFLATED = 8
const UTF8_NAME = 0x800
const ENCRYPTED = 1
const END_BYTES = 22

// Little-endian, from [byte count, value] pairs.
const fields = (...pairs) => Buffer.concat(pairs.map(([count, value]) => {
  const bytes = Buffer.alloc(count)
  bytes.writeUIntLE(value, 0, count)
  return bytes
}))

// `entries` are { name, bytes }, deflated if they have a `level`. `sizeBytes`, `crc` and `isEncrypted` forge the headers.
function packZip (entries) {
  const bodies = []
  const records = []
  let offset = 0
  for (const { name, bytes = Buffer.alloc(0), level, sizeBytes = bytes.length, crc = zlib.crc32(bytes), isEncrypted } of entries) {
    const nameBytes = Buffer.from(name)
    const data = level === undefined ? bytes : zlib.deflateRawSync(bytes, { level })
    const header = fields(
      [2, 20], [2, UTF8_NAME | (isEncrypted ? ENCRYPTED : 0)], [2, level === undefined ? STORED : DEFLATED], [2, 0], [2, 33],
      [4, crc], [4, data.length], [4, sizeBytes], [2, nameBytes.length], [2, 0]
    )
    bodies.push(fields([4, 0x04034b50]), header, nameBytes, data)
    records.push(fields([4, 0x02014b50], [2, 20]), header, fields([6, 0], [4, 0], [4, offset]), nameBytes)
    offset += 4 + header.length + nameBytes.length + data.length
  }
  const directory = Buffer.concat(records)
  const end = fields([4, 0x06054b50], [4, 0], [2, entries.length], [2, entries.length], [4, directory.length], [4, offset], [2, 0])
  return Buffer.concat([...bodies, directory, end])
}

// Gives { name, sizeBytes, packedBytes, isEncrypted, read() } for each entry. `read` checks the checksum, not the size.
function listZip (zip) {
  const end = zip.length - END_BYTES
  if (end < 0 || zip.readUInt32LE(end) !== 0x06054b50) throw new Error('Zip headers not found')
  let next = zip.readUInt32LE(end + 16)
  return Array.from({ length: zip.readUInt16LE(end + 10) }, () => {
    const record = zip.subarray(next)
    const nameLength = record.readUInt16LE(28)
    const packedBytes = record.readUInt32LE(20)
    next += 46 + nameLength + record.readUInt16LE(30) + record.readUInt16LE(32)

    function read () {
      const body = zip.subarray(record.readUInt32LE(42))
      const data = body.subarray(30 + body.readUInt16LE(26) + body.readUInt16LE(28)).subarray(0, packedBytes)
      const bytes = record.readUInt16LE(10) === DEFLATED ? zlib.inflateRawSync(data) : data
      if (zlib.crc32(bytes) !== record.readUInt32LE(16)) throw new Error('Checksum mismatch')
      return bytes
    }
    const name = record.toString('utf8', 46, 46 + nameLength)
    return { name, sizeBytes: record.readUInt32LE(24), packedBytes, isEncrypted: Boolean(record.readUInt16LE(8) & ENCRYPTED), read }
  })
}

// The files of a zip, as `packZip` takes them.
const unpackZip = zip => listZip(zip).filter(({ name }) => !name.endsWith('/')).map(({ name, read }) => ({ name, bytes: read() }))

const hashOf = bytes => crypto.createHash('sha256').update(bytes).digest('hex')

module.exports = { hashOf, listZip, packZip, unpackZip }
