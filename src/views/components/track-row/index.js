import { connect } from 'react-redux'

import { getHeardBands } from '@core/equaliser'
import { getCurrentItem } from '@core/positions'
import { getHasMissingFile, getHasVideo, getQueueItems } from '@core/queue'
import { getSelectedTrackId, selectionActions } from '@core/selection'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { getShortNames } from '@views/short-names'
import { getTrackStatus } from '@views/track-status'

import TrackRow from './track-row'

// Field by field, and not the volume or the place on the pad, so that a drag redraws no row.
function mapState (state, { trackId }) {
  const { name, color, speed, mode } = getMixTrack(state, trackId)
  return {
    name,
    shortName: getShortNames(state)[trackId],
    colour: color,
    speed,
    mode,
    status: getTrackStatus(state, trackId),
    partNumber: getCurrentItem(state, trackId).index + 1,
    partCount: getQueueItems(state, trackId).length,
    hasEqualiser: Boolean(getHeardBands(state, trackId)),
    hasVideo: getHasVideo(state, trackId),
    hasMissingFile: getHasMissingFile(state, trackId),
    isSelected: getSelectedTrackId(state) === trackId
  }
}

export default connect(mapState, { onEdit: mixTrackActions.edit, onSelect: selectionActions.select })(TrackRow)
