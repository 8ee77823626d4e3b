// Resamples sound that is already decoded, by sending it through the decoder again.
import { ALIASES_HIGH_RATES } from '@platform/audio/decoder'
import { resampleAsFlac } from './codecs/pcm-as-flac'
import { halveRate } from './halve-rate'
import { fullScaleOf } from './levels'
import { amplify } from './stereo'

// Written backwards and then turned round whole, which swaps each sample's bytes for less than a DataView takes.
function bigEndianIntegers (samples, scale) {
  const integers = new Int32Array(samples.length)
  for (let frame = 0, index = samples.length; index > 0; frame++) integers[--index] = samples[frame] * scale
  return new Uint8Array(integers.buffer).reverse()
}

export async function resamplePcm (channels, sampleRateHz, outputRateHz) {
  if (sampleRateHz === outputRateHz) return channels
  if (ALIASES_HIGH_RATES && sampleRateHz >= 2 * outputRateHz && sampleRateHz % 2 === 0) {
    return resamplePcm(channels.map(halveRate), sampleRateHz / 2, outputRateHz)
  }
  const fullScale = Math.max(...channels.map(fullScaleOf))
  const channelsBytes = channels.map(samples => bigEndianIntegers(samples, 2 ** 31 / fullScale))
  const resampled = await resampleAsFlac(channelsBytes, { sampleBytes: 4, sampleRateHz }, outputRateHz)
  return fullScale > 1 ? amplify(resampled, fullScale) : resampled
}
