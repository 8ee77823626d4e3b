export { sleepTimerActions } from './actions'
export { sleepTimerReducer } from './reducer'
export { getSleepFade, getSleepTimer } from './selectors'
export {
  SLEEP_FADE_SEC_RANGE, SLEEP_MINUTES_RANGE, SLEEP_PRESETS_MINUTES, SLEEP_RULES, SleepTimer
} from './sleep-timer'
