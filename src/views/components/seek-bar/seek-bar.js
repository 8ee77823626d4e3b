import { useState } from 'react'
import { View } from 'react-native'

import { Caption, SlideArea } from '@components/slider'
import Text from '@components/text'
import { RAIL, themedStyles } from '@styles'
import { formatDuration, speakDuration } from '@views/format'

import TimeButton from './time-button'

const KEY_STEP_MS = 5000
const KEY_STEPS_IN_A_SHORT_TRACK = 10

// While a finger is down the bar and the time follow it, and the sound moves when it lifts.
// On a row (`isCompact`) a tap does not seek: one that missed the play button would lose the listener's place.
export default function SeekBar ({
  label, colour, positionMs, durationMs, isCompact = false, isDisabled, onSeek, onTouched, style
}) {
  const styles = useStyles()
  const [heldMs, setHeldMs] = useState(null)
  const isHeld = heldMs !== null
  const shownMs = heldMs ?? positionMs
  // Scaled rather than sized, so that progress needs no layout.
  const transform = [{ scaleX: Math.min(1, shownMs / Math.max(1, durationMs)) }, { scaleY: isHeld ? 2 : 1 }]
  const total = formatDuration(durationMs)
  const bar = (
    <SlideArea
      followsFinger
      jumpsOnTap={!isCompact}
      label={label}
      value={positionMs}
      valueText={`${speakDuration(positionMs)} of ${speakDuration(durationMs)}`}
      min={0}
      max={durationMs}
      step={1}
      keyStep={Math.min(KEY_STEP_MS, durationMs / KEY_STEPS_IN_A_SHORT_TRACK)}
      isDisabled={isDisabled}
      onHold={setHeldMs}
      onRelease={onSeek}
      onTouched={onTouched}
      style={isCompact ? style : styles.area}
    >
      {isCompact && <Caption kind='times' title={formatDuration(shownMs)} shownValue={total} isHeld={isHeld} />}
      <View style={styles.railBox}>
        <View style={styles.rail} />
        <View style={[styles.fill, { backgroundColor: colour, transform }]} />
      </View>
    </SlideArea>
  )
  if (isCompact) return bar

  return (
    <View style={[styles.line, style]}>
      <TimeButton positionMs={shownMs} durationMs={durationMs} isDisabled={isDisabled} onSeek={onSeek} />
      {bar}
      <Text aria-hidden variant='time' tone='muted'>{total}</Text>
    </View>
  )
}

const useStyles = themedStyles(theme => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  area: { flex: 1 },
  railBox: { height: RAIL.box, justifyContent: 'center' },
  rail: { height: RAIL.empty, backgroundColor: theme.rail },
  fill: { position: 'absolute', left: 0, right: 0, height: RAIL.filled, transformOrigin: 'left' }
}))
