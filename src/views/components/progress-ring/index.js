import PropTypes from 'prop-types'
import { View } from 'react-native'
import { CircularProgress } from 'react-native-circular-progress'

import { progressAccess } from '@components/progress-bar/progress-access'
import { useTheme } from '@styles'

// Fills clockwise from the top, round its children. Without a label it is decoration.
export default function ProgressRing ({ fraction, label, size, thickness = 3, children }) {
  const theme = useTheme()
  return (
    <View {...progressAccess(label, fraction * 100)}>
      <CircularProgress
        size={size}
        width={thickness}
        fill={fraction * 100}
        rotation={0}
        tintColor={theme.accent}
        backgroundColor={theme.rail}
      >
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
