import { useState } from 'react'
import { View } from 'react-native'

import HeldStore from '@components/held-store'
import IconButton from '@components/icon-button'
import ImportStatus from '@components/import-status'
import MasterBar from '@components/master-bar'
import Pad from '@components/pad'
import SceneHeader from '@components/scene-header'
import TrackList from '@components/track-list'
import { HAIRLINE, themedStyles, useScreen } from '@styles'

const PAD_SHARE_OF_HEIGHT = 0.42
// On a shorter screen, or with larger text, the pad would leave no room for a row, so it starts collapsed.
const MIN_HEIGHT_FOR_BOTH = 380

// The phone's layout: the pad above the list.
export default function Stacked ({ isListHidden, onOpen }) {
  const styles = useStyles()
  const { width, height, textScale } = useScreen()
  const [isPadShown, setPadShown] = useState(height >= MIN_HEIGHT_FOR_BOTH * textScale)

  return (
    <>
      <SceneHeader onOpen={onOpen} />
      {isPadShown && (
        <View style={styles.well}>
          <Pad size={Math.floor(Math.min(width, height * PAD_SHARE_OF_HEIGHT))} />
        </View>
      )}
      <MasterBar onOpen={onOpen}>
        <IconButton
          icon={isPadShown ? 'chevron-up' : 'chevron-down'}
          label={isPadShown ? 'Collapse pad' : 'Expand pad'}
          size={26}
          tone='muted'
          onPress={() => setPadShown(!isPadShown)}
        />
      </MasterBar>
      <ImportStatus />
      <HeldStore isHeld={isListHidden}><TrackList onOpen={onOpen} /></HeldStore>
    </>
  )
}

const useStyles = themedStyles(theme => ({
  well: { alignItems: 'center', borderBottomWidth: HAIRLINE, borderColor: theme.hairline, backgroundColor: theme.well }
}))
