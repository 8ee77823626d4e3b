export { selectionActions } from './actions'
export { selectionReducer } from './reducer'
export { getSelectedTrackId, getSelectionCount } from './selectors'
