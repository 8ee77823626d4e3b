import { useCallback, useState } from 'react'

import Pill from '@components/pill'
import { formatDuration } from '@views/format'

import TimeDialog from './time-dialog'

// The time played. A tap lets the listener type another, which no bar can pick in a track of hours.
export default function TimeButton ({ positionMs, durationMs, isDisabled, onSeek }) {
  const [openedAtMs, setOpenedAtMs] = useState(null)
  const close = useCallback(() => setOpenedAtMs(null), [])
  // As wide as the longest time, so that the bar does not move under a finger.
  const zeros = formatDuration(durationMs).replace(/\d/g, '0')
  const time = formatDuration(positionMs)
  return (
    <>
      <Pill
        variant='time'
        title={zeros.slice(0, -time.length) + time}
        label='Go to a time'
        isDisabled={isDisabled}
        onPress={() => setOpenedAtMs(positionMs)}
      />
      {openedAtMs !== null && (
        <TimeDialog initialMs={openedAtMs} durationMs={durationMs} onSeek={onSeek} onClose={close} />
      )}
    </>
  )
}
