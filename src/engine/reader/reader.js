import { SAMPLE_RATE_HZ } from '../constants'
import { lastOf } from './packets'
import { refuseIfDamaged } from './refuse'
import { readSound, resampledFrameCount } from './resample'
import { addSounds, assemble, channelsOf, mapSound, sliceSound, soundOf } from './stereo'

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
  const turnsMono = overlap.left !== overlap.right && sound.left === sound.right
  const widened = turnsMono ? soundOf([sound.left, sound.left.slice()]) : sound
  channelsOf(widened).forEach((samples, channel) => earlier[channel].forEach((sample, frame, { length }) => {
    samples[frame] += (sample - samples[frame]) * (1 - frame / length)
  }))
  return widened
}

const maxReadFrames = ({ sampleRateHz, channels }) =>
  Math.floor(MAX_SOURCE_SAMPLES / channels * SAMPLE_RATE_HZ / sampleRateHz)

// The sum of the parts, which all last from `fromFrame` to `toFrame`.
async function mixParts (parts, fromFrame, toFrame) {
  const sounds = []
  for (const { stream, start } of parts) sounds.push(await readSound(stream, fromFrame - start, toFrame - start))
  return sounds.length ? sounds.reduce(addSounds) : assemble([], toFrame - fromFrame)
}

export function createReader ({ streams, silentEndSeconds = 0 }) {
  const toFrames = seconds => Math.round(seconds * SAMPLE_RATE_HZ)
  const parts = []
  for (const stream of streams) {
    const start = stream.startSeconds === undefined ? lastOf(parts)?.end ?? 0 : toFrames(stream.startSeconds)
    parts.push({ stream, start, end: start + resampledFrameCount(stream) })
  }
  // No read crosses the start or the end of a part.
  const edges = parts.flatMap(({ start, end }) => [start, end]).sort((first, second) => first - second)
  const frameCount = lastOf(edges) + toFrames(silentEndSeconds)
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
    const isInFile = Number.isInteger(fromFrame) && fromFrame >= 0 && fromFrame < frameCount
    if (!isInFile) throw new RangeError(`There is no frame ${fromFrame}`)
    const playing = parts.filter(({ start, end }) => start <= fromFrame && fromFrame < end)
    const end = edges.find(edge => edge > fromFrame) ?? frameCount
    const mostFrames = Math.min(MAX_READ_FRAMES, ...playing.map(({ stream }) => maxReadFrames(stream.codec)))
    const frames = Math.min(Math.max(1, Math.round(wantedFrames)), mostFrames, end - fromFrame)
    if (kept) return sliceSound(kept, fromFrame, fromFrame + frames)

    const decoded = await mixParts(playing, fromFrame, Math.min(end, fromFrame + frames + BLEND_FRAMES))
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
