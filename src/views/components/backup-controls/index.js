import { connect } from 'react-redux'

import { backupActions, getBackupJob } from '@core/backup'

import BackupControls from './backup-controls'

export default connect(state => ({ job: getBackupJob(state) }), {
  onBackUp: backupActions.backUp,
  onRestore: backupActions.restore,
  onConfirm: backupActions.confirm,
  onCancel: backupActions.cancel
})(BackupControls)
