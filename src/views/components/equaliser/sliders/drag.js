// What a finger on a handle means. A drag is a plain object, which each move replaces. Distances are in points.
import { EDGE_DB } from '@components/equaliser-curve'
import { snapToRange } from '@components/slider'
import { BAND_LIMIT_DB, BAND_STEP_DB } from '@core/equaliser'

import { PLOT_HEIGHT } from '../plot'

// A finger that stays within a tremor of one spot for this long is at rest.
export const REST_MS = 100
const TREMOR = 1
// A finger that leaves its rest by no more than this, so shortly before it lifts, has only rolled off the glass.
const ROLL = { distance: 3, withinMs: 250 }
// A finger that lifts after going this far, this fast, meant to scroll the page.
const FLICK = { distance: 21, pointsPerMs: 0.3 }
// A finger is first seen to move about a frame after it sets off.
const FRAME_MS = 12
// Extra travel on each side of zero. It holds a slider there without putting the half decibels beside it out of reach.
const DETENT_DB = 0.5
const DB_PER_POINT = 2 * EDGE_DB / PLOT_HEIGHT

function dbAt ({ startY, startDb }, y) {
  'worklet'
  const fingerDb = startDb + Math.sign(startDb) * DETENT_DB + (startY - y) * DB_PER_POINT
  const db = Math.sign(fingerDb) * Math.max(0, Math.abs(fingerDb) - DETENT_DB)
  return snapToRange(db, -BAND_LIMIT_DB, BAND_LIMIT_DB, BAND_STEP_DB)
}

// `spot` is where the finger is, and `rest` where it last set off from.
export function beginDrag (db, y, atMs) {
  'worklet'
  return { startY: y, startDb: db, db, isFast: false, spot: { y, sinceMs: atMs }, rest: null }
}

export function moveDrag (drag, y, atMs) {
  'worklet'
  const { spot } = drag
  if (Math.abs(y - spot.y) < TREMOR) return drag
  const setsOff = !drag.rest || atMs - spot.sinceMs >= REST_MS
  const rest = setsOff ? { y: spot.y, untilMs: atMs - FRAME_MS } : drag.rest
  const isFast = Math.abs(y - rest.y) > FLICK.pointsPerMs * (atMs - rest.untilMs)
  return { ...drag, db: dbAt(drag, y), isFast, spot: { y, sinceMs: atMs }, rest }
}

// The value to keep when the finger lifts.
export function liftedDb (drag, atMs) {
  'worklet'
  const { spot, rest } = drag
  if (!rest) return drag.db
  if (Math.abs(spot.y - rest.y) <= ROLL.distance && atMs - rest.untilMs <= ROLL.withinMs) return dbAt(drag, rest.y)
  const isFlick = drag.isFast && atMs - spot.sinceMs < REST_MS && Math.abs(spot.y - drag.startY) > FLICK.distance
  return isFlick ? drag.startDb : drag.db
}
