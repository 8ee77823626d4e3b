import { closedGate, plainRoute } from './plain-route'
import { LEFT_ONLY, MONO_TO_LEFT, STEREO } from './workshop'

// Both sides at the right's gain, plus the left alone at the difference.
function build (workshop) {
  const gate = closedGate(workshop, STEREO)
  const parts = [STEREO, LEFT_ONLY].map(channels => workshop.chain(gate, workshop.gain(0, channels)))
  return {
    gate,
    outlets: { stereo: workshop.chain(parts, workshop.junction(MONO_TO_LEFT)) },
    tune ([left, right]) {
      workshop.set(parts[0].gain, right)
      workshop.set(parts[1].gain, left - right)
    }
  }
}

// Constant power, with the centre untouched and nothing folded across.
export function balanceRoute (x, gain) {
  if (x === 0) return plainRoute(gain)
  const side = towards => Math.SQRT2 * Math.sin((1 + towards) * Math.PI / 4)
  return { kind: 'balance', build, tuning: [side(-x), side(x)], gain }
}
