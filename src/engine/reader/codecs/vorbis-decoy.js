// The phone's decoder loses the back pair of 5.1, but not of 5.0, and takes its channel count from the first stream
// in a file. Behind an empty stream of five channels, 5.1 loses only its last: the low frequencies,
// which stereo leaves out.
import { joinBytes, textBytes } from '../bytes'
import { oggWrapper } from './ogg-wrapper'

const CHANNELS_OFFSET = 11
const SERIAL_NUMBER = 2

// The least setup header that is valid, as `[value, bits]`.
const SETUP_FIELDS = [
  [0, 8], [0x564342, 24], [1, 16], [2, 24], [0, 2 + 5 + 5 + 4], // a codebook of two one-bit entries
  [0, 6 + 16], // a time transform
  [0, 6], [1, 16], [0, 5 + 2], [4, 4], // a floor of type 1 with no partitions
  [0, 6 + 16 + 3 * 24 + 6 + 8 + 4], // an empty residue
  [0, 6 + 16 + 4 + 3 * 8], // a mapping
  [0, 6 + 1 + 16 + 16 + 8], // a mode
  [1, 1]
]

function packBits (fields) {
  const bits = fields.flatMap(([value, length]) => Array.from({ length }, (_, bit) => Math.floor(value / 2 ** bit) % 2))
  const bytes = new Uint8Array(Math.ceil(bits.length / 8))
  bits.forEach((bit, position) => { bytes[position >> 3] |= bit << (position & 7) })
  return bytes
}

export function fiveChannelDecoy (identity, comments) {
  const headers = [
    identity.slice().fill(5, CHANNELS_OFFSET, CHANNELS_OFFSET + 1),
    comments,
    joinBytes([textBytes('\x05vorbis'), packBits(SETUP_FIELDS)])
  ]
  return oggWrapper(headers, SERIAL_NUMBER)([{ data: [0], startFrame: 0, frames: 0 }], 0)
}
