/* eslint-env jest */
import fc from 'fast-check'
import { EXTREME_SETTINGS, SWEEP_HZ, centreErrorDb, overshootDb } from '../../../test/support/equaliser-response'
import { EQ_FILTERS, cleanBands, designEqualiser, responseDb } from '.'

const slider = fc.integer({ min: -24, max: 24 }).map(halves => halves / 2)
const setting = fc.array(slider, { minLength: 5, maxLength: 5 })
const holds = (arbitrary, check, examples = []) =>
  fc.assert(fc.property(arbitrary, check), { seed: 3, numRuns: 200, examples: examples.map(example => [example]) })

// The Web Audio specification's coefficients, as [b0, b1, b2, a0, a1, a2].
function coefficients ({ type, frequencyHz, q }, gainDb) {
  const A = 10 ** (gainDb / 40)
  const [sin, cos] = [Math.sin, Math.cos].map(wave => wave(2 * Math.PI * frequencyHz / 44100))
  const alpha = sin / (2 * q)
  if (type === 'peaking') return [1 + alpha * A, -2 * cos, 1 - alpha * A, 1 + alpha / A, -2 * cos, 1 - alpha / A]
  const spread = sin * Math.sqrt(2 * A)
  const [top, bottom] = [A + 1 + (A - 1) * cos, A + 1 - (A - 1) * cos]
  return [A * (top + spread), -2 * A * (A - 1 + (A + 1) * cos), A * (top - spread), bottom + spread, 2 * (A - 1 - (A + 1) * cos), bottom - spread]
}

function specifiedResponse (bandsDb) {
  const { gainDb, filterGainsDb } = designEqualiser(bandsDb)
  const biquads = EQ_FILTERS.map((filter, index) => coefficients(filter, filterGainsDb[index]))
  return frequencyHz => {
    const [cos, sin] = [Math.cos, Math.sin].map(wave => wave(2 * Math.PI * frequencyHz / 44100))
    const size = (c0, c1, c2) => Math.hypot((c0 + c2) * cos + c1, (c0 - c2) * sin)
    return biquads.reduce((db, biquad) => db + 20 * Math.log10(size(...biquad) / size(...biquad.slice(3))), gainDb)
  }
}

test('the filters pass through every slider, and keep near the sliders in between', () => {
  holds(setting, bandsDb => {
    const response = specifiedResponse(bandsDb)
    expect(centreErrorDb(bandsDb, response)).toBeLessThan(0.02)
    expect(overshootDb(bandsDb, response)).toBeLessThan(0.6)
  }, EXTREME_SETTINGS)
})

test('the predicted response is that of the specified filters', () => {
  holds(setting, bandsDb => {
    const response = specifiedResponse(bandsDb)
    const errorsDb = responseDb(bandsDb, SWEEP_HZ).map((db, index) => Math.abs(db - response(SWEEP_HZ[index])))
    expect(Math.max(...errorsDb)).toBeLessThan(1e-6)
  })
})

test('level sliders are a plain gain', () => {
  holds(slider, db => {
    const { gainDb, filterGainsDb } = designEqualiser([db, db, db, db, db])
    expect(gainDb).toBe(db)
    expect(Math.max(...filterGainsDb.map(Math.abs))).toBe(0)
  })
})

test('one step of a slider moves the curve by less than two steps anywhere', () => {
  holds(fc.tuple(setting, fc.nat(4)), ([bandsDb, band]) => {
    const before = responseDb(bandsDb, SWEEP_HZ)
    const after = responseDb(bandsDb.with(band, bandsDb[band] + 0.5), SWEEP_HZ)
    expect(Math.max(...after.map((db, index) => Math.abs(db - before[index])))).toBeLessThan(1)
  })
})

test('whatever was stored, the filters get moderate numbers', () => {
  holds(fc.oneof(fc.anything(), fc.array(fc.oneof(fc.double(), fc.anything()))), stored => {
    const { gainDb, filterGainsDb } = designEqualiser(stored)
    expect(cleanBands(stored)).toHaveLength(5)
    for (const db of [gainDb, ...filterGainsDb]) expect(Math.abs(db)).toBeLessThan(30)
  })
})

test.each([
  [[99, -99, NaN, '6', null], [12, -12, 0, 0, 0]],
  [[Infinity, -0, 1.5], [0, 0, 1.5, 0, 0]],
  [[1, 2, 3, 4, 5, 6], [1, 2, 3, 4, 5]],
  ['12345', [0, 0, 0, 0, 0]]
])('%p is read as %p', (stored, bandsDb) => {
  expect(cleanBands(stored)).toEqual(bandsDb)
})
