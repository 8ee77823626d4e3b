import { put, select } from 'redux-saga/effects'
import { transportActions } from './actions'

export const SKIP_BACK_MS = 10000
export const SKIP_FORWARD_MS = 30000

export function * seekToItem (getItem, { payload: { trackId } }) {
  const item = yield select(getItem, trackId)
  if (item) yield put(transportActions.seek(trackId, item.startMs))
}
