import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import ConfirmDialog from '@components/confirm-dialog'
import Text from '@components/text'
import TextField from '@components/text-field'
import { SPACE, useScreen } from '@styles'

import { readTimeFields, toTimeFields } from './typed-time'

const MIN_FIELD_WIDTH = 56

// A field for each unit, since a number pad has no colon.
function TimeDialog ({ initialMs, durationMs, onSeek, onClose }) {
  const { textScale } = useScreen()
  const [fields, setFields] = useState(() => toTimeFields(initialMs, durationMs))
  const { positionMs, problem } = readTimeFields(fields, durationMs)

  function go () {
    if (problem) return
    onSeek(positionMs)
    onClose()
  }

  return (
    <ConfirmDialog
      title='Go to a time'
      confirmTitle='Go'
      isConfirmDisabled={Boolean(problem)}
      onConfirm={go}
      onCancel={onClose}
    >
      <View style={styles.fields}>
        {Object.entries(fields).map(([unit, text]) => (
          <TextField
            key={unit}
            selectTextOnFocus
            autoFocus={unit === 'Minutes'}
            inputMode='numeric'
            maxLength={3}
            label={unit}
            value={text}
            onChangeText={typed => setFields({ ...fields, [unit]: typed })}
            onSubmitEditing={go}
            style={[styles.field, { width: MIN_FIELD_WIDTH * textScale }]}
          />
        ))}
      </View>
      {problem && <Text role='alert' aria-live='polite' variant='caption' tone='danger'>{problem}</Text>}
    </ConfirmDialog>
  )
}

export default memo(TimeDialog)

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  field: { flexGrow: 1 }
})
