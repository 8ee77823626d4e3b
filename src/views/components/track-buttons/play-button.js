import { useDispatch, useSelector } from 'react-redux'

import IconButton from '@components/icon-button'
import { selectionActions } from '@core/selection'
import { getIsTrackSounding, transportActions } from '@core/transport'
import { getTrackStatus, isLitStatus } from '@views/track-status'

const RESTING_ICONS = { ready: 'play', finished: 'replay' }

// Solid for a track that master play would start, and hollow for one that it would leave out.
// It is never disabled: a press looks for a missing file again.
export default function PlayButton ({ trackId, name, style }) {
  const dispatch = useDispatch()
  const status = useSelector(state => getTrackStatus(state, trackId))
  const isSounding = useSelector(state => getIsTrackSounding(state, trackId))

  function toggle () {
    dispatch(transportActions.toggleOne(trackId))
    dispatch(selectionActions.select(trackId))
  }

  return (
    <IconButton
      icon={isSounding ? 'pause' : RESTING_ICONS[status] ?? 'play-outline'}
      label={`${isSounding ? 'Pause' : 'Play'} ${name}`}
      size={status === 'finished' ? 24 : 30}
      tone={isLitStatus(status) ? 'text' : 'muted'}
      onPress={toggle}
      style={style}
    />
  )
}
