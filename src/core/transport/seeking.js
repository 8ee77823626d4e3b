import { put, select } from 'redux-saga/effects'
import { getPositionMs } from '@core/positions'
import { getTrackDurationMs } from '@core/queue'
import { transportActions } from './actions'
import { getIsTrackFinished, getIsTrackSounding } from './selectors'

export const SKIP_BACK_MS = 10000
export const SKIP_FORWARD_MS = 30000

export function * seekToItem (getItem, { payload: { trackId } }) {
  const item = yield select(getItem, trackId)
  if (item) yield put(transportActions.seek(trackId, item.startMs))
}

// A queue edit keeps a track on its item, but one at 0:00 or finished belongs to that end of the queue instead.
// This runs before the engine's report of the edit reaches the store, so it sees the old position.
export function * stayAtEitherEnd ({ payload: { trackId } }) {
  if (yield select(getIsTrackSounding, trackId)) return
  if ((yield select(getPositionMs, trackId)) === 0) {
    yield put(transportActions.seek(trackId, 0))
  } else if (yield select(getIsTrackFinished, trackId)) {
    yield put(transportActions.seek(trackId, yield select(getTrackDurationMs, trackId)))
  }
}
