// Apple Lossless. The phone's FFmpeg decodes it, and Chromium does not.
import { decodeBytes, DECODES_ALAC } from '@platform/audio/decoder'
import { bigEndianAt, bitsAt } from '../bytes'
import { refuse, refuseDamaged } from '../refuse'
import { box, sampleEntry, wrapInMp4 } from './mp4-wrapper'

export const ALAC_CONFIG_BYTES = 24
const BITS_OFFSET = 5
const CHANNELS_OFFSET = 9
const RATE_OFFSET = 20
// Encoders use 4,096.
const MAX_PACKET_FRAMES = 2 ** 16
const PAIR_ELEMENT = 1
// In a packet's header: whether it is a short one, and if so its length.
const IS_SHORT_BIT = 19
const LENGTH_BIT = 23
const FRONT_CENTRE_AND_BACK_MASK = 0x107

function decodeAlac (config, packets, outputRateHz, skippedFrames) {
  const sampleRateHz = bigEndianAt(config, RATE_OFFSET, 4)
  const format = { channels: config[CHANNELS_OFFSET], sampleRateHz, bits: config[BITS_OFFSET] }
  const entry = sampleEntry('alac', format, box('alac', [0, 0, 0, 0], config))
  return decodeBytes(wrapInMp4(packets, entry, sampleRateHz, skippedFrames), outputRateHz)
}

export function alacCodec (config) {
  if (!DECODES_ALAC) refuse('Its sound is Apple Lossless (ALAC), which plays in the phone app but not in a browser.')
  const sampleRateHz = bigEndianAt(config, RATE_OFFSET, 4)
  const packetFrames = bigEndianAt(config, 0, 4)
  if (!(packetFrames > 0 && packetFrames <= MAX_PACKET_FRAMES)) refuseDamaged()
  const channels = config[CHANNELS_OFFSET]
  // Mono and stereo files may have been joined under one configuration.
  const channelsOf = data => channels > 2 ? channels : data[0] >> 5 === PAIR_ELEMENT ? 2 : 1
  const decodeAt = (packets, outputRateHz, skippedFrames) => {
    const ownConfig = Uint8Array.from(config).fill(channelsOf(packets[0].data), CHANNELS_OFFSET, CHANNELS_OFFSET + 1)
    return decodeAlac(ownConfig, packets, outputRateHz, skippedFrames)
  }

  return {
    sampleRateHz,
    channels,
    channelMask: channels === 4 ? FRONT_CENTRE_AND_BACK_MASK : undefined,
    stepFrames: packetFrames,
    hasShortPackets: true,
    preRollFrames: 0,
    countFrames: data =>
      bitsAt(data, IS_SHORT_BIT, 1) ? Math.min(packetFrames, bitsAt(data, LENGTH_BIT, 32)) : packetFrames,
    channelsOf,
    decode: packets => decodeAt(packets, sampleRateHz),
    decodeAt
  }
}
