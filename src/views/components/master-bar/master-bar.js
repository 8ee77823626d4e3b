import { View } from 'react-native'

import IconButton from '@components/icon-button'
import VolumeBar from '@components/volume-bar'
import { MASTER_VOLUME_RANGE } from '@core/scenes'
import { HAIRLINE, SPACE, themedStyles } from '@styles'

// What belongs to the whole mix. Its children are further buttons.
export default function MasterBar ({ sceneId, volume, hasTracks, onChangeVolume, onOpen, style, children }) {
  const styles = useStyles()
  return (
    <View style={[styles.bar, style]}>
      <VolumeBar
        isMain
        label='Master volume'
        value={volume}
        {...MASTER_VOLUME_RANGE}
        keyStep={0.05}
        isDisabled={sceneId === null}
        onChange={value => onChangeVolume(sceneId, value)}
        style={styles.volume}
      />
      <IconButton icon='tray-arrow-up' label='Export mix' size={22} tone='muted' isDisabled={!hasTracks} onPress={() => onOpen('/export')} />
      {children}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: SPACE.lg,
    paddingRight: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  volume: { flex: 1, marginRight: SPACE.md }
}))
