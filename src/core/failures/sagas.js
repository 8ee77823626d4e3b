// In redux-saga an uncaught error ends every saga, pause and saving included. Here it ends only the work that threw.
import { all, call, effectTypes, fork, put, select, take } from 'redux-saga/effects'
import { getNotices, noticeActions } from '@core/notices'

const MESSAGE = 'Something went wrong'

export const failureNotice = () => noticeActions.showError(MESSAGE, { detail: 'The last action may not have worked.' })

function * report (error) {
  console.error(error)
  // The notice is itself an action, on which a broken saga may fail again.
  if (!(yield select(getNotices)).some(({ message }) => message === MESSAGE)) yield put(failureNotice())
}

// For one turn of a loop that must keep its own state: `yield call(attempt, worker, ...args)`.
export function * attempt (worker, ...args) {
  try {
    return yield call(worker, ...args)
  } catch (error) {
    yield call(report, error)
  }
}

// An effect middleware that makes every fork an attempt, and with it each run of a `takeEvery` worker.
export const isolateForks = runEffect => effect => {
  if (effect?.type !== effectTypes.FORK) return runEffect(effect)
  const { context, fn, args } = effect.payload
  return runEffect({ ...effect, payload: { ...effect.payload, fn: attempt, args: [[context, fn], ...args] } })
}

function * restartOnFailure ({ fn, args }) {
  while (true) {
    try {
      return yield call(fn, ...args)
    } catch (error) {
      // Waits for an action, as a rule the notice, so that a saga which fails as it starts cannot spin.
      yield all([take('*'), call(report, error)])
    }
  }
}

// Turns a feature's `fork(watcher)` into one that starts again if the watcher itself throws.
export const keepRunning = forkEffect => fork(restartOnFailure, forkEffect.payload)
