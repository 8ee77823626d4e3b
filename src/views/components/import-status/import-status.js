import { View } from 'react-native'

import ProgressBar from '@components/progress-bar'
import Text from '@components/text'
import { HAIRLINE, SPACE, themedStyles } from '@styles'

export default function ImportStatus ({ progress }) {
  const styles = useStyles()
  if (!progress) return null

  const { name, fileNumber, fileCount, fraction } = progress
  return (
    <View style={styles.status}>
      <View style={styles.words}>
        <Text variant='caption' numberOfLines={1} style={styles.name}>Adding {name}</Text>
        {fileCount > 1 && <Text variant='time' tone='muted'>{fileNumber} of {fileCount}</Text>}
      </View>
      <ProgressBar label='Adding files' fraction={(fileNumber - 1 + fraction) / fileCount} />
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  status: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.surface
  },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  name: { flex: 1 }
}))
