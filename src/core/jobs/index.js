// The long jobs seen together: import, export, backup and restore.
export { cancelJob } from './actions'
export { jobSagas } from './sagas'
export { getIsAnyJobRunning, getJobTitle, getRunningJob, getRunningJobs } from './selectors'
