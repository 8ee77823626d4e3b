import { memo, useState } from 'react'
import { useNavigate } from 'react-router-native'

import ConfirmDialog from '@components/confirm-dialog'
import Icon from '@components/icon'
import ListRow from '@components/list-row'
import { formatCount, formatDuration } from '@views/format'
import useGoBack from '@views/use-go-back'

function TrackActions ({ trackId, name, itemCount, durationMs, onDuplicate, onDelete }) {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const [isAsking, setAsking] = useState(false)
  const thenGoBack = action => () => {
    goBack()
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
      <ListRow icon='content-copy' title='Duplicate' onPress={thenGoBack(onDuplicate)} />
      <ListRow icon='trash-can-outline' title='Delete track' tone='danger' onPress={() => setAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        isDestructive
        title={`Delete “${name}”?`}
        message='The track and its settings will go. Your original files are not touched.'
        confirmTitle='Delete'
        onConfirm={thenGoBack(onDelete)}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

export default memo(TrackActions)
