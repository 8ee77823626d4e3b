import { connect } from 'react-redux'

import { backupActions, getBackupJob } from '@core/backup'
import { getRunningJob } from '@core/jobs'

import RestoreDialog from './restore-dialog'

export default connect(
  state => ({ job: getRunningJob(state, 'restore'), summary: getBackupJob(state).summary }),
  { onConfirm: backupActions.confirm, onCancel: backupActions.cancel }
)(RestoreDialog)
