import { StyleSheet, View } from 'react-native'

import { SPACE } from '@styles'

// Gives its children the side margins that rows have, and a gap between them.
export default function Inset ({ style, ...props }) {
  return <View {...props} style={[styles.inset, style]} />
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.md }
})
