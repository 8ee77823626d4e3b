import { call, put, race, select, take } from 'redux-saga/effects'
import { lifecycleActions } from '@core/lifecycle'
import { getMedia, listMedia, mediaActions } from '@core/media'
import { noticeActions } from '@core/notices'
import { getIsTrackPlayable } from '@core/queue'
import { sleepTimerActions } from '@core/sleep-timer'
import { getMixTrack } from '@core/tracks'
import { transportActions } from './actions'
import { playAll, playOne } from './playing'

const { INTERRUPT, KEEP_ONLY, PAUSE_ALL, PAUSE_ONE, SET_SOLO } = transportActions
const SUPERSEDING = [
  INTERRUPT, KEEP_ONLY, PAUSE_ALL, PAUSE_ONE, SET_SOLO, sleepTimerActions.ENDED, lifecycleActions.DOCUMENT_LOADED
]

// Says whether any marked file is back. A slow disk must not start the sound after the listener has stopped it.
function * lookAgain () {
  const { missingPaths } = yield select(getMedia)
  if (!missingPaths.size) return false
  const [storedPaths = []] = yield race([listMedia().catch(() => []), take(SUPERSEDING)])
  const foundPaths = storedPaths.filter(path => missingPaths.has(path))
  if (foundPaths.length) yield put(mediaActions.markFound(foundPaths))
  return foundPaths.length > 0
}

// These follow a play that has already started whatever it could.

export function * retryAll () {
  if (yield call(lookAgain)) yield call(playAll)
}

export function * retryOne (action) {
  if (yield call(lookAgain)) yield call(playOne, action)
  const track = yield select(getMixTrack, action.payload.trackId)
  if (!track || (yield select(getIsTrackPlayable, track.id))) return
  yield put(noticeActions.showError(`Can't play ${track.name}`, { detail: 'Its file is missing.' }))
}
