// The engine's events, each as a function from the state to an action, or to null for none.
import { mediaActions } from '@core/media'
import { noticeActions } from '@core/notices'
import { positionActions } from '@core/positions'
import { getQueueItems } from '@core/queue'
import { sleepTimerActions } from '@core/sleep-timer'
import { getMixTrack } from '@core/tracks'
import { transportActions } from '@core/transport'
import { FAULTS } from '@platform/system/fault'

// A deleted track reports once more as it is unloaded.
export const positionsAction = positionsMs => state => positionActions.report(
  Object.fromEntries(Object.entries(positionsMs).filter(([trackId]) => getMixTrack(state, trackId)))
)

// The current item is read off the position, which rounding could leave just short of it.
const itemAction = (trackId, itemIndex, positionMs) => state => {
  const item = getQueueItems(state, trackId)[itemIndex]
  const isJustShort = item && positionMs < item.startMs && item.startMs - positionMs <= 1
  return positionsAction({ [trackId]: isJustShort ? item.startMs : positionMs })(state)
}

// Only a file that is gone is marked. The engine skips one that it cannot decode, and keeps trying a failing disk.
const errorAction = ({ trackId, path, code, reason }) => state => {
  const item = getQueueItems(state, trackId).find(item => item.path === path)
  if (!item) return null
  if (code === FAULTS.MISSING) return mediaActions.markMissing([path])
  return [FAULTS.UNSUPPORTED, FAULTS.TOO_LARGE].includes(code)
    ? noticeActions.showError(`Can't play ${item.name}`, { detail: reason })
    : noticeActions.showError(`Can't read ${item.name}`, { detail: 'Still trying.' })
}

export const listenTo = (engine, send) => [
  engine.onPosition(positionsMs => send(positionsAction(positionsMs))),
  engine.onItemChanged(({ trackId, itemIndex }) => send(itemAction(trackId, itemIndex, engine.positionMs(trackId)))),
  engine.onEnded(({ trackId }) => {
    send(positionsAction({ [trackId]: engine.positionMs(trackId) }))
    send(() => transportActions.trackEnded(trackId))
  }),
  engine.onError(error => send(errorAction(error))),
  engine.onRouteChanged(() => send(transportActions.pauseAll)),
  engine.onOutputRefused(() => {
    send(transportActions.pauseAll)
    send(() => noticeActions.showError('The system stopped the sound. Press play to try again.'))
  }),
  engine.onHeadYaw(yawRad => send(() => transportActions.setListenerYaw(yawRad))),
  engine.onSleepEnded(() => send(sleepTimerActions.ended))
]
