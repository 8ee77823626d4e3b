// Any stretch of a stream at the engine's sample rate, the same whichever stretch it is asked for in.
import { OBEYS_EDIT_LISTS } from '@platform/audio/decoder'
import { SAMPLE_RATE_HZ } from '../constants'
import { ifIntact, packetsToDecode, splitIntoRuns } from './decode-packets'
import { endOf, lastOf, spansWithin } from './packets'
import { resamplePcm } from './resample-pcm'
import { readSourceSound } from './source-sound'
import { channelsOf, foldToStereo, sliceSound, soundOf } from './stereo'

// Longer than either platform's filter, in frames at the lower of the two rates.
const MARGIN_FRAMES = 128

const greatestCommonDivisor = (first, second) => second ? greatestCommonDivisor(second, first % second) : first

export const resampledFrameCount = ({ frameCount, codec }) =>
  Math.max(1, Math.round(frameCount * SAMPLE_RATE_HZ / codec.sampleRateHz))

// Silence beyond a file's ends would make the filter ring at every join and loop. The sound's reflection through
// its end point carries on at the same level and slope.
function extend (samples, before, after) {
  const { length } = samples
  const extended = new Float32Array(before + length + after)
  extended.set(samples, before)
  const last = length - 1
  for (let step = 1; step <= before; step++) extended[before - step] = 2 * samples[0] - samples[Math.min(step, last)]
  for (let step = 1; step <= after; step++) {
    extended[before + last + step] = 2 * samples[last] - samples[Math.max(last - step, 0)]
  }
  return extended
}

// The quick way, with no loop over the samples: the decoder resamples as it goes.
// Null where it cannot: near an end or an edit, at damage, and for codecs that do not go in MP4.
async function decodeResampled (stream, from, to) {
  const { codec } = stream
  const [span] = spansWithin(stream.spans, from, to)
  if (!OBEYS_EDIT_LISTS || !codec.decodeAt || span?.frames !== to - from) return null
  const { startFrame } = span
  const [packets, ...otherRuns] = splitIntoRuns(await packetsToDecode(stream, startFrame, endOf(span)), codec)
  if (!packets || otherRuns.length || endOf(lastOf(packets)) < endOf(span)) return null
  const skippedFrames = startFrame - packets[0].startFrame
  // FFmpeg decodes only the last second of what an edit list skips.
  if (skippedFrames < 0 || skippedFrames > codec.sampleRateHz) return null

  const expected = { codec, frames: endOf(lastOf(packets)) - startFrame, ratio: SAMPLE_RATE_HZ / codec.sampleRateHz }
  const channels = await ifIntact(codec.decodeAt(packets, SAMPLE_RATE_HZ, skippedFrames), expected)
  return channels && foldToStereo(channels, codec.channelMask)
}

async function decodeThenResample (stream, from, to) {
  const before = Math.max(0, -from)
  const after = Math.max(0, to - stream.frameCount)
  const channels = channelsOf(await readSourceSound(stream, from + before, to - after))
  const extended = before || after ? channels.map(samples => extend(samples, before, after)) : channels
  return soundOf(await resamplePcm(extended, stream.codec.sampleRateHz, SAMPLE_RATE_HZ))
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
  const resampled = await decodeResampled(stream, from, to) ?? await decodeThenResample(stream, from, to)
  const offset = firstTick * (SAMPLE_RATE_HZ / ticksPerSecond)
  return sliceSound(resampled, startFrame - offset, endFrame - offset)
}
