import { decodeBytes } from '@platform/audio/decoder'
import { joinBytes, littleEndian, textBytes, totalLength } from '../bytes'
import { dataOf } from '../packets'
import { refuseCodec } from '../refuse'
import { resample16Bits } from './pcm-as-flac'

const SAMPLE_BYTES = { signed: [1, 2, 3, 4], unsigned: [1], float: [4, 8], alaw: [1], ulaw: [1] }
export const WAV_TAGS = { signed: 1, unsigned: 1, float: 3, alaw: 6, ulaw: 7 }
// The platforms' decoders would let damaged floats through, and the phone's gives 8-bit sound an offset.
const CONVERTED_HERE = {
  float32: { Samples: Float32Array, zero: 0, scale: 1 },
  float64: { Samples: Float64Array, zero: 0, scale: 1 },
  signed8: { Samples: Int8Array, zero: 0, scale: 1 / 128 },
  unsigned8: { Samples: Uint8Array, zero: 128, scale: 1 / 128 }
}
// 30 dB over full scale. Beyond it a float is damage, which would ring in every filter after it.
const LOUDEST_SAMPLE = 32

function wrapInWav (parts, { encoding, sampleBytes, channels, sampleRateHz }) {
  const dataBytes = totalLength(parts)
  const frameBytes = channels * sampleBytes
  return joinBytes([
    textBytes('RIFF'), littleEndian(36 + dataBytes, 4), textBytes('WAVEfmt '), littleEndian(16, 4),
    littleEndian(WAV_TAGS[encoding], 2), littleEndian(channels, 2), littleEndian(sampleRateHz, 4),
    littleEndian(sampleRateHz * frameBytes, 4), littleEndian(frameBytes, 2), littleEndian(8 * sampleBytes, 2),
    textBytes('data'), littleEndian(dataBytes, 4), ...parts
  ])
}

function splitChannels (samples, channels, zero, scale) {
  const frameCount = samples.length / channels
  return Array.from({ length: channels }, (_, channel) => {
    const output = new Float32Array(frameCount)
    for (let frame = 0, index = channel; frame < frameCount; frame++, index += channels) {
      const sample = (samples[index] - zero) * scale
      if (sample < LOUDEST_SAMPLE && sample > -LOUDEST_SAMPLE) output[frame] = sample
    }
    return output
  })
}

async function decodeLittleEndian (parts, format) {
  const { encoding, sampleBytes, channels, sampleRateHz } = format
  const own = CONVERTED_HERE[`${encoding}${8 * sampleBytes}`]
  if (own) return splitChannels(new own.Samples(joinBytes(parts).buffer), channels, own.zero, own.scale)
  return decodeBytes(wrapInWav(parts, format), sampleRateHz, Math.max(16, 8 * sampleBytes))
}

// Reversing every byte swaps each sample's without a loop in JavaScript. It turns time and the channels round too.
async function decodeBigEndian (parts, format) {
  const backwards = await decodeLittleEndian([joinBytes(parts).reverse()], format)
  return backwards.reverse().map(channel => channel.reverse())
}

// `format` is `{ encoding, sampleBytes, isBigEndian, channels, channelMask, sampleRateHz }`.
export function pcmCodec (format) {
  const { encoding, sampleBytes, isBigEndian, channels, channelMask, sampleRateHz } = format
  if (!SAMPLE_BYTES[encoding]?.includes(sampleBytes)) refuseCodec()
  const frameBytes = channels * sampleBytes
  const decodeAt = (packets, outputRateHz, skippedFrames) =>
    resample16Bits(joinBytes(dataOf(packets)).slice(skippedFrames * frameBytes), format, outputRateHz)
  return {
    sampleRateHz,
    channels,
    channelMask,
    frameBytes,
    stepFrames: 1,
    preRollFrames: 0,
    countFrames: data => Math.floor(data.length / frameBytes),
    decode: packets => (isBigEndian ? decodeBigEndian : decodeLittleEndian)(dataOf(packets), format),
    // The commonest kind is resampled without being decoded first.
    decodeAt: encoding === 'signed' && sampleBytes === 2 && channels <= 2 ? decodeAt : undefined
  }
}
