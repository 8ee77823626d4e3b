import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOutlet } from 'react-router-native'

import { CoverContext } from '@layouts/overlay'
import { coveredProps } from '@platform/ui/access'
import { useScreen } from '@styles'

import Columns from './columns'
import Stacked from './stacked'
import useOpen from './use-open'

// Stays mounted under every page and sheet, so the pad and the list's scroll position are as they were left.
export default function ScenePage () {
  const { top, left, right } = useSafeAreaInsets()
  const { isWide } = useScreen()
  const [cover, setCover] = useState(null)
  const overlay = useOutlet()
  const open = useOpen()
  const isCovered = isWide ? cover === 'sheet' : cover !== null
  const layoutProps = { isListHidden: cover === 'page', onOpen: open }

  return (
    <>
      <View {...coveredProps(isCovered)} style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {isWide ? <Columns {...layoutProps} /> : <Stacked {...layoutProps} />}
      </View>
      <CoverContext value={setCover}>{overlay}</CoverContext>
    </>
  )
}
