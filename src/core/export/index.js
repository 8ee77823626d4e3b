export { exportActions } from './actions'
export { EXPORT_MINUTES_RANGE, exportDurationMs, exportSizeBytes } from './export-job'
export { exportReducer } from './reducer'
export { exportSagas } from './sagas'
export {
  getExportJob, getExportSkipsFiles, getLongestTrackMs, getPausedTrackNames, getSilenceCause
} from './selectors'
