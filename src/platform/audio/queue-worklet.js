/* global AudioWorkletProcessor, currentFrame, registerProcessor, sampleRate */
import { QUANTUM_FRAMES } from './constants'
import { StretchQueue } from './stretch-queue'

class QueueProcessor extends AudioWorkletProcessor {
  constructor ({ processorOptions: { speed } }) {
    super()
    this.queue = new StretchQueue({ speed, sampleRate })
    this.frames = { start: Infinity, stop: Infinity }
    this.port.onmessage = ({ data: { piece, frames, echo } }) => {
      if (piece) this.queue.enqueue(piece)
      Object.assign(this.frames, frames)
      // An offline context does not wait for messages, so whoever drives one has to.
      if (echo) this.port.postMessage(echo)
    }
  }

  process (inputs, [[left, right]]) {
    if (currentFrame >= this.frames.start) this.queue.pull(left, right)
    return currentFrame < this.frames.stop
  }
}

class TickProcessor extends AudioWorkletProcessor {
  constructor () {
    super()
    this.intervalFrames = Infinity
    this.framesWaited = 0
    this.port.onmessage = ({ data: intervalMs }) => { this.intervalFrames = intervalMs * sampleRate / 1000 }
  }

  process () {
    this.framesWaited += QUANTUM_FRAMES
    if (this.framesWaited >= this.intervalFrames) {
      this.framesWaited = 0
      this.port.postMessage(null)
    }
    return true
  }
}

registerProcessor('queue', QueueProcessor)
registerProcessor('ticker', TickProcessor)
