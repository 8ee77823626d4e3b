import { StyleSheet } from 'react-native'

import Slider from '@components/slider'
import { SPACE } from '@styles'

// A slider across a page or sheet. It takes Slider's props.
export default function SliderRow (props) {
  return <Slider size='large' {...props} style={styles.row} />
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACE.sm, paddingVertical: SPACE.xs }
})
