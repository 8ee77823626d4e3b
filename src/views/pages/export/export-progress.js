import { StyleSheet, View } from 'react-native'

import ProgressRing from '@components/progress-ring'
import Text from '@components/text'
import { SPACE, useScreen } from '@styles'
import { formatDuration, formatPercent } from '@views/format'

const RING_SIZE = 112

export default function ExportProgress ({ job: { progress, durationMs } }) {
  const { textScale } = useScreen()
  return (
    <View style={styles.progress}>
      <ProgressRing label='Exporting' fraction={progress} size={RING_SIZE * Math.min(textScale, 1.5)} thickness={5}>
        <Text variant='title'>{formatPercent(progress)}</Text>
      </ProgressRing>
      <Text variant='value'>{formatDuration(progress * durationMs)} of {formatDuration(durationMs)}</Text>
      <Text variant='caption' tone='muted' style={styles.words}>You can close this sheet. Keep the app open.</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  words: { textAlign: 'center' }
})
