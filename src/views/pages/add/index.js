import { connect } from 'react-redux'

import { importActions } from '@core/importing'

import AddSheet from './add-sheet'

export default connect(null, { onPickFiles: importActions.pickFiles, onAddSample: importActions.addSample })(AddSheet)
