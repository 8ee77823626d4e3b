import { lifecycleActions } from '@core/lifecycle'
import { sleepTimerActions } from '@core/sleep-timer'
import { cleanFields } from '@core/utils'
import { settingsActions } from './actions'
import { Settings, SETTINGS_RULES } from './settings'

export function settingsReducer (state = Settings(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return Settings(payload.settings)

    case settingsActions.CHANGE:
      return state.merge(cleanFields(SETTINGS_RULES, payload))

    case sleepTimerActions.START:
      return state.merge(cleanFields(SETTINGS_RULES, { lastSleepMinutes: payload.minutes }))

    default:
      return state
  }
}
