import { fork, put, select, takeEvery } from 'redux-saga/effects'
import { sceneActions } from '@core/scenes'
import { getMixTracksById, mixTrackActions } from '@core/tracks'
import { positionActions } from './actions'

function * forgetRemovedTracks () {
  yield put(positionActions.keepOnly(yield select(getMixTracksById)))
}

function * watchRemovals () {
  yield takeEvery([mixTrackActions.REMOVE, sceneActions.REMOVE], forgetRemovedTracks)
}

export const positionSagas = [fork(watchRemovals)]
