import { newId } from '@core/utils'

export const noticeActions = {
  SHOW: 'notices/SHOW',
  DISMISS: 'notices/DISMISS',

  // A sticky notice stays until the listener dismisses it.
  show: (message, { kind = 'info', isSticky = false } = {}) =>
    ({ type: noticeActions.SHOW, payload: { id: newId(), message, kind, isSticky } }),

  showError: (message, options) => noticeActions.show(message, { ...options, kind: 'error' }),

  dismiss: id => ({ type: noticeActions.DISMISS, payload: { id } })
}
