export { queueActions } from './actions'
export { queueSagas } from './sagas'
export {
  getHasMissingFile, getHasVideo, getIsTrackMono, getIsTrackPlayable, getQueueItems, getTrackDurationMs
} from './selectors'
