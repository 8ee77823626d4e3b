import { Canvas, DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia'
import { memo } from 'react'
import { useDerivedValue } from 'react-native-reanimated'

import { areaTo, curvePath, pathThrough, shareOfAxis, yOfDb } from '@components/equaliser-curve'
import { BAND_FREQUENCIES_HZ, BAND_LIMIT_DB } from '@core/equaliser'
import { useTheme, withAlpha } from '@styles'

import { PLOT_HEIGHT as HEIGHT } from './plot'

export const GRID_DB = [12, 6, 0, -6, -12]

const GRID_HZ = [10, 100, 1000].flatMap(decade => [3, 4, 5, 6, 7, 8, 9, 10, 20].map(step => step * decade)).slice(0, -1)
const ENDS = { start: { x: 0, y: 0 }, end: { x: 0, y: HEIGHT } }

const levels = (levelsDb, width) => levelsDb.map(db => `M0 ${yOfDb(db, HEIGHT)}H${width}`).join('')
const uprights = (frequenciesHz, width, top) => frequenciesHz.map(hz => `M${shareOfAxis(hz) * width} ${top}V${HEIGHT - top}`).join('')

const Stroke = props => <Path style='stroke' strokeWidth={1} strokeJoin='round' {...props} />

// `curveDb` and `spectrum` are shared values. While bypassed, the curve that is heard is flat and the kept one is dashed.
function Drawing ({ width, colour, curveDb, bypassedCurveDb, spectrum }) {
  const theme = useTheme()
  const curve = useDerivedValue(() => curvePath(curveDb.value, width, HEIGHT))
  const curveArea = useDerivedValue(() => areaTo(curve.value, HEIGHT / 2, width))
  const spectrumArea = useDerivedValue(() => areaTo(pathThrough(spectrum.value.map(share => HEIGHT * (1 - share)), width), HEIGHT, width))

  return (
    <Canvas colorSpace='srgb' style={{ width, height: HEIGHT }}>
      <Stroke path={uprights(GRID_HZ, width, 0)} color={withAlpha(theme.hairline, 0.4)} />
      <Stroke path={levels(GRID_DB, width)} color={theme.hairline} />
      <Path path={spectrumArea}>
        <LinearGradient {...ENDS} colors={[withAlpha(theme.text, 0.3), withAlpha(theme.text, 0.08)]} />
      </Path>
      <Stroke path={levels([0], width)} color={theme.rail} />
      <Stroke path={uprights(BAND_FREQUENCIES_HZ, width, yOfDb(BAND_LIMIT_DB, HEIGHT))} color={withAlpha(theme.text, 0.18)} strokeWidth={3} strokeCap='round' />
      {bypassedCurveDb && (
        <Stroke path={curvePath(bypassedCurveDb, width, HEIGHT)} color={theme.outline} strokeWidth={1.5}>
          <DashPathEffect intervals={[4, 4]} />
        </Stroke>
      )}
      <Path path={curveArea}>
        <LinearGradient {...ENDS} colors={[0.42, 0.1, 0.42].map(alpha => withAlpha(colour, alpha))} />
      </Path>
      <Stroke path={curve} color={colour} strokeWidth={2.5} />
    </Canvas>
  )
}

export default memo(Drawing)
