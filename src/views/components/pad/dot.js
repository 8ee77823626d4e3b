import { Circle, Group, Line, Path } from '@shopify/react-native-skia'
import { useDerivedValue } from 'react-native-reanimated'

import { DISABLED_OPACITY } from '@styles'

import { RADIUS_AT_ONE_METRE as RADIUS } from './geometry'

const SIDE_ARCS = 'M-15 -10A18 18 0 0 0 -15 10M15 -10A18 18 0 0 1 15 10'

// One number of a dot's circle. A number that has not changed wakes nothing, so only the moved dot is worked out again.
function useCirclePart (circles, id, part) {
  return useDerivedValue(() => circles.value[id]?.[part] ?? 0)
}

// The line along which a spatial track is heard.
export function Ray ({ look, circles, size }) {
  const x = useCirclePart(circles, look.id, 'x')
  const y = useCirclePart(circles, look.id, 'y')
  const end = useDerivedValue(() => ({ x: x.value, y: y.value }))
  return <Line p1={{ x: size / 2, y: size / 2 }} p2={end} color={look.color} opacity={look.isSounding ? 0.5 : 0.25} strokeWidth={1} />
}

export function Dot ({ look, circles, isSelected, theme }) {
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
            <Circle cx={0} cy={0} r={RADIUS * 1.42} color={color} opacity={0.2} />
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
