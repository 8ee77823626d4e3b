import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import EqualiserCurve from '@components/equaliser-curve'
import Pill from '@components/pill'
import { BUILT_IN_PRESETS } from '@core/equaliser'
import { SPACE, useTheme } from '@styles'

function Presets ({ currentId, onChoose }) {
  const theme = useTheme()
  return (
    <View role='radiogroup' aria-label='Equaliser presets' style={styles.presets}>
      {BUILT_IN_PRESETS.map(({ id, name, eq }) => (
        <Pill
          key={id}
          role='radio'
          title={name}
          aria-checked={id === currentId}
          isActive={id === currentId}
          leading={<EqualiserCurve bands={eq} width={20} colour={id === currentId ? theme.accent : theme.muted} />}
          onPress={() => onChoose(eq)}
          style={styles.preset}
        />
      ))}
    </View>
  )
}

export default memo(Presets)

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: SPACE.lg },
  preset: { flexGrow: 1 }
})
