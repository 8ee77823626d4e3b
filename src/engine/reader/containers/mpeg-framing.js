// MP3 and ADTS files are bare packets, each with a header that gives its length, and often junk between them.
import { mp3PacketBytes } from '../codecs/mp3'

const SYNC = 0xff
export const MAX_PACKET_BYTES = 2 ** 13
// After junk, this many headers in a row are asked for. One turns up by chance in any cover picture.
const HEADERS_TO_TRUST = 3
const LOOK_AHEAD_BYTES = HEADERS_TO_TRUST * MAX_PACKET_BYTES

export const isAdts = header => (header[1] & 0xf6) === 0xf0

// The third byte has the profile and the rate, and with the fourth the channels.
function adtsFraming ([, , third, fourth]) {
  return (bytes, offset) => {
    if (bytes[offset] !== SYNC || (bytes[offset + 1] & 0xf6) !== 0xf0) return 0
    if ((bytes[offset + 2] ^ third) & 0xfd || (bytes[offset + 3] ^ fourth) & 0xc0) return 0
    const length = ((bytes[offset + 3] & 3) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5)
    return length > 9 ? length : 0
  }
}

// Lengths are looked up by the header's third byte, since a long file has half a million packets.
function mp3Framing ([, version, rate]) {
  const lengths = []
  const lengthFor = third => (third ^ rate) & 0x0c ? 0 : mp3PacketBytes([SYNC, version, third]) || 0
  return (bytes, offset) => {
    if (bytes[offset] !== SYNC || (bytes[offset + 1] ^ version) & 0xfe) return 0
    return (lengths[bytes[offset + 2]] ??= lengthFor(bytes[offset + 2]))
  }
}

// Gives `lengthAt(bytes, offset)`: the length of the packet there if it is of the same stream as `header`, else 0.
export const framingOf = header => (isAdts(header) ? adtsFraming : mp3Framing)(header)

function startsStream (bytes, start, lengthAt) {
  let offset = start
  for (let count = 0; count < HEADERS_TO_TRUST; count++) {
    const length = lengthAt(bytes, offset)
    if (!length) return count > 1 && offset === bytes.length
    offset += length
  }
  return true
}

// -1 if there is none.
export function findPacket (bytes, from) {
  for (let offset = bytes.indexOf(SYNC, from); offset >= 0; offset = bytes.indexOf(SYNC, offset + 1)) {
    if (bytes[offset + 1] < 0xe0) continue
    if (startsStream(bytes, offset, framingOf(bytes.subarray(offset, offset + 4)))) return offset
  }
  return -1
}

// Calls `visit(bytes, offset, length, fileOffset)` on each whole packet from `start`, until it returns true.
// The packets found do not depend on `blockBytes`. If a stream of another kind begins, it stops and gives that offset.
export async function walkPackets (file, { start, blockBytes, lengthAt }, visit) {
  let inStep = true
  for (let base = start; base < file.sizeBytes;) {
    const bytes = await file.read(base, blockBytes + LOOK_AHEAD_BYTES)
    const end = bytes.length < blockBytes + LOOK_AHEAD_BYTES ? file.sizeBytes - base : blockBytes
    let offset = 0
    while (offset < end) {
      const length = inStep ? lengthAt(bytes, offset) : 0
      if (length) {
        if (offset + length > bytes.length || visit(bytes, offset, length, base + offset)) return
        offset += length
      } else {
        const found = findPacket(bytes, offset)
        inStep = found >= 0 && found < end
        if (inStep && !lengthAt(bytes, found)) return base + found
        offset = inStep ? found : end
      }
    }
    base += offset
  }
}
