import { memo } from 'react'
import { View } from 'react-native'

import EqualiserCurve from '@components/equaliser-curve'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { BUILT_IN_PRESETS } from '@core/equaliser'
import { RADIUS, SPACE, themedStyles, useTheme } from '@styles'

function BuiltInPresets ({ currentId, onChoose }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <View role='radiogroup' aria-label='Equaliser presets' style={styles.presets}>
      {BUILT_IN_PRESETS.map(({ id, name, eq }) => {
        const isCurrent = id === currentId
        return (
          <Touchable
            key={id}
            role='radio'
            label={name}
            aria-checked={isCurrent}
            onPress={() => onChoose({ id, eq })}
            style={[styles.preset, isCurrent && styles.current]}
          >
            <EqualiserCurve bands={eq} width={52} height={22} colour={isCurrent ? theme.accent : theme.muted} />
            <Text variant='label' tone={isCurrent ? 'accent' : 'text'} style={styles.name}>{name}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export default memo(BuiltInPresets)

const useStyles = themedStyles(theme => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.sm, paddingHorizontal: SPACE.lg },
  preset: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: SPACE.xs,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: theme.faint,
    borderRadius: RADIUS.control
  },
  current: { borderColor: theme.accent, backgroundColor: theme.tint },
  name: { textAlign: 'center' }
}))
