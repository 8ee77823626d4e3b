export { mixTrackActions } from './actions'
export { newQueueItem, newTrack } from './new-track'
export { mixTracksReducer } from './reducer'
export { mixTrackSagas } from './sagas'
export {
  getActiveTrackIds, getActiveTracks, getMixTrack, getMixTracksById, getSceneSummaries, getSceneTracks
} from './selectors'
export { MixTrack, TRACK_COLOURS, TRACK_NAME_MAX_LENGTH, TRACK_RANGES, TRACK_RULES } from './track'
