export { positionActions } from './actions'
export { positionsReducer } from './reducer'
export { positionSagas } from './sagas'
export { getCurrentItem, getIsAtEnd, getNextItem, getPositionMs, getPositionsMs, getPreviousItem } from './selectors'
