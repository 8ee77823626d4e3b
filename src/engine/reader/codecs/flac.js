import { decodeBytes } from '@platform/audio/decoder'
import { bigEndianAt, joinBytes, textAt, textBytes } from '../bytes'
import { crc8 } from '../checksums'
import { dataOf } from '../packets'
import { box, sampleEntry, wrapInMp4 } from './mp4-wrapper'

export const STREAM_INFO_BYTES = 34
const ONLY_STREAM_INFO = [0x80, 0, 0, STREAM_INFO_BYTES]

const BLOCK_FRAMES = [NaN, 192, 576, 1152, 2304, 4608, NaN, NaN, 256, 512, 1024, 2048, 4096, 8192, 16384, 32768]
const BLOCK_FIELD_BYTES = { 6: 1, 7: 2 }
const RATE_FIELD_BYTES = { 12: 1, 13: 2, 14: 2 }

// Codes from 8 up are kinds of joint stereo.
const channelsAt = (bytes, offset) => bytes[offset + 3] < 0x80 ? (bytes[offset + 3] >> 4) + 1 : 2

// Null unless a packet starts at `offset`. `number` counts frames in a stream of varying blocks, else packets.
function parseFlacHeader (bytes, offset) {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xfe) !== 0xf8) return null
  // The number is coded like UTF-8.
  const leadingOnes = Math.clz32(~bytes[offset + 4] << 24)
  if (leadingOnes === 1 || leadingOnes > 7) return null
  const numberEnd = offset + 4 + Math.max(1, leadingOnes)
  let number = bytes[offset + 4] & (0x7f >> leadingOnes)
  for (let index = offset + 5; index < numberEnd; index++) number = number * 64 + (bytes[index] & 0x3f)

  const blockCode = bytes[offset + 2] >> 4
  const blockBytes = BLOCK_FIELD_BYTES[blockCode] ?? 0
  const frames = blockBytes ? bigEndianAt(bytes, numberEnd, blockBytes) + 1 : BLOCK_FRAMES[blockCode]
  const checksumOffset = numberEnd + blockBytes + (RATE_FIELD_BYTES[bytes[offset + 2] & 15] ?? 0)
  if (!frames || crc8(bytes.subarray(offset, checksumOffset)) !== bytes[checksumOffset]) return null
  return { number, frames, channels: channelsAt(bytes, offset), blocksVary: Boolean(bytes[offset + 1] & 1) }
}

export function findFlacHeaders (bytes) {
  const headers = []
  for (let index = bytes.indexOf(0xff); index >= 0; index = bytes.indexOf(0xff, index + 1)) {
    const header = (bytes[index + 1] & 0xfe) === 0xf8 && parseFlacHeader(bytes, index)
    if (header) headers.push({ ...header, index })
  }
  return headers
}

export const startsFlacFile = (bytes, offset) =>
  textAt(bytes, offset) === 'fLaC' && bigEndianAt(bytes, offset + 4, 4) % 2 ** 31 === STREAM_INFO_BYTES

export function flacCodec (streamInfo) {
  const sampleRateHz = bigEndianAt(streamInfo, 10, 3) >> 4
  const sampleBits = ((bigEndianAt(streamInfo, 12, 2) >> 4) & 31) + 1
  // The length and the checksum are those of the whole stream.
  const infoOfPart = Uint8Array.from(streamInfo).fill(0, 14)
  infoOfPart[13] &= 0xf0
  const channels = ((streamInfo[12] >> 1) & 7) + 1
  // Mono and stereo files may have been joined under one header.
  const channelsOf = data => data[0] === 0xff ? channelsAt(data, 0) : channels
  const infoFor = ([{ data }]) => infoOfPart.slice().fill(infoOfPart[12] & 0xf1 | (channelsOf(data) - 1) << 1, 12, 13)

  function decodeAt (packets, outputRateHz, skippedFrames) {
    const format = { channels: channelsOf(packets[0].data), sampleRateHz, bits: sampleBits }
    const entry = sampleEntry('fLaC', format, box('dfLa', [0, 0, 0, 0], ONLY_STREAM_INFO, infoFor(packets)))
    return decodeBytes(wrapInMp4(packets, entry, sampleRateHz, skippedFrames), outputRateHz)
  }

  function decode (packets) {
    const file = joinBytes([textBytes('fLaC'), ONLY_STREAM_INFO, infoFor(packets), ...dataOf(packets)])
    return decodeBytes(file, sampleRateHz, sampleBits)
  }

  return {
    sampleRateHz,
    channels,
    sampleBits,
    stepFrames: 1,
    preRollFrames: 0,
    countFrames: data => parseFlacHeader(data, 0)?.frames ?? 0,
    channelsOf,
    decode,
    // In MP4, the phone would mix the back pair of quad into one.
    decodeAt: channels === 4 ? undefined : decodeAt
  }
}
