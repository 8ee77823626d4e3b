// The one place where the store commands the engine, and where the engine's events become actions.
import { buffers, channel } from 'redux-saga'
import { actionChannel, call, fork, getContext, put, select, take } from 'redux-saga/effects'
import { attempt } from '@core/failures'
import { lifecycleActions } from '@core/lifecycle'
import { transportActions } from '@core/transport'
import { listenTo, positionsAction } from './engine-events'
import { EngineFollower } from './engine-follower'

function * dispatchEvent (toAction) {
  const action = yield select(toAction)
  if (action) yield put(action)
}

function * dispatchEvents (events) {
  while (true) yield call(attempt, dispatchEvent, yield take(events))
}

function * obey (follower, { type, payload }) {
  if (type === lifecycleActions.DOCUMENT_LOADED) follower.forgetTracks()
  follower.follow(yield select())
  if (type === transportActions.SEEK) follower.seek(payload.trackId, payload.positionMs)
  if (type === transportActions.SKIP_ALL) follower.skipAll(payload.byMs)
  if (type === transportActions.SKIP) {
    // From the engine's position, since the store's is up to a quarter of a second old.
    yield put(transportActions.seek(payload.trackId, follower.engine.positionMs(payload.trackId) + payload.byMs))
  }
}

function * bridge () {
  const engine = yield getContext('engine')
  const actions = yield actionChannel('*', buffers.expanding())
  const events = channel(buffers.expanding())
  const reportPosition = trackId => events.put(positionsAction({ [trackId]: engine.positionMs(trackId) }))
  const follower = new EngineFollower(engine, reportPosition)
  const subscriptions = listenTo(engine, events.put)

  try {
    yield fork(dispatchEvents, events)
    while (true) yield call(attempt, obey, follower, yield take(actions))
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe())
  }
}

export const bridgeSagas = [fork(bridge)]
