// Android stops JS timers in the background, so the engine's events and the wall clock drive the sleep timer.
// The `delay` only keeps the screen true while nothing plays.
import { call, delay, put, race, select, take } from 'redux-saga/effects'
import { getSleepFade, getSleepTimer, sleepTimerActions } from '@core/sleep-timer'
import { getIsSounding } from './selectors'

// While there is sound the engine ends the timer, on the audio clock. Ending it first would cut the fade short.
const ENGINE_GRACE_MS = 2000

// Brings the timer up to the wall clock, and returns the time until its next step: null while it is idle.
export function * updateSleepTimer () {
  const fade = yield select(getSleepFade)
  if (!fade) return null
  const untilEndMs = fade.endsAtMs + ((yield select(getIsSounding)) ? ENGINE_GRACE_MS : 0) - Date.now()
  const untilFadeMs = fade.endsAtMs - fade.fadeSec * 1000 - Date.now()

  if (untilEndMs <= 0) {
    yield put(sleepTimerActions.ended())
    return null
  }
  if (untilFadeMs > 0) return untilFadeMs
  if ((yield select(getSleepTimer)).state === 'running') yield put(sleepTimerActions.fadeBegan())
  return untilEndMs
}

export function * runSleepClock () {
  while (true) {
    const waitMs = yield call(updateSleepTimer)
    yield waitMs === null ? take('*') : race([take('*'), delay(waitMs)])
  }
}
