import dayjs from 'dayjs'
import { useRef } from 'react'
import { View } from 'react-native'

import Button from '@components/button'
import ChoiceMark from '@components/choice-mark'
import IconButton from '@components/icon-button'
import ListRow from '@components/list-row'
import { HAIRLINE, SPACE, themedStyles } from '@styles'
import { formatCount } from '@views/format'

// A tap switches to the scene. Its other actions unfold beneath it.
export default function SceneRow ({ scene, isOpen, onSwitch, onToggle, onUnfold, onRename, onDuplicate, onDelete }) {
  const styles = useStyles()
  const actionsRef = useRef()
  const { id, name, trackCount, updatedAt, isActive } = scene
  const detail = `${formatCount(trackCount, 'track')} · Edited ${dayjs(updatedAt).format('D MMM YYYY')}`
  const reportUnfolded = () => actionsRef.current && onUnfold(actionsRef.current)

  return (
    <View testID='scene-row'>
      <ListRow
        role='radio'
        label={name}
        accessibilityHint={detail}
        aria-checked={isActive}
        title={name}
        detail={detail}
        isTinted={isActive}
        leading={<ChoiceMark isChosen={isActive} />}
        actions={(
          <IconButton
            icon={isOpen ? 'chevron-up' : 'dots-vertical'}
            label={`Actions for ${name}`}
            aria-expanded={isOpen}
            size={22}
            tone='muted'
            onPress={onToggle}
          />
        )}
        onPress={() => onSwitch(id)}
      />
      {isOpen && (
        <View ref={actionsRef} onLayout={reportUnfolded} style={styles.actions}>
          <Button title='Rename' label={`Rename ${name}`} onPress={onRename} style={styles.action} />
          <Button title='Duplicate' label={`Duplicate ${name}`} onPress={onDuplicate} style={styles.action} />
          <Button kind='danger' title='Delete' label={`Delete ${name}`} onPress={onDelete} style={styles.action} />
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.surface
  },
  action: { flexGrow: 1, paddingHorizontal: SPACE.md }
}))
