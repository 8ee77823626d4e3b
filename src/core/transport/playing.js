// What the play, pause and solo buttons do. Nothing here waits: a browser starts sound only during the listener's tap.
import { call, put, select } from 'redux-saga/effects'
import { getIsTrackPlayable } from '@core/queue'
import { getActiveSceneId } from '@core/scenes'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'
import { transportActions } from './actions'
import {
  getInterruptedIds, getIsSounding, getIsTrackSounding, getSolo, getSoloTrackId, getTracksToResume, getWantedTracks
} from './selectors'
import { updateSleepTimer } from './sleep-clock'

const idsOf = tracks => tracks.map(({ id }) => id)

const getCanPlay = (state, trackId) => getActiveTrackIds(state).includes(trackId) && getIsTrackPlayable(state, trackId)

function * release (trackIds, sceneId) {
  yield call(updateSleepTimer)
  yield put(transportActions.release(trackIds, sceneId))
}

function * start (wantedIds) {
  const trackIds = yield select(state => wantedIds.filter(id => getCanPlay(state, id)))
  if (!trackIds.length) return
  yield put(mixTrackActions.setInMix(trackIds, true))
  yield call(release, trackIds, yield select(getActiveSceneId))
}

// Null ends the solo. A track that played only because it was soloed stops again.
function * moveSolo (trackId) {
  const old = yield select(getSolo)
  if (!old && !trackId) return
  const playsOn = !old || (!old.isMixPaused && (yield select(getMixTrack, old.trackId)).playing)
  const isMixPaused = !(yield select(getIsSounding)) || Boolean(old?.isMixPaused)
  yield put(transportActions.setSolo(trackId && { trackId, isMixPaused }, playsOn ? [] : [old.trackId]))
}

export function * toggleSolo ({ payload: { trackId } }) {
  if (trackId === (yield select(getSoloTrackId))) return yield call(moveSolo, null)
  if (!(yield select(getCanPlay, trackId))) return
  yield call(updateSleepTimer)
  yield call(moveSolo, trackId)
}

export function * playAll () {
  const solo = yield select(getSolo)
  if (!solo?.isMixPaused) yield call(start, idsOf(yield select(getTracksToResume)))
  if (solo) yield call(release, [solo.trackId])
}

export function * restartAll () {
  yield call(moveSolo, null)
  const trackIds = idsOf(yield select(getWantedTracks))
  for (const trackId of trackIds) yield put(transportActions.seek(trackId, 0))
  yield call(start, trackIds)
}

export function * playOne ({ payload: { trackId } }) {
  if (!(yield select(getCanPlay, trackId))) return
  yield call(moveSolo, null)
  if (!(yield select(getIsSounding))) {
    yield put(mixTrackActions.setInMix((yield select(getActiveTrackIds)).filter(id => id !== trackId), false))
  }
  yield call(start, [trackId])
}

export function * leaveMix ({ payload: { trackId } }) {
  yield put(mixTrackActions.setInMix([trackId], false))
}

export function * toggleAll () {
  yield put((yield select(getIsSounding)) ? transportActions.pauseAll() : transportActions.playAll())
}

export function * toggleOne ({ payload: { trackId } }) {
  // A soloed track is all that is heard, so its button is the master's, and leaves the mix as it was.
  if (trackId === (yield select(getSoloTrackId))) return yield call(toggleAll)
  const isSounding = yield select(getIsTrackSounding, trackId)
  yield put(isSounding ? transportActions.pauseOne(trackId) : transportActions.playOne(trackId))
}

export function * resumeAfterInterruption () {
  yield call(updateSleepTimer)
  const interruptedIds = yield select(getInterruptedIds)
  if (interruptedIds.size) yield put(transportActions.release([...interruptedIds]))
}
