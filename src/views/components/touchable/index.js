import PropTypes from 'prop-types'
import { Pressable } from 'react-native'

import { keyProps } from '@platform/ui/access'
import { DISABLED_OPACITY, TARGET_SIZE, themedStyles, withAlpha } from '@styles'
import useTapGuard from '@views/use-tap-guard'

// What every tappable thing is made of: a thumb-sized target that shows when it is pressed or disabled.
export default function Touchable ({
  label, role = 'button', isDisabled = false, onPress, style, pressedStyle, dimsWhenDisabled = true, ...props
}) {
  const styles = useStyles()
  const { guardProps, allowsTap } = useTapGuard()
  // A browser presses only buttons with the space bar.
  const spaceBar = role !== 'button' && !isDisabled && keyProps({ ' ': onPress })
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={event => allowsTap(event) && onPress(event)}
      {...guardProps}
      {...spaceBar}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        isDisabled && dimsWhenDisabled && styles.disabled
      ]}
    />
  )
}

Touchable.propTypes = {
  label: PropTypes.string,
  role: PropTypes.string,
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired
}

const useStyles = themedStyles(theme => ({
  target: { minWidth: TARGET_SIZE, minHeight: TARGET_SIZE },
  pressed: { backgroundColor: withAlpha(theme.text, 0.12) },
  disabled: { opacity: DISABLED_OPACITY }
}))
