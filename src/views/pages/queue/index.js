import { useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import { importActions } from '@core/importing'
import { getCurrentItem } from '@core/positions'
import { getQueueItems, getTrackDurationMs, queueActions } from '@core/queue'
import { getActiveTrackIds, getMixTrack, mixTrackActions } from '@core/tracks'
import { getIsTrackFinished, getIsTrackSounding, transportActions } from '@core/transport'
import useTrackValue from '@views/use-track-value'

import QueueEditor from './queue-editor'

function getStatus (state, trackId) {
  if (getIsTrackSounding(state, trackId)) return 'Playing'
  return getIsTrackFinished(state, trackId) ? 'Finished' : 'Paused'
}

export default function BoundQueueEditor () {
  const { trackId } = useParams()
  const dispatch = useDispatch()
  const isInScene = useSelector(state => getActiveTrackIds(state).includes(trackId))
  const values = {
    trackName: useTrackValue(state => getMixTrack(state, trackId)?.name),
    items: useTrackValue(getQueueItems),
    durationMs: useTrackValue(getTrackDurationMs),
    currentItem: useTrackValue(getCurrentItem),
    status: useTrackValue(getStatus)
  }
  const handlers = useMemo(() => ({
    onAdd: () => dispatch(importActions.pickFiles(trackId)),
    onMove: (fromIndex, toIndex) => dispatch(queueActions.moveItem(trackId, fromIndex, toIndex)),
    onJump: positionMs => dispatch(transportActions.jump(trackId, positionMs)),
    onRemove: itemId => dispatch(queueActions.removeItem(trackId, itemId)),
    onDeleteTrack: () => dispatch(mixTrackActions.remove(trackId))
  }), [dispatch, trackId])

  return isInScene ? <QueueEditor key={trackId} {...values} {...handlers} /> : <Navigate to='/' replace />
}
