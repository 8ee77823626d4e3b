import { BAND_EDGES_HZ, BAND_FREQUENCIES_HZ } from './bands'
import { COLUMNS_HZ, powerOf } from './columns'

// This far under its own peak, a sound has nothing worth covering: a voice has no deep bass.
const CONTENT_RANGE_DB = 35
// A band stays marked until it is this much quieter, for even a long average of speech wavers.
const CLEARS_AT_DB = -3

const BAND_OF_COLUMN = COLUMNS_HZ.map(frequencyHz => BAND_EDGES_HZ.filter(edgeHz => edgeHz < frequencyHz).length)

// The bands in which one sound is louder than another, given the level of each in every column and the last answer.
export function coveredBands (ownDb, otherDb, coveredBefore) {
  const leastDb = Math.max(...otherDb) - CONTENT_RANGE_DB
  const totals = BAND_FREQUENCIES_HZ.map((_, band) => ({ band, own: 0, other: 0 }))
  BAND_OF_COLUMN.forEach((band, column) => {
    if (otherDb[column] <= leastDb) return
    totals[band].own += powerOf(ownDb[column])
    totals[band].other += powerOf(otherDb[column])
  })
  const marginDb = band => coveredBefore.includes(band) ? CLEARS_AT_DB : 0
  return totals.filter(({ band, own, other }) => own > other * powerOf(marginDb(band))).map(({ band }) => band)
}
