// Any stretch of a stream at the engine's sample rate, the same whichever stretch it is asked for in.
import { decodeBytes } from '@platform/decoder'
import { SAMPLE_RATE_HZ } from '../constants'
import { readSourceSound } from './source-sound'
import { amplify, channelsOf, mapSound, sliceSound, soundOf } from './stereo'
import { wrapAsVerbatimFlac } from './verbatim-flac'

// Longer than either platform's filter, in frames at the lower of the two rates.
const MARGIN_FRAMES = 128

const greatestCommonDivisor = (first, second) => second ? greatestCommonDivisor(second, first % second) : first

export const resampledFrameCount = ({ frameCount, codec }) => Math.max(1, Math.round(frameCount * SAMPLE_RATE_HZ / codec.sampleRateHz))

// Silence beyond a file's ends would make the filter ring at every join and loop. The sound's reflection through
// its end point carries on at the same level and slope.
function extend (samples, before, after) {
  const { length } = samples
  const extended = new Float32Array(before + length + after)
  extended.set(samples, before)
  for (let step = 1; step <= before; step++) extended[before - step] = 2 * samples[0] - samples[Math.min(step, length - 1)]
  for (let step = 1; step <= after; step++) extended[before + length - 1 + step] = 2 * samples[length - 1] - samples[Math.max(length - 1 - step, 0)]
  return extended
}

// A power of two above every sample. Nearly always 1, which is found with no loop over the samples:
// copying to integers leaves nothing but zeros, and those are checked eight at a time.
function fullScaleOf (samples) {
  const wholeParts = new Int8Array(Math.ceil(samples.length / 8) * 8)
  wholeParts.set(samples)
  const groups = new Float64Array(wholeParts.buffer)
  let peak = 0
  for (let group = 0, { length } = groups; group < length; group++) {
    if (groups[group] !== 0) peak = Math.max(peak, ...samples.subarray(8 * group, 8 * group + 8).map(Math.abs))
  }
  return peak < 1 ? 1 : 2 ** (Math.floor(Math.log2(peak)) + 1)
}

async function resample (sound, sampleRateHz) {
  const channels = channelsOf(sound)
  const fullScale = Math.max(...channels.map(fullScaleOf))
  const resampled = await decodeBytes(wrapAsVerbatimFlac(channels, sampleRateHz, fullScale), SAMPLE_RATE_HZ)
  return soundOf(fullScale > 1 ? amplify(resampled, fullScale) : resampled)
}

export async function readSound (stream, startFrame, endFrame) {
  const { sampleRateHz } = stream.codec
  if (sampleRateHz === SAMPLE_RATE_HZ) return readSourceSound(stream, startFrame, endFrame)

  // The resampler must start where a frame of each rate falls on the same instant: every 160 and 147 for 48 kHz.
  const ticksPerSecond = greatestCommonDivisor(sampleRateHz, SAMPLE_RATE_HZ)
  const marginSeconds = MARGIN_FRAMES / Math.min(sampleRateHz, SAMPLE_RATE_HZ)
  const firstTick = Math.floor((startFrame / SAMPLE_RATE_HZ - marginSeconds) * ticksPerSecond)
  const from = firstTick * (sampleRateHz / ticksPerSecond)
  const to = Math.ceil((endFrame / SAMPLE_RATE_HZ + marginSeconds) * sampleRateHz)
  const before = Math.max(0, -from)
  const after = Math.max(0, to - stream.frameCount)

  const source = await readSourceSound(stream, from + before, to - after)
  const resampled = await resample(before || after ? mapSound(source, samples => extend(samples, before, after)) : source, sampleRateHz)
  const offset = firstTick * (SAMPLE_RATE_HZ / ticksPerSecond)
  return sliceSound(resampled, startFrame - offset, endFrame - offset)
}
