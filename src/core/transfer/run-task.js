import { buffers, channel } from 'redux-saga'
import { call, cancel, put, takeEvery } from 'redux-saga/effects'
import { clamp } from '@core/utils'
import { fault, FAULTS } from '@platform/system/fault'

// Runs `work({ signal, onProgress })` to its end, even once `cancelOn` has come, so that nothing is still being written
// when the caller tidies up. A cancelled task throws CANCELLED however it ended.
export function * runTask (work, { cancelOn, progressed }) {
  const controller = new AbortController()
  const fractions = channel(buffers.sliding(1))
  let donePercent = 0

  // In whole percents, since each is a redraw.
  function onProgress (fraction) {
    const percent = Math.floor(clamp(fraction, 0, 1) * 100)
    if (percent > donePercent) fractions.put((donePercent = percent) / 100)
  }

  const watchers = [
    yield takeEvery(fractions, function * (fraction) { yield put(progressed(fraction)) }),
    yield takeEvery(cancelOn, () => controller.abort())
  ]
  const [outcome] = yield call(() => Promise.allSettled([work({ signal: controller.signal, onProgress })]))
  yield cancel(watchers)

  if (controller.signal.aborted) throw fault(FAULTS.CANCELLED, 'Cancelled')
  if (outcome.status === 'rejected') throw outcome.reason
  return outcome.value
}
