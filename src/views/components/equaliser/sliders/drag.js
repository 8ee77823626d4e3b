import { snapToRange } from '@components/slider'
import { BAND_LIMIT_DB, BAND_STEP_DB } from '@core/equaliser'

// Extra travel on each side of zero. It holds a slider there without putting the half decibels beside it out of reach.
const DETENT_DB = 0.5

export function snapToBand (db) {
  'worklet'
  return snapToRange(db, -BAND_LIMIT_DB, BAND_LIMIT_DB, BAND_STEP_DB)
}

export function draggedDb (startDb, travelDb) {
  'worklet'
  const fingerDb = startDb + Math.sign(startDb) * DETENT_DB + travelDb
  return snapToBand(Math.sign(fingerDb) * Math.max(0, Math.abs(fingerDb) - DETENT_DB))
}
