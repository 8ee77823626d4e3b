import { SAMPLE_RATE_HZ } from '../constants'
import { frequencyAt } from './axis'

// A sixth of an octave each.
const COLUMN_COUNT = 61
// The share of a sound's power that an analyser's bins add up to: its Blackman window's, over half the spectrum.
const ANALYSER_POWER = 0.3046 / 2
const LOG_POWER_PER_DB = Math.LN10 / 10

const frequencyOf = column => frequencyAt(column / (COLUMN_COUNT - 1))
const EDGES_HZ = Array.from({ length: COLUMN_COUNT + 1 }, (_, edge) => frequencyOf(edge - 0.5))

export const COLUMNS_HZ = Array.from({ length: COLUMN_COUNT }, (_, column) => frequencyOf(column))

export const powerOf = db => 10 ** (db / 10)
export const dbOf = power => 10 * Math.log10(power)
export const sumOf = values => values.reduce((sum, value) => sum + value, 0)

// An analyser's even bins as the power in each column, so that pink noise is level and hiss, which is spread thinly
// over many bins, stands as tall as it sounds. A bin that lies across an edge is shared out.
export function columnPowers (binsDb) {
  const { exp, round } = Math
  const binsPerHz = 2 * binsDb.length / SAMPLE_RATE_HZ
  return COLUMNS_HZ.map((_, column) => {
    const from = EDGES_HZ[column] * binsPerHz
    const to = EDGES_HZ[column + 1] * binsPerHz
    const first = round(from)
    const last = round(to)
    if (first === last) return (to - from) * powerOf(binsDb[first]) / ANALYSER_POWER
    let power = (first + 0.5 - from) * powerOf(binsDb[first]) + (to - last + 0.5) * powerOf(binsDb[last])
    for (let bin = first + 1; bin < last; bin++) power += exp(binsDb[bin] * LOG_POWER_PER_DB)
    return power / ANALYSER_POWER
  })
}
