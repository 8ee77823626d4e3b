import { getQueueItems, getTrackDurationMs } from '@core/queue'
import { getMixTrack } from '@core/tracks'

const UNDER_WAY_MS = 3000

export const getPositionsMs = state => state.positions

// Source time on the whole queue.
export const getPositionMs = (state, trackId) => getPositionsMs(state).get(trackId, 0)

// One of `getQueueItems`, so it changes only when the track moves on to another. Null for a deleted track.
export function getCurrentItem (state, trackId) {
  const positionMs = getPositionMs(state, trackId)
  return getQueueItems(state, trackId).findLast(({ startMs }) => startMs <= positionMs) ?? null
}

export const getIsAtEnd = (state, trackId) => getPositionMs(state, trackId) >= getTrackDurationMs(state, trackId)

const getPlayableItems = (state, trackId) => getQueueItems(state, trackId).filter(({ isMissing }) => !isMissing)

// Where "previous" goes: the current item once it is under way, as on a CD player, and otherwise the one before.
export function getPreviousItem (state, trackId) {
  const current = getCurrentItem(state, trackId)
  if (!current || getPositionMs(state, trackId) - current.startMs > UNDER_WAY_MS) return current
  return getPlayableItems(state, trackId).findLast(({ index }) => index < current.index) ?? current
}

// Where "next" goes. Null in the last item, unless the queue repeats.
export function getNextItem (state, trackId) {
  const current = getCurrentItem(state, trackId)
  const others = getPlayableItems(state, trackId).filter(item => item !== current)
  const afterLast = getMixTrack(state, trackId)?.repeat ? others[0] : null
  return others.find(({ index }) => index > current.index) ?? afterLast ?? null
}
