import { selectionActions } from './actions'

// The id of the track last touched. It is never saved.
export const selectionReducer = (state = null, { type, payload }) =>
  type === selectionActions.SELECT ? payload.trackId : state
