import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

import { curvePath, yOfDb } from '@components/equaliser-curve'
import { BAND_FREQUENCIES_HZ, BAND_LIMIT_DB, shareOfAxis } from '@core/equaliser'
import { useTheme, withAlpha } from '@styles'

import { PLOT_HEIGHT as HEIGHT } from '../plot'

export const GRID_DB = [12, 6, 0, -6, -12]

const RAIL_TOP = yOfDb(BAND_LIMIT_DB, HEIGHT)

const levels = (levelsDb, width) => levelsDb.map(db => `M0 ${yOfDb(db, HEIGHT)}H${width}`).join('')
const rails = width =>
  BAND_FREQUENCIES_HZ.map(hz => `M${shareOfAxis(hz) * width} ${RAIL_TOP}V${HEIGHT - RAIL_TOP}`).join('')

// All that stands still, kept off the canvas so that a drag does not repaint it.
// While bypassed, the curve that is heard is flat, and the kept one is dashed here.
function Grid ({ width, bypassedCurveDb }) {
  const theme = useTheme()
  const kept = bypassedCurveDb && curvePath(bypassedCurveDb, width, HEIGHT)
  return (
    <Svg width={width} height={HEIGHT} style={styles.layer}>
      <G fill='none'>
        <Path d={levels(GRID_DB, width)} stroke={theme.hairline} />
        <Path d={levels([0], width)} stroke={theme.faint} />
        <Path d={rails(width)} stroke={withAlpha(theme.text, 0.18)} strokeWidth={3} strokeLinecap='round' />
        {kept && <Path d={kept} stroke={theme.outline} strokeWidth={1.5} strokeDasharray='4 4' />}
      </G>
    </Svg>
  )
}

export default memo(Grid)

const styles = StyleSheet.create({
  layer: { position: 'absolute' }
})
