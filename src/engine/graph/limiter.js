import { SAMPLE_RATE_HZ } from '../constants'
import { LEFT_ONLY, MONO, STEREO } from './node-factory'

// A look-ahead limiter made of plain nodes, as the phone can run no JavaScript on its audio thread.
// It works on the reduction: the share of a sample that has to go to bring it under the ceiling.
const CEILING = 61 / 64 // -0.4 dBFS, on a point of the curve below
const HIGHEST_LEVEL = 256
const CURVE_POINTS_PER_UNIT = 64
const HOLD_STAGES = 9 // 512 frames: from peak to peak of 43 Hz, so that bass is not distorted
const SMOOTHING_STAGES = 8
const RELEASE_SEC = 0.15

// At least the smoothing's span. The browser takes a delay as float seconds, and 257 frames survive that exactly.
export const LIMITER_LATENCY_FRAMES = 257

let reductionCurve = null

function makeReductionCurve () {
  const centre = HIGHEST_LEVEL * CURVE_POINTS_PER_UNIT
  const curve = new Float32Array(2 * centre + 1)
  for (let point = CEILING * CURVE_POINTS_PER_UNIT; point <= centre; point++) {
    curve[centre - point] = curve[centre + point] = 1 - CEILING * CURVE_POINTS_PER_UNIT / point
  }
  return curve
}

// base + reach * max(0, other - base)
function raiseTowards (factory, base, other, reach = 1) {
  const negated = factory.chain(base, factory.gain(-1, MONO))
  const excess = factory.chain([other, negated], factory.junction(MONO), factory.shaper(Float32Array.of(0, 0, reach)))
  return factory.chain([base, excess], factory.junction(MONO))
}

// Combines a signal with its own past, doubling the span at each stage.
function spread (factory, signal, stageCount, combine) {
  for (let stage = 0; stage < stageCount; stage++) signal = combine(signal, factory.chain(signal, factory.delay(2 ** stage, MONO)))
  return signal
}

function louderSideReduction (factory, input) {
  reductionCurve ??= makeReductionCurve()
  const reductions = factory.chain(input, factory.gain(1 / HIGHEST_LEVEL, STEREO), factory.shaper(reductionCurve), factory.junction(STEREO))
  const [left, middle] = [LEFT_ONLY, MONO].map(channels => factory.chain(reductions, factory.junction(channels)))
  // The right lies twice as far from the left as the middle does.
  return raiseTowards(factory, left, middle, 2)
}

export function buildLimiter (factory, input) {
  const larger = (a, b) => raiseTowards(factory, a, b)
  const held = spread(factory, louderSideReduction(factory, input), HOLD_STAGES, larger)

  const pole = Math.fround(Math.exp(-1 / (RELEASE_SEC * SAMPLE_RATE_HZ)))
  const lagging = factory.chain(held, factory.junction(MONO), factory.iir({ feedforward: [1 - pole], feedback: [1, -pole] }))
  const reduction = larger(held, lagging)

  // The mean over a span no longer than the hold has reached the full reduction when the delayed peak arrives.
  const total = spread(factory, reduction, SMOOTHING_STAGES, (a, b) => factory.chain([a, b], factory.junction(MONO)))
  const output = factory.chain(input, factory.delay(LIMITER_LATENCY_FRAMES, STEREO), factory.gain(1, STEREO))
  factory.chain(total, factory.gain(-1 / 2 ** SMOOTHING_STAGES, MONO), output.gain)
  return { output, reduction }
}
