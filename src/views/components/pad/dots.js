import { Canvas, Circle, Group, Line, Path, Skia } from '@shopify/react-native-skia'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { DISABLED_OPACITY, useTheme } from '@styles'

import { drawingScale, HALO_SCALE, HEAD_RADIUS, RADIUS_AT_ONE_METRE as RADIUS } from './geometry'

// Parsed once: given as text, it would be parsed on every frame.
const SIDE_ARCS = Skia.Path.MakeFromSVGString('M-15 -10A18 18 0 0 0 -15 10M15 -10A18 18 0 0 1 15 10')

// One number of a dot's circle. A number that has not changed wakes nothing, so only the moved dot is worked out again.
function useCirclePart (circles, id, part) {
  return useDerivedValue(() => circles.value[id]?.[part] ?? 0)
}

// The line along which a spatial track is heard, from its dot to the edge of the head.
function Ray ({ look, circles, size }) {
  const x = useCirclePart(circles, look.id, 'x')
  const y = useCirclePart(circles, look.id, 'y')
  const end = useDerivedValue(() => ({ x: x.value, y: y.value }))
  const headRadius = HEAD_RADIUS * drawingScale(size)
  const start = useDerivedValue(() => {
    const centre = size / 2
    const share = headRadius / Math.max(headRadius, Math.hypot(x.value - centre, y.value - centre))
    return { x: centre + (x.value - centre) * share, y: centre + (y.value - centre) * share }
  })
  return <Line p1={start} p2={end} color={look.color} opacity={look.isSounding ? 0.5 : 0.25} strokeWidth={1} />
}

function Dot ({ look, circles, isSelected, theme }) {
  const { id, color, mode, isSounding, isMissing } = look
  const x = useCirclePart(circles, id, 'x')
  const y = useCirclePart(circles, id, 'y')
  const radius = useCirclePart(circles, id, 'radius')
  const transform = useDerivedValue(() => [{ translateX: x.value }, { translateY: y.value }, { scale: radius.value / RADIUS }])

  return (
    <Group transform={transform} opacity={isMissing ? DISABLED_OPACITY : 1}>
      {isSounding && <Circle cx={0} cy={0} r={RADIUS * 2} color={color} opacity={0.1} />}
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

function Layer ({ size, looks, circles, isSelected }) {
  const theme = useTheme()
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace='srgb' style={{ width: size, height: size }}>
        {looks.map(look => look.mode === 'spatial' && <Ray key={look.id} look={look} circles={circles} size={size} />)}
        {looks.map(look => <Dot key={look.id} look={look} circles={circles} isSelected={isSelected} theme={theme} />)}
      </Canvas>
    </View>
  )
}

// Positions come through the shared value `circles`, so a drag repaints without a render. The touched dot has a
// canvas to itself, on top, so that a drag repaints one dot however many there are.
function Dots ({ looks, selectedId, ...props }) {
  return [false, true].map(isSelected => (
    <Layer key={String(isSelected)} {...props} isSelected={isSelected} looks={looks.filter(({ id }) => (id === selectedId) === isSelected)} />
  ))
}

export default memo(Dots)

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' }
})
