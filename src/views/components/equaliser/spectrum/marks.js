import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { BAND_EDGES_HZ, shareOfAxis } from '@core/equaliser'
import { useTheme } from '@styles'

import { SPECTRUM_HEIGHT as HEIGHT } from '../plot'

const EDGES = [0, ...BAND_EDGES_HZ.map(shareOfAxis), 1]
const STRIPE_SPACING = 7
const GAP = 3

export function Stripes ({ width, height, opacity, style }) {
  const theme = useTheme()
  const length = Math.ceil((width + height) / STRIPE_SPACING)
  const path = Array.from({ length }, (_, stripe) => `M${stripe * STRIPE_SPACING} 0l${-height} ${height}`).join('')
  return (
    <Svg aria-hidden width={width} height={height} style={style}>
      <Path d={path} stroke={theme.accent} strokeOpacity={opacity} strokeWidth={1.25} />
    </Svg>
  )
}

// Stripes over each of the `covered` bands.
function Marks ({ covered, width }) {
  return covered.map(band => (
    <Stripes
      key={band}
      width={(EDGES[band + 1] - EDGES[band]) * width - GAP}
      height={HEIGHT}
      opacity={0.42}
      style={[styles.mark, { left: EDGES[band] * width + GAP / 2 }]}
    />
  ))
}

export default memo(Marks)

const styles = StyleSheet.create({
  mark: { position: 'absolute' }
})
