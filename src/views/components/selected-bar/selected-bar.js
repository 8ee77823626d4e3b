import { View } from 'react-native'

import { SkipButton } from '@components/track-buttons'
import TrackNumber from '@components/track-number'
import TrackSlider from '@components/track-slider'
import { BAR_HEIGHT, HAIRLINE, TARGET_SIZE, themedStyles, useScreen } from '@styles'
import { formatDistance } from '@views/format'

const showAway = metres => `${formatDistance(metres)} away`

// Under the pad: the selected track's distance and skips, always in the same place. Its children are further buttons.
export default function SelectedBar ({ trackId, name, shortName, children }) {
  const styles = useStyles()
  const { isNarrow } = useScreen()
  if (trackId === null) return null
  return (
    <View role='group' aria-label='Selected track' style={styles.bar}>
      <View style={styles.number}><TrackNumber trackId={trackId} /></View>
      <TrackSlider
        key={trackId}
        isCompact
        trackId={trackId}
        field='distance'
        title={shortName}
        label={`Distance of ${name}`}
        show={showAway}
        style={styles.distance}
      />
      <View style={styles.divider} />
      <SkipButton trackId={trackId} to='back' name={name} />
      {!isNarrow && <SkipButton trackId={trackId} to='forward' name={name} />}
      {children}
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT.selected,
    paddingHorizontal: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: theme.hairline,
    backgroundColor: theme.well
  },
  number: { width: TARGET_SIZE, alignItems: 'center' },
  distance: { flex: 1 },
  divider: { width: HAIRLINE, height: 24, marginLeft: 6, marginRight: 2, backgroundColor: theme.faint }
}))
