import { decodeBytes, ROUNDS_MP3_TO_16_BITS } from '@platform/audio/decoder'
import { viewOf } from '../bytes'
import { reachesFullScale } from '../levels'
import { endOf } from '../packets'
import { amplify } from '../stereo'
import { mpegSampleEntry, wrapInMp4 } from './mp4-wrapper'

const MPEG_1_RATES_HZ = [44100, 48000, 32000]
const RATE_DIVISORS = [4, NaN, 2, 1]
const MPEG_1_KBPS = [NaN, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, NaN]
const MPEG_2_KBPS = [NaN, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, NaN]
const MPEG_1_AUDIO = 0x6b
// A packet may keep up to 511 bytes in those before it: at the lowest bit rates, in dozens of them.
const RESERVOIR_BYTES = 511
const OVERLAPPING_PACKETS = 2
const MAX_PRE_ROLL_PACKETS = { mpeg1: 12, mpeg2: 90 }
// Each step of a block's global gain is 1.5 dB. What still clips after 12 dB counts as a blast.
const HEADROOM_STEPS = 8
const HEADROOM = 2 ** (HEADROOM_STEPS / 4)

const isMpeg1 = header => (header[1] & 0x18) === 0x18
const channelsOf = header => header[3] >> 6 === 3 ? 1 : 2
const rateOf = header => MPEG_1_RATES_HZ[(header[2] >> 2) & 3] / RATE_DIVISORS[(header[1] >> 3) & 3]
const framesOf = header => isMpeg1(header) ? 1152 : 576

// Not a number unless this is a Layer III header.
export function mp3PacketBytes (header) {
  if ((header[1] & 0xe6) !== 0xe2) return NaN
  const kbps = (isMpeg1(header) ? MPEG_1_KBPS : MPEG_2_KBPS)[header[2] >> 4]
  return Math.floor(framesOf(header) * 125 * kbps / rateOf(header)) + ((header[2] >> 1) & 1)
}

export const sideInfoBytes = header => (isMpeg1(header) ? [17, 32] : [9, 17])[channelsOf(header) - 1]

const headerBytes = header => header[1] & 1 ? 4 : 6

function dropSparePreRoll (packets, startFrame) {
  let first = Math.max(0, packets.findIndex(packet => endOf(packet) > startFrame) - OVERLAPPING_PACKETS)
  for (let reservoirBytes = 0; first > 0 && reservoirBytes < RESERVOIR_BYTES;) {
    const { data } = packets[--first]
    reservoirBytes += data.length - headerBytes(data) - sideInfoBytes(data)
  }
  return packets.slice(first)
}

// The side information has a block for each channel of each granule, whose global gain is 21 bits in.
function turnDown (packet) {
  const data = packet.data.slice()
  const view = viewOf(data)
  const channels = channelsOf(data)
  const [leadBits, blockBits, granules] = isMpeg1(data) ? [16 + 2 * channels, 59, 2] : [8 + channels, 63, 1]
  for (let block = 0; block < granules * channels; block++) {
    const bit = 8 * headerBytes(data) + leadBits + block * blockBits + 21
    const shift = 8 - (bit & 7)
    const field = view.getUint16(bit >> 3)
    view.setUint16(bit >> 3, field - (Math.min(HEADROOM_STEPS, (field >> shift) & 0xff) << shift))
  }
  return { ...packet, data }
}

export function mp3Codec (header) {
  const sampleRateHz = rateOf(header)
  const packetFrames = framesOf(header)
  // Loud recordings pass full scale, where both decoders clip, so they go through the decoder turned down.
  // A 16-bit decoder would then add hiss to a quiet recording, so there it is done only while the sound is loud.
  let needsHeadroom = !ROUNDS_MP3_TO_16_BITS

  async function decodeAt (packets, outputRateHz, skippedFrames) {
    const entry = mpegSampleEntry({ channels: channelsOf(packets[0].data), sampleRateHz }, MPEG_1_AUDIO)
    const decode = packets => decodeBytes(wrapInMp4(packets, entry, sampleRateHz, skippedFrames), outputRateHz)
    if (!needsHeadroom) {
      const channels = await decode(packets)
      if (!reachesFullScale(channels)) return channels
    }
    const channels = amplify(await decode(packets.map(turnDown)), HEADROOM)
    if (ROUNDS_MP3_TO_16_BITS) needsHeadroom = reachesFullScale(channels)
    return channels
  }

  return {
    sampleRateHz,
    channels: channelsOf(header),
    stepFrames: packetFrames,
    preRollFrames: packetFrames * (isMpeg1(header) ? MAX_PRE_ROLL_PACKETS.mpeg1 : MAX_PRE_ROLL_PACKETS.mpeg2),
    dropSparePreRoll,
    blastLevel: 0.95 * HEADROOM,
    countFrames: () => packetFrames,
    channelsOf,
    decode: packets => decodeAt(packets, sampleRateHz),
    decodeAt
  }
}
