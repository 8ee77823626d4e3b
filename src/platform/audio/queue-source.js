import { joinPieces } from './pcm-pieces'

export const playedSpeed = speed => speed
export const sourceLeadSec = () => 0
export const startsAbruptly = () => false

// Plays what is enqueued, without a gap and at a fixed speed. It starts on a quantum's edge.
export function createQueueSource (context, speed) {
  const node = new globalThis.AudioWorkletNode(context, 'queue', {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { speed }
  })
  const toFrame = sec => Math.round(sec * context.sampleRate)

  return {
    node,
    enqueue (pieces) {
      const piece = joinPieces(pieces)
      node.port.postMessage({ piece }, [piece.left.buffer, piece.right.buffer])
    },
    start: atSec => node.port.postMessage({ frames: { start: toFrame(atSec) } }),
    stop: atSec => node.port.postMessage({ frames: { stop: toFrame(atSec) } }),
    dispose () {
      node.disconnect()
      node.port.close()
    }
  }
}
