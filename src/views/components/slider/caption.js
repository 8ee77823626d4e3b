import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { SPACE } from '@styles'

// A small caption shares its line with buttons, so it grows less with the system's text size.
const SMALL_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 }
const KINDS = {
  small: { title: { ...SMALL_TEXT, variant: 'note', tone: 'muted' }, value: { ...SMALL_TEXT, variant: 'time' } },
  times: { title: { ...SMALL_TEXT, variant: 'time' }, value: { ...SMALL_TEXT, variant: 'time', tone: 'muted' } },
  large: { title: { variant: 'body', tone: 'text' }, value: { variant: 'value' } }
}

// A slider's title and value. They stand above the rail, where the thumb hides them least.
// The one that changes lights up while it is held.
function Caption ({ title, shownValue, kind = 'small', isHeld }) {
  const tone = isHeld ? 'text' : 'muted'
  return (
    <View style={styles.caption}>
      <Text tone={tone} {...KINDS[kind].title} style={styles.title}>{title}</Text>
      <Text tone={tone} {...KINDS[kind].value}>{shownValue}</Text>
    </View>
  )
}

export default memo(Caption)

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm, marginTop: 4, marginBottom: -4 },
  title: { flex: 1 }
})
