import { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '../constants'

export const FADE_SEC = 0.04
export const QUANTUM_SEC = QUANTUM_FRAMES / SAMPLE_RATE_HZ
// Time for an event to reach the audio thread before it is due.
export const SCHEDULING_LEAD_SEC = 4 * QUANTUM_SEC

const CURVE_POINTS = 129

// An S-curve from 0 to 1: the integral of a Blackman window. It is so smooth that a fade of T seconds adds nothing
// further than 3/T Hz from a tone, so there is no click.
const SHAPE = Float32Array.from({ length: CURVE_POINTS }, (_, point) => {
  const angle = 2 * Math.PI * point / (CURVE_POINTS - 1)
  return (angle - (0.5 * Math.sin(angle) - 0.04 * Math.sin(2 * angle)) / 0.42) / (2 * Math.PI)
})

export const quantumAfter = sec => Math.ceil(sec / QUANTUM_SEC) * QUANTUM_SEC

// Fades a gain node, and returns the earliest time for its next fade, since fades that overlap throw an error.
// A fade whose time has already passed starts now, and so ends later.
export function fade (factory, node, { from, to, atSec, lengthSec = FADE_SEC }) {
  const curve = SHAPE.map(share => from * (1 - share) + to * share)
  factory.counted(node.gain.setValueCurveAtTime(curve, atSec, lengthSec), 'event')
  return Math.max(atSec, factory.context.currentTime) + lengthSec + QUANTUM_SEC / 2
}
