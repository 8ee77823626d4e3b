import { Record } from 'immutable'
import { transportActions } from '@core/transport'
import { systemActions } from './actions'

// The lock screen is left to other apps until this one has played.
const System = Record({ headTrackingStatus: 'no-earphones', wantsControls: false })

export function systemReducer (state = System(), { type, payload }) {
  switch (type) {
    case systemActions.HEAD_TRACKING_READ:
      return state.set('headTrackingStatus', payload.status)

    case transportActions.RELEASE:
    case transportActions.SET_SOLO:
      return state.set('wantsControls', true)

    case systemActions.DISMISS_CONTROLS:
      return state.set('wantsControls', false)

    default:
      return state
  }
}
