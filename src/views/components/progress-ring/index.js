import PropTypes from 'prop-types'
import { View } from 'react-native'
import { CircularProgress } from 'react-native-circular-progress'

import { useTheme } from '@styles'

// Fills clockwise from the top, round its children. Without a label it is decoration.
export default function ProgressRing ({ fraction, label, size, thickness = 3, children }) {
  const theme = useTheme()
  const access = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100)
  }
  return (
    <View {...access}>
      <CircularProgress size={size} width={thickness} fill={fraction * 100} rotation={0} tintColor={theme.accent} backgroundColor={theme.rail}>
        {() => children}
      </CircularProgress>
    </View>
  )
}

ProgressRing.propTypes = {
  fraction: PropTypes.number.isRequired,
  label: PropTypes.string,
  size: PropTypes.number.isRequired,
  thickness: PropTypes.number
}
