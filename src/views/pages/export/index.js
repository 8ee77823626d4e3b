import { connect } from 'react-redux'

import { exportActions, getCanExport, getExportJob, getExportSkipsFiles, getLongestTrackMs } from '@core/export'

import ExportSheet from './export-sheet'

export default connect(
  state => ({
    job: getExportJob(state),
    longestMs: getLongestTrackMs(state),
    canExport: getCanExport(state),
    skipsFiles: getExportSkipsFiles(state)
  }),
  { onStart: exportActions.start, onCancel: exportActions.cancel, onShare: exportActions.share, onClear: exportActions.clear }
)(ExportSheet)
