import { buffers, eventChannel } from 'redux-saga'
import { call, select, take } from 'redux-saga/effects'

// A refusal by the system costs that one feature, and the listener is not troubled with it.
function * tolerate (worker, value) {
  try {
    yield call(worker, value)
  } catch (error) {
    console.warn(error)
  }
}

// Runs `worker` with the selector's value now and on each change, one run at a time and always with the newest.
export function * follow (selector, worker) {
  let applied
  while (true) {
    const value = yield select(selector)
    if (value === applied) {
      yield take('*')
    } else {
      applied = value
      yield call(tolerate, worker, value)
    }
  }
}

// Runs `worker` for each event of one of the platform's `watch…` functions, in order.
export function * listen (watch, worker) {
  const events = eventChannel(emit => watch(event => emit({ event })), buffers.expanding())
  try {
    while (true) yield call(tolerate, worker, (yield take(events)).event)
  } finally {
    events.close()
  }
}
