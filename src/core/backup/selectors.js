export const getBackupJob = state => state.backup

export const getIsRestoring = state => !['idle', 'packing'].includes(getBackupJob(state).step)
