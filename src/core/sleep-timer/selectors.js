import { createSelector } from 'reselect'

export const getSleepTimer = state => state.sleepTimer

// As the engine takes it: null while idle. A fade is no longer than its timer, so that it starts from full level.
export const getSleepFade = createSelector(
  [state => state.sleepTimer.startedAtMs, state => state.sleepTimer.endsAtMs, state => state.sleepTimer.fadeSec],
  (startedAtMs, endsAtMs, fadeSec) =>
    endsAtMs === null ? null : { endsAtMs, fadeSec: Math.min(fadeSec, (endsAtMs - startedAtMs) / 1000) }
)
