import { StyleSheet, View } from 'react-native'

import { RAIL, useTheme } from '@styles'

const TICK_LENGTH = 7.5

const percent = share => `${100 * share}%`

// What is drawn on an empty rail. `ticks` and the ends of `fill` are shares of its length.
export default function RailMarks ({ fill, ticks, colour }) {
  const theme = useTheme()
  const span = fill && { left: percent(Math.min(...fill)), width: percent(Math.abs(fill[1] - fill[0])) }
  return (
    <>
      {ticks.map(at => <View key={at} style={[styles.tick, { left: percent(at), backgroundColor: theme.rail }]} />)}
      {fill && <View style={[styles.fill, span, { backgroundColor: colour }]} />}
    </>
  )
}

const across = height => ({ position: 'absolute', top: (RAIL.empty - height) / 2, height })

const styles = StyleSheet.create({
  fill: { ...across(RAIL.filled), borderRadius: 2 },
  tick: { ...across(TICK_LENGTH), width: 1, marginLeft: -0.5 }
})
