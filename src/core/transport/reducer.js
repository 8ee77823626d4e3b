import { Record, Set } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { sleepTimerActions } from '@core/sleep-timer'
import { transportActions } from './actions'

// Never saved: a launch starts with everything held.
const Transport = Record({ soundingIds: Set(), interruptedIds: Set(), listenerYawRad: 0 })

const changeIds = (state, change) =>
  state.merge({ soundingIds: change(state.soundingIds), interruptedIds: change(state.interruptedIds) })

export function transportReducer (state = Transport(), { type, payload }) {
  switch (type) {
    case transportActions.RELEASE:
      return state.merge({ soundingIds: state.soundingIds.union(payload.trackIds), interruptedIds: Set() })

    case transportActions.PAUSE_ONE:
      return changeIds(state, ids => ids.delete(payload.trackId))

    case transportActions.KEEP_ONLY:
      return changeIds(state, ids => ids.intersect(payload.trackIds))

    case transportActions.PAUSE_ALL:
    case sleepTimerActions.ENDED:
    case lifecycleActions.DOCUMENT_LOADED:
      return changeIds(state, () => Set())

    case transportActions.INTERRUPT:
      return state.merge({ soundingIds: Set(), interruptedIds: state.interruptedIds.union(state.soundingIds) })

    case transportActions.SET_LISTENER_YAW:
      return state.set('listenerYawRad', payload.yawRad ?? 0)

    default:
      return state
  }
}
