export const systemActions = {
  HEAD_TRACKING_READ: 'system/HEAD_TRACKING_READ',
  DISMISS_CONTROLS: 'system/DISMISS_CONTROLS',

  headTrackingRead: status => ({ type: systemActions.HEAD_TRACKING_READ, payload: { status } }),

  // Takes the lock-screen controls away until the next play.
  dismissControls: () => ({ type: systemActions.DISMISS_CONTROLS })
}
