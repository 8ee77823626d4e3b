import { AudioEngine } from '@engine'
import { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '@engine/constants'
import { loadWorklets } from '@platform/audio/output'

// Gives a function that resolves once every queue source has read the messages sent to it.
function followWorkletMessages () {
  const unread = new Set()
  const Original = globalThis.AudioWorkletNode.original ?? globalThis.AudioWorkletNode
  globalThis.AudioWorkletNode = class extends Original {
    static original = Original
    constructor (...args) {
      super(...args)
      const { port } = this
      const [post, close] = [port.postMessage.bind(port), port.close.bind(port)]
      port.postMessage = (...message) => {
        if (!message[0].echo) unread.add(port)
        post(...message)
      }
      port.close = () => {
        unread.delete(port)
        port.onmessage?.()
        close()
      }
    }
  }
  return () => Promise.all([...unread].map(port => new Promise(resolve => {
    unread.delete(port)
    port.onmessage = resolve
    port.postMessage({ echo: true })
  })))
}

// The real engine on an offline context that is stopped at every tick. `run(frames)` gives the next frames, as [left, right];
// in the browser they are filled in only by `finish()`, since an offline context shows nothing before its end.
export async function createFastEngine ({ longestSec }) {
  const context = new globalThis.OfflineAudioContext(2, Math.ceil(longestSec * SAMPLE_RATE_HZ), SAMPLE_RATE_HZ)
  await loadWorklets(context)
  const messagesRead = followWorkletMessages()
  const output = { context, intervalMs: Infinity, resume: async () => {}, suspend () {}, close () {} }
  output.setTickInterval = intervalMs => { output.intervalMs = intervalMs }
  const engine = new AudioEngine({ isRealTime: false, openOutput: ({ onTick }) => Object.assign(output, { onTick }) })
  const blocks = []
  let rendering = null
  let frame = 0
  let tickFrame = 0

  async function run (frames) {
    const block = { from: frame, channels: [0, 1].map(() => new Float32Array(Math.ceil(frames / QUANTUM_FRAMES) * QUANTUM_FRAMES)) }
    const endFrame = frame + block.channels[0].length
    blocks.push(block)
    while (frame < endFrame) {
      await engine.settled()
      await messagesRead()
      const dueFrame = tickFrame + Math.ceil(output.intervalMs * SAMPLE_RATE_HZ / 1000 / QUANTUM_FRAMES) * QUANTUM_FRAMES
      frame = Math.min(endFrame, Math.max(dueFrame, frame + QUANTUM_FRAMES))
      // Half a quantum early, as the context rounds up.
      const stop = context.suspend((frame - QUANTUM_FRAMES / 2) / SAMPLE_RATE_HZ)
      if (rendering) context.resume()
      else rendering = context.startRendering()
      await stop
      if (frame < dueFrame) continue
      tickFrame = frame
      output.onTick()
    }
    await engine.settled()
    return block.channels
  }

  async function finish () {
    await engine.close()
    if (!rendering) return
    context.resume()
    const rendered = await rendering
    for (const { from, channels } of blocks) channels.forEach((samples, channel) => rendered.copyFromChannel(samples, channel, from))
  }

  return { engine, run, finish, get frame () { return frame } }
}
