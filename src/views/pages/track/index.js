import { useCallback } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import { getHasMissingFile, getHasVideo, getIsTrackMono, getQueueItems, getTrackDurationMs } from '@core/queue'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'
import useTrackValue from '@views/use-track-value'

import TrackPage from './track-page'

// Not the volume, the bands or the place: the controls that drag those read them for themselves.
const pageFields = ({ id, name, mode, speed, repeat, swapLR, hidePicture }) => ({ id, name, mode, speed, repeat, swapLR, hidePicture })

export default function BoundTrackPage () {
  const { trackId } = useParams()
  const dispatch = useDispatch()
  const isInScene = useSelector(state => getActiveTrackIds(state).includes(trackId))
  const props = {
    track: useSelector(state => pageFields(getMixTrack(state, trackId) ?? {}), shallowEqual),
    items: useTrackValue(getQueueItems),
    durationMs: useTrackValue(getTrackDurationMs),
    isMono: useTrackValue(getIsTrackMono),
    hasVideo: useTrackValue(getHasVideo),
    hasMissingFile: useTrackValue(getHasMissingFile),
    onEdit: useCallback(changes => dispatch(mixTrackActions.edit(trackId, changes)), [dispatch, trackId]),
    onDuplicate: useCallback(() => dispatch(mixTrackActions.duplicate(trackId)), [dispatch, trackId]),
    onDelete: useCallback(() => dispatch(mixTrackActions.remove(trackId)), [dispatch, trackId])
  }
  return isInScene ? <TrackPage key={trackId} {...props} /> : <Navigate to='/' replace />
}
