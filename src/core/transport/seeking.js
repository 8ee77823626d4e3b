import { put, select } from 'redux-saga/effects'
import { getCurrentNotice, noticeActions } from '@core/notices'
import { getPositionMs } from '@core/positions'
import { getTrackDurationMs } from '@core/queue'
import { transportActions } from './actions'
import { getIsPlaceWorthKeeping, getIsTrackFinished, getIsTrackSounding } from './selectors'

export const SKIP_BACK_MS = 10000
export const SKIP_FORWARD_MS = 30000
// A few skips lead back from this far.
const SHORT_JUMP_MS = 60000

// A run of jumps, such as a double tap, leads back to where the first began.
function getWayBack (state, trackId) {
  const offered = getCurrentNotice(state)?.undo
  if (offered?.type === transportActions.SEEK && offered.payload.trackId === trackId) return offered
  return getIsPlaceWorthKeeping(state, trackId) ? transportActions.seek(trackId, getPositionMs(state, trackId)) : null
}

export function * jump ({ payload: { trackId, positionMs } }) {
  const undo = yield select(getWayBack, trackId)
  const isFar = Math.abs(positionMs - (yield select(getPositionMs, trackId))) > SHORT_JUMP_MS
  yield put(transportActions.seek(trackId, positionMs))
  if (undo && isFar) yield put(noticeActions.show('Moved to another time', { undo }))
}

export function * seekToItem (getItem, { payload: { trackId } }) {
  const item = yield select(getItem, trackId)
  if (item) yield put(transportActions.jump(trackId, item.startMs))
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
