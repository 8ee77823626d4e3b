import { decodeBytes, LOSES_BACK_CHANNELS } from '@platform/audio/decoder'
import { joinBytes, littleEndianAt } from '../bytes'
import { endOf } from '../packets'
import { refuseDamaged } from '../refuse'
import { emptyComments, oggWrapper } from './ogg-wrapper'
import { fiveChannelDecoy } from './vorbis-decoy'

const MODE_BITS = 41
const MAX_MODES = 64
const MIN_BLOCK_SIZE = 64
const COMMENTS = joinBytes([emptyComments('\x03vorbis'), [1]])

// Gives the identity and setup headers. Matroska laces all three together: a count,
// the lengths of the first two, then the three.
export function splitVorbisHeaders (laced) {
  let offset = 1
  const nextLength = () => {
    let length = 0
    do length += laced[offset]; while (laced[offset++] === 255)
    return length
  }
  const [identityLength, commentsLength] = [nextLength(), nextLength()]
  return [laced.slice(offset, offset + identityLength), laced.slice(offset + identityLength + commentsLength)]
}

// Whether each mode uses the long block. The modes end the setup header, so reading backwards avoids its codebooks.
function readModes (setup) {
  const bitAt = position => (setup[position >> 3] >> (position & 7)) & 1
  const field = (start, length) =>
    Array.from({ length }, (_, bit) => bitAt(start + bit) * 2 ** bit).reduce((sum, value) => sum + value)
  let end = setup.length * 8 - 1
  while (end > 0 && !bitAt(end)) end--

  const candidates = []
  let modes = null
  const isModeAt = start => start > 0 && !field(start + 1, 32)
  for (let start = end - MODE_BITS; candidates.length < MAX_MODES && isModeAt(start); start -= MODE_BITS) {
    candidates.unshift(bitAt(start))
    if (field(start - 6, 6) + 1 === candidates.length) modes = [...candidates]
  }
  return modes ?? refuseDamaged()
}

export function vorbisCodec (identity, setup) {
  const sampleRateHz = littleEndianAt(identity, 12, 4)
  const blockSizes = [2 ** (identity[28] & 15), 2 ** (identity[28] >> 4)]
  if (!(blockSizes[0] >= MIN_BLOCK_SIZE && blockSizes[0] <= blockSizes[1])) refuseDamaged()
  const modes = readModes(setup)
  const modeMask = 2 ** Math.ceil(Math.log2(modes.length)) - 1
  const blockSizeOf = data => blockSizes[modes[(data[0] >> 1) & modeMask] ?? 0]
  const channels = identity[11]
  const wrap = oggWrapper([identity, COMMENTS, setup])
  const decoy = LOSES_BACK_CHANNELS && channels === 6 ? fiveChannelDecoy(identity, COMMENTS) : []

  return {
    sampleRateHz,
    channels,
    stepFrames: blockSizes[0] / 4,
    preRollFrames: blockSizes[1],
    // Sound comes from the overlap of two packets, so the first gives none.
    firstPacketIsSilent: true,
    countFrames: (data, previousData) => previousData ? (blockSizeOf(previousData) + blockSizeOf(data)) / 4 : 0,
    // Were the sound stamped as starting at zero, Chromium would trim a packet more.
    decode: packets => decodeBytes(joinBytes([decoy, wrap(packets, endOf(packets[0]) - blockSizes[1])]), sampleRateHz)
  }
}
