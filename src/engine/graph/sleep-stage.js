import { closedGate } from './plain-stage'
import { STEREO } from './node-factory'

// A straight fade to silence at `endSec` on the audio clock. Each is a lane of its own, used once,
// because the engines disagree on what cancelling a ramp does.
export function sleepStage ({ endSec, fadeSec }) {
  function build (factory) {
    const nowSec = factory.context.currentTime
    const fadeFromSec = Math.max(nowSec, endSec - fadeSec)
    const level = Math.max(0, (endSec - fadeFromSec) / fadeSec)
    const gate = closedGate(factory, STEREO)
    const envelope = factory.chain(gate, factory.gain(level, STEREO))
    factory.set(envelope.gain, level, fadeFromSec)
    envelope.gain.linearRampToValueAtTime(0, Math.max(endSec, fadeFromSec))
    return { gate, outlets: { stereo: envelope }, discard: () => factory.disconnect(factory.idleSource, gate) }
  }
  return { kind: 'sleep', build, tuning: [endSec, fadeSec], gain: 1 }
}
