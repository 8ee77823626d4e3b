import { connect } from 'react-redux'

import { cancelJob, getRunningJobs } from '@core/jobs'

import JobStatus from './job-status'

export default connect(state => ({ jobs: getRunningJobs(state) }), { onCancel: cancelJob })(JobStatus)
