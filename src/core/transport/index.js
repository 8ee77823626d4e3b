export { transportActions } from './actions'
export { transportReducer } from './reducer'
export { transportSagas } from './sagas'
export { SKIP_BACK_MS, SKIP_FORWARD_MS } from './seeking'
export {
  getIsInterrupted, getIsPlaceWorthKeeping, getIsSoloOfPausedMix, getIsSounding, getIsTrackFinished, getIsTrackSounding,
  getListenerYawRad, getPictureItem, getSoloTrackId, getSoundingIds, getTracksInMix
} from './selectors'
