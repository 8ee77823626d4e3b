import { SAMPLE_RATE_HZ } from '../constants'
import { lastOf } from './packets'
import { refuseIfDamaged } from './refuse'
import { readSound, resampledFrameCount } from './resample'
import { assemble, channelsOf, mapSound, sliceSound, soundOf } from './stereo'

// Bounds the memory that one read takes, whatever the file's rate and channels.
const MAX_SOURCE_SAMPLES = 600000
const MAX_READ_FRAMES = 6 * SAMPLE_RATE_HZ
// A file this short is kept once it has been heard right through.
const MAX_KEPT_FRAMES = 8 * SAMPLE_RATE_HZ
// AAC makes up some of its noise afresh at each decoding, so reads overlap a little and are blended.
const BLEND_FRAMES = 256

// Where the two agree, as they do in every other codec, nothing changes.
function blend (overlap, sound) {
  const earlier = [overlap.left, overlap.right]
  const widened = overlap.left !== overlap.right && sound.left === sound.right ? soundOf([sound.left, sound.left.slice()]) : sound
  channelsOf(widened).forEach((samples, channel) => earlier[channel].forEach((sample, frame, { length }) => {
    samples[frame] += (sample - samples[frame]) * (1 - frame / length)
  }))
  return widened
}

const maxReadFrames = ({ sampleRateHz, channels }) => Math.min(MAX_READ_FRAMES, Math.floor(MAX_SOURCE_SAMPLES / channels * SAMPLE_RATE_HZ / sampleRateHz))

// The streams play one after another.
export function createReader (streams) {
  const parts = []
  for (const stream of streams) {
    const start = lastOf(parts)?.end ?? 0
    parts.push({ stream, start, end: start + resampledFrameCount(stream) })
  }
  const frameCount = lastOf(parts).end
  let overlap = null
  let heard = { pieces: [], frames: 0 }
  let kept = null

  function remember (sound, fromFrame) {
    if (!fromFrame) heard = { pieces: [], frames: 0 }
    if (fromFrame !== heard.frames) return
    heard.pieces.push({ sound, offset: fromFrame })
    heard.frames += sound.left.length
    if (heard.frames < frameCount) return
    kept = assemble(heard.pieces, frameCount)
    heard = null
  }

  async function read (fromFrame, wantedFrames) {
    if (!(Number.isInteger(fromFrame) && fromFrame >= 0 && fromFrame < frameCount)) throw new RangeError(`There is no frame ${fromFrame}`)
    const { stream, start, end } = parts.find(part => fromFrame < part.end)
    const frames = Math.min(Math.max(1, Math.round(wantedFrames)), maxReadFrames(stream.codec), end - fromFrame)
    if (kept) return sliceSound(kept, fromFrame, fromFrame + frames)

    const decoded = await readSound(stream, fromFrame - start, Math.min(end, fromFrame + frames + BLEND_FRAMES) - start)
    const joined = overlap?.startFrame === fromFrame ? blend(overlap, decoded) : decoded
    overlap = { ...mapSound(joined, samples => samples.slice(frames)), startFrame: fromFrame + frames }
    const sound = sliceSound(joined, 0, frames)
    if (frameCount <= MAX_KEPT_FRAMES) remember(sound, fromFrame)
    return sound
  }

  // No file is held open, so there is only memory to let go of.
  function close () {
    overlap = kept = null
    heard = { pieces: [], frames: 0 }
  }

  return { frameCount, read: (fromFrame, wantedFrames) => read(fromFrame, wantedFrames).catch(refuseIfDamaged), close }
}
