import { connect } from 'react-redux'

import { getSelectedTrackId, getSelectionCount, selectionActions } from '@core/selection'
import { getActiveTrackIds } from '@core/tracks'

import TrackList from './track-list'

export default connect(state => ({
  trackIds: getActiveTrackIds(state),
  selectedId: getSelectedTrackId(state),
  selectionCount: getSelectionCount(state)
}), { onSelect: selectionActions.select })(TrackList)
