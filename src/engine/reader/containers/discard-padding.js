// How much of a Matroska file's last packet is padding, which mediabunny does not report.
import { bigEndianAt, findText } from '../bytes'

const DISCARD_PADDING_ID = '\x75\xa2'
const BLOCK_GROUP_TAIL_BYTES = 24

// The element follows the last block. mediabunny numbers Matroska's packets by their offset in the file.
export async function readDiscardSeconds (file, finalPacket) {
  const bytes = await file.read(finalPacket.sequenceNumber + finalPacket.byteLength, BLOCK_GROUP_TAIL_BYTES)
  const offset = findText(bytes, DISCARD_PADDING_ID)
  return offset < 0 ? 0 : bigEndianAt(bytes, offset + 3, bytes[offset + 2] & 0x0f) / 1e9
}
