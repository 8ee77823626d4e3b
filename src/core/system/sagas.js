// Keeps the system in step with the store, and answers the system. The bridge handles the engine's own events,
// which include unplugged headphones and yaw. Nothing here uses a timer.
import { all, call, fork, put, select, take } from 'redux-saga/effects'
import { getIsInBackground, getIsReady } from '@core/lifecycle'
import { noticeActions } from '@core/notices'
import { getIsSounding, SKIP_BACK_MS, SKIP_FORWARD_MS, transportActions } from '@core/transport'
import { configureSession, watchInterruptions } from '@platform/system/audio-session'
import { readHeadTracking, watchHeadTracking } from '@platform/system/capabilities'
import { trackYaw } from '@platform/system/headphones'
import { keepAlive } from '@platform/system/keep-alive'
import { showOnLockScreen, watchLockScreen } from '@platform/system/lock-screen'
import { systemActions } from './actions'
import { follow, listen } from './effects'
import {
  getLockScreen, getMissingFeaturesNote, getSession, getShouldTrackYaw, getWantsHeadTracking, getWork
} from './selectors'

const COMMAND_ACTIONS = {
  play: transportActions.playAll(),
  pause: transportActions.pauseAll(),
  back: transportActions.skipAll(-SKIP_BACK_MS),
  forward: transportActions.skipAll(SKIP_FORWARD_MS),
  dismiss: systemActions.dismissControls()
}

const INTERRUPTION_ACTIONS = {
  began: transportActions.interrupt(),
  resume: transportActions.endInterruption(),
  'stay-paused': transportActions.pauseAll()
}

function * obeyCommand (command) {
  // While there is sound the controls stay: without them Android ends the service.
  if (command === 'dismiss' && (yield select(getIsSounding))) return
  yield put(COMMAND_ACTIONS[command])
}

function * obeyInterruption (step) {
  if (!(yield select(getIsSounding))) return yield put(INTERRUPTION_ACTIONS[step])
  yield put(INTERRUPTION_ACTIONS.began)
  // Play was pressed during the call, when iOS may have kept it silent, so it is started again.
  if (step !== 'began') return yield put(INTERRUPTION_ACTIONS.resume)
  // Android answers play during a call this way too, and the button must not seem dead.
  if (!(yield select(getIsInBackground))) yield put(noticeActions.show('Paused for a call or another app'))
}

function * updateHeadTracking () {
  yield put(systemActions.headTrackingRead(yield call(readHeadTracking, yield select(getWantsHeadTracking))))
}

// Each start takes the way the head faces then as the front.
function * runYawSensors () {
  let stop = null
  try {
    yield call(follow, getShouldTrackYaw, shouldTrack => {
      stop?.()
      stop = shouldTrack ? trackYaw() : null
    })
  } finally {
    stop?.()
  }
}

function * runSystem () {
  while (!(yield select(getIsReady))) yield take('*')
  const missing = getMissingFeaturesNote()
  if (missing) yield put(noticeActions.showError(missing, { isSticky: true }))

  yield all([
    call(follow, getSession, configureSession),
    call(follow, getLockScreen, showOnLockScreen),
    call(follow, getWork, keepAlive),
    call(follow, getWantsHeadTracking, updateHeadTracking),
    call(runYawSensors),
    call(listen, watchLockScreen, obeyCommand),
    call(listen, watchInterruptions, obeyInterruption),
    call(listen, watchHeadTracking, updateHeadTracking)
  ])
}

export const systemSagas = [fork(runSystem)]
