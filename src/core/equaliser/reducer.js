import { Map, Record } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mixTrackActions } from '@core/tracks'
import { equaliserActions } from './actions'

// All of it lasts only until the app closes. The maps are by track, and the latest preset comes first.
const EqualiserState = Record({ histories: Map(), comparedIds: Map(), recentPresetIds: [] })

export function equaliserReducer (state = EqualiserState(), { type, payload }) {
  switch (type) {
    case equaliserActions.SET_HISTORY:
      return state.setIn(['histories', payload.trackId], payload.history)

    case equaliserActions.COMPARE:
      return state.setIn(['comparedIds', payload.trackId], payload.otherId)

    case equaliserActions.CHOOSE_PRESET:
    case equaliserActions.PRESET_SAVED:
      return state.update('recentPresetIds', ids => [...new Set([payload.presetId, ...ids])])

    case mixTrackActions.REMOVE:
      return state.deleteIn(['histories', payload.trackId]).deleteIn(['comparedIds', payload.trackId])

    case lifecycleActions.DOCUMENT_LOADED:
      return EqualiserState()

    default:
      return state
  }
}
