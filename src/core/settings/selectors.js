export const getSettings = state => state.settings

export const getThemeId = state => state.settings.theme
