import { Map } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mixTrackActions } from '@core/tracks'
import { positionActions } from './actions'

const mergeEach = (state, byTrackId, toMs) =>
  state.merge(Object.entries(byTrackId).map(([trackId, value]) => [trackId, toMs(value)]))

export function positionsReducer (state = Map(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return Map(payload.tracks.map(({ id, positionMs }) => [id, positionMs]))

    case positionActions.REPORT:
      return mergeEach(state, payload.positionsMs, Math.round)

    case mixTrackActions.INSERT:
      return mergeEach(state, payload.originalIds, originalId => state.get(originalId, 0))

    case positionActions.KEEP_ONLY:
      return state.filter((_, trackId) => payload.tracksById.has(trackId))

    default:
      return state
  }
}
