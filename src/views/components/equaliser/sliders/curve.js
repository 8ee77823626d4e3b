import { Canvas, LinearGradient, Points, Vertices } from '@shopify/react-native-skia'
import { memo } from 'react'
import { useDerivedValue } from 'react-native-reanimated'

import { yOfDb } from '@components/equaliser-curve'
import { withAlpha } from '@styles'

import { pointsAcross, stripTo } from '../mesh'
import { PLOT_HEIGHT as HEIGHT } from '../plot'

// `curveDb` is a shared value.
function Curve ({ width, colour, curveDb }) {
  const line = useDerivedValue(() => pointsAcross(curveDb.value.map(db => yOfDb(db, HEIGHT)), width))
  const area = useDerivedValue(() => stripTo(line.value, HEIGHT / 2))
  const shades = [0.42, 0.1, 0.42].map(alpha => withAlpha(colour, alpha))

  return (
    <Canvas colorSpace='srgb' style={{ width, height: HEIGHT }}>
      <Vertices mode='triangleStrip' vertices={area}>
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: HEIGHT }} colors={shades} />
      </Vertices>
      <Points mode='polygon' points={line} color={colour} style='stroke' strokeWidth={2.5} strokeCap='square' />
    </Canvas>
  )
}

export default memo(Curve)
