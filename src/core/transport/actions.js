export const transportActions = {
  PLAY_ALL: 'transport/PLAY_ALL',
  PAUSE_ALL: 'transport/PAUSE_ALL',
  TOGGLE_ALL: 'transport/TOGGLE_ALL',
  RESTART_ALL: 'transport/RESTART_ALL',
  PLAY_ONE: 'transport/PLAY_ONE',
  PAUSE_ONE: 'transport/PAUSE_ONE',
  TOGGLE_ONE: 'transport/TOGGLE_ONE',
  TOGGLE_SOLO: 'transport/TOGGLE_SOLO',
  SEEK: 'transport/SEEK',
  JUMP: 'transport/JUMP',
  SKIP: 'transport/SKIP',
  SKIP_ALL: 'transport/SKIP_ALL',
  PREVIOUS_ITEM: 'transport/PREVIOUS_ITEM',
  NEXT_ITEM: 'transport/NEXT_ITEM',
  INTERRUPT: 'transport/INTERRUPT',
  END_INTERRUPTION: 'transport/END_INTERRUPTION',
  SET_LISTENER_YAW: 'transport/SET_LISTENER_YAW',
  TRACK_ENDED: 'transport/TRACK_ENDED',
  RELEASE: 'transport/RELEASE',
  JOIN: 'transport/JOIN',
  SET_SOLO: 'transport/SET_SOLO',
  KEEP_ONLY: 'transport/KEEP_ONLY',

  // Master play: the tracks in the mix, or all if none is.
  playAll: () => ({ type: transportActions.PLAY_ALL }),

  // Master pause, which leaves the tracks in the mix. It also stops a call's end from resuming them.
  pauseAll: () => ({ type: transportActions.PAUSE_ALL }),

  toggleAll: () => ({ type: transportActions.TOGGLE_ALL }),

  // Master play from 0:00. A track that is out of the mix keeps its place.
  restartAll: () => ({ type: transportActions.RESTART_ALL }),

  // The track joins a mix that is sounding, and otherwise becomes the whole mix.
  playOne: trackId => ({ type: transportActions.PLAY_ONE, payload: { trackId } }),

  pauseOne: trackId => ({ type: transportActions.PAUSE_ONE, payload: { trackId } }),

  toggleOne: trackId => ({ type: transportActions.TOGGLE_ONE, payload: { trackId } }),

  // Hears this track alone, even a paused one, or brings the mix back as it was.
  toggleSolo: trackId => ({ type: transportActions.TOGGLE_SOLO, payload: { trackId } }),

  seek: (trackId, positionMs) => ({ type: transportActions.SEEK, payload: { trackId, positionMs } }),

  // A seek that a stray touch can make. If it leaves a place that is hard to find again, it offers the way back.
  jump: (trackId, positionMs) => ({ type: transportActions.JUMP, payload: { trackId, positionMs } }),

  skip: (trackId, byMs) => ({ type: transportActions.SKIP, payload: { trackId, byMs } }),

  // Moves every sounding track, each within its own bounds.
  skipAll: byMs => ({ type: transportActions.SKIP_ALL, payload: { byMs } }),

  // To the start of the current item, or from its first seconds to the item before.
  previousItem: trackId => ({ type: transportActions.PREVIOUS_ITEM, payload: { trackId } }),

  nextItem: trackId => ({ type: transportActions.NEXT_ITEM, payload: { trackId } }),

  // A call or an alarm: pauses the mix and remembers what was sounding.
  interrupt: () => ({ type: transportActions.INTERRUPT }),

  // Resumes just that, unless the mix was paused or the sleep timer ran out meanwhile.
  endInterruption: () => ({ type: transportActions.END_INTERRUPTION }),

  setListenerYaw: yawRad => ({ type: transportActions.SET_LISTENER_YAW, payload: { yawRad } }),

  // The engine has nothing more of it to play. It stays in the mix.
  trackEnded: trackId => ({ type: transportActions.TRACK_ENDED, payload: { trackId } }),

  // The rest are put by this feature's own sagas.

  release: (trackIds, sceneId) => ({ type: transportActions.RELEASE, payload: { trackIds, sceneId } }),

  // The tracks play if the mix is playing, and wait with it if not.
  join: trackIds => ({ type: transportActions.JOIN, payload: { trackIds } }),

  setSolo: (solo, stoppedIds) => ({ type: transportActions.SET_SOLO, payload: { solo, stoppedIds } }),

  keepOnly: (trackIds, sceneId) => ({ type: transportActions.KEEP_ONLY, payload: { trackIds, sceneId } })
}
