import Pill from '@components/pill'
import ProgressRing from '@components/progress-ring'
import useOpen from '@pages/scene/use-open'
import { useScreen } from '@styles'
import { formatDuration, speakDuration } from '@views/format'
import useCountdown from '@views/use-countdown'

function RunningChip ({ timer, onPress }) {
  const { leftMs, leftFraction } = useCountdown(timer)
  return (
    <Pill
      isActive
      variant='time'
      title={formatDuration(leftMs)}
      label={`Sleep timer: ${speakDuration(leftMs)} left`}
      leading={<ProgressRing fraction={leftFraction} size={14} thickness={2} />}
      onPress={onPress}
    />
  )
}

export default function SleepChip ({ timer }) {
  const { isNarrow } = useScreen()
  const open = useOpen()
  const openSheet = () => open('/timer')
  return timer.state === 'idle'
    ? <Pill icon='weather-night' title={isNarrow ? undefined : 'Timer'} label='Sleep timer' onPress={openSheet} />
    : <RunningChip timer={timer} onPress={openSheet} />
}
