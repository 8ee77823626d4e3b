import { copyPieces, countFrames, silentPiece } from './pcm-pieces'
import { QUANTUM_FRAMES } from './constants'

// The stretcher splices windows of 20 ms, and searches 30 ms for each splice. Longer ones keep chords and bass in
// tune; shorter ones keep consonants, and drop or double fewer beats. docs/measurements.md has the figures.
function windowScale (speed) {
  if (speed < 0.75) return 2
  if (speed < 0.9) return 1.25
  return speed <= 1.3 ? 1 : 0.5
}

// A new stretcher is silent until it has taken in this much, so it is first primed at a high speed.
// Priming it with any more makes it drop out.
const quantaToFill = speed => 24 * windowScale(speed)
const HIGHEST_SPEED = 4
const primingQuanta = speed => Math.ceil(quantaToFill(speed) / HIGHEST_SPEED)
// At the lowest speeds it glitches 40 ms after its first sound. So it starts early, unheard, and has to be faded in.
const GLITCHES_BELOW_SPEED = 0.35
const GLITCH_QUANTA = 28

// The library takes in a whole number of frames a quantum. At any other speed it builds up a backlog.
export const playedSpeed = speed => Math.round(speed * QUANTUM_FRAMES) / QUANTUM_FRAMES

export const startsAbruptly = speed => speed < GLITCHES_BELOW_SPEED

// How long before its first sound a source has to be started.
export function sourceLeadSec (speed, sampleRate) {
  if (speed === 1) return 0
  return (1 + primingQuanta(speed) + (startsAbruptly(speed) ? GLITCH_QUANTA : 0)) * QUANTUM_FRAMES / sampleRate
}

// Plays what is enqueued, without a gap and at a fixed speed. It starts on a quantum's edge.
export function createQueueSource (context, speed) {
  const { sampleRate } = context
  const quantumSec = QUANTUM_FRAMES / sampleRate
  const node = context.createBufferQueueSource({ pitchCorrection: speed !== 1 })
  // The source never resamples, but its stretcher sizes its windows by the rate that the buffer states.
  const statedRateHz = Math.round(windowScale(speed) * sampleRate)
  let staging = null

  function createStaging (frames) {
    const buffer = context.createBuffer(2, frames, statedRateHz)
    return { buffer, left: buffer.getChannelData(0), right: buffer.getChannelData(1) }
  }

  // The library copies what is enqueued, so one buffer serves for as long as the reads are of one length.
  function enqueue (pieces) {
    const frames = countFrames(pieces)
    if (staging?.left.length !== frames) staging = createStaging(frames)
    copyPieces(pieces, staging.left, staging.right)
    node.enqueueBuffer(staging.buffer)
  }

  return {
    node,
    enqueue,
    // A start time is not kept exactly while stretching, but a change of rate is. Rate 0 takes in nothing.
    start (atSec) {
      const changeRate = (rate, sec) => node.playbackRate.setValueAtTime(rate, sec)
      changeRate(0, context.currentTime)
      if (speed === 1) {
        changeRate(1, atSec - quantumSec / 2)
      } else {
        const primeSec = atSec - sourceLeadSec(speed, sampleRate) + quantumSec / 2
        changeRate(quantaToFill(speed) / primingQuanta(speed), primeSec)
        changeRate(playedSpeed(speed), primeSec + primingQuanta(speed) * quantumSec)
      }
      node.start(0, 0)
    },
    // A source that has run dry overlooks its stop, and is then never freed.
    stop (atSec) {
      enqueue([silentPiece(Math.ceil(2 * (atSec - context.currentTime) * sampleRate) + 32 * QUANTUM_FRAMES)])
      node.stop(atSec)
    },
    dispose () {
      node.clearBuffers()
      node.disconnect()
    }
  }
}
