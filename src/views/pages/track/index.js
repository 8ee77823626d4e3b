import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import { getHasMissingFile, getHasVideo, getIsTrackMono, getQueueItems, getTrackDurationMs } from '@core/queue'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'

import TrackPage from './track-page'

export default function BoundTrackPage () {
  const { trackId } = useParams()
  const dispatch = useDispatch()
  const useTrackValue = selector => useSelector(state => selector(state, trackId))
  const isInScene = useSelector(state => getActiveTrackIds(state).includes(trackId))
  const props = {
    track: useTrackValue(getMixTrack),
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
