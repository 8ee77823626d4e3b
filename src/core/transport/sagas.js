import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { getIsTrackPlayable } from '@core/queue'
import { sceneActions } from '@core/scenes'
import { getActiveTrackIds, getActiveTracks, mixTrackActions } from '@core/tracks'
import { transportActions } from './actions'
import { getInterruptedIds, getIsSounding, getIsTrackSounding } from './selectors'
import { runSleepClock, updateSleepTimer } from './sleep-clock'

// Nothing here waits: a browser starts sound only during the listener's gesture.

const getPlayableTracks = state => getActiveTracks(state).filter(({ id }) => getIsTrackPlayable(state, id))

function * start (tracks) {
  if (!tracks.length) return
  const trackIds = tracks.map(({ id }) => id)
  yield call(updateSleepTimer)
  yield put(mixTrackActions.setInMix(trackIds, true))
  yield put(transportActions.release(trackIds))
}

function * playAll () {
  const playable = yield select(getPlayableTracks)
  const inMix = playable.filter(({ playing }) => playing)
  yield call(start, inMix.length ? inMix : playable)
}

function * playOne ({ payload: { trackId } }) {
  yield call(start, (yield select(getPlayableTracks)).filter(({ id }) => id === trackId))
}

function * leaveMix ({ payload: { trackId } }) {
  yield put(mixTrackActions.setInMix([trackId], false))
}

function * toggleAll () {
  yield put((yield select(getIsSounding)) ? transportActions.pauseAll() : transportActions.playAll())
}

function * toggleOne ({ payload: { trackId } }) {
  const isSounding = yield select(getIsTrackSounding, trackId)
  yield put(isSounding ? transportActions.pauseOne(trackId) : transportActions.playOne(trackId))
}

function * resume () {
  yield call(updateSleepTimer)
  const interruptedIds = yield select(getInterruptedIds)
  if (interruptedIds.size) yield put(transportActions.release([...interruptedIds]))
}

function * dropAbsentTracks () {
  yield put(transportActions.keepOnly(yield select(getActiveTrackIds)))
}

function * watchTransport () {
  yield takeEvery(transportActions.PLAY_ALL, playAll)
  yield takeEvery(transportActions.TOGGLE_ALL, toggleAll)
  yield takeEvery(transportActions.PLAY_ONE, playOne)
  yield takeEvery(transportActions.PAUSE_ONE, leaveMix)
  yield takeEvery(transportActions.TOGGLE_ONE, toggleOne)
  yield takeEvery(transportActions.END_INTERRUPTION, resume)
  yield takeEvery([sceneActions.CREATE, sceneActions.SWITCH_TO, sceneActions.REMOVE, mixTrackActions.REMOVE], dropAbsentTracks)
}

export const transportSagas = [fork(watchTransport), fork(runSleepClock)]
