import { Record } from 'immutable'
import { numberIn } from '@core/utils'

export const SLEEP_PRESETS_MINUTES = [15, 30, 45, 60, 90]
export const SLEEP_MINUTES_RANGE = { min: 1, max: 480, step: 1 }
export const SLEEP_FADE_SEC_RANGE = { min: 10, max: 120, step: 1 }

export const SLEEP_RULES = { minutes: numberIn(SLEEP_MINUTES_RANGE), fadeSec: numberIn(SLEEP_FADE_SEC_RANGE) }

// The times are on the wall clock, and null while `state` is 'idle'; the other states are 'running' and 'fading'.
export const SleepTimer = Record({ startedAtMs: null, endsAtMs: null, fadeSec: 30, state: 'idle' })
