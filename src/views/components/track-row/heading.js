import { useId } from 'react'
import { StyleSheet, View } from 'react-native'

import EqualiserBadge from '@components/equaliser-badge'
import Text from '@components/text'
import Touchable from '@components/touchable'
import { describedProps } from '@platform/ui/access'
import { RADIUS, SPACE } from '@styles'
import { formatSpeed } from '@views/format'

const STATUS_WORDS = { playing: 'Playing', muted: 'Muted', ready: 'Ready', off: 'Off', finished: 'Finished' }

// Of "The Hound…Part 2" the start gives way first, so that a narrow row keeps the number.
function Name ({ text, ...props }) {
  const tailIndex = text.indexOf('…') + 1
  if (tailIndex <= 1) return <Text {...props}>{text}</Text>
  return (
    <View style={styles.name}>
      <Text {...props} style={styles.words}>{text.slice(0, tailIndex)}</Text>
      <Text {...props} style={styles.tail}>{text.slice(tailIndex)}</Text>
    </View>
  )
}

// A row's name, over what the track is doing and what is out of the ordinary about it. It opens Track detail.
export default function Heading ({
  trackId, name, shortName, status, speed, partNumber, partCount, hasEqualiser, hasVideo, hasMissingFile, isLit,
  onPress, style
}) {
  const notesId = useId()
  const notes = [
    STATUS_WORDS[status],
    partCount > 1 && `Part ${partNumber}/${partCount}`,
    speed !== 1 && formatSpeed(speed),
    hasVideo && 'Video'
  ].filter(Boolean)
  const spokenNotes = [hasMissingFile && 'File missing', ...notes, hasEqualiser && 'Equaliser on']
    .filter(Boolean).join(', ').replace('/', ' of ')

  return (
    <Touchable
      label={`Open ${name}`}
      {...describedProps({ id: notesId, text: spokenNotes })}
      onPress={onPress}
      style={[styles.heading, style]}
    >
      <Name text={shortName} variant='heading' tone={isLit ? 'text' : 'muted'} numberOfLines={1} />
      <View id={notesId} style={styles.notes}>
        {hasMissingFile && <Text variant='label' tone='danger'>File missing</Text>}
        <Text variant='note' tone='muted' numberOfLines={1} style={styles.words}>{notes.join(' · ')}</Text>
        <EqualiserBadge trackId={trackId} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'center', paddingLeft: SPACE.sm, borderRadius: RADIUS.control },
  name: { flexDirection: 'row' },
  tail: { flexShrink: 0, maxWidth: '85%' },
  notes: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 }
})
