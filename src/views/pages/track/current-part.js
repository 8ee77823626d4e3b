import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import Icon from '@components/icon'
import ListRow from '@components/list-row'
import { getCurrentItem } from '@core/positions'
import { shortNames } from '@views/short-names'

// Which of its parts a track is in. It opens the queue.
export default function CurrentPart ({ trackId, items }) {
  const navigate = useNavigate()
  const index = useSelector(state => getCurrentItem(state, trackId)?.index)
  const names = useMemo(() => shortNames(items.map(({ name }) => name)), [items])
  return (
    <ListRow
      title={names[index]}
      titleLines={1}
      detail={`Part ${index + 1} of ${items.length}`}
      trailing={<Icon name='chevron-right' tone='muted' />}
      onPress={() => navigate(`/track/${trackId}/queue`)}
    />
  )
}
