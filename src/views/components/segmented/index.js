import PropTypes from 'prop-types'
import { View } from 'react-native'

import Text from '@components/text'
import Touchable from '@components/touchable'
import { RADIUS, SPACE, themedStyles } from '@styles'

// One choice out of a few. The segments share a line, and wrap when their words need more.
export default function Segmented ({ label, options, value, onChange, style }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isChosen = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            label={option.label ?? option.title}
            aria-checked={isChosen}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
            pressedStyle={isChosen ? styles.pressed : undefined}
          >
            <Text variant='button' tone={isChosen ? 'onAccent' : 'text'} style={styles.title}>{option.title}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

Segmented.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({
    value: PropTypes.any.isRequired,
    title: PropTypes.string.isRequired,
    label: PropTypes.string,
    isDisabled: PropTypes.bool
  })).isRequired,
  onChange: PropTypes.func.isRequired
}

const useStyles = themedStyles(theme => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, backgroundColor: theme.raised },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control
  },
  chosen: { backgroundColor: theme.text },
  pressed: { opacity: 0.75 },
  title: { textAlign: 'center' }
}))
