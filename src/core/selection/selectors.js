import { getActiveTrackIds } from '@core/tracks'

// The first track until one of this scene is touched, so that a pinch always has a dot. Null in an empty scene.
export function getSelectedTrackId (state) {
  const trackIds = getActiveTrackIds(state)
  return trackIds.includes(state.selection.trackId) ? state.selection.trackId : trackIds[0] ?? null
}

// Rises with every selection, even of the same track.
export const getSelectionCount = state => state.selection.count
