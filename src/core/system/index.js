export { systemReducer } from './reducer'
export { systemSagas } from './sagas'
export { getHeadTracking, getMissingFeaturesNote, getMixingNote } from './selectors'
