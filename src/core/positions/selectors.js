import { getQueueItems } from '@core/queue'

export const getPositionsMs = state => state.positions

// Source time on the whole queue.
export const getPositionMs = (state, trackId) => getPositionsMs(state).get(trackId, 0)

// One of `getQueueItems`, so it changes only when the track moves on to another. Null for a deleted track.
export function getCurrentItem (state, trackId) {
  const positionMs = getPositionMs(state, trackId)
  return getQueueItems(state, trackId).findLast(({ startMs }) => startMs <= positionMs) ?? null
}
