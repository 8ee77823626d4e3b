import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import HeldStore from '@components/held-store'
import ImportStatus from '@components/import-status'
import MasterBar from '@components/master-bar'
import Pad from '@components/pad'
import SceneHeader from '@components/scene-header'
import SectionLabel from '@components/section-label'
import TrackList from '@components/track-list'
import { coveredProps } from '@platform/ui/access'
import { HAIRLINE, SPACE, themedStyles, useScreen } from '@styles'

// The tablet's layout: the pad on the left and the list on the right.
export default function Columns ({ isListHidden, onOpen }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { sideWidth } = useScreen()
  const [padSize, setPadSize] = useState(0)
  const fitPad = ({ nativeEvent: { layout } }) => setPadSize(Math.floor(Math.min(layout.width, layout.height)))

  return (
    <View style={styles.columns}>
      <View style={[styles.main, { paddingBottom: bottom }]}>
        <SceneHeader onOpen={onOpen} />
        <View onLayout={fitPad} style={styles.well}>{padSize > 0 && <Pad size={padSize} />}</View>
        <MasterBar onOpen={onOpen} style={styles.master} />
      </View>
      <View {...coveredProps(isListHidden)} style={[styles.side, { width: sideWidth }]}>
        <View style={styles.sideHeader}><SectionLabel style={styles.sideTitle}>Tracks</SectionLabel></View>
        <ImportStatus />
        <HeldStore isHeld={isListHidden}><TrackList onOpen={onOpen} /></HeldStore>
      </View>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  well: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: theme.well },
  master: { paddingVertical: SPACE.sm, borderTopWidth: HAIRLINE, borderBottomWidth: 0 },
  side: { borderLeftWidth: HAIRLINE, borderColor: theme.hairline },
  sideHeader: { justifyContent: 'flex-end', minHeight: 64, borderBottomWidth: HAIRLINE, borderColor: theme.hairline },
  sideTitle: { paddingTop: 0, paddingBottom: SPACE.md }
}))
