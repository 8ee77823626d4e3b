import { StyleSheet, View } from 'react-native'

import Text from '@components/text'

const SIZE = 26

// A track's dot, as the pad draws it: a disc when it is spatial, and a ring when it is stereo.
export default function TrackNumber ({ number, colour, isSpatial, style }) {
  return (
    <View aria-hidden style={[styles.dot, { borderColor: colour }, isSpatial && { backgroundColor: colour }, style]}>
      <Text variant='label' tone='onAccent' maxFontSizeMultiplier={1.2} style={!isSpatial && { color: colour }}>
        {number}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderWidth: 2,
    borderRadius: SIZE / 2
  }
})
