import { connect } from 'react-redux'

import { getPositionMs } from '@core/positions'
import { getIsTrackPlayable, getTrackDurationMs } from '@core/queue'
import { getMixTrack } from '@core/tracks'
import { transportActions } from '@core/transport'

import SeekBar from './seek-bar'

// The only part of a row that a tick of the position redraws.
export default connect(
  (state, { trackId, colour }) => ({
    colour: colour ?? getMixTrack(state, trackId)?.color,
    positionMs: getPositionMs(state, trackId),
    durationMs: getTrackDurationMs(state, trackId),
    isDisabled: !getIsTrackPlayable(state, trackId)
  }),
  (dispatch, { trackId }) => ({ onSeek: positionMs => dispatch(transportActions.jump(trackId, positionMs)) })
)(SeekBar)
