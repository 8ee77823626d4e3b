import { connect } from 'react-redux'

import { getImportProgress } from '@core/importing'

import ImportStatus from './import-status'

export default connect(state => ({ progress: getImportProgress(state) }))(ImportStatus)
