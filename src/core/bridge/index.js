export { bridgeSagas } from './sagas'
export { getActiveMix } from './selectors'
