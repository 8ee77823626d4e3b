import { closedGate } from './plain-route'
import { STEREO } from './workshop'

// A straight fade to silence at `endSec` on the audio clock. Each is a lane of its own, used once,
// because the engines disagree on what cancelling a ramp does.
export function sleepRoute ({ endSec, fadeSec }) {
  function build (workshop) {
    const nowSec = workshop.context.currentTime
    const fadeFromSec = Math.max(nowSec, endSec - fadeSec)
    const level = Math.max(0, (endSec - fadeFromSec) / fadeSec)
    const gate = closedGate(workshop, STEREO)
    const envelope = workshop.chain(gate, workshop.gain(level, STEREO))
    workshop.set(envelope.gain, level, fadeFromSec)
    envelope.gain.linearRampToValueAtTime(0, Math.max(endSec, fadeFromSec))
    return { gate, outlets: { stereo: envelope }, discard: () => workshop.cut(workshop.idleSource, gate) }
  }
  return { kind: 'sleep', build, tuning: [endSec, fadeSec], gain: 1 }
}
