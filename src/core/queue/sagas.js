import { fork, put, select, takeEvery } from 'redux-saga/effects'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { clamp } from '@core/utils'
import { queueActions } from './actions'

const EDITS = {
  [queueActions.REMOVE_ITEM]: (queue, { itemId }) => queue.filter(({ id }) => id !== itemId),

  [queueActions.MOVE_ITEM]: (queue, { fromIndex, toIndex }) => {
    const moved = [...queue]
    if (queue[fromIndex]) moved.splice(clamp(toIndex, 0, queue.length - 1), 0, ...moved.splice(fromIndex, 1))
    return moved
  }
}

function * editQueue ({ type, payload }) {
  const track = yield select(getMixTrack, payload.trackId)
  const queue = track && EDITS[type](track.queue, payload)
  if (queue?.length) yield put(mixTrackActions.replaceQueue(track.id, queue))
}

function * watchQueueEdits () {
  yield takeEvery(Object.keys(EDITS), editQueue)
}

export const queueSagas = [fork(watchQueueEdits)]
