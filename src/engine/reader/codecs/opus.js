import { decodeBytes } from '@platform/audio/decoder'
import { joinBytes, littleEndianAt } from '../bytes'
import { emptyComments, oggWrapper } from './ogg-wrapper'

const RATE_HZ = 48000
const CHANNELS_OFFSET = 9
const PRE_SKIP_OFFSET = 10
const FAMILY_OFFSET = 18
const CHANNEL_MAP_OFFSET = 21
const FAMILIES = { speakers: 1, unlabelled: 255 }
const SILENT_CHANNEL = 255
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

// The phone's decoder loses the back pair of quad and of 5.1, but not of 5.0. So they are declared to be that:
// quad with a silent centre, and 5.1 without its low frequencies, which stereo leaves out anyway.
function asFiveChannels (header) {
  const streams = [...header.subarray(CHANNEL_MAP_OFFSET)]
  const maps = { 4: [streams[0], SILENT_CHANNEL, ...streams.slice(1, 4)], 6: streams.slice(0, 5) }
  const map = maps[header[CHANNELS_OFFSET]]
  if (!map) return header
  return joinBytes([header.subarray(0, CHANNEL_MAP_OFFSET), map]).fill(5, CHANNELS_OFFSET, CHANNELS_OFFSET + 1)
}

// `header` is the stream's OpusHead.
export function opusCodec (header) {
  const plainHeader = Uint8Array.from(header).fill(0, PRE_SKIP_OFFSET, PRE_SKIP_OFFSET + 2)
  // The phone refuses channels that name no speakers.
  if (header[FAMILY_OFFSET] === FAMILIES.unlabelled) plainHeader[FAMILY_OFFSET] = FAMILIES.speakers
  const wrap = oggWrapper([asFiveChannels(plainHeader), emptyComments('OpusTags')])
  return {
    sampleRateHz: RATE_HZ,
    channels: header[CHANNELS_OFFSET],
    stepFrames: CELT_FRAMES[0],
    preRollFrames: PRE_ROLL_FRAMES,
    delayFrames: littleEndianAt(header, PRE_SKIP_OFFSET, 2),
    countFrames,
    decode: packets => decodeBytes(wrap(packets, packets[0].startFrame), RATE_HZ)
  }
}
