import { Pressable, StyleSheet } from 'react-native'

import { SCRIM_COLOUR } from '@styles'
import useTapGuard from '@views/use-tap-guard'

// Dims what lies behind a sheet or dialog, and closes it when tapped.
export default function Scrim ({ onPress }) {
  const { guardProps, allowsTap } = useTapGuard()
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      {...guardProps}
      onPress={event => allowsTap(event) && onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOUR }]}
    />
  )
}
