import PropTypes from 'prop-types'
import { StyleSheet, View } from 'react-native'

import Slider from '@components/slider'
import Text from '@components/text'
import { SPACE } from '@styles'

// A slider under its title and value. It takes Slider's props; `shownValue` is for when what is written
// should differ from what is spoken.
export default function SliderRow ({ title, shownValue, ...props }) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.words}>
        <Text style={styles.title}>{title}</Text>
        <Text variant='value' tone='muted'>{shownValue ?? props.valueText}</Text>
      </View>
      <Slider label={title} {...props} />
    </View>
  )
}

SliderRow.propTypes = {
  title: PropTypes.string.isRequired,
  shownValue: PropTypes.string
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md, paddingHorizontal: SPACE.sm, marginBottom: -6 },
  title: { flex: 1 }
})
