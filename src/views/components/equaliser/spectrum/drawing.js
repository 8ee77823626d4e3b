import { Canvas, Points, Vertices } from '@shopify/react-native-skia'
import { memo } from 'react'
import { useDerivedValue } from 'react-native-reanimated'

import { withAlpha } from '@styles'

import { pointsAcross, stripTo } from '../mesh'
import { SPECTRUM_HEIGHT as HEIGHT } from '../plot'

// `lines` is a shared value, and `pens` has a { colour, width } for each of its lines.
function Drawing ({ width, lines, pens }) {
  const before = useDerivedValue(() => pointsAcross(lines.value.before, width))
  const after = useDerivedValue(() => pointsAcross(lines.value.after, width))
  const other = useDerivedValue(() => pointsAcross(lines.value.other, width))
  const afterArea = useDerivedValue(() => stripTo(after.value, HEIGHT))
  const line = (points, pen) =>
    <Points mode='polygon' points={points} color={pen.colour} style='stroke' strokeWidth={pen.width} />

  return (
    <Canvas colorSpace='srgb' style={{ width, height: HEIGHT }}>
      <Vertices mode='triangleStrip' vertices={afterArea} color={withAlpha(pens.after.colour, 0.3)} />
      {line(before, pens.before)}
      {line(after, pens.after)}
      {line(other, pens.other)}
    </Canvas>
  )
}

export default memo(Drawing)
