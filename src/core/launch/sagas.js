import { call, fork, put } from 'redux-saga/effects'
import { lifecycleActions } from '@core/lifecycle'
import { keepSaved, loadStoredData } from '@core/persistence'
import { removeFile } from '@platform/storage/files'
import { claimStorage } from '@platform/storage/claim'
import { seedFirstLaunch } from './first-launch'

function * launch () {
  if (!(yield call(claimStorage, { wait: false }))) {
    yield put(lifecycleActions.openElsewhere())
    yield call(claimStorage, { wait: true })
  }
  // What an export or a restore left behind. If it will not go, it is in nobody's way.
  yield removeFile('temp').catch(() => {})
  const stored = yield call(loadStoredData)
  yield call(seedFirstLaunch)
  yield fork(keepSaved, stored)
  yield put(lifecycleActions.launched())
}

export const launchSagas = [fork(launch)]
