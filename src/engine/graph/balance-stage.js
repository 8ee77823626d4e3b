import { closedGate, plainStage } from './plain-stage'
import { LEFT_ONLY, MONO_TO_LEFT, STEREO } from './node-factory'

// Both sides at the right's gain, plus the left alone at the difference.
function build (factory) {
  const gate = closedGate(factory, STEREO)
  const parts = [STEREO, LEFT_ONLY].map(channels => factory.chain(gate, factory.gain(0, channels)))
  return {
    gate,
    outlets: { stereo: factory.chain(parts, factory.junction(MONO_TO_LEFT)) },
    tune ([left, right]) {
      factory.set(parts[0].gain, right)
      factory.set(parts[1].gain, left - right)
    }
  }
}

// Constant power, with the centre untouched and nothing folded across.
export function balanceStage (x, gain) {
  if (x === 0) return plainStage(gain)
  const side = towards => Math.SQRT2 * Math.sin((1 + towards) * Math.PI / 4)
  return { kind: 'balance', build, tuning: [side(-x), side(x)], gain }
}
