import { connect } from 'react-redux'

import {
  exportActions, getExportJob, getExportSkipsFiles, getLongestTrackMs, getPausedTrackNames, getSilenceCause
} from '@core/export'

import ExportSheet from './export-sheet'

export default connect(
  state => ({
    job: getExportJob(state),
    longestMs: getLongestTrackMs(state),
    silenceCause: getSilenceCause(state),
    pausedNames: getPausedTrackNames(state).join(', '),
    skipsFiles: getExportSkipsFiles(state)
  }),
  {
    onStart: exportActions.start,
    onCancel: exportActions.cancel,
    onShare: exportActions.share,
    onClear: exportActions.clear
  }
)(ExportSheet)
