import { BAND_LIMIT_DB, frequencyAt, responseAt } from '@core/equaliser'

// A little more than the sliders' range, so that a handle at its end stays inside.
export const EDGE_DB = BAND_LIMIT_DB + 3

const CURVE_FREQUENCIES_HZ = Array.from({ length: 121 }, (_, index) => frequencyAt(index / 120))

// The response of the filters that the engine runs, at CURVE_FREQUENCIES_HZ.
export const curveOf = responseAt(CURVE_FREQUENCIES_HZ)

export function yOfDb (db, height) {
  'worklet'
  return height * (1 - db / EDGE_DB) / 2
}

// An SVG path through levels that are evenly spread across `width`.
export function curvePath (curveDb, width, height) {
  const step = width / (curveDb.length - 1)
  return `M${curveDb.map((db, index) => `${(index * step).toFixed(2)} ${yOfDb(db, height).toFixed(2)}`).join('L')}`
}
