// While the mix plays, every flagged track with something left to play is heard, so a pause and play changes nothing.
import { call, put, select } from 'redux-saga/effects'
import { getIsTrackPlayable, getTrackDurationMs } from '@core/queue'
import { getActiveSceneId } from '@core/scenes'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'
import { transportActions } from './actions'
import { getIsInterrupted, getIsSounding, getIsTrackFinished, getIsTrackSounding } from './selectors'

function getIsLeftBehind (state, trackId) {
  const track = getMixTrack(state, trackId)
  return (getIsSounding(state) || getIsInterrupted(state)) && !getIsTrackSounding(state, trackId) &&
    track?.playing && track.sceneId === getActiveSceneId(state) && getIsTrackPlayable(state, trackId)
}

function * rejoin (trackId) {
  if (yield select(getIsLeftBehind, trackId)) yield put(transportActions.join([trackId]))
}

export function * rejoinIfRewound ({ payload: { trackId, positionMs } }) {
  if (positionMs < (yield select(getTrackDurationMs, trackId))) yield call(rejoin, trackId)
}

export function * rejoinIfRepeating ({ payload: { trackId, changes } }) {
  if (changes.repeat === true) yield call(rejoin, trackId)
}

export function * rejoinIfLengthened ({ payload: { trackId } }) {
  if (!(yield select(getIsTrackFinished, trackId))) yield call(rejoin, trackId)
}

// A duplicate waits for its own button: on top of its original it would double the level.
export function * admitNewTracks ({ payload: { tracks, originalIds } }) {
  const trackIds = yield select(state => tracks.map(({ id }) => id).filter(id => getIsLeftBehind(state, id)))
  if (!trackIds.length) return
  const areCopies = trackIds[0] in originalIds
  yield put(areCopies ? mixTrackActions.setInMix(trackIds, false) : transportActions.join(trackIds))
}

export function * dropAbsentTracks () {
  yield put(transportActions.keepOnly(yield select(getActiveTrackIds), yield select(getActiveSceneId)))
}
