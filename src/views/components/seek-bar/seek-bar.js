import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import ProgressBar from '@components/progress-bar'
import { SlideArea } from '@components/slider'
import Text from '@components/text'
import { formatDuration, speakDuration } from '@views/format'

const KEY_STEP_MS = 5000
const KEY_STEPS_IN_A_SHORT_TRACK = 10

const Time = memo(function Time ({ text, tone }) {
  return <Text aria-hidden variant='time' tone={tone}>{text}</Text>
})

// While a finger is down the bar and the time follow it, and the sound moves when it lifts.
export default function SeekBar ({ label, colour, positionMs, durationMs, isDisabled, onSeek, style }) {
  const [heldMs, setHeldMs] = useState(null)
  const shownMs = heldMs ?? positionMs
  const total = formatDuration(durationMs)
  return (
    <View style={[styles.bar, style]}>
      <Time text={formatDuration(shownMs).padStart(total.length, '\u00A0')} tone={heldMs === null ? 'muted' : 'text'} />
      <SlideArea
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
        style={styles.area}
      >
        <ProgressBar fraction={shownMs / Math.max(1, durationMs)} colour={colour} style={heldMs !== null && styles.held} />
      </SlideArea>
      <Time text={total} tone='muted' />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  area: { flex: 1 },
  held: { height: 8, borderRadius: 4 }
})
