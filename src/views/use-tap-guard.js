import { useState } from 'react'
import { makeMutable } from 'react-native-reanimated'

import { touchTimeMs } from '@platform/ui/touch-time'

const DOUBLE_TAP_GAP_MS = 350
const SAME_SPOT_PT = 24

let lastTouch = null
// The last tap on a control, by the gestures' clock and where the UI thread can read it.
const lastTap = makeMutable({ x: 0, y: 0, timeMs: -Infinity })

// A browser's click spells its time differently from a touch.
const touchOf = ({ nativeEvent: { pageX, pageY, timestamp, timeStamp } = {} } = {}) =>
  ({ x: pageX, y: pageY, timeMs: timestamp ?? timeStamp })

function repeats ({ x, y, timeMs }, earlier) {
  'worklet'
  return Boolean(earlier) &&
    timeMs - earlier.timeMs < DOUBLE_TAP_GAP_MS && Math.hypot(x - earlier.x, y - earlier.y) < SAME_SPOT_PT
}

// The guard for a gesture that runs on the UI thread. Asked as a finger lands.
export function isSecondTap ({ absoluteX, absoluteY }) {
  'worklet'
  return repeats({ x: absoluteX, y: absoluteY, timeMs: touchTimeMs() }, lastTap.value)
}

function createTapGuard () {
  let ownTouch = null

  const guard = {
    // Only watches: it claims no touch.
    onStartShouldSetResponderCapture (event) {
      const touch = touchOf(event)
      // A run of taps on one spot belongs to the control that had the first.
      ownTouch = lastTouch = { ...touch, owner: repeats(touch, lastTouch) ? lastTouch.owner : guard }
      return false
    }
  }

  // Asked once, as a tap ends. A key or a screen reader comes with no touch, and is always allowed.
  function allowsTap (liftEvent) {
    if (!ownTouch || ownTouch !== lastTouch) return true
    ownTouch = null
    lastTouch.timeMs = touchOf(liftEvent).timeMs ?? lastTouch.timeMs
    lastTap.value = { x: lastTouch.x, y: lastTouch.y, timeMs: touchTimeMs() }
    return lastTouch.owner === guard
  }

  return { guardProps: guard, allowsTap }
}

// Keeps the second half of a double tap from a control that has just appeared under the finger.
// A control puts `guardProps` on its view, and acts on a tap only if `allowsTap()`.
export default function useTapGuard () {
  return useState(createTapGuard)[0]
}
