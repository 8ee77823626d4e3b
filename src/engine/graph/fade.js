import { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '../constants'

export const FADE_SEC = 0.04
export const QUANTUM_SEC = QUANTUM_FRAMES / SAMPLE_RATE_HZ
// Time for an event to reach the audio thread before it is due.
export const SCHEDULING_LEAD_SEC = 4 * QUANTUM_SEC

const CURVE_POINTS = 129

// The integral of a Blackman window: a fade of T seconds spreads a tone by no more than 3/T Hz.
const SHAPE = Float32Array.from({ length: CURVE_POINTS }, (_, point) => {
  const angle = 2 * Math.PI * point / (CURVE_POINTS - 1)
  return (angle - (0.5 * Math.sin(angle) - 0.04 * Math.sin(2 * angle)) / 0.42) / (2 * Math.PI)
})

export const quantumAfter = sec => Math.ceil(sec / QUANTUM_SEC) * QUANTUM_SEC

// Gives the time from which the gain is free again: an overlapping fade throws, and a late one is moved to the present.
export function fade (factory, node, { from, to, atSec, lengthSec = FADE_SEC }) {
  const curve = SHAPE.map(share => from * (1 - share) + to * share)
  factory.counted(node.gain.setValueCurveAtTime(curve, atSec, lengthSec), 'event')
  return Math.max(atSec, factory.context.currentTime) + lengthSec + QUANTUM_SEC / 2
}
