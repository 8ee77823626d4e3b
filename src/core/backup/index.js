export { backupActions } from './actions'
export { backupReducer } from './reducer'
export { backupSagas } from './sagas'
export { getBackupJob } from './selectors'
