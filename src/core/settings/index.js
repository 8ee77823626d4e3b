export { settingsActions } from './actions'
export { settingsReducer } from './reducer'
export { getSettings, getThemeId } from './selectors'
export { Settings, SETTINGS_RULES, THEME_IDS } from './settings'
