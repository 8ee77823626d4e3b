import PropTypes from 'prop-types'
import { StyleSheet, View } from 'react-native'

import ListRow from '@components/list-row'
import { coveredProps } from '@platform/ui/access'
import { DISABLED_OPACITY, useTheme } from '@styles'
import { UiSwitch } from '@views/ui'

// The whole row is the switch.
export default function SwitchRow ({ title, detail, icon, value, isDisabled = false, onChange }) {
  const theme = useTheme()
  const toggle = (
    <View {...coveredProps(true)} style={[styles.toggle, isDisabled && styles.disabled]}>
      <UiSwitch
        value={value}
        onColor={theme.accent} // eslint-disable-line react/jsx-handler-names
        offColor={theme.rail}
        thumbStyle={{ backgroundColor: value ? theme.onAccent : theme.text }}
      />
    </View>
  )
  return (
    <ListRow
      role='switch'
      label={title}
      accessibilityHint={detail}
      aria-checked={value}
      isDisabled={isDisabled}
      title={title}
      detail={detail}
      icon={icon}
      trailing={toggle}
      onPress={() => onChange(!value)}
    />
  )
}

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  icon: PropTypes.string,
  value: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool,
  onChange: PropTypes.func.isRequired
}

const styles = StyleSheet.create({
  toggle: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY }
})
