export const mixTrackActions = {
  INSERT: 'tracks/INSERT',
  EDIT: 'tracks/EDIT',
  SET_IN_MIX: 'tracks/SET_IN_MIX',
  REPLACE_QUEUE: 'tracks/REPLACE_QUEUE',
  DUPLICATE: 'tracks/DUPLICATE',
  REMOVE: 'tracks/REMOVE',

  // `originalIds` gives, for each copy, the track whose position it starts at.
  insert: (tracks, originalIds = {}) => ({ type: mixTrackActions.INSERT, payload: { tracks, originalIds } }),

  // Any of TRACK_RULES' fields, such as { x, y } or { eq, eqBypassed }. Values are clamped and stepped.
  edit: (trackId, changes) => ({ type: mixTrackActions.EDIT, payload: { trackId, changes } }),

  setInMix: (trackIds, playing) => ({ type: mixTrackActions.SET_IN_MIX, payload: { trackIds, playing } }),

  replaceQueue: (trackId, queue) => ({ type: mixTrackActions.REPLACE_QUEUE, payload: { trackId, queue } }),

  duplicate: trackId => ({ type: mixTrackActions.DUPLICATE, payload: { trackId } }),

  remove: trackId => ({ type: mixTrackActions.REMOVE, payload: { trackId } })
}
