import { Record } from 'immutable'
import { backupActions } from './actions'

// `step` is 'idle', 'packing', or in a restore 'checking', 'asking', 'unpacking' and then 'swapping', which cannot be
// cancelled. While it asks, `summary` is { createdAt, sceneCount, fileCount, missingCount }.
const BackupJob = Record({ step: 'idle', progress: 0, summary: null, isStopping: false })

export function backupReducer (job = BackupJob(), { type, payload }) {
  switch (type) {
    case backupActions.STEPPED:
      return BackupJob(payload)

    case backupActions.PROGRESSED:
      return job.merge(payload)

    case backupActions.CANCEL:
      return job.set('isStopping', true)

    default:
      return job
  }
}
