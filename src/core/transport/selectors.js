import { getCurrentItem } from '@core/positions'
import { getMixTrack } from '@core/tracks'

// A Set of the tracks that are heard now.
export const getSoundingIds = state => state.transport.soundingIds

export const getIsSounding = state => getSoundingIds(state).size > 0

export const getIsTrackSounding = (state, trackId) => getSoundingIds(state).has(trackId)

export const getInterruptedIds = state => state.transport.interruptedIds

// True while a call holds tracks that its end will resume.
export const getIsInterrupted = state => getInterruptedIds(state).size > 0

export const getListenerYawRad = state => state.transport.listenerYawRad

// The queue item whose picture is to be shown now, or null.
export function getPictureItem (state, trackId) {
  if (!getIsTrackSounding(state, trackId) || getMixTrack(state, trackId)?.hidePicture) return null
  const item = getCurrentItem(state, trackId)
  return item?.kind === 'video' && !item.isMissing ? item : null
}
