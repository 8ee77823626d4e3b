import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { SPACE } from '@styles'

const SIZES = {
  small: { title: { variant: 'note', tone: 'muted' }, value: 'time' },
  large: { title: { variant: 'body' }, value: 'value' }
}

// A slider's title and value. They stand above the rail, where the thumb hides them least.
function Caption ({ title, shownValue, size = 'small', isHeld }) {
  return (
    <View style={styles.caption}>
      <Text {...SIZES[size].title} numberOfLines={size === 'small' ? 1 : undefined} style={styles.title}>{title}</Text>
      <Text variant={SIZES[size].value} tone={isHeld ? 'text' : 'muted'}>{shownValue}</Text>
    </View>
  )
}

export default memo(Caption)

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm, marginTop: 4, marginBottom: -4 },
  title: { flex: 1 }
})
