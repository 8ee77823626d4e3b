import { call, fork } from 'redux-saga/effects'
import { waitUntil } from '@core/transfer'
import { warnBeforeClosing } from '@platform/system/close-warning'
import { getIsAnyJobRunning } from './selectors'

function * warnWhileJobsRun () {
  while (true) {
    yield call(waitUntil, getIsAnyJobRunning)
    warnBeforeClosing(true)
    yield call(waitUntil, state => !getIsAnyJobRunning(state))
    warnBeforeClosing(false)
  }
}

export const jobSagas = [fork(warnWhileJobsRun)]
