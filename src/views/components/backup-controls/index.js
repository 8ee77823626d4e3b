import { connect } from 'react-redux'

import { backupActions } from '@core/backup'
import { cancelJob, getRunningJob } from '@core/jobs'

import BackupControls from './backup-controls'

export default connect(
  state => ({ job: getRunningJob(state, 'backup'), isImporting: Boolean(getRunningJob(state, 'import')) }),
  { onBackUp: backupActions.backUp, onRestore: backupActions.restore, onCancel: cancelJob }
)(BackupControls)
