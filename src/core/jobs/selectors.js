import { createSelector } from 'reselect'
import { getBackupJob } from '@core/backup'
import { getExportJob } from '@core/export'
import { getImportProgress } from '@core/importing'

const BACKUP_STEPS = {
  packing: { kind: 'backup', title: 'Backing up' },
  checking: { kind: 'restore', title: 'Checking the backup' },
  unpacking: { kind: 'restore', title: 'Restoring' },
  swapping: { kind: 'restore', title: 'Restoring', progress: 1, isEnding: true }
}

const describeImport = ({ name, fileNumber, fileCount, fraction, isStopping }) => ({
  kind: 'import',
  title: 'Adding files',
  detail: fileCount > 1 ? `Adding ${fileNumber} of ${fileCount}: ${name}` : `Adding ${name}`,
  progress: (fileNumber - 1 + fraction) / fileCount,
  isEnding: isStopping
})

const describeExport = ({ state, progress }) =>
  state === 'rendering' && { kind: 'export', title: 'Exporting the mix', progress, isEnding: false }

const describeBackup = ({ step, progress, isStopping }) =>
  step in BACKUP_STEPS && { progress, isEnding: isStopping, ...BACKUP_STEPS[step] }

// [{ kind, title, detail, progress, isEnding }]. One that `isEnding` is cancelled already, or past cancelling.
export const getRunningJobs = createSelector(
  [getImportProgress, getExportJob, getBackupJob],
  (importing, exporting, backup) =>
    [importing && describeImport(importing), describeExport(exporting), describeBackup(backup)].filter(Boolean)
)

export const getRunningJob = (state, kind) => getRunningJobs(state).find(job => job.kind === kind) ?? null

export const getIsAnyJobRunning = state => getRunningJobs(state).length > 0

export const getJobTitle = state => getRunningJobs(state)[0]?.title ?? null
