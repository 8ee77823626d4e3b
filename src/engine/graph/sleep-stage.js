import { buildFader } from './crossfader'
import { STEREO } from './node-factory'

// The sleep timer's linear fade, which reaches silence at `endSec` on the audio clock. The engines disagree on what
// cancelling a ramp does, so a changed timer gets a new lane, and the old one is thrown away.
export function sleepStage ({ endSec, fadeSec }) {
  function build (factory) {
    const nowSec = factory.context.currentTime
    const fadeFromSec = Math.max(nowSec, endSec - fadeSec)
    const level = Math.max(0, (endSec - fadeFromSec) / fadeSec)
    const fader = buildFader(factory, STEREO)
    const envelope = factory.chain(fader, factory.gain(level, STEREO))
    factory.set(envelope.gain, level, fadeFromSec)
    envelope.gain.linearRampToValueAtTime(0, Math.max(endSec, fadeFromSec))
    return { fader, outputs: { stereo: envelope }, discard: () => factory.disconnect(factory.idleSource, fader) }
  }
  return { kind: 'sleep', build, tuning: [endSec, fadeSec], gain: 1 }
}
