import { frequencyAt } from '@components/equaliser-curve'

const COLUMN_COUNT = 81
const NYQUIST_HZ = 22050
const FLOOR_DB = -100
const CEILING_DB = -15
// Of the full height, at each reading. A quick rise and a slow fall is easier to read than the raw flicker.
const FALL = 0.025

const EDGES_HZ = Array.from({ length: COLUMN_COUNT + 1 }, (_, edge) => frequencyAt((edge - 0.5) / (COLUMN_COUNT - 1)))

export const SILENT_SPECTRUM = new Array(COLUMN_COUNT).fill(0)

const powerOf = db => 10 ** (db / 10)

// A column narrower than a bin is read off the slope between two, or the bass would be drawn as steps.
function powerBetween (binsDb, from, to) {
  if (to - from < 1) {
    const middle = (from + to) / 2
    const below = Math.floor(middle)
    return (to - from) * (powerOf(binsDb[below]) * (below + 1 - middle) + powerOf(binsDb[below + 1]) * (middle - below))
  }
  let power = 0
  for (let bin = Math.round(from); bin <= Math.round(to); bin++) {
    power += powerOf(binsDb[bin]) * (Math.min(to, bin + 0.5) - Math.max(from, bin - 0.5))
  }
  return power
}

// Heights from 0 to 1 across the log axis. Each holds all the power in its column, so that pink noise is level
// and hiss, which is spread thinly over many bins, stands as tall as it sounds.
export function nextSpectrum (previous, binsDb) {
  const binsPerHz = binsDb.length / NYQUIST_HZ
  return previous.map((height, column) => {
    const db = 10 * Math.log10(powerBetween(binsDb, EDGES_HZ[column] * binsPerHz, EDGES_HZ[column + 1] * binsPerHz))
    return Math.min(1, Math.max(0, height - FALL, (db - FLOOR_DB) / (CEILING_DB - FLOOR_DB)))
  })
}
