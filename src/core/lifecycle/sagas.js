import { buffers, eventChannel } from 'redux-saga'
import { fork, put, take } from 'redux-saga/effects'
import { watchBackground } from '@platform/system/app-state'
import { lifecycleActions } from './actions'

function * followAppState () {
  const changes = eventChannel(watchBackground, buffers.expanding())
  try {
    while (true) yield put(lifecycleActions.visibilityChanged(yield take(changes)))
  } finally {
    changes.close()
  }
}

export const lifecycleSagas = [fork(followAppState)]
