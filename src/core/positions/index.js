export { positionActions } from './actions'
export { positionsReducer } from './reducer'
export { positionSagas } from './sagas'
export { getCurrentItem, getPositionMs, getPositionsMs } from './selectors'
