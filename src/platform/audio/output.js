export const loadWorklets = context => context.audioWorklet.addModule('queue-worklet.js')

// The headphones: a context, and ticks that come from its audio thread for as long as it runs.
export function openOutput ({ sampleRate, onTick, onStopped }) {
  const context = new globalThis.AudioContext({ sampleRate, latencyHint: 'balanced' })
  const ticker = loadWorklets(context).then(() => {
    const node = new globalThis.AudioWorkletNode(context, 'ticker')
    node.port.onmessage = onTick
    node.connect(context.destination)
    return node
  })

  let shouldRun = false
  // A browser stops a context by itself, for a call or a lost device.
  context.onstatechange = () => {
    if (shouldRun && context.state !== 'running') onStopped(new Error(`The output is ${context.state}`))
  }

  function stop (how) {
    shouldRun = false
    return context[how]()
  }

  return {
    context,
    resume: () => Promise.all([context.resume(), ticker]).then(() => { shouldRun = true }),
    suspend: () => stop('suspend'),
    close: () => stop('close'),
    setTickInterval: intervalMs => ticker.then(node => node.port.postMessage(intervalMs))
  }
}
