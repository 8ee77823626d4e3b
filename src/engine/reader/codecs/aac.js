import { decodeBytes } from '@platform/audio/decoder'
import { bigEndian, bitsAt, textAt } from '../bytes'
import { refuseCodec } from '../refuse'
import { mpegSampleEntry, wrapInMp4 } from './mp4-wrapper'

const RATES_HZ = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350]
const EXPLICIT_RATE = 15
// Those from `escape` up are other codecs, such as ALS and xHE-AAC.
const OBJECT_TYPES = { lowComplexity: 2, parametricStereo: 29, escape: 31 }
const MPEG_4_AUDIO = 0x40
const CORE_FRAMES = 1024
const HIGHEST_DOUBLED_RATE_HZ = 24000
// HE-AAC has no treble until its band replication header has come round, about twice a second.
const DOUBLED_PRE_ROLL_PACKETS = 24
const ELEMENTS = { single: 0, pair: 1, data: 4, fill: 6 }
// Where the speakers are not the usual ones for their number: 4.0, and 2.1.
const MASKS = { frontCentreAndBack: 0x107, frontAndBass: 0xb }
const FAAC_NAME_OFFSET = 4

function parseConfig (config) {
  const field = (start, length) => bitsAt(config, start, length)
  const isExplicit = field(5, 4) === EXPLICIT_RATE
  const channelsBit = isExplicit ? 33 : 9
  return {
    objectType: field(0, 5),
    coreRateHz: isExplicit ? field(9, 24) : RATES_HZ[field(5, 4)],
    channelsBit,
    channelConfig: field(channelsBit, 4),
    // In the layout that follows a `channelConfig` of 0.
    bassChannels: field(38, 2)
  }
}

// The field has three bits after it in its byte.
function withChannels (config, channels) {
  const changed = Uint8Array.from(config)
  const offset = parseConfig(config).channelsBit >> 3
  changed[offset] = changed[offset] & 0x87 | channels << 3
  return changed
}

// A packet is a list of elements. Encoders may put their name, or padding, before the sound (ISO 14496-3, 4.4.2).
function firstSoundElement (data) {
  let bit = 0
  const take = count => bitsAt(data, (bit += count) - count, count)
  for (let element = data[0] >> 5; bit < 8 * data.length; element = bitsAt(data, bit, 3)) {
    bit += 3
    if (element === ELEMENTS.fill) {
      const count = take(4)
      const lengthBytes = count === 15 ? 14 + take(8) : count
      bit += 8 * lengthBytes
    } else if (element === ELEMENTS.data) {
      const [, isAligned, count] = [take(4), take(1), take(8)]
      const lengthBytes = count === 255 ? count + take(8) : count
      bit += 8 * lengthBytes + (isAligned ? -bit & 7 : 0)
    } else {
      return element
    }
  }
}

// This encoder signs its first packet, which is all delay.
// FFmpeg drops that packet unasked, which would pass for damage.
export const isSignedByFaac = data => data[FAAC_NAME_OFFSET] === 0x6c && textAt(data, FAAC_NAME_OFFSET, 7) === 'libfaac'

function withoutFaacName (packet) {
  if (!isSignedByFaac(packet.data)) return packet
  return { ...packet, data: packet.data.slice().fill(0, FAAC_NAME_OFFSET, FAAC_NAME_OFFSET + 1) }
}

function parametricStereoConfig (coreRateHz) {
  const [coreRate, trueRate] = [coreRateHz, 2 * coreRateHz].map(rateHz => RATES_HZ.indexOf(rateHz))
  const { parametricStereo, lowComplexity } = OBJECT_TYPES
  const oneChannel = 1 << 19
  const bits = parametricStereo * 2 ** 27 + (coreRate << 23) + oneChannel + (trueRate << 15) + (lowComplexity << 10)
  return bigEndian(bits, 4)
}

// HE-AAC v2 may declare itself plain mono, and the phone then gives only its left channel.
// It is stereo if declaring it so leaves that channel as it was: plain AAC would come out delayed.
function findingHiddenStereo (decodeAsDeclared, decodeAsStereo) {
  let settled = null
  return async packets => {
    if (settled) return settled(packets)
    const declared = await decodeAsDeclared(packets)
    const [left] = declared
    if (declared.length > 1 || !left.some(Boolean)) return declared
    const stereo = await decodeAsStereo(packets).catch(() => [[]])
    const isStereo = left.every((sample, frame) => sample === stereo[0][frame])
    settled = isStereo ? decodeAsStereo : decodeAsDeclared
    return isStereo ? stereo : declared
  }
}

// `config` is the stream's AudioSpecificConfig.
export function aacCodec (config) {
  const { objectType, coreRateHz, channelConfig, bassChannels } = parseConfig(config)
  if (objectType === OBJECT_TYPES.escape) refuseCodec('xHE-AAC or another rare kind of AAC')
  // HE-AAC often declares only its core, at half the true rate. So low rates are decoded at double, whichever they are.
  const doubling = coreRateHz <= HIGHEST_DOUBLED_RATE_HZ ? 2 : 1
  const sampleRateHz = coreRateHz * doubling
  const packetFrames = CORE_FRAMES * doubling
  const channels = channelConfig < 7 ? channelConfig || 2 : 8
  const decoderFor = (config, channels) => {
    const entry = mpegSampleEntry({ channels, sampleRateHz }, MPEG_4_AUDIO, config)
    return (packets, outputRateHz = sampleRateHz, skippedFrames = 0) =>
      decodeBytes(wrapInMp4(packets.map(withoutFaacName), entry, sampleRateHz, skippedFrames), outputRateHz)
  }
  const mayHideStereo = doubling === 2 && RATES_HZ.includes(sampleRateHz) && RATES_HZ.includes(coreRateHz)

  // Mono and stereo files may have been joined under one configuration, so each run of packets gets its own.
  // Surround sound opens with a single channel too.
  const channelsOfElement = channelConfig ? { [ELEMENTS.single]: channels > 2 ? channels : 1, [ELEMENTS.pair]: 2 } : {}
  const channelsOf = data => channelsOfElement[firstSoundElement(data)]
  function decoderOfChannels (count) {
    const decode = decoderFor(count === channels ? config : withChannels(config, count), count)
    if (count > 1 || !mayHideStereo) return decode
    return findingHiddenStereo(decode, decoderFor(parametricStereoConfig(coreRateHz), count))
  }
  const decoders = {}
  function decode (packets, outputRateHz, skippedFrames) {
    const count = channelsOf(packets[0].data) ?? channels
    return (decoders[count] ??= decoderOfChannels(count))(packets, outputRateHz, skippedFrames)
  }

  return {
    sampleRateHz,
    channels,
    channelMask: { 0: bassChannels && MASKS.frontAndBass, 4: MASKS.frontCentreAndBack }[channelConfig],
    stepFrames: packetFrames,
    preRollFrames: packetFrames * (doubling === 2 ? DOUBLED_PRE_ROLL_PACKETS : 2),
    countFrames: () => packetFrames,
    channelsOf,
    decode,
    // An edit list would be misread if the rate had been doubled in error.
    decodeAt: doubling === 1 ? decode : undefined
  }
}
