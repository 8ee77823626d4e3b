import { connect } from 'react-redux'

import { getIsTrackPlayable } from '@core/queue'
import { getMixTrack } from '@core/tracks'
import { getIsTrackSounding, transportActions } from '@core/transport'

import PlayButton from './play-button'

export default connect(
  (state, { trackId }) => ({
    name: getMixTrack(state, trackId)?.name,
    colour: getMixTrack(state, trackId)?.color,
    isSounding: getIsTrackSounding(state, trackId),
    isDisabled: !getIsTrackPlayable(state, trackId)
  }),
  (dispatch, { trackId }) => ({ onToggle: () => dispatch(transportActions.toggleOne(trackId)) })
)(PlayButton)
