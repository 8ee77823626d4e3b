import { connect } from 'react-redux'

import { getHasMissingFile, getHasVideo, getQueueItems } from '@core/queue'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { getIsTrackSounding } from '@core/transport'

import TrackRow from './track-row'

// Field by field, and not the position on the pad, so that dragging a dot redraws no row.
function mapState (state, { trackId }) {
  const { name, volume, speed, repeat, mode } = getMixTrack(state, trackId)
  return {
    name,
    volume,
    speed,
    repeat,
    mode,
    itemCount: getQueueItems(state, trackId).length,
    hasVideo: getHasVideo(state, trackId),
    hasMissingFile: getHasMissingFile(state, trackId),
    isSounding: getIsTrackSounding(state, trackId)
  }
}

export default connect(mapState, { onEdit: mixTrackActions.edit })(TrackRow)
