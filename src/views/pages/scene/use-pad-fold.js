import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { getSettings, settingsActions } from '@core/settings'
import { BAR_HEIGHT, useScreen } from '@styles'

const SHARE_OF_HEIGHT = 0.42
const SMALLEST_PAD = 180
const BARS_HEIGHT = BAR_HEIGHT.shortHeader + BAR_HEIGHT.selected + BAR_HEIGHT.master

// Whether the pad is folded, and its size above a list: as big as leaves two rows in view. Where even the smallest
// would not leave one, it is folded until the listener chooses. A tablet has room for both, and no fold.
export default function usePadFold () {
  const dispatch = useDispatch()
  const { top, bottom } = useSafeAreaInsets()
  const { width, height, isWide, isShort, textScale } = useScreen()
  const choice = useSelector(state => getSettings(state).padFolded)
  const roomWith = rowCount =>
    height - top - bottom - (BARS_HEIGHT + rowCount * BAR_HEIGHT.row) * Math.max(1, textScale)
  const canFold = !isWide || isShort
  const isFolded = canFold && (choice ?? (!isWide && roomWith(1) < SMALLEST_PAD))
  const padHeight = Math.max(SMALLEST_PAD, Math.min(width, height * SHARE_OF_HEIGHT, roomWith(2)))
  return {
    canFold,
    isFolded,
    padBox: { width, height: Math.floor(padHeight) },
    toggleFold: () => dispatch(settingsActions.change({ padFolded: !isFolded }))
  }
}
