// The one place where the store commands the engine, and where the engine's events become actions.
import { buffers, channel } from 'redux-saga'
import { actionChannel, fork, getContext, put, select, take } from 'redux-saga/effects'
import { lifecycleActions } from '@core/lifecycle'
import { mediaActions } from '@core/media'
import { noticeActions } from '@core/notices'
import { positionActions } from '@core/positions'
import { getQueueItems } from '@core/queue'
import { sleepTimerActions } from '@core/sleep-timer'
import { getMixTrack } from '@core/tracks'
import { transportActions } from '@core/transport'
import { EngineFollower } from './engine-follower'

// A deleted track reports once more as it is unloaded.
const positionsAction = positionsMs => state => positionActions.report(
  Object.fromEntries(Object.entries(positionsMs).filter(([trackId]) => getMixTrack(state, trackId)))
)

// The current item is read off the position, which rounding could leave just short of it.
const itemAction = (trackId, itemIndex, positionMs) => state => {
  const item = getQueueItems(state, trackId)[itemIndex]
  const isJustShort = item && positionMs < item.startMs && item.startMs - positionMs <= 1
  return positionsAction({ [trackId]: isJustShort ? item.startMs : positionMs })(state)
}

// `send` takes a function from the state to an action.
const listenTo = (engine, send) => [
  engine.onPosition(positionsMs => send(positionsAction(positionsMs))),
  engine.onItemChanged(({ trackId, itemIndex }) => send(itemAction(trackId, itemIndex, engine.positionMs(trackId)))),
  engine.onEnded(({ trackId }) => {
    send(positionsAction({ [trackId]: engine.positionMs(trackId) }))
    send(() => transportActions.trackEnded(trackId))
  }),
  engine.onError(({ path }) => send(() => mediaActions.markMissing([path]))),
  engine.onRouteChanged(() => send(transportActions.pauseAll)),
  engine.onOutputRefused(() => {
    send(transportActions.pauseAll)
    send(() => noticeActions.showError('The system stopped the sound. Press play to try again.'))
  }),
  engine.onHeadYaw(yawRad => send(() => transportActions.setListenerYaw(yawRad))),
  engine.onSleepEnded(() => send(sleepTimerActions.ended))
]

function * dispatchEvents (events) {
  while (true) yield put(yield select(yield take(events)))
}

function * bridge () {
  const engine = yield getContext('engine')
  const actions = yield actionChannel('*', buffers.expanding())
  const events = channel(buffers.expanding())
  const follower = new EngineFollower(engine, trackId => events.put(positionsAction({ [trackId]: engine.positionMs(trackId) })))
  const subscriptions = listenTo(engine, events.put)

  try {
    yield fork(dispatchEvents, events)
    while (true) {
      const { type, payload } = yield take(actions)
      if (type === lifecycleActions.DOCUMENT_LOADED) follower.forgetTracks()
      follower.follow(yield select())
      if (type === transportActions.SEEK) follower.seek(payload.trackId, payload.positionMs)
      if (type === transportActions.SKIP) yield put(transportActions.seek(payload.trackId, engine.positionMs(payload.trackId) + payload.byMs))
      if (type === transportActions.SKIP_ALL) follower.skipAll(payload.byMs)
    }
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe())
  }
}

export const bridgeSagas = [fork(bridge)]
