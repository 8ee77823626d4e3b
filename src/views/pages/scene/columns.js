import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import SceneHeader from '@components/scene-header'
import SectionLabel from '@components/section-label'
import SelectedBar from '@components/selected-bar'
import { coveredProps } from '@platform/ui/access'
import { BAR_HEIGHT, HAIRLINE, SPACE, themedStyles, useScreen } from '@styles'

import Mixer from './mixer'
import PadWell from './pad-well'

// The layout of a tablet, or a phone on its side: the pad on the left and the list on the right.
export default function Columns ({ foldButton, isListHidden, onOpen }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { isShort, sideWidth } = useScreen()

  return (
    <View style={styles.columns}>
      <View style={styles.fill}>
        <SceneHeader onOpen={onOpen} />
        <View style={[styles.stage, { paddingBottom: bottom }]}>
          <PadWell style={styles.fill} />
          <SelectedBar>{foldButton}</SelectedBar>
        </View>
      </View>
      <View {...coveredProps(isListHidden)} style={[styles.side, { width: sideWidth }]}>
        {!isShort && (
          <View style={styles.sideHeader}><SectionLabel style={styles.sideTitle}>Tracks</SectionLabel></View>
        )}
        <Mixer isListHidden={isListHidden} onOpen={onOpen} />
      </View>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  stage: { flex: 1, backgroundColor: theme.well },
  side: { borderLeftWidth: HAIRLINE, borderColor: theme.hairline },
  sideHeader: {
    justifyContent: 'flex-end',
    minHeight: BAR_HEIGHT.header,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  sideTitle: { paddingTop: 0, paddingBottom: SPACE.md }
}))
