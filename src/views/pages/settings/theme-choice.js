import { View } from 'react-native'

import Icon from '@components/icon'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { THEME_IDS } from '@core/settings'
import { RADIUS, SPACE, THEMES, themedStyles, useScreen } from '@styles'

const MIN_SWATCH_WIDTH = 62

// A small pad in the theme's own colours.
function Swatch ({ theme, isChosen }) {
  const styles = useStyles()
  return (
    <View style={[styles.swatch, { backgroundColor: theme.background }, isChosen && styles.chosen]}>
      <View style={[styles.ring, { borderColor: theme.rail, backgroundColor: theme.well }]}>
        {isChosen ? <Icon name='check' size={18} /> : <View style={[styles.head, { backgroundColor: theme.muted }]} />}
        <View style={[styles.dot, { backgroundColor: theme.accent }]} />
      </View>
    </View>
  )
}

export default function ThemeChoice ({ themeId, onChange }) {
  const styles = useStyles()
  const { textScale } = useScreen()
  return (
    <View role='radiogroup' aria-label='Theme' style={styles.group}>
      {THEME_IDS.map(id => (
        <Touchable
          key={id}
          role='radio'
          label={THEMES[id].name}
          aria-checked={id === themeId}
          onPress={() => onChange(id)}
          style={[styles.choice, { flexBasis: MIN_SWATCH_WIDTH * textScale }]}
          pressedStyle={styles.pressed}
        >
          <Swatch theme={THEMES[id]} isChosen={id === themeId} />
          <Text variant='caption' tone={id === themeId ? 'text' : 'muted'} style={styles.name}>{THEMES[id].name}</Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  choice: { flexGrow: 1, gap: 6 },
  pressed: { opacity: 0.6 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 68,
    borderWidth: 1,
    borderColor: theme.rail,
    borderRadius: RADIUS.control
  },
  chosen: { borderWidth: 2, borderColor: theme.accent },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderWidth: 1,
    borderRadius: RADIUS.round
  },
  head: { width: 8, height: 8, borderRadius: RADIUS.round },
  dot: { position: 'absolute', top: -1, right: -1, width: 14, height: 14, borderRadius: RADIUS.round },
  name: { textAlign: 'center' }
}))
