import { buildFader } from './crossfader'
import { LEFT_ONLY, MONO_TO_LEFT, STEREO } from './node-factory'
import { plainStage } from './plain-stage'

// The phone has no channel splitter. So both sides get the right's gain, and a copy of the left alone is added
// to make up the difference on that side.
function build (factory) {
  const fader = buildFader(factory, STEREO)
  const [bothSides, leftAlone] = [STEREO, LEFT_ONLY].map(channels => factory.chain(fader, factory.gain(0, channels)))
  return {
    fader,
    outputs: { stereo: factory.chain([bothSides, leftAlone], factory.junction(MONO_TO_LEFT)) },
    tune ([leftGain, rightGain]) {
      factory.set(bothSides.gain, rightGain)
      factory.set(leftAlone.gain, leftGain - rightGain)
    }
  }
}

// A constant-power balance, for `x` from -1 (left) to 1. The centre is untouched, and neither side leaks to the other.
export function balanceStage (x, gain) {
  if (x === 0) return plainStage(gain)
  const sideGain = towards => Math.SQRT2 * Math.sin((1 + towards) * Math.PI / 4)
  return { kind: 'balance', build, tuning: [sideGain(-x), sideGain(x)], gain }
}
