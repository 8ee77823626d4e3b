import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@components/icon-button'
import Slider, { VOLUME_SCALE } from '@components/slider'
import { MASTER_VOLUME_RANGE } from '@core/scenes'
import { BAR_HEIGHT, HAIRLINE, SPACE, themedStyles, useScreen } from '@styles'
import { formatPercent } from '@views/format'

import RestartButton from './restart-button'

// What belongs to the whole mix, at the foot of the screen. An empty scene has only its own Add button.
export default function MasterBar ({ sceneId, volume, hasTracks, onChangeVolume, onOpen }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { isNarrow } = useScreen()
  if (!hasTracks) return <View style={{ height: bottom }} />
  return (
    <View style={[styles.bar, { minHeight: BAR_HEIGHT.master + bottom, paddingBottom: bottom }]}>
      <RestartButton />
      <Slider
        title={isNarrow ? 'Master' : 'Master volume'}
        label='Master volume'
        value={volume}
        valueText={formatPercent(volume)}
        {...MASTER_VOLUME_RANGE}
        {...VOLUME_SCALE}
        onChange={value => onChangeVolume(sceneId, value)}
        style={styles.volume}
      />
      <IconButton icon='tray-arrow-up' label='Export mix' size={22} tone='muted' onPress={() => onOpen('/export')} />
      <IconButton
        icon='plus'
        label='Add sounds'
        size={26}
        tone='onAccent'
        onPress={() => onOpen('/add')}
        style={styles.add}
        pressedStyle={styles.addPressed}
      />
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SPACE.md,
    borderTopWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.surface
  },
  volume: { flex: 1, marginRight: SPACE.xs },
  add: { marginLeft: SPACE.xs, backgroundColor: theme.accent },
  addPressed: { opacity: 0.75 }
}))
