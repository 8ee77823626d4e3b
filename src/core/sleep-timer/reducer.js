import { lifecycleActions } from '@core/lifecycle'
import { cleanFields } from '@core/utils'
import { sleepTimerActions } from './actions'
import { SLEEP_RULES, SleepTimer } from './sleep-timer'

const running = (startedAtMs, endsAtMs, fadeSec) => SleepTimer({ startedAtMs, endsAtMs, fadeSec, state: 'running' })

function load ({ startedAt, endsAt, fadeSec }) {
  return startedAt && endsAt ? running(Date.parse(startedAt), Date.parse(endsAt), fadeSec) : SleepTimer({ fadeSec })
}

function start (state, { nowMs, ...request }) {
  const { minutes, fadeSec = state.fadeSec } = cleanFields(SLEEP_RULES, request)
  return minutes ? running(nowMs, nowMs + minutes * 60000, fadeSec) : state
}

export function sleepTimerReducer (state = SleepTimer(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return load(payload.sleepTimer)

    case sleepTimerActions.START:
      return start(state, payload)

    case sleepTimerActions.FADE_BEGAN:
      return state.state === 'running' ? state.set('state', 'fading') : state

    case sleepTimerActions.CANCEL:
    case sleepTimerActions.ENDED:
      return state.state === 'idle' ? state : SleepTimer({ fadeSec: state.fadeSec })

    default:
      return state
  }
}
