import { getCurrentItem, getIsAtEnd, getPositionMs } from '@core/positions'
import { getIsTrackPlayable } from '@core/queue'
import { getActiveTracks, getMixTrack } from '@core/tracks'

const HARD_TO_FIND_MS = 5 * 60 * 1000

// A Set of the tracks that are playing now, those that a solo silences included.
export const getSoundingIds = state => state.transport.soundingIds

export const getIsSounding = state => getSoundingIds(state).size > 0

export const getIsTrackSounding = (state, trackId) => getSoundingIds(state).has(trackId)

export const getInterruptedIds = state => state.transport.interruptedIds

// True while a call holds tracks that its end will resume.
export const getIsInterrupted = state => getInterruptedIds(state).size > 0

export const getSolo = state => state.transport.solo

export const getSoloTrackId = state => getSolo(state)?.trackId ?? null

// True for a solo that began while the mix was paused, and whose end is therefore silence.
export const getIsSoloOfPausedMix = state => Boolean(getSolo(state)?.isMixPaused)

export const getListenerYawRad = state => state.transport.listenerYawRad

export const getIsTrackFinished = (state, trackId) =>
  getMixTrack(state, trackId)?.repeat === false && !getIsTrackSounding(state, trackId) && getIsAtEnd(state, trackId)

// True far into a work. A place in a single looping file is worth nothing.
export function getIsPlaceWorthKeeping (state, trackId) {
  if (getPositionMs(state, trackId) < HARD_TO_FIND_MS || getIsTrackFinished(state, trackId)) return false
  const { repeat, queue } = getMixTrack(state, trackId)
  return !repeat || queue.length > 1
}

const hasPlayable = (state, tracks) => tracks.some(({ id }) => getIsTrackPlayable(state, id))

// The flagged tracks, or all if none of those can be played. Some may have lost their files.
export function getWantedTracks (state) {
  const flagged = getActiveTracks(state).filter(({ playing }) => playing)
  return hasPlayable(state, flagged) ? flagged : getActiveTracks(state)
}

// What is heard when the mix plays from its beginning, whatever is soloed.
export const getTracksInMix = state => getWantedTracks(state).filter(({ id }) => getIsTrackPlayable(state, id))

// Finished tracks are left out of a plain pause and play, unless nothing else would be heard.
export function getTracksToResume (state) {
  const staysFinished = trackId => state.transport.startedSceneId && getIsTrackFinished(state, trackId)
  const tracks = getActiveTracks(state).filter(({ id, playing }) => playing && !staysFinished(id))
  return getSolo(state) || hasPlayable(state, tracks) ? tracks : getWantedTracks(state)
}

// The queue item whose picture is to be shown now, or null.
export function getPictureItem (state, trackId) {
  if (!getIsTrackSounding(state, trackId) || getMixTrack(state, trackId)?.hidePicture) return null
  const item = getCurrentItem(state, trackId)
  return item?.kind === 'video' && !item.isMissing ? item : null
}
