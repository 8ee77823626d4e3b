import { memo } from 'react'
import { View } from 'react-native'

import SeekBar from '@components/seek-bar'
import SoloBanner from '@components/solo-banner'
import { PlayButton, RepeatToggle, SkipButton, SoloToggle } from '@components/track-buttons'
import { SPACE, themedStyles } from '@styles'

function Transport ({ trackId, name, hasParts }) {
  const styles = useStyles()
  return (
    <>
      <SeekBar trackId={trackId} label='Progress' style={styles.seek} />
      <View style={styles.buttons}>
        <SoloToggle trackId={trackId} label='Hear alone' />
        <View style={styles.middle}>
          {hasParts && <SkipButton trackId={trackId} to='previous' />}
          <SkipButton trackId={trackId} to='back' />
          <PlayButton trackId={trackId} name={name} style={styles.play} />
          <SkipButton trackId={trackId} to='forward' />
          {hasParts && <SkipButton trackId={trackId} to='next' />}
        </View>
        <RepeatToggle trackId={trackId} label='Repeat' />
      </View>
      <SoloBanner />
    </>
  )
}

export default memo(Transport)

const useStyles = themedStyles(theme => ({
  seek: { paddingHorizontal: SPACE.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs, paddingVertical: 6 },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  play: { width: 48, height: 48, borderWidth: 1.5, borderColor: theme.text }
}))
