import { List, Map } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mixTrackActions } from '@core/tracks'
import { equaliserActions } from './actions'

const MAX_UNDO_STEPS = 50

// Each track's earlier settings, oldest first. They last until the app closes.
export function equaliserReducer (state = Map(), { type, payload }) {
  switch (type) {
    case equaliserActions.REMEMBER:
      return state.update(payload.trackId, List(), earlier => earlier.push(payload.setting).takeLast(MAX_UNDO_STEPS))

    case equaliserActions.FORGET_LATEST:
      return state.update(payload.trackId, List(), earlier => earlier.pop())

    case mixTrackActions.REMOVE:
      return state.delete(payload.trackId)

    case lifecycleActions.DOCUMENT_LOADED:
      return Map()

    default:
      return state
  }
}
