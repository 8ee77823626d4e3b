import Icon from '@components/icon'
import Pill from '@components/pill'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { SPACE, themedStyles } from '@styles'

// Shown while one track is heard alone, wherever its row is. A tap anywhere on it brings the mix back.
export default function SoloBanner ({ trackId, shortName, isMixPaused, onToggle }) {
  const styles = useStyles()
  if (!trackId) return null
  const words = `Only ${shortName}`
  // A paused mix comes back paused, and "Hear all" would promise sound.
  const title = isMixPaused ? 'Stop' : 'Hear all'
  return (
    <Touchable label={title} accessibilityHint={words} onPress={() => onToggle(trackId)} style={styles.banner}>
      <Icon name='headphones' size={20} tone='accent' />
      <Text variant='button' numberOfLines={1} style={styles.words}>{words}</Text>
      <Pill isActive title={title} />
    </Touchable>
  )
}

const useStyles = themedStyles(theme => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: 14,
    borderTopWidth: 1,
    borderColor: theme.accent,
    backgroundColor: theme.raised
  },
  words: { flex: 1, marginLeft: 20, marginRight: SPACE.sm }
}))
