// Resamples 16- and 24-bit PCM by passing it off as one uncompressed ALAC packet, which the phone's FFmpeg decodes.
// Such a packet is a header of 23 bits and then the samples, interleaved and big-endian. So the only loop in
// JavaScript is one that moves everything along by a bit, and the PCM need not be decoded first.
import { joinBytes, totalLength } from '../bytes'
import { commonRateHz } from '../rates'
import { alacConfig, decodeAlac } from './alac'

// Three bits say that the packet ends.
const END_TAG = [0xe0]
const HEADER_BYTES = 3
const IS_UNCOMPRESSED = 2
// More than the resampler holds back at the end, in frames at the lower of the two rates.
const FLUSH_FRAMES = 64

function shiftUpOneBit (bytes) {
  const words = new Int32Array(bytes.buffer)
  for (let index = 0, carry = 0, { length } = words; index < length; index++) {
    const word = words[index]
    words[index] = word << 1 | carry
    carry = word >>> 31
  }
}

// Reversing every byte makes the samples big-endian. It also turns time and the channels round.
function backwardsPacket (littleEndianParts, channels) {
  const length = END_TAG.length + totalLength(littleEndianParts) + HEADER_BYTES
  const bytes = joinBytes([END_TAG, ...littleEndianParts, new Uint8Array(HEADER_BYTES + (-length & 3))])
  shiftUpOneBit(bytes)
  const packet = bytes.subarray(0, length).reverse()
  packet[0] = (channels - 1) << 5
  packet[2] |= IS_UNCOMPRESSED
  return packet
}

export const fitsAlac = ({ encoding, sampleBytes, isBigEndian, channels }) =>
  encoding === 'signed' && [2, 3].includes(sampleBytes) && !isBigEndian && channels <= 2

export async function resampleAsAlac (samples, { sampleBytes, channels, sampleRateHz }, outputRateHz) {
  const frameBytes = sampleBytes * channels
  const frames = samples.length / frameBytes
  const toOutputFrames = sourceFrames => Math.round(sourceFrames * outputRateHz / sampleRateHz)
  const silence = frames => new Uint8Array(frames * frameBytes)

  // The resampler starts at the last frame, so that too must fall on the same instant as a frame of the output.
  const tickFrames = sampleRateHz / commonRateHz(sampleRateHz, outputRateHz)
  const lastFrame = Math.ceil(frames / tickFrames) * tickFrames
  const flushFrames = FLUSH_FRAMES * Math.ceil(sampleRateHz / outputRateHz)
  const packetFrames = flushFrames + lastFrame + 1
  const data = backwardsPacket([silence(flushFrames), samples, silence(lastFrame + 1 - frames)], channels)
  const config = alacConfig({ packetFrames, sampleBits: 8 * sampleBytes, channels, sampleRateHz })
  const backwards = await decodeAlac(config, [{ data, frames: packetFrames }], outputRateHz)
  return backwards.reverse().map(channel =>
    channel.subarray(0, toOutputFrames(lastFrame) + 1).reverse().subarray(0, toOutputFrames(frames)))
}
