import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { SPACE } from '@styles'

import { BANDS, formatDb } from '../band-words'
import { PLOT_HEIGHT } from '../plot'

// A band's value and name. A tap chooses the band for the step buttons, and a drag is left to the page.
// Keys and screen readers have the handle instead.
function BandColumn ({ band, db, layout: { centres, columnWidth, top, textOfSize }, onSelect }) {
  const { name, shownFrequency } = BANDS[band]
  const sized = size => ({ allowFontScaling: false, style: textOfSize(size) })
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onSelect(band)}
      style={[styles.column, { left: centres[band] - columnWidth / 2, width: columnWidth }]}
    >
      <View style={[styles.value, { height: top }]}>
        <Text variant='value' tone={db === 0 ? 'muted' : 'text'} {...sized(14)}>{formatDb(db, 1)}</Text>
      </View>
      <Text variant='label' {...sized(12)}>{name}</Text>
      <Text variant='caption' tone='muted' {...sized(11)}>{shownFrequency}</Text>
    </Pressable>
  )
}

export default memo(BandColumn)

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, userSelect: 'none' },
  value: { justifyContent: 'center', marginBottom: PLOT_HEIGHT + SPACE.sm }
})
