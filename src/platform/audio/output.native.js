import { AudioContext } from 'react-native-audio-api'

// The library resumes, suspends and closes on a pool of threads, so that a later call could overtake an earlier one.
// One line serves every context, because on iOS they share the system's engine.
let lastCall = Promise.resolve()
const inTurn = call => (lastCall = lastCall.then(call, call))

// Android stops JavaScript timers in the background, but still delivers a playing source's position.
function startTicker (context, onTick) {
  const node = context.createBufferSource()
  node.buffer = context.createBuffer(1, context.sampleRate / 10, context.sampleRate)
  node.loop = true
  node.onPositionChanged = onTick
  node.connect(context.destination)
  node.start()
  return node
}

// The headphones: a context, and ticks that come from its audio thread for as long as it runs.
export function openOutput ({ sampleRate, onTick }) {
  const context = new AudioContext({ sampleRate })
  let ticker = null

  return {
    context,
    resume: () => inTurn(async () => {
      await context.resume()
      ticker ??= startTicker(context, onTick)
    }),
    suspend: () => inTurn(() => context.suspend()),
    close: () => inTurn(() => {
      if (ticker) ticker.onPositionChanged = null
      return context.close()
    }),
    setTickInterval: intervalMs => { ticker.onPositionChangedInterval = intervalMs }
  }
}
