import { decodeBytes } from '@platform/decoder'
import { littleEndianAt } from '../bytes'
import { emptyComments, oggWrapper } from './ogg-wrapper'

const RATE_HZ = 48000
const PRE_SKIP_OFFSET = 10
// The 80 ms that the standard suggests leaves an error of -20 dB; this leaves under -110.
const PRE_ROLL_FRAMES = 0.4 * RATE_HZ
const SILK_FRAMES = [480, 960, 1920, 2880]
const HYBRID_FRAMES = [480, 960]
const CELT_FRAMES = [120, 240, 480, 960]

// RFC 6716, section 3.1.
function countFrames (data) {
  const config = data[0] >> 3
  const choices = config < 12 ? SILK_FRAMES : config < 16 ? HYBRID_FRAMES : CELT_FRAMES
  return choices[config % choices.length] * [1, 2, 2, data[1] & 0x3f][data[0] & 3]
}

// `header` is the stream's OpusHead.
export function opusCodec (header) {
  const withoutPreSkip = Uint8Array.from(header).fill(0, PRE_SKIP_OFFSET, PRE_SKIP_OFFSET + 2)
  const wrap = oggWrapper([withoutPreSkip, emptyComments('OpusTags')])
  return {
    sampleRateHz: RATE_HZ,
    channels: header[9],
    stepFrames: CELT_FRAMES[0],
    preRollFrames: PRE_ROLL_FRAMES,
    delayFrames: littleEndianAt(header, PRE_SKIP_OFFSET, 2),
    countFrames,
    decode: packets => decodeBytes(wrap(packets, packets[0].startFrame), RATE_HZ)
  }
}
