import { selectionActions } from './actions'

// The track last touched. It is never saved.
export const selectionReducer = (state = { trackId: null, count: 0 }, { type, payload }) =>
  type === selectionActions.SELECT ? { trackId: payload.trackId, count: state.count + 1 } : state
