import { StyleSheet } from 'react-native'

import { withAlpha } from '@styles'

import Follower, { atPoint } from './follower'
import { gapBetween, HEAD_RADIUS } from './geometry'

const LINE_LENGTH = 100
const PIN_SIZE = 6

// A line is a view, turned and stretched, so that a drag repaints no canvas for it.
function lineBetween (from, to, skipped) {
  'worklet'
  const length = Math.max(0, gapBetween(from, to) - skipped)
  return {
    transform: [
      { translateX: from.x },
      { translateY: from.y },
      { rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(4)}rad` },
      { translateX: skipped + length / 2 },
      { scaleX: length / LINE_LENGTH }
    ]
  }
}

function headToPin ({ pin }, { centre, headScale }) {
  'worklet'
  return lineBetween(centre, pin, HEAD_RADIUS * headScale)
}

function pinToDot (dot) {
  'worklet'
  return lineBetween(dot.pin, dot, 0)
}

function atPin ({ pin }) {
  'worklet'
  return atPoint(pin)
}

// The direction from which a spatial track is heard.
export function Ray (props) {
  const backgroundColor = withAlpha(props.dot.look.color, 0.6)
  return <Follower {...props} placeOf={headToPin} style={[styles.line, { backgroundColor }]} />
}

// Where the sound of a dot that stands aside really is, and the line that joins the two.
export function Pin (props) {
  const { color } = props.dot.look
  const lineColour = props.live ? color : withAlpha(color, 0.55)
  return (
    <>
      <Follower {...props} placeOf={pinToDot} style={[styles.line, { backgroundColor: lineColour }]} />
      <Follower {...props} placeOf={atPin} style={[styles.pin, { backgroundColor: color }]} />
    </>
  )
}

const styles = StyleSheet.create({
  line: { top: -0.5, left: -LINE_LENGTH / 2, width: LINE_LENGTH, height: 1 },
  pin: { top: -PIN_SIZE / 2, left: -PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE, borderRadius: PIN_SIZE / 2 }
})
