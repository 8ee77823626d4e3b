import { SPECTRUM_HEIGHT } from '../plot'

const RANGE_DB = 48
// Room over the peak, so that the scale holds still under a cut or a moderate boost.
const HEADROOM_DB = 8
const LEAST_HEADROOM_DB = 2
// Far enough under the edge to hide a line's thickness.
const HIDDEN_Y = SPECTRUM_HEIGHT + 4
const HIDDEN = [HIDDEN_Y, HIDDEN_Y]

export const NO_LINES = { before: HIDDEN, after: HIDDEN, other: HIDDEN }

// The y of each spectrum in every column. They share one scale, which follows the sound, so a quiet one fills it too.
export function linesOf ({ beforeDb, afterDb, otherDb, peakDb }) {
  const topDb = Math.max(peakDb + HEADROOM_DB, Math.max(...afterDb, ...otherDb ?? []) + LEAST_HEADROOM_DB)
  if (topDb === -Infinity) return NO_LINES
  const yOf = db => Math.min(HIDDEN_Y, SPECTRUM_HEIGHT * (topDb - db) / RANGE_DB)
  return { before: beforeDb.map(yOf), after: afterDb.map(yOf), other: otherDb?.map(yOf) ?? HIDDEN }
}
