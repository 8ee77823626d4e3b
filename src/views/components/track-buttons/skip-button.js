import { useDispatch, useSelector } from 'react-redux'

import IconButton from '@components/icon-button'
import { getNextItem } from '@core/positions'
import { getIsTrackPlayable } from '@core/queue'
import { SKIP_BACK_MS, SKIP_FORWARD_MS, transportActions } from '@core/transport'

const { nextItem, previousItem, skip } = transportActions
const SKIPS = {
  previous: { icon: 'skip-previous', words: 'Previous part', action: previousItem },
  back: { icon: 'rewind-10', words: 'Back 10 seconds', action: id => skip(id, -SKIP_BACK_MS) },
  forward: { icon: 'fast-forward-30', words: 'Forward 30 seconds', action: id => skip(id, SKIP_FORWARD_MS) },
  next: { icon: 'skip-next', words: 'Next part', action: nextItem }
}

// `name` is for where a screen reader could not tell which track is meant.
export default function SkipButton ({ trackId, to, name }) {
  const dispatch = useDispatch()
  const isPlayable = useSelector(state => getIsTrackPlayable(state, trackId))
  const isPastLast = useSelector(state => to === 'next' && getNextItem(state, trackId) === null)
  const { icon, words, action } = SKIPS[to]
  return (
    <IconButton
      icon={icon}
      tone='muted'
      label={name ? `${words} in ${name}` : words}
      isDisabled={!isPlayable || isPastLast}
      onPress={() => dispatch(action(trackId))}
    />
  )
}
