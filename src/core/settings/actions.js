export const settingsActions = {
  CHANGE: 'settings/CHANGE',

  change: changes => ({ type: settingsActions.CHANGE, payload: changes })
}
