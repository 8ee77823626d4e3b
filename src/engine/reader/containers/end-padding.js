// Where the sound really ends, which mediabunny does not report for Ogg or Matroska.
import { bigEndianAt, findText, littleEndianAt } from '../bytes'

const MAX_PAGE_BYTES = 65307
const LAST_PAGE = 4
const DISCARD_PADDING_ID = '\x75\xa2'
const BLOCK_GROUP_TAIL_BYTES = 24

// The position given by the page that closes the stream. Infinity in a file cut short.
export async function readLastGranule (file) {
  const bytes = await file.read(Math.max(0, file.sizeBytes - MAX_PAGE_BYTES), MAX_PAGE_BYTES)
  for (let offset = findText(bytes, 'OggS'); offset >= 0; offset = findText(bytes, 'OggS', offset + 1)) {
    if (bytes[offset + 5] & LAST_PAGE) return littleEndianAt(bytes, offset + 6, 8)
  }
  return Infinity
}

// The element follows the last block. mediabunny numbers Matroska's packets by their offset in the file.
export async function readDiscardSeconds (file, finalPacket) {
  const bytes = await file.read(finalPacket.sequenceNumber + finalPacket.byteLength, BLOCK_GROUP_TAIL_BYTES)
  const offset = findText(bytes, DISCARD_PADDING_ID)
  return offset < 0 ? 0 : bigEndianAt(bytes, offset + 3, bytes[offset + 2] & 0x0f) / 1e9
}
