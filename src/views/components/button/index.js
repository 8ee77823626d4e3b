import PropTypes from 'prop-types'

import Icon from '@components/icon'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { RADIUS, SPACE, themedStyles } from '@styles'

const TONES = { primary: 'onAccent', outlined: 'text', plain: 'accent', danger: 'danger' }

// `label` is for a screen reader, where the title alone would not say enough.
export default function Button ({ title, icon, kind = 'outlined', style, ...props }) {
  const styles = useStyles()
  return (
    <Touchable
      label={title}
      {...props}
      style={[styles.button, styles[kind], style]}
      pressedStyle={kind === 'primary' ? styles.pressed : undefined}
    >
      {icon && <Icon name={icon} size={20} tone={TONES[kind]} />}
      <Text variant='button' tone={TONES[kind]} style={styles.title}>{title}</Text>
    </Touchable>
  )
}

Button.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string,
  icon: PropTypes.string,
  kind: PropTypes.oneOf(Object.keys(TONES)),
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired
}

const useStyles = themedStyles(theme => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control
  },
  primary: { backgroundColor: theme.accent },
  outlined: { borderWidth: 1, borderColor: theme.outline },
  plain: { paddingHorizontal: SPACE.md },
  danger: { borderWidth: 1, borderColor: theme.danger },
  pressed: { opacity: 0.75 },
  title: { flexShrink: 1, textAlign: 'center' }
}))
