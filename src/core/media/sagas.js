import { call, put, select, spawn, take } from 'redux-saga/effects'
import { mediaActions } from './actions'
import { getIsRetained } from './selectors'
import { removeMedia } from './stored-files'

// Runs an effect that reads these files. They stay on disk until it ends, whatever the listener deletes meanwhile.
export function * whileRetaining (paths, effect) {
  const retained = new Set(paths)
  yield put(mediaActions.retain(retained))
  try {
    return yield effect
  } finally {
    yield put(mediaActions.release(retained))
  }
}

function * removeWhenReleased (paths) {
  while (yield select(state => paths.some(path => getIsRetained(state, path)))) yield take(mediaActions.RELEASE)
  yield call(removeMedia, paths)
}

// Deletes files that the stored document no longer names: now, or when the jobs that read them have ended.
export function * discardMedia (paths) {
  const state = yield select()
  yield spawn(removeWhenReleased, paths.filter(path => getIsRetained(state, path)))
  yield call(removeMedia, paths.filter(path => !getIsRetained(state, path)))
}
