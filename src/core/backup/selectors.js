export const getBackupJob = state => state.backup
