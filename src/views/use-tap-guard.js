import { useState } from 'react'

const DOUBLE_TAP_GAP_MS = 350
const SAME_SPOT_PT = 24

let lastTouch = null

// A browser's click spells its time differently from a touch.
const touchOf = ({ nativeEvent: { pageX, pageY, timestamp, timeStamp } = {} } = {}) =>
  ({ x: pageX, y: pageY, timeMs: timestamp ?? timeStamp })

const repeatsLastTouch = ({ x, y, timeMs }) => lastTouch !== null &&
  timeMs - lastTouch.timeMs < DOUBLE_TAP_GAP_MS && Math.hypot(x - lastTouch.x, y - lastTouch.y) < SAME_SPOT_PT

function createTapGuard () {
  let ownTouch = null

  const guard = {
    // Only watches: it claims no touch.
    onStartShouldSetResponderCapture (event) {
      const touch = touchOf(event)
      // A run of taps on one spot belongs to the control that had the first.
      ownTouch = lastTouch = { ...touch, owner: repeatsLastTouch(touch) ? lastTouch.owner : guard }
      return false
    }
  }

  // Asked once, as a tap ends. A key or a screen reader comes with no touch, and is always allowed.
  function allowsTap (liftEvent) {
    if (!ownTouch || ownTouch !== lastTouch) return true
    ownTouch = null
    lastTouch.timeMs = touchOf(liftEvent).timeMs ?? lastTouch.timeMs
    return lastTouch.owner === guard
  }

  return { guardProps: guard, allowsTap }
}

// Keeps the second half of a double tap from a control that has just appeared under the finger.
// A control puts `guardProps` on its view, and acts on a tap only if `allowsTap()`.
export default function useTapGuard () {
  return useState(createTapGuard)[0]
}
