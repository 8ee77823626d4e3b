import dayjs from 'dayjs'
import { View } from 'react-native'

import Button from '@components/button'
import Icon from '@components/icon'
import ProgressRing from '@components/progress-ring'
import Text from '@components/text'
import { HAIRLINE, SPACE, TYPE, themedStyles } from '@styles'
import { formatDuration, speakDuration } from '@views/format'
import useCountdown from '@views/use-countdown'

export default function Countdown ({ timer, onCancel }) {
  const styles = useStyles()
  const { leftMs, leftFraction } = useCountdown(timer)
  const status = timer.state === 'fading' ? 'Fading out' : `Ends at ${dayjs(timer.endsAtMs).format('HH:mm')}`

  return (
    <View style={styles.countdown}>
      <ProgressRing fraction={leftFraction} size={48}>
        <Icon name='weather-night' size={20} tone='accent' />
      </ProgressRing>
      <View accessible role='timer' aria-label={`${speakDuration(leftMs)} left. ${status}`} style={styles.words}>
        <Text variant='title' style={styles.digits}>{formatDuration(leftMs)}</Text>
        <Text variant='caption' tone='muted'>{status}</Text>
      </View>
      <Button title='Cancel' label='Cancel timer' onPress={onCancel} />
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  words: { flexGrow: 1 },
  digits: { fontFamily: TYPE.value.fontFamily }
}))
