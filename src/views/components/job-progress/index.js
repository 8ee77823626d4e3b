import PropTypes from 'prop-types'
import { StyleSheet, View } from 'react-native'

import Button from '@components/button'
import ProgressBar from '@components/progress-bar'
import Text from '@components/text'
import { SPACE } from '@styles'
import { formatPercent } from '@views/format'

// One of `getRunningJobs`, with its Cancel.
export default function JobProgress ({ job: { kind, title, detail, progress, isEnding }, onCancel, style }) {
  const cancel = () => onCancel(kind)
  return (
    <View style={[styles.job, style]}>
      <View style={styles.status}>
        <View style={styles.words}>
          <Text variant='caption' numberOfLines={1} style={styles.title}>{detail ?? title}</Text>
          <Text variant='time' tone='muted'>{isEnding ? 'One moment' : formatPercent(progress)}</Text>
        </View>
        <ProgressBar label={title} fraction={progress} />
      </View>
      <Button kind='plain' title='Cancel' label={`Cancel ${kind}`} isDisabled={isEnding} onPress={cancel} />
    </View>
  )
}

JobProgress.propTypes = {
  job: PropTypes.object.isRequired,
  onCancel: PropTypes.func.isRequired
}

const styles = StyleSheet.create({
  job: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  status: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.sm },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  title: { flex: 1 }
})
