import { lifecycleActions } from '@core/lifecycle'
import { cleanFields } from '@core/utils'
import { settingsActions } from './actions'
import { Settings, SETTINGS_RULES } from './settings'

export function settingsReducer (state = Settings(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return Settings(payload.settings)

    case settingsActions.CHANGE:
      return state.merge(cleanFields(SETTINGS_RULES, payload))

    default:
      return state
  }
}
