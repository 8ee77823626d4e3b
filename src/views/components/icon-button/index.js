import PropTypes from 'prop-types'
import { StyleSheet } from 'react-native'

import Icon from '@components/icon'
import Touchable from '@components/touchable'
import { RADIUS } from '@styles'

export default function IconButton ({ icon, size, tone, colour, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} colour={colour} />
    </Touchable>
  )
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round }
})
