export const transportActions = {
  PLAY_ALL: 'transport/PLAY_ALL',
  PAUSE_ALL: 'transport/PAUSE_ALL',
  TOGGLE_ALL: 'transport/TOGGLE_ALL',
  PLAY_ONE: 'transport/PLAY_ONE',
  PAUSE_ONE: 'transport/PAUSE_ONE',
  TOGGLE_ONE: 'transport/TOGGLE_ONE',
  SEEK: 'transport/SEEK',
  SKIP_ALL: 'transport/SKIP_ALL',
  INTERRUPT: 'transport/INTERRUPT',
  END_INTERRUPTION: 'transport/END_INTERRUPTION',
  SET_LISTENER_YAW: 'transport/SET_LISTENER_YAW',
  RELEASE: 'transport/RELEASE',
  KEEP_ONLY: 'transport/KEEP_ONLY',

  // Master play: the tracks in the mix, or all if none is.
  playAll: () => ({ type: transportActions.PLAY_ALL }),

  // Master pause, which leaves the tracks in the mix. It also stops a call's end from resuming them.
  pauseAll: () => ({ type: transportActions.PAUSE_ALL }),

  toggleAll: () => ({ type: transportActions.TOGGLE_ALL }),

  playOne: trackId => ({ type: transportActions.PLAY_ONE, payload: { trackId } }),

  pauseOne: trackId => ({ type: transportActions.PAUSE_ONE, payload: { trackId } }),

  toggleOne: trackId => ({ type: transportActions.TOGGLE_ONE, payload: { trackId } }),

  seek: (trackId, positionMs) => ({ type: transportActions.SEEK, payload: { trackId, positionMs } }),

  // Moves every sounding track, each within its own bounds.
  skipAll: byMs => ({ type: transportActions.SKIP_ALL, payload: { byMs } }),

  // A call or an alarm: holds the mix and remembers what was sounding.
  interrupt: () => ({ type: transportActions.INTERRUPT }),

  // Resumes just that, unless the mix was held or the sleep timer ran out meanwhile.
  endInterruption: () => ({ type: transportActions.END_INTERRUPTION }),

  setListenerYaw: yawRad => ({ type: transportActions.SET_LISTENER_YAW, payload: { yawRad } }),

  release: trackIds => ({ type: transportActions.RELEASE, payload: { trackIds } }),

  keepOnly: trackIds => ({ type: transportActions.KEEP_ONLY, payload: { trackIds } })
}
