import { connect } from 'react-redux'

import { getSelectedTrackId, getSelectionCount } from '@core/selection'
import { getActiveTrackIds } from '@core/tracks'

import TrackList from './track-list'

export default connect(state => ({
  trackIds: getActiveTrackIds(state),
  selectedId: getSelectedTrackId(state),
  selectionCount: getSelectionCount(state)
}))(TrackList)
