import PropTypes from 'prop-types'
import { View } from 'react-native'

import Icon from '@components/icon'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { RADIUS, SPACE, themedStyles } from '@styles'

// An outlined badge. With `onPress` it is a button, whose target is taller than its outline.
// `leading` takes the icon's place, for a drawing.
export default function Pill ({ title, icon, leading, isActive = false, variant = 'label', onPress, style, ...props }) {
  const styles = useStyles()
  const tone = isActive ? 'accent' : 'muted'
  const badge = (
    <View style={[styles.pill, isActive && styles.active, !onPress && style]}>
      {leading ?? (icon && <Icon name={icon} size={15} tone={tone} />)}
      {Boolean(title) && <Text variant={variant} tone={tone} numberOfLines={1} style={styles.title}>{title}</Text>}
    </View>
  )
  if (!onPress) return badge
  return (
    <Touchable label={title} {...props} onPress={onPress} style={[styles.target, style]} pressedStyle={styles.pressed}>
      {badge}
    </Touchable>
  )
}

Pill.propTypes = {
  title: PropTypes.string,
  label: PropTypes.string,
  icon: PropTypes.string,
  leading: PropTypes.node,
  isActive: PropTypes.bool,
  onPress: PropTypes.func
}

const useStyles = themedStyles(theme => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 28,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADIUS.round
  },
  active: { borderColor: theme.accent },
  title: { flexShrink: 1 },
  pressed: { opacity: 0.55 }
}))
