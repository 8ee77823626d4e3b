import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOutlet } from 'react-router-native'

import IconButton from '@components/icon-button'
import { CoverContext } from '@layouts/overlay'
import { coveredProps } from '@platform/ui/access'
import { useScreen } from '@styles'

import Columns from './columns'
import Stacked from './stacked'
import useOpen from './use-open'
import usePadFold from './use-pad-fold'

// Stays mounted under every page and sheet, so the pad and the list's scroll position are as they were left.
export default function ScenePage () {
  const { top, left, right } = useSafeAreaInsets()
  const { isWide, sideWidth } = useScreen()
  const { canFold, isFolded, padBox, toggleFold } = usePadFold()
  const [cover, setCover] = useState(null)
  const overlay = useOutlet()
  const open = useOpen()
  const isCovered = isWide ? cover === 'sheet' : cover !== null
  // With the pad folded on a wide screen, a page opens beside the list and not over it.
  const isBesidePage = isWide && isFolded && cover === 'page'
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right + (isBesidePage ? sideWidth : 0) }
  const Layout = isWide && !isFolded ? Columns : Stacked

  const foldButton = canFold && (
    <IconButton
      icon={isFolded ? 'chevron-down' : 'chevron-up'}
      label={isFolded ? 'Expand pad' : 'Collapse pad'}
      size={26}
      tone='muted'
      onPress={toggleFold}
    />
  )

  return (
    <>
      <View {...coveredProps(isCovered)} style={{ flex: 1, ...padding }}>
        <Layout
          padBox={padBox}
          isFolded={isFolded}
          foldButton={foldButton}
          isListHidden={cover === 'page' && !isBesidePage}
          onOpen={open}
        />
      </View>
      <CoverContext value={setCover}>{overlay}</CoverContext>
    </>
  )
}
