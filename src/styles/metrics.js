import { StyleSheet, useWindowDimensions } from 'react-native'

import { BASE_TEXT_SCALE } from '@platform/ui/text'

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { control: 6, sheet: 14, round: 999 }
export const TARGET_SIZE = 44
export const HAIRLINE = StyleSheet.hairlineWidth
export const DISABLED_OPACITY = 0.4
// Heights. A rail's filled part is the thicker, so that it does not differ by colour alone. The slider library
// centres its rail in a box, and a seek bar beside one must match it.
export const RAIL = { empty: 1.5, filled: 3.5, box: 28 }
// The bars of the scene screen, and a track's row, at the normal text size.
export const BAR_HEIGHT = { header: 64, shortHeader: 54, selected: 48, row: 93, master: 54 }

const NARROW_WIDTH = 360
const SHORT_HEIGHT = 600
const TWO_COLUMN_WIDTH = 660
const SIDE_COLUMN = { share: 0.42, min: 340, max: 520 }

// `isWide` is a tablet, or a phone on its side: two columns, the right one `sideWidth` across.
export function useScreen () {
  const { width, height, fontScale } = useWindowDimensions()
  const textScale = fontScale * BASE_TEXT_SCALE
  return {
    width,
    height,
    isWide: width >= TWO_COLUMN_WIDTH,
    isNarrow: width < NARROW_WIDTH * textScale,
    isShort: height < SHORT_HEIGHT,
    sideWidth: Math.round(Math.min(SIDE_COLUMN.max, Math.max(SIDE_COLUMN.min, width * SIDE_COLUMN.share))),
    textScale
  }
}
