export const loadWorklets = context => context.audioWorklet.addModule('queue-worklet.js')

// The headphones: a context, and ticks that come from its audio thread for as long as it runs.
export function openOutput ({ sampleRate, onTick }) {
  const context = new globalThis.AudioContext({ sampleRate, latencyHint: 'balanced' })
  const ticker = loadWorklets(context).then(() => {
    const node = new globalThis.AudioWorkletNode(context, 'ticker')
    node.port.onmessage = onTick
    node.connect(context.destination)
    return node
  })

  return {
    context,
    resume: () => Promise.all([context.resume(), ticker]),
    suspend: () => context.suspend(),
    close: () => context.close(),
    setTickInterval: intervalMs => ticker.then(node => node.port.postMessage(intervalMs))
  }
}
