import { SAMPLE_RATE_HZ } from '../constants'
import { LEFT_ONLY, MONO, STEREO } from './node-factory'

// A look-ahead limiter made of plain nodes, as the phone can run no JavaScript on its audio thread.
//
//   input > delay ---------------------------------------------------------------> gain > output
//         > gain reduction that each sample needs > hold > release > smoothing ----^
//
// Gain reduction is a share: 0 leaves a sample alone, and 0.75 leaves a quarter of it.
const CEILING = 61 / 64 // -0.4 dBFS, exactly on a point of the reduction curve
const HIGHEST_LEVEL = 256
const CURVE_POINTS_PER_UNIT = 64
const HOLD_FRAMES = 512 // from crest to trough of 43 Hz, so that bass is not distorted
const SMOOTHING_FRAMES = 256
const SMOOTHING_FILTER_TAPS = 16 // a filter node takes 20 at most
const RELEASE_SEC = 0.15

// At least the smoothing's span. The browser takes a delay as float seconds, and 257 frames survive that exactly.
export const LIMITER_LATENCY_FRAMES = 257

// A wave shaper's range is -1 to 1, so the input must come scaled down by this. The output is at full level again.
export const LIMITER_INPUT_GAIN = 1 / HIGHEST_LEVEL

let reductionCurve = null

// From an input sample to the reduction that it needs.
function makeReductionCurve () {
  const centre = HIGHEST_LEVEL * CURVE_POINTS_PER_UNIT
  const curve = new Float32Array(2 * centre + 1)
  for (let point = CEILING * CURVE_POINTS_PER_UNIT; point <= centre; point++) {
    curve[centre - point] = curve[centre + point] = 1 - CEILING * CURVE_POINTS_PER_UNIT / point
  }
  return curve
}

// The limiter runs all night, so no node is spent on only adding signals, or on putting a sign right.
// A reduction is passed on as { terms, sign }: its value is `sign` times the sum of the nodes in `terms`.

// A wave shaper that multiplies negative samples by one slope, and positive samples by another.
const bend = (factory, slopeBelow, slopeAbove, channels = MONO) =>
  factory.shaper(Float32Array.of(-slopeBelow, 0, slopeAbove), channels)

// max(left, right) = left + 2 * max(0, middle - left). The middle is what a mono node makes of a stereo input.
function louderSideReduction (factory, input) {
  reductionCurve ??= makeReductionCurve()
  const sides = factory.chain(input, factory.shaper(reductionCurve, STEREO))
  const negatedLeft = factory.chain(sides, bend(factory, -1, -1, LEFT_ONLY))
  const negatedExcess = factory.chain([sides, negatedLeft], bend(factory, 0, -2))
  return { terms: [negatedLeft, negatedExcess], sign: -1 }
}

// max(now, earlier) = now + max(0, earlier - now). The negated `now` serves twice, so the result has the other sign.
function largerOfNowAndEarlier (factory, { terms, sign }, delayFrames) {
  const negated = factory.chain(terms, bend(factory, -1, -1))
  const earlier = factory.chain(terms, factory.delay(delayFrames, MONO))
  const negatedExcess = factory.chain([earlier, negated], sign > 0 ? bend(factory, 0, -1) : bend(factory, -1, 0))
  return { terms: [negated, negatedExcess], sign: -sign }
}

// The maximum over the last HOLD_FRAMES. Each step doubles the span.
function hold (factory, reduction) {
  for (let span = 1; span < HOLD_FRAMES; span *= 2) reduction = largerOfNowAndEarlier(factory, reduction, span)
  return reduction
}

// The larger of the reduction and a low-passed copy of it, which falls slowly. The filter gives (copy - reduction).
function release (factory, { terms, sign }) {
  const pole = Math.fround(Math.exp(-1 / (RELEASE_SEC * SAMPLE_RATE_HZ)))
  const filter = factory.iir({ feedforward: [-1, 1], feedback: [1, -pole] }, MONO)
  const excess = factory.chain(terms, filter, sign > 0 ? bend(factory, 0, 1) : bend(factory, 1, 0))
  return { terms: [...terms, excess], sign }
}

// Nodes whose sum is `scale` times the mean over SMOOTHING_FRAMES. A filter adds up the first few frames, and each
// delay doubles the span. The hold is longer, so the mean has reached the full reduction when the delayed peak arrives.
function smooth (factory, { terms, sign }, scale) {
  const feedforward = Array(SMOOTHING_FILTER_TAPS).fill(scale * sign / SMOOTHING_FRAMES)
  const sums = [factory.chain(terms, factory.iir({ feedforward, feedback: [1] }, MONO))]
  for (let span = SMOOTHING_FILTER_TAPS; span < SMOOTHING_FRAMES; span *= 2) {
    sums.push(factory.chain(sums, factory.delay(span, MONO)))
  }
  return sums
}

// `gainReduction` is for a meter, and costs nothing while none is connected to it.
export function buildLimiter (factory, input) {
  const reduction = release(factory, hold(factory, louderSideReduction(factory, input)))
  const delayed = factory.chain(input, factory.delay(LIMITER_LATENCY_FRAMES, STEREO))
  const output = factory.chain(delayed, factory.gain(HIGHEST_LEVEL, STEREO))
  factory.chain(smooth(factory, reduction, -HIGHEST_LEVEL), output.gain)
  return { output, gainReduction: factory.chain(reduction.terms, factory.gain(reduction.sign, MONO)) }
}
