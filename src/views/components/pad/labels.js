import { memo, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'

import Text from '@components/text'
import { SPACE, useTheme, withAlpha } from '@styles'
import { formatDistance } from '@views/format'

import { backdropBoxes } from './backdrop'
import { placeLabels } from './place-labels'

const MAX_WIDTH = 150
const MAX_WIDTH_SHARE = 0.36
const MAX_TEXT_SCALE = 1.4

// Labels are views and not Skia text, so that names in any script get the system's fonts and text size.
const Label = memo(function Label ({ look, distance, boxes, size, onMeasure }) {
  const theme = useTheme()
  const { id } = look
  const maxWidth = Math.min(MAX_WIDTH, size * MAX_WIDTH_SHARE)
  const left = useDerivedValue(() => boxes.value[id]?.left ?? null)
  const top = useDerivedValue(() => boxes.value[id]?.top ?? null)
  const placement = useAnimatedStyle(() => ({
    opacity: left.value === null ? 0 : 1,
    transform: [{ translateX: Math.round(left.value ?? 0) }, { translateY: Math.round(top.value ?? 0) }]
  }))
  return (
    <Animated.View
      testID='pad-label'
      onLayout={({ nativeEvent: { layout } }) => onMeasure(id, layout)}
      style={[styles.label, { backgroundColor: withAlpha(theme.well, 0.55) }, placement]}
    >
      <Text variant='label' numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color: look.color, maxWidth }}>
        {look.name}
      </Text>
      {distance !== undefined && <Text variant='time' maxFontSizeMultiplier={MAX_TEXT_SCALE}>{formatDistance(distance)}</Text>}
    </Animated.View>
  )
})

function Labels ({ size, looks, circles, selectedId, selectedDistance }) {
  const [measures, setMeasures] = useState({})
  const onMeasure = useCallback((id, { width, height }) => setMeasures(known => ({ ...known, [id]: { width, height } })), [])
  const fixedBoxes = useMemo(() => backdropBoxes(size), [size])

  const boxes = useDerivedValue(() => {
    const all = circles.value
    const labels = []
    for (const id of Object.keys(all)) {
      if (!measures[id]) continue
      // The touched dot's label chooses first, and goes above the finger. The others point away from the head.
      const label = { id, circle: all[id], ...measures[id], prefersAbove: id === selectedId || all[id].y <= size / 2 }
      if (id === selectedId) labels.unshift(label)
      else labels.push(label)
    }
    return placeLabels(labels, size, fixedBoxes)
  })

  return (
    <View aria-hidden style={styles.layer}>
      {looks.map(look => (
        <Label
          key={look.id}
          look={look}
          distance={look.id === selectedId ? selectedDistance : undefined}
          boxes={boxes}
          size={size}
          onMeasure={onMeasure}
        />
      ))}
    </View>
  )
}

export default memo(Labels)

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: SPACE.xs
  }
})
