import { memo, useEffect } from 'react'
import { View } from 'react-native'

import IconButton from '@components/icon-button'
import Text from '@components/text'
import { watchUndoKeys } from '@platform/ui/undo-keys'
import { RADIUS, SPACE, themedStyles } from '@styles'

import { BANDS } from './band-words'

// Undo and redo, and a step down or up for the band last touched: one step of a drag is too short for a thumb.
function EditBar ({ band, canLower, canRaise, canUndo, canRedo, commands: { undo, redo, stepBand } }) {
  const styles = useStyles()
  const { name } = BANDS[band]
  const stepBy = steps => () => stepBand(band, steps)
  useEffect(() => watchUndoKeys({ undo, redo }), [undo, redo])

  return (
    <View style={styles.bar}>
      <IconButton icon='undo' size={20} label='Undo equaliser change' isDisabled={!canUndo} onPress={undo} />
      <IconButton icon='redo' size={20} label='Redo equaliser change' isDisabled={!canRedo} onPress={redo} />
      <View style={styles.stepper}>
        <IconButton icon='minus' size={20} label={`Lower ${name}`} isDisabled={!canLower} onPress={stepBy(-1)} />
        <Text aria-hidden variant='button' maxFontSizeMultiplier={1.4} style={styles.name}>{name}</Text>
        <IconButton icon='plus' size={20} label={`Raise ${name}`} isDisabled={!canRaise} onPress={stepBy(1)} />
      </View>
    </View>
  )
}

export default memo(EditBar)

const useStyles = themedStyles(theme => ({
  bar: { flexDirection: 'row', gap: SPACE.xs, paddingVertical: SPACE.sm, paddingLeft: 6, paddingRight: SPACE.lg },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    borderRadius: RADIUS.round,
    backgroundColor: theme.raised
  },
  // Of one width for every band, so that the buttons stay under the thumb.
  name: { width: 80, textAlign: 'center' }
}))
