import { getIsInBackground, lifecycleActions } from '@core/lifecycle'
import { getPositionsMs } from '@core/positions'
import { getIsSounding, getSoundingIds, transportActions } from '@core/transport'
import { POSITION_INTERVAL_MS } from '@engine/constants'

// The position event nearest to five seconds.
const PLAY_INTERVAL_MS = 5000 - POSITION_INTERVAL_MS / 2
const EDIT_INTERVAL_MS = 500

const EDITED_SLICES = ['scenes', 'tracks', 'settings', 'sleepTimer']
const JUMPS = [transportActions.SEEK, transportActions.SKIP_ALL]

export const hasEdits = (state, earlier) => EDITED_SLICES.some(slice => state[slice] !== earlier[slice])

const hasChanges = (state, earlier) => hasEdits(state, earlier) || getPositionsMs(state) !== getPositionsMs(earlier)

// Decides when to save. Only the end of a drag needs a timer, and nobody drags in the background, where timers stop.
export class SaveSchedule {
  triedAtMs = -Infinity
  hasPausedOrJumped = false

  constructor (savedState) {
    this.savedState = this.triedState = savedState
    this.soundingIds = getSoundingIds(savedState)
  }

  // 0 to save now, a time to wait, or null if only a further action can make a save due.
  waitMs (state, actions) {
    const isLeaving = actions.some(({ type, payload }) => type === lifecycleActions.VISIBILITY_CHANGED && payload.isInBackground)
    const soundingIds = getSoundingIds(state)
    this.hasPausedOrJumped ||= !this.soundingIds.isSubset(soundingIds) || actions.some(({ type }) => JUMPS.includes(type))
    this.soundingIds = soundingIds
    // A failed save is tried again on leaving or at the next change, not over and over.
    if (!hasChanges(state, isLeaving ? this.savedState : this.triedState)) return null
    if (isLeaving) return 0

    // The clock can be set back.
    const sinceMs = Math.abs(Date.now() - this.triedAtMs)
    const isOnlyPlaying = getIsSounding(state) && !this.hasPausedOrJumped && !hasEdits(state, this.triedState)
    if (isOnlyPlaying) return sinceMs >= PLAY_INTERVAL_MS ? 0 : null
    return getIsInBackground(state) ? 0 : Math.max(0, EDIT_INTERVAL_MS - sinceMs)
  }

  tried (state) {
    this.triedState = state
    this.triedAtMs = Date.now()
    this.hasPausedOrJumped = false
  }

  saved (state) {
    this.savedState = state
  }
}
