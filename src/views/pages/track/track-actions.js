import { memo, useState } from 'react'
import { useNavigate } from 'react-router-native'

import DeleteTrackDialog from '@components/delete-track-dialog'
import Icon from '@components/icon'
import ListRow from '@components/list-row'
import { formatCount, formatDuration } from '@views/format'
import useGoBack from '@views/use-go-back'

function TrackActions ({ trackId, name, itemCount, durationMs, onDuplicate, onDelete }) {
  const navigate = useNavigate()
  const leave = useGoBack()
  const [isAsking, setAsking] = useState(false)
  const thenLeave = action => () => {
    leave()
    action()
  }

  return (
    <>
      <ListRow
        icon='playlist-play'
        title='Open queue'
        label='Open queue'
        detail={`${formatCount(itemCount, 'file')}, ${formatDuration(durationMs)}`}
        trailing={<Icon name='chevron-right' tone='muted' />}
        onPress={() => navigate(`/track/${trackId}/queue`)}
      />
      <ListRow icon='content-copy' title='Duplicate' onPress={thenLeave(onDuplicate)} />
      <ListRow icon='trash-can-outline' title='Delete track' tone='danger' onPress={() => setAsking(true)} />
      <DeleteTrackDialog
        isOpen={isAsking}
        name={name}
        message='The track and its settings will go. Your original files are not touched.'
        onConfirm={thenLeave(onDelete)}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

export default memo(TrackActions)
