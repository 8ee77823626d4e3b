// Only a walk through an MP3 or ADTS file gives its true length and lets us seek in it.
// The result is kept beside long files, as doubles: version, file size, packet count, then the offsets.
import { openFile, writeBytes } from '@platform/files'
import { walkPackets } from './mpeg-framing'

export const PACKETS_PER_ENTRY = 64

const VERSION = 1
const HEADER_FIELDS = 3
const BLOCK_BYTES = 2 ** 20

const indexPath = path => `${path}.index`

async function buildIndex (file, start, lengthAt) {
  const offsets = []
  let packetCount = 0
  await walkPackets(file, { start, lengthAt, blockBytes: BLOCK_BYTES }, (bytes, offset, length, fileOffset) => {
    if (packetCount++ % PACKETS_PER_ENTRY === 0) offsets.push(fileOffset)
  })
  return { packetCount, offsets }
}

async function loadIndex (file, path, start) {
  const stored = await openFile(indexPath(path))
  const fields = new Float64Array((await stored.read(0, stored.sizeBytes)).slice().buffer)
  const [version, sizeBytes, packetCount] = fields
  const offsets = fields.subarray(HEADER_FIELDS)
  const isWhole = offsets.length === Math.ceil(packetCount / PACKETS_PER_ENTRY) && Number.isInteger(packetCount) &&
    offsets.every((offset, entry) => entry ? Number.isInteger(offset) && offset > offsets[entry - 1] && offset < sizeBytes : offset >= start)
  return version === VERSION && sizeBytes === file.sizeBytes && isWhole ? { packetCount, offsets } : null
}

const saveIndex = (file, path, { packetCount, offsets }) =>
  writeBytes(indexPath(path), new Uint8Array(Float64Array.from([VERSION, file.sizeBytes, packetCount].concat(offsets)).buffer))

export async function indexPackets (file, path, start, lengthAt) {
  if (file.sizeBytes <= BLOCK_BYTES) return buildIndex(file, start, lengthAt)
  // It can always be rebuilt, so one that cannot be read or written must not stop the sound.
  const stored = await loadIndex(file, path, start).catch(() => null)
  if (stored) return stored
  const index = await buildIndex(file, start, lengthAt)
  await saveIndex(file, path, index).catch(() => {})
  return index
}
