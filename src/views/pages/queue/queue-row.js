import { memo } from 'react'
import { View } from 'react-native'

import IconButton from '@components/icon-button'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { HAIRLINE, RADIUS, SPACE, themedStyles } from '@styles'
import { formatDuration } from '@views/format'

import DragHandle from './drag-handle'

// `status` is given for the part that the track is in.
function QueueRow ({ item, title, count, height, status, isLifted, onLift, onMove, onJump, onRemove }) {
  const styles = useStyles()
  const { id, index, name, kind, startMs, durationMs, isMissing } = item
  const facts = isMissing ? ['File missing'] : [status, formatDuration(durationMs), kind === 'video' && 'Video']
  const details = [...facts, `Part ${index + 1}`].filter(Boolean).join(' · ')

  return (
    <View testID='queue-row' style={[styles.row, { height }, status && styles.current, isLifted && styles.lifted]}>
      <DragHandle name={name} index={index} count={count} isLifted={isLifted} onLift={onLift} onMove={onMove} />
      <Touchable
        label={`Go to ${name}`}
        accessibilityHint={details}
        aria-current={Boolean(status)}
        onPress={() => onJump(startMs)}
        style={styles.words}
      >
        <Text tone={status ? 'accent' : 'text'} numberOfLines={1}>{title}</Text>
        <Text variant='caption' tone={isMissing ? 'danger' : 'muted'} numberOfLines={1}>{details}</Text>
      </Touchable>
      <IconButton
        icon='minus-circle-outline'
        label={`Remove ${name}`}
        size={22}
        tone='muted'
        onPress={() => onRemove(id)}
      />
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
  current: { backgroundColor: theme.tint },
  lifted: { backgroundColor: theme.raised, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.55)' },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control
  }
}))
