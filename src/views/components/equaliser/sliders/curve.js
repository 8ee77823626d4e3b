import { Canvas, Group, LinearGradient, Points, Vertices } from '@shopify/react-native-skia'
import { memo } from 'react'
import { PixelRatio } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { yOfDb } from '@components/equaliser-curve'
import { useTheme, withAlpha } from '@styles'

import { fringeAbove, pointsAcross, stripTo } from './mesh'
import { PLOT_HEIGHT as HEIGHT } from './plot'

const ONE_PIXEL = 1 / PixelRatio.get()
// Where the spectrum's shade has faded to nothing, some way below the plot.
const CLEAR_Y = 1.36 * HEIGHT

const downTo = y => ({ start: { x: 0, y: 0 }, end: { x: 0, y } })

// What moves: `curveDb` and `spectrum` are shared values. They are drawn as triangles and straight lines, which a GPU
// takes as they are. A path would be parsed and masked afresh on every frame.
function Drawing ({ width, colour, curveDb, spectrum }) {
  const theme = useTheme()
  const curve = useDerivedValue(() => pointsAcross(curveDb.value.map(db => yOfDb(db, HEIGHT)), width))
  const curveArea = useDerivedValue(() => stripTo(curve.value, HEIGHT / 2))
  const edge = useDerivedValue(() => pointsAcross(spectrum.value.map(share => HEIGHT * (1 - share)), width))
  const spectrumArea = useDerivedValue(() => stripTo(edge.value, HEIGHT))
  // Triangles have no anti-aliasing, so the whole fade is squeezed into a pixel along the spectrum's edge.
  const fringe = useDerivedValue(() => fringeAbove(edge.value, ONE_PIXEL))
  const fringeShades = useDerivedValue(() => stripTo(edge.value, CLEAR_Y))

  return (
    <Canvas colorSpace='srgb' style={{ width, height: HEIGHT }}>
      <Group>
        <LinearGradient {...downTo(CLEAR_Y)} colors={[0.3, 0].map(alpha => withAlpha(theme.text, alpha))} />
        <Vertices mode='triangleStrip' vertices={spectrumArea} />
        <Vertices mode='triangleStrip' vertices={fringe} textures={fringeShades} />
      </Group>
      <Vertices mode='triangleStrip' vertices={curveArea}>
        <LinearGradient {...downTo(HEIGHT)} colors={[0.42, 0.1, 0.42].map(alpha => withAlpha(colour, alpha))} />
      </Vertices>
      <Points mode='polygon' points={curve} color={colour} style='stroke' strokeWidth={2.5} strokeCap='square' />
    </Canvas>
  )
}

export default memo(Drawing)
