import { decodeBytes } from '@platform/decoder'
import { mpegSampleEntry, wrapInMp4 } from './mp4-wrapper'

const MPEG_1_RATES_HZ = [44100, 48000, 32000]
const RATE_DIVISORS = [4, NaN, 2, 1]
const MPEG_1_KBPS = [NaN, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, NaN]
const MPEG_2_KBPS = [NaN, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, NaN]
const MPEG_1_AUDIO = 0x6b
// A packet may borrow 511 bytes from those before it (255 in MPEG-2), which at the lowest bit rates is many packets.
const MPEG_1_PRE_ROLL_PACKETS = 11
const MPEG_2_PRE_ROLL_PACKETS = 32

export const isMpeg1 = header => (header[1] & 0x18) === 0x18
export const mp3Channels = header => header[3] >> 6 === 3 ? 1 : 2
const rateOf = header => MPEG_1_RATES_HZ[(header[2] >> 2) & 3] / RATE_DIVISORS[(header[1] >> 3) & 3]
const framesOf = header => isMpeg1(header) ? 1152 : 576

// Not a number unless this is a Layer III header.
export function mp3PacketBytes (header) {
  if ((header[1] & 0xe6) !== 0xe2) return NaN
  const kbps = (isMpeg1(header) ? MPEG_1_KBPS : MPEG_2_KBPS)[header[2] >> 4]
  return Math.floor(framesOf(header) * 125 * kbps / rateOf(header)) + ((header[2] >> 1) & 1)
}

export function mp3Codec (header) {
  const sampleRateHz = rateOf(header)
  const packetFrames = framesOf(header)
  return {
    sampleRateHz,
    channels: mp3Channels(header),
    stepFrames: packetFrames,
    preRollFrames: packetFrames * (isMpeg1(header) ? MPEG_1_PRE_ROLL_PACKETS : MPEG_2_PRE_ROLL_PACKETS),
    countFrames: () => packetFrames,
    layoutOf: mp3Channels,
    decode (packets) {
      const entry = mpegSampleEntry({ channels: mp3Channels(packets[0].data), sampleRateHz }, MPEG_1_AUDIO)
      return decodeBytes(wrapInMp4(packets, entry, sampleRateHz), sampleRateHz)
    }
  }
}
