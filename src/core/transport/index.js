export { transportActions } from './actions'
export { transportReducer } from './reducer'
export { transportSagas } from './sagas'
export {
  getIsInterrupted, getIsSounding, getIsTrackSounding, getListenerYawRad, getPictureItem, getSoundingIds
} from './selectors'
