import { connect } from 'react-redux'

import { importActions } from '@core/importing'

import AddSheet from './add-sheet'

export default connect(null, {
  onPickFiles: importActions.pickFiles,
  onPickFilesToJoin: importActions.pickFilesToJoin,
  onAddSample: importActions.addSample
})(AddSheet)
