import { StyleSheet, View } from 'react-native'

import Text from '@components/text'
import { SPACE, useScreen } from '@styles'

import { listBands } from '../band-words'
import { Stripes } from './marks'

// So that the sentence fits two lines of the smallest phone.
const LONGEST_NAME = 12
const MAX_TEXT_SCALE = 1.5
const LINE_HEIGHT = 18

function clip (name) {
  const characters = Array.from(name)
  return characters.length > LONGEST_NAME ? `${characters.slice(0, LONGEST_NAME - 1).join('').trimEnd()}…` : name
}

function sentence (name, { isLive, isOtherLive, covered }) {
  if (!isLive) return 'Play this track to see its sound'
  if (!name) return 'Its sound, from low to high'
  if (!isOtherLive) return `Play ${name} too, to compare`
  if (!covered) return `Listening to ${name}`
  return covered.length ? `Covers ${name} in ${listBands(covered)}` : `Does not cover ${name}`
}

// What the spectrum shows, in words. Its height is fixed, so that the sliders never move under a finger.
export default function Verdict ({ otherName, ...state }) {
  const scale = Math.min(useScreen().textScale, MAX_TEXT_SCALE)
  const lineCount = scale > 1 ? 4 : 2
  return (
    <View style={[styles.verdict, { height: lineCount * LINE_HEIGHT * scale }]}>
      {state.covered?.length > 0 && <Stripes width={14} height={14} opacity={1} />}
      <Text
        aria-live='polite'
        aria-label={sentence(otherName, state)}
        variant='caption'
        tone={state.covered ? 'text' : 'muted'}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.words}
      >
        {sentence(otherName && clip(otherName), state)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  verdict: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 }
})
