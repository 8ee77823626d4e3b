import { StyleSheet, View } from 'react-native'

import Icon from '@components/icon'
import Slider from '@components/slider'
import Text from '@components/text'
import { useTheme } from '@styles'
import { formatPercent } from '@views/format'

// A volume slider on one line, between a speaker and its percentage. It takes Slider's props.
export default function VolumeBar ({ value, isMain = false, style, ...props }) {
  const theme = useTheme()
  const percent = formatPercent(value)
  return (
    <View style={[styles.bar, style]}>
      <Icon name={value === 0 ? 'volume-off' : 'volume-high'} size={isMain ? 22 : 16} tone='muted' />
      <Slider {...props} value={value} valueText={percent} colour={isMain ? theme.accent : theme.muted} style={styles.slider} />
      <Text aria-hidden variant='time' tone='muted'>{percent.padStart('100%'.length, '\u00A0')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, marginLeft: 2, marginRight: 6 }
})
