import { useCallback, useEffect } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import { getHasMissingFile, getHasVideo, getIsTrackMono, getQueueItems, getTrackDurationMs } from '@core/queue'
import { selectionActions } from '@core/selection'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'
import { getShortNames } from '@views/short-names'
import useTrackValue from '@views/use-track-value'

import TrackPage from './track-page'

// Not the volume, the bands or the place: the controls that drag those read them for themselves.
const pageFields = ({ id, name, mode, speed, swapLR, hidePicture }) => ({ id, name, mode, speed, swapLR, hidePicture })

export default function BoundTrackPage () {
  const { trackId } = useParams()
  const dispatch = useDispatch()
  const isInScene = useSelector(state => getActiveTrackIds(state).includes(trackId))
  useEffect(() => { dispatch(selectionActions.select(trackId)) }, [dispatch, trackId])

  const props = {
    track: useSelector(state => pageFields(getMixTrack(state, trackId) ?? {}), shallowEqual),
    shortName: useSelector(state => getShortNames(state)[trackId]),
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
