import { fork, takeEvery } from 'redux-saga/effects'
import { getNextItem, getPreviousItem } from '@core/positions'
import { sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from './actions'
import { admitNewTracks, dropAbsentTracks, rejoinIfLengthened, rejoinIfRepeating, rejoinIfRewound } from './joining'
import { retryAll, retryOne } from './missing-files'
import {
  leaveMix, playAll, playOne, restartAll, resumeAfterInterruption, toggleAll, toggleOne, toggleSolo
} from './playing'
import { jump, seekToItem, stayAtEitherEnd } from './seeking'
import { runSleepClock } from './sleep-clock'

const TRACKS_MAY_LEAVE = [sceneActions.CREATE, sceneActions.SWITCH_TO, sceneActions.REMOVE, mixTrackActions.REMOVE]

function * watchTransport () {
  yield takeEvery(transportActions.PLAY_ALL, playAll)
  yield takeEvery(transportActions.TOGGLE_ALL, toggleAll)
  yield takeEvery(transportActions.RESTART_ALL, restartAll)
  yield takeEvery(transportActions.PLAY_ONE, playOne)
  yield takeEvery([transportActions.PLAY_ALL, transportActions.RESTART_ALL], retryAll)
  yield takeEvery(transportActions.PLAY_ONE, retryOne)
  yield takeEvery(transportActions.PAUSE_ONE, leaveMix)
  yield takeEvery(transportActions.TOGGLE_ONE, toggleOne)
  yield takeEvery(transportActions.TOGGLE_SOLO, toggleSolo)
  yield takeEvery(transportActions.END_INTERRUPTION, resumeAfterInterruption)
  yield takeEvery(transportActions.JUMP, jump)
  yield takeEvery(transportActions.PREVIOUS_ITEM, seekToItem, getPreviousItem)
  yield takeEvery(transportActions.NEXT_ITEM, seekToItem, getNextItem)
  yield takeEvery(transportActions.SEEK, rejoinIfRewound)
  yield takeEvery(mixTrackActions.EDIT, rejoinIfRepeating)
  yield takeEvery(mixTrackActions.REPLACE_QUEUE, rejoinIfLengthened)
  yield takeEvery(mixTrackActions.REPLACE_QUEUE, stayAtEitherEnd)
  yield takeEvery(mixTrackActions.INSERT, admitNewTracks)
  yield takeEvery(TRACKS_MAY_LEAVE, dropAbsentTracks)
}

export const transportSagas = [fork(watchTransport), fork(runSleepClock)]
