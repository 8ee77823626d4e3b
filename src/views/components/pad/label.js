import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { useTheme, withAlpha } from '@styles'
import { formatDistance } from '@views/format'

import Follower from './follower'
import { LABEL_PADDING } from './label-room'

const EVEN_PADDING = (LABEL_PADDING.near + LABEL_PADDING.far) / 2
const NARROW = { letterSpacing: -0.8 }
const TAG = { top: 6, width: 34, height: 12 }

// A pill round the dot, with its name and distance. Where the head lies between the two, the pill holds only the words.
// It is views and not Skia text, so that names in any script get the system's fonts and text size.
export function Label ({ isSelected = false, ...props }) {
  const theme = useTheme()
  const { dot: { look, spot, label: { side, gap, width } }, frame: { slotRadius, maxTextScale } } = props
  const dotRoom = gap === 0 ? 2 * slotRadius : 0
  const [near, far] = gap === 0 ? [dotRoom + LABEL_PADDING.near, LABEL_PADDING.far] : [EVEN_PADDING, EVEN_PADDING]
  const borderRadius = gap === 0 ? slotRadius : EVEN_PADDING
  const room = {
    top: -slotRadius,
    left: side > 0 ? slotRadius + gap - dotRoom : -(slotRadius + gap + width),
    width: dotRoom + width,
    alignItems: side > 0 ? 'flex-start' : 'flex-end'
  }
  const pill = { minWidth: dotRoom, height: 2 * slotRadius, borderRadius, backgroundColor: theme.well }
  const tint = {
    borderRadius,
    borderWidth: isSelected ? 1.5 : 0,
    borderColor: theme.text,
    backgroundColor: withAlpha(look.color, look.isDimmed ? 0.06 : 0.14)
  }
  const words = side > 0 ? { paddingLeft: near, paddingRight: far } : { paddingLeft: far, paddingRight: near }
  const text = { numberOfLines: 1, maxFontSizeMultiplier: maxTextScale }
  const aligned = { textAlign: side > 0 ? 'left' : 'right' }

  return (
    <Follower {...props} style={room}>
      <View testID={isSelected ? 'pad-label-selected' : 'pad-label'} style={[styles.pill, pill]}>
        <View style={[StyleSheet.absoluteFill, tint]} />
        {width > 0 && (
          <View style={words}>
            <Text {...text} variant='label' tone={look.isDimmed ? 'muted' : 'text'} style={[styles.name, aligned]}>
              {look.shortName}
            </Text>
            <Text {...text} variant='time' tone={isSelected ? 'text' : 'muted'} style={[styles.distance, aligned]}>
              {formatDistance(spot.distance)}
            </Text>
          </View>
        )}
      </View>
    </Follower>
  )
}

// A dot with no room for a label wears its distance across its foot.
export function DistanceTag (props) {
  const theme = useTheme()
  const { label, spot } = props.dot
  return label.width === 0 && (
    <Follower {...props} style={[styles.tag, { backgroundColor: theme.raised }]}>
      <Text variant='time' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.tagText}>
        {formatDistance(spot.distance)}
      </Text>
    </Follower>
  )
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', justifyContent: 'center' },
  name: { marginBottom: -3 },
  distance: NARROW,
  tag: { ...TAG, left: -TAG.width / 2, alignItems: 'center', borderRadius: TAG.height / 2 },
  tagText: { ...NARROW, lineHeight: TAG.height }
})
