import { Easing } from 'react-native-reanimated'

import { BAND_FREQUENCIES_HZ, shareOfAxis } from '@core/equaliser'
import { SPACE } from '@styles'

export const PLOT_HEIGHT = 210
export const SPECTRUM_HEIGHT = 96
export const GLIDE = { duration: 140, easing: Easing.out(Easing.quad) }

const SCALE_WIDTH = 40
const WIDEST_NAME = 52

// The plot has the decibel scale on its left, the values above it and the names below. Each band owns a column of all
// three. The spectrum has the plot's `left` and `plotWidth`, so that a frequency is at the same place in both.
export function layOutPlot (width, textScale) {
  const plotWidth = width - SCALE_WIDTH - SPACE.lg
  const centres = BAND_FREQUENCIES_HZ.map(frequencyHz => SCALE_WIDTH + shareOfAxis(frequencyHz) * plotWidth)
  const columnWidth = Math.min(centres[1] - centres[0], 2 * (width - centres.at(-1)))
  // Large text grows only as far as five columns allow.
  const scale = Math.min(textScale, columnWidth / WIDEST_NAME)
  const lineHeight = Math.round(16 * scale)
  const top = lineHeight + SPACE.md
  return {
    left: SCALE_WIDTH,
    top,
    plotWidth,
    centres,
    columnWidth,
    height: top + PLOT_HEIGHT + SPACE.sm + 2 * lineHeight,
    textOfSize: size => ({ fontSize: size * scale, lineHeight, textAlign: 'center' })
  }
}
