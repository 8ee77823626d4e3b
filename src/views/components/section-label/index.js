import { StyleSheet } from 'react-native'

import Text from '@components/text'
import { SPACE } from '@styles'

export default function SectionLabel ({ style, children }) {
  return (
    <Text role='heading' aria-level={2} variant='label' tone='muted' style={[styles.label, style]}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.sm }
})
