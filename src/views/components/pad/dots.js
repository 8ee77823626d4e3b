import { Canvas, Circle, Group, Path, Skia } from '@shopify/react-native-skia'
import { memo } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'

import { TRACK_RANGES } from '@core/tracks'
import { DISABLED_OPACITY, useTheme } from '@styles'

import { HALO_SCALE, RADIUS_AT_ONE_METRE as RADIUS, toCircle } from './geometry'
import useCirclePart from './use-circle-part'

const GLOW_SCALE = 2
const NEAREST_SPOT = { x: 0, y: 0, distance: TRACK_RANGES.distance.min }
const PIXELS_A_POINT = PixelRatio.get()
// Parsed once: given as text, it would be parsed on every frame.
const SIDE_ARCS = Skia.Path.MakeFromSVGString('M-15 -10A18 18 0 0 0 -15 10M15 -10A18 18 0 0 1 15 10')

// The theme is a prop, because context does not cross into a Skia canvas.
function Dot ({ look: { color, mode, isSounding, isMissing }, transform, isSelected, theme }) {
  return (
    <Group transform={transform} opacity={isMissing ? DISABLED_OPACITY : 1}>
      {isSounding && <Circle cx={0} cy={0} r={RADIUS * GLOW_SCALE} color={color} opacity={0.1} />}
      {mode === 'spatial'
        ? (
          <>
            <Circle cx={0} cy={0} r={RADIUS * HALO_SCALE} color={color} opacity={0.2} />
            <Circle cx={0} cy={0} r={RADIUS} color={color} />
          </>
          )
        : (
          <>
            <Circle cx={0} cy={0} r={RADIUS - 2} color={theme.well} />
            <Circle cx={0} cy={0} r={RADIUS - 2} color={color} style='stroke' strokeWidth={4} />
            <Path path={SIDE_ARCS} color={color} style='stroke' strokeWidth={1.75} strokeCap='round' />
          </>
          )}
      {isSelected && <Circle cx={0} cy={0} r={3.5} color={mode === 'spatial' ? theme.well : color} />}
    </Group>
  )
}

function RestingDot ({ look, circles, theme }) {
  const x = useCirclePart(circles, look.id, 'x')
  const y = useCirclePart(circles, look.id, 'y')
  const radius = useCirclePart(circles, look.id, 'radius')
  const transform = useDerivedValue(() => [{ translateX: x.value }, { translateY: y.value }, { scale: radius.value / RADIUS }])
  return <Dot look={look} transform={transform} theme={theme} />
}

// On a small canvas of its own. A drag moves the canvas and repaints nothing; a pinch repaints this dot alone.
// The canvas is there before any dot is touched, as a new one is slow to start.
function TouchedDot ({ look, circles, size, theme }) {
  const x = useCirclePart(circles, look?.id, 'x')
  const y = useCirclePart(circles, look?.id, 'y')
  const radius = useCirclePart(circles, look?.id, 'radius')
  const reach = Math.ceil(GLOW_SCALE * toCircle(NEAREST_SPOT, size).radius)
  const transform = useDerivedValue(() => [{ translateX: reach }, { translateY: reach }, { scale: radius.value / RADIUS }])
  const placement = useAnimatedStyle(() => {
    // Between two pixels the canvas would blur.
    const cornerAt = centre => Math.round((centre - reach) * PIXELS_A_POINT) / PIXELS_A_POINT
    return { transform: [{ translateX: cornerAt(x.value) }, { translateY: cornerAt(y.value) }] }
  })
  return (
    <Animated.View style={[styles.touched, placement]}>
      <Canvas colorSpace='srgb' style={{ width: 2 * reach, height: 2 * reach }}>
        {look && <Dot look={look} transform={transform} isSelected theme={theme} />}
      </Canvas>
    </Animated.View>
  )
}

// Positions come through the shared value `circles`, so a dot moves without a render.
function Dots ({ size, looks, circles, selectedId }) {
  const theme = useTheme()
  const touched = looks.find(({ id }) => id === selectedId)
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace='srgb' style={{ width: size, height: size }}>
        {looks.map(look => look !== touched && <RestingDot key={look.id} look={look} circles={circles} theme={theme} />)}
      </Canvas>
      <TouchedDot look={touched} circles={circles} size={size} theme={theme} />
    </View>
  )
}

export default memo(Dots)

const styles = StyleSheet.create({
  layer: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  touched: { position: 'absolute', top: 0, left: 0 }
})
