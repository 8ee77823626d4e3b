import { View } from 'react-native'

import Icon from '@components/icon'
import IconButton from '@components/icon-button'
import SleepChip from '@components/sleep-chip'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { BAR_HEIGHT, HAIRLINE, RADIUS, SPACE, themedStyles, useScreen } from '@styles'
import { formatCount } from '@views/format'

// With less room than this for master play and the name, the other buttons take a line of their own.
const MIN_MAIN_WIDTH = 164

// `litCount` is how many tracks are heard, or wait for master play.
function describeMix ({ isSounding, litCount, trackCount }) {
  if (isSounding) return `Playing ${litCount} of ${trackCount}`
  return litCount > 0 && litCount < trackCount ? `${litCount} of ${trackCount} ready` : formatCount(trackCount, 'track')
}

export default function SceneHeader ({ name, trackCount, isSounding, litCount, onToggle, onOpen }) {
  const styles = useStyles()
  const { isShort, isWide, textScale } = useScreen()
  const minHeight = (isShort && !isWide ? BAR_HEIGHT.shortHeader : BAR_HEIGHT.header) - HAIRLINE
  const title = name ?? 'No scene'

  return (
    <View style={styles.header}>
      <View style={[styles.main, { minHeight, flexBasis: MIN_MAIN_WIDTH * Math.min(textScale, 1.25) }]}>
        <IconButton
          icon={isSounding ? 'pause' : 'play'}
          label={isSounding ? 'Pause all' : 'Play all'}
          size={28}
          tone={isSounding ? 'accent' : 'text'}
          isDisabled={trackCount === 0}
          onPress={() => onToggle()}
          style={[styles.play, isSounding && styles.sounding]}
        />
        <Touchable label={`Switch scene: ${title}`} onPress={() => onOpen('/scenes')} style={styles.switcher}>
          <View style={styles.nameLine}>
            <Text variant='title' numberOfLines={1} style={styles.name}>{title}</Text>
            <Icon name='menu-down' size={22} tone='muted' />
          </View>
          <Text variant='caption' tone='muted' numberOfLines={1}>
            {describeMix({ isSounding, litCount, trackCount })}
          </Text>
        </Touchable>
      </View>
      <View style={styles.tools}>
        <SleepChip />
        <IconButton icon='cog-outline' label='Settings' size={22} tone='muted' onPress={() => onOpen('/settings')} />
      </View>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.md,
    paddingRight: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline
  },
  main: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  play: { width: 46, height: 46, borderWidth: 1.5, borderColor: theme.text },
  sounding: { borderColor: theme.accent },
  switcher: { flexShrink: 1, justifyContent: 'center', paddingLeft: SPACE.sm, borderRadius: RADIUS.control },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
  tools: { flexDirection: 'row', alignItems: 'center' }
}))
