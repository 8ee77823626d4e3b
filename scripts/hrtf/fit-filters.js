const { BASS_FLAT_HZ } = require('./kemar')
const { minimiseSquares } = require('./least-squares')
const { GRID_HZ, powerToDb, radiansPerFrame, sum } = require('./response')

const ORDER = 8
// Poles this far inside the unit circle die away by 100 dB in 9 ms, and rounding to float32 cannot push them out.
const MAX_RADIUS = 0.97
// Draws each parameter towards zero, so that poles and zeros that the fit does not need stay harmless.
const RESTRAINT = 0.15
// Poles that crowd together amplify the rounding noise of float32 state. Gain past this is penalised.
const MAX_FEEDBACK_GAIN_DB = 45
const STEP_COUNT = 40

const WEIGHTS = GRID_HZ.map(hz => hz < BASS_FLAT_HZ || hz > 16000 ? 0.5 : 1)
const COSINES = GRID_HZ.map(hz => Math.cos(radiansPerFrame(hz)))

// Any two numbers give a second-order section with both roots inside MAX_RADIUS, so every trial is stable and minimum phase.
function sectionsOf (parameters) {
  return Array.from({ length: parameters.length / 2 }, (_, index) => {
    const [first, second] = parameters.slice(2 * index, 2 * index + 2).map(Math.tanh)
    return [1, MAX_RADIUS * first * (1 + second), MAX_RADIUS ** 2 * second]
  })
}

function multiply (first, second) {
  return Array.from({ length: first.length + second.length - 1 }, (_, degree) =>
    sum(first.map((value, index) => value * (second[degree - index] ?? 0))))
}

function powerOf (sections, cos) {
  let power = 1
  for (const [, a1, a2] of sections) power *= (1 - a2) ** 2 + a1 * a1 + 2 * a1 * (1 + a2) * cos + 4 * a2 * cos * cos
  return power
}

const splitSections = parameters => [sectionsOf(parameters.slice(0, ORDER)), sectionsOf(parameters.slice(ORDER))]

// The gain is no parameter: it is whatever makes 0 Hz pass unchanged, in every direction alike.
function toFilter (parameters) {
  const [zeros, poles] = splitSections(parameters).map(sections => sections.reduce(multiply))
  return { feedforward: zeros.map(value => value * sum(poles) / sum(zeros)), feedback: poles }
}

function fitFrom (start, targetDb) {
  return minimiseSquares(parameters => {
    const [zeros, poles] = splitSections(parameters)
    const gain = powerOf(poles, 1) / powerOf(zeros, 1)
    const feedbackGains = COSINES.map(cos => 1 / powerOf(poles, cos))
    const fittedDb = COSINES.map((cos, point) => powerToDb(gain * powerOf(zeros, cos) * feedbackGains[point]))
    return [
      ...fittedDb.map((db, point) => (db - targetDb[point]) * WEIGHTS[point]),
      ...parameters.map(value => value * RESTRAINT),
      Math.max(0, powerToDb(Math.max(...feedbackGains)) - MAX_FEEDBACK_GAIN_DB)
    ]
  }, start, STEP_COUNT)
}

// A flat filter whose poles and zeros cancel at frequencies spread upwards from `lowestHz`.
function flatStart (lowestHz) {
  const half = Array.from({ length: ORDER / 2 }, (_, index) => {
    const hz = lowestHz * (12000 / lowestHz) ** (index / (ORDER / 2 - 1))
    return [Math.atanh(-Math.cos(radiansPerFrame(hz))), 1]
  }).flat()
  return [...half, ...half]
}

const better = (first, second) => second.cost < first.cost ? second : first

// Fits a filter to each of a ring of responses. A fit has many local minima, so each also starts from its neighbours' results.
function fitFilters (targetsDb) {
  const fits = targetsDb.map(targetDb => [300, 700, 1500, 3000].map(hz => fitFrom(flatStart(hz), targetDb)).reduce(better))
  const clockwise = [...fits.keys()]
  let previous = fits.at(-1)
  for (const index of [...clockwise, ...clockwise.toReversed(), ...clockwise]) {
    previous = fits[index] = better(fits[index], fitFrom(previous.parameters, targetsDb[index]))
  }
  return fits.map(({ parameters }) => toFilter(parameters))
}

module.exports = { fitFilters }
