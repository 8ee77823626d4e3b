import { getIsInBackground, lifecycleActions } from '@core/lifecycle'
import { getMeasureCount } from '@core/media'
import { getPositionsMs } from '@core/positions'
import { getIsSounding, getSoundingIds, transportActions } from '@core/transport'
import { POSITION_INTERVAL_MS } from '@engine/constants'

// The position event nearest to five seconds.
const PLAY_INTERVAL_MS = 5000 - POSITION_INTERVAL_MS / 2
// Edits closer together than this are a drag.
const DRAG_GAP_MS = 500

const EDITED_SLICES = ['scenes', 'tracks', 'settings', 'sleepTimer']
const JUMPS = [transportActions.SEEK, transportActions.SKIP_ALL]

export const hasEdits = (state, earlier) =>
  EDITED_SLICES.some(slice => state[slice] !== earlier[slice]) || getMeasureCount(state) !== getMeasureCount(earlier)

const hasChanges = (state, earlier) => hasEdits(state, earlier) || getPositionsMs(state) !== getPositionsMs(earlier)
const hasPaused = (state, earlier) => !getSoundingIds(earlier).isSubset(getSoundingIds(state))
const isLeaving = ({ type, payload }) => type === lifecycleActions.VISIBILITY_CHANGED && payload.isInBackground

// The clock can be set back.
const msSince = timeMs => Math.abs(Date.now() - timeMs)

// Decides when to save: an edit, a pause or a seek at once, a drag as it begins and ends, and play every five seconds.
// Only the end of a drag needs a timer, and nobody drags in the background, where timers stop.
export class SaveSchedule {
  triedAtMs = -Infinity
  actedAtMs = -Infinity
  hasActedSinceTry = false

  constructor (savedState) {
    this.savedState = this.triedState = this.seenState = savedState
  }

  // 0 to save now, a time to wait, or null if only a further action can make a save due.
  waitMs (state, actions) {
    const quietMs = msSince(this.actedAtMs)
    const hasJumped = actions.some(({ type }) => JUMPS.includes(type))
    const hasActed = hasJumped || hasEdits(state, this.seenState) || hasPaused(state, this.seenState)
    this.seenState = state
    if (hasActed) Object.assign(this, { actedAtMs: Date.now(), hasActedSinceTry: true })

    // A failed save is tried again on leaving or at the next change, not over and over.
    if (actions.some(isLeaving) && hasChanges(state, this.savedState)) return 0
    if (!hasChanges(state, this.triedState)) return null
    if (msSince(this.triedAtMs) >= PLAY_INTERVAL_MS) return 0
    if (getIsSounding(state) && !this.hasActedSinceTry) return null
    if (getIsInBackground(state) || quietMs >= DRAG_GAP_MS) return 0
    return hasActed ? DRAG_GAP_MS : DRAG_GAP_MS - quietMs
  }

  tried (state) {
    Object.assign(this, { triedState: state, triedAtMs: Date.now(), hasActedSinceTry: false })
  }

  saved (state) {
    this.savedState = state
  }
}
