import { getActiveTrackIds } from '@core/tracks'

// The first track until one of this scene is touched, so that a pinch always has a dot. Null in an empty scene.
export function getSelectedTrackId (state) {
  const trackIds = getActiveTrackIds(state)
  return trackIds.includes(state.selection) ? state.selection : trackIds[0] ?? null
}
