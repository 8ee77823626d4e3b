import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

import { curvePath, shareOfAxis, yOfDb } from '@components/equaliser-curve'
import { BAND_FREQUENCIES_HZ, BAND_LIMIT_DB } from '@core/equaliser'
import { useTheme, withAlpha } from '@styles'

import { PLOT_HEIGHT as HEIGHT } from './plot'

export const GRID_DB = [12, 6, 0, -6, -12]

const GRID_HZ = [10, 100, 1000].flatMap(decade => [3, 4, 5, 6, 7, 8, 9, 10, 20].map(step => step * decade)).slice(0, -1)

const levels = (levelsDb, width) => levelsDb.map(db => `M0 ${yOfDb(db, HEIGHT)}H${width}`).join('')
const uprights = (frequenciesHz, width, top) => frequenciesHz.map(hz => `M${shareOfAxis(hz) * width} ${top}V${HEIGHT - top}`).join('')

// All that stands still, kept off the canvas so that a reading or a drag does not repaint it.
// While bypassed, the curve that is heard is flat, and the kept one is dashed here.
function Grid ({ width, bypassedCurveDb }) {
  const theme = useTheme()
  return (
    <Svg width={width} height={HEIGHT} style={styles.layer}>
      <G fill='none'>
        <Path d={uprights(GRID_HZ, width, 0)} stroke={withAlpha(theme.hairline, 0.4)} />
        <Path d={levels(GRID_DB, width)} stroke={theme.hairline} />
        <Path d={levels([0], width)} stroke={theme.rail} />
        <Path d={uprights(BAND_FREQUENCIES_HZ, width, yOfDb(BAND_LIMIT_DB, HEIGHT))} stroke={withAlpha(theme.text, 0.18)} strokeWidth={3} strokeLinecap='round' />
        {bypassedCurveDb && <Path d={curvePath(bypassedCurveDb, width, HEIGHT)} stroke={theme.outline} strokeWidth={1.5} strokeDasharray='4 4' />}
      </G>
    </Svg>
  )
}

export default memo(Grid)

const styles = StyleSheet.create({
  layer: { position: 'absolute' }
})
