import { StyleSheet, useWindowDimensions } from 'react-native'

import { BASE_TEXT_SCALE } from '@platform/ui/text'

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { control: 6, sheet: 14, round: 999 }
export const TARGET_SIZE = 44
export const HAIRLINE = StyleSheet.hairlineWidth
export const DISABLED_OPACITY = 0.4

const TWO_COLUMN_WIDTH = 660
const SIDE_COLUMN = { share: 0.42, min: 340, max: 520 }

// `isWide` is a tablet, or a phone on its side: two columns, the right one `sideWidth` across.
export function useScreen () {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    width,
    height,
    isWide: width >= TWO_COLUMN_WIDTH,
    sideWidth: Math.round(Math.min(SIDE_COLUMN.max, Math.max(SIDE_COLUMN.min, width * SIDE_COLUMN.share))),
    textScale: fontScale * BASE_TEXT_SCALE
  }
}
