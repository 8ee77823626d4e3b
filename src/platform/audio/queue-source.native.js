import { copyPieces, countFrames, silentPiece } from './pcm-pieces'
import { QUANTUM_FRAMES } from './constants'

// The source does not resample, but its stretcher sizes its windows by the buffer's stated rate.
// Stating twice the rate doubles them, which keeps a minor chord within 5 cents where it was 12 to 24 out.
const WINDOW_SCALE = 2
// The stretcher is silent until it holds 140 ms. These quanta at four times the speed fill it; one more makes it drop out.
const PRIMING_SPEED = 4
const PRIMING_QUANTA = 6 * WINDOW_SCALE
// At the lowest speeds it stumbles 40 ms after its first sound, so it starts that much earlier, unheard.
const STUMBLING_BELOW_SPEED = 0.35
const STUMBLING_QUANTA = 14 * WINDOW_SCALE

// The library takes in a whole number of frames a quantum. At any other speed it builds up a backlog.
export const playedSpeed = speed => Math.round(speed * QUANTUM_FRAMES) / QUANTUM_FRAMES

export const startsAbruptly = speed => speed < STUMBLING_BELOW_SPEED

// How long before its first sound a source has to be started.
export function sourceLeadSec (speed, sampleRate) {
  if (speed === 1) return 0
  return (1 + PRIMING_QUANTA + (startsAbruptly(speed) ? STUMBLING_QUANTA : 0)) * QUANTUM_FRAMES / sampleRate
}

// Plays what is enqueued, without a gap and at a fixed speed. It starts on a quantum's edge.
export function createQueueSource (context, speed) {
  const { sampleRate } = context
  const quantumSec = QUANTUM_FRAMES / sampleRate
  const node = context.createBufferQueueSource({ pitchCorrection: speed !== 1 })

  function enqueue (pieces) {
    const buffer = context.createBuffer(2, countFrames(pieces), WINDOW_SCALE * sampleRate)
    copyPieces(pieces, buffer.getChannelData(0), buffer.getChannelData(1))
    node.enqueueBuffer(buffer)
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
        changeRate(PRIMING_SPEED, primeSec)
        changeRate(playedSpeed(speed), primeSec + PRIMING_QUANTA * quantumSec)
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
