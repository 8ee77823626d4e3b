import { connect } from 'react-redux'

import { getActiveTrackIds, getMixTrack } from '@core/tracks'

import TrackNumber from './track-number'

export default connect((state, { trackId }) => ({
  number: getActiveTrackIds(state).indexOf(trackId) + 1,
  colour: getMixTrack(state, trackId)?.color,
  isSpatial: getMixTrack(state, trackId)?.mode === 'spatial'
}))(TrackNumber)
