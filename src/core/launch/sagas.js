import { call, fork, put } from 'redux-saga/effects'
import { lifecycleActions } from '@core/lifecycle'
import { keepSaved, loadStoredData } from '@core/persistence'
import { removeFile } from '@platform/storage/files'
import { claimStorage } from '@platform/storage/claim'
import { seedFirstLaunch } from './first-launch'

export function * launch () {
  if (!(yield call(claimStorage, { wait: false }))) {
    yield put(lifecycleActions.openElsewhere())
    yield call(claimStorage, { wait: true })
  }
  // Clears what an export or a restore left behind. A failure costs only disk space, so launch goes on.
  yield removeFile('temp').catch(() => {})
  const stored = yield call(loadStoredData)
  yield call(seedFirstLaunch)
  yield fork(keepSaved, stored)
  yield put(lifecycleActions.launched())
}
