import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static'
import PropTypes from 'prop-types'

import { useTheme } from '@styles'

// Always decoration: the control round it carries the name.
export default function Icon ({ name, size = 24, tone = 'text', colour, style }) {
  const theme = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colour ?? theme[tone]} style={style} />
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  tone: PropTypes.string,
  colour: PropTypes.string
}
