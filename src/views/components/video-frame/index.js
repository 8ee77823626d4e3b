import { connect } from 'react-redux'

import { getPositionMs } from '@core/positions'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { getPictureItem } from '@core/transport'

import VideoFrame from './video-frame'

export default connect(
  (state, { trackId }) => {
    const item = getPictureItem(state, trackId)
    if (!item) return { item }
    return { item, offsetMs: getPositionMs(state, trackId) - item.startMs, speed: getMixTrack(state, trackId).speed }
  },
  (dispatch, { trackId }) => ({ onHide: () => dispatch(mixTrackActions.edit(trackId, { hidePicture: true })) })
)(VideoFrame)
