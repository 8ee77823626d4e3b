import { SAMPLE_RATE_HZ } from '../constants'
import { LEFT_ONLY, MONO, STEREO } from './workshop'

// A look-ahead limiter made of plain nodes, as the phone can run no JavaScript on its audio thread.
// It works on the cut: the share of a sample that has to go to bring it under the ceiling.
const CEILING = 61 / 64 // -0.4 dBFS, on a point of the curve below
const HIGHEST_LEVEL = 256
const CURVE_POINTS_PER_UNIT = 64
const HOLD_STAGES = 9 // 512 frames: from peak to peak of 43 Hz, so that bass is not distorted
const SMOOTHING_STAGES = 8
const RELEASE_SEC = 0.15

// At least the smoothing's span. The browser takes a delay as float seconds, and 257 frames survive that exactly.
export const LIMITER_LATENCY_FRAMES = 257

let cutCurve = null

function makeCutCurve () {
  const centre = HIGHEST_LEVEL * CURVE_POINTS_PER_UNIT
  const curve = new Float32Array(2 * centre + 1)
  for (let point = CEILING * CURVE_POINTS_PER_UNIT; point <= centre; point++) {
    curve[centre - point] = curve[centre + point] = 1 - CEILING * CURVE_POINTS_PER_UNIT / point
  }
  return curve
}

// base + reach * max(0, other - base)
function raiseTowards (workshop, base, other, reach = 1) {
  const negated = workshop.chain(base, workshop.gain(-1, MONO))
  const excess = workshop.chain([other, negated], workshop.junction(MONO), workshop.shaper(Float32Array.of(0, 0, reach)))
  return workshop.chain([base, excess], workshop.junction(MONO))
}

// Combines a signal with its own past, doubling the span at each stage.
function spread (workshop, signal, stageCount, combine) {
  for (let stage = 0; stage < stageCount; stage++) signal = combine(signal, workshop.chain(signal, workshop.delay(2 ** stage, MONO)))
  return signal
}

function louderSideCut (workshop, input) {
  cutCurve ??= makeCutCurve()
  const cuts = workshop.chain(input, workshop.gain(1 / HIGHEST_LEVEL, STEREO), workshop.shaper(cutCurve), workshop.junction(STEREO))
  const [left, middle] = [LEFT_ONLY, MONO].map(channels => workshop.chain(cuts, workshop.junction(channels)))
  // The right lies twice as far from the left as the middle does.
  return raiseTowards(workshop, left, middle, 2)
}

export function buildLimiter (workshop, input) {
  const larger = (a, b) => raiseTowards(workshop, a, b)
  const held = spread(workshop, louderSideCut(workshop, input), HOLD_STAGES, larger)

  const pole = Math.fround(Math.exp(-1 / (RELEASE_SEC * SAMPLE_RATE_HZ)))
  const lagging = workshop.chain(held, workshop.junction(MONO), workshop.iir({ feedforward: [1 - pole], feedback: [1, -pole] }))
  const cut = larger(held, lagging)

  // The mean over a span no longer than the hold has reached the full cut when the delayed peak arrives.
  const total = spread(workshop, cut, SMOOTHING_STAGES, (a, b) => workshop.chain([a, b], workshop.junction(MONO)))
  const output = workshop.chain(input, workshop.delay(LIMITER_LATENCY_FRAMES, STEREO), workshop.gain(1, STEREO))
  workshop.chain(total, workshop.gain(-1 / 2 ** SMOOTHING_STAGES, MONO), output.gain)
  return { output, cut }
}
