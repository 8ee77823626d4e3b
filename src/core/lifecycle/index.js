export { lifecycleActions } from './actions'
export { lifecycleReducer } from './reducer'
export { lifecycleSagas } from './sagas'
export { getIsInBackground, getIsReady, getLaunchStatus } from './selectors'
