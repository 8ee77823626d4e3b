import { memo } from 'react'
import { View } from 'react-native'

import IconButton from '@components/icon-button'
import Text from '@components/text'
import { HAIRLINE, SPACE, themedStyles } from '@styles'
import { formatDuration } from '@views/format'

import DragHandle from './drag-handle'

function QueueRow ({ item, count, isSounding, isLifted, onLift, onMove, onRemove }) {
  const styles = useStyles()
  const { id, index, name, kind, durationMs, isMissing } = item
  const details = [formatDuration(durationMs), kind === 'video' && 'Video', isSounding && 'Playing'].filter(Boolean)

  return (
    <View testID='queue-row' style={[styles.row, isSounding && styles.sounding, isLifted && styles.lifted]}>
      <DragHandle name={name} index={index} count={count} isLifted={isLifted} onLift={onLift} onMove={onMove} />
      <View accessible style={styles.words}>
        <Text tone={isSounding ? 'accent' : 'text'} numberOfLines={2}>{name}</Text>
        <Text variant='caption' tone={isMissing ? 'danger' : 'muted'}>{isMissing ? 'File missing' : details.join(' · ')}</Text>
      </View>
      <IconButton icon='minus-circle-outline' label={`Remove ${name}`} size={22} tone='muted' onPress={() => onRemove(id)} />
    </View>
  )
}

export default memo(QueueRow)

const useStyles = themedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.background
  },
  sounding: { backgroundColor: theme.tint },
  lifted: { backgroundColor: theme.raised, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.55)' },
  words: { flex: 1, gap: 2, paddingVertical: SPACE.sm, paddingRight: SPACE.xs }
}))
