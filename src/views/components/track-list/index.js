import { connect } from 'react-redux'

import { getActiveTrackIds } from '@core/tracks'

import TrackList from './track-list'

export default connect(state => ({ trackIds: getActiveTrackIds(state) }))(TrackList)
