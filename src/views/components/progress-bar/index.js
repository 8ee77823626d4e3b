import PropTypes from 'prop-types'
import { View } from 'react-native'

import { themedStyles } from '@styles'

import { progressAccess } from './progress-access'

// Without a label it is decoration, inside a control that has its own.
export default function ProgressBar ({ fraction, label, colour, style }) {
  const styles = useStyles()
  const percent = Math.min(100, Math.max(0, fraction * 100))
  return (
    <View {...progressAccess(label, percent)} style={[styles.rail, style]}>
      <View style={[styles.fill, colour && { backgroundColor: colour }, { transform: [{ scaleX: percent / 100 }] }]} />
    </View>
  )
}

ProgressBar.propTypes = {
  fraction: PropTypes.number.isRequired,
  label: PropTypes.string,
  colour: PropTypes.string
}

const useStyles = themedStyles(theme => ({
  rail: { height: 3, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.rail },
  // Scaled rather than sized, so that progress needs no layout.
  fill: { height: '100%', transformOrigin: 'left', backgroundColor: theme.accent }
}))
