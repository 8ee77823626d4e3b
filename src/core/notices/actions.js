import { newId } from '@core/utils'

export const noticeActions = {
  SHOW: 'notices/SHOW',
  DISMISS: 'notices/DISMISS',

  // `detail` is a second line. A sticky notice stays until the listener dismisses it.
  // `undo` is an action, which the notice offers on a button.
  show: (message, { detail, kind = 'info', isSticky = false, undo } = {}) =>
    ({ type: noticeActions.SHOW, payload: { id: newId(), message, detail, kind, isSticky, undo } }),

  showError: (message, options) => noticeActions.show(message, { ...options, kind: 'error' }),

  dismiss: id => ({ type: noticeActions.DISMISS, payload: { id } })
}
