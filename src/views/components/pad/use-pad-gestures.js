import { useEffect, useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { watchWheel } from '@platform/ui/wheel'

import { dotAt } from './geometry'
import { broughtNearer, fingerDown, fingersMoved, fingersUp, grippedSpot, NO_GRIP } from './grip'

const WHEEL_PIXELS_TO_DOUBLE = 500
const DOUBLE_TAP = { maxDelayMs: 350, maxDistance: 24 }

// Drag, pinch, double tap and the wheel. `onSelect` is told which dot was touched last.
export default function usePadGestures ({ viewRef, size, spots, move, onSelect }) {
  const grip = useSharedValue(NO_GRIP)
  const lastTouchedId = useSharedValue(null)
  const lastTwoDowns = useSharedValue([])

  const { gesture, onWheel } = useMemo(() => {
    function select (trackId) {
      'worklet'
      if (trackId === null || trackId === lastTouchedId.value) return
      lastTouchedId.value = trackId
      scheduleOnRN(onSelect, trackId)
    }

    // A pan, for its life cycle and its claim on the touches; the work is done from the touches themselves.
    const fingers = Gesture.Pan().withTestId('pad-fingers')
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => {
        'worklet'
        const pad = { spots: spots.value, size, lastTouchedId: lastTouchedId.value }
        grip.value = changedTouches.reduce((held, touch) => fingerDown(held, touch, pad), grip.value)
        lastTwoDowns.value = [...lastTwoDowns.value, ...changedTouches.map(({ x, y }) => ({ x, y }))].slice(-2)
        select(grip.value.trackId)
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet'
        grip.value = fingersMoved(grip.value, changedTouches)
        const spot = grippedSpot(grip.value, size)
        if (spot) move(grip.value.trackId, spot)
      })
      .onTouchesUp(({ changedTouches }) => {
        'worklet'
        grip.value = fingersUp(grip.value, changedTouches)
      })
      .onFinalize(() => {
        'worklet'
        grip.value = NO_GRIP
      })

    const doubleTap = Gesture.Tap().withTestId('pad-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP.maxDelayMs)
      .maxDistance(DOUBLE_TAP.maxDistance)
      .onEnd((point, isFinished) => {
        'worklet'
        // The library also takes a quick pinch for a tap, since its centre stays still.
        const [first, second] = lastTwoDowns.value
        const isSpread = second && Math.hypot(second.x - first.x, second.y - first.y) > DOUBLE_TAP.maxDistance
        const trackId = isFinished && !isSpread ? dotAt(point, spots.value, size, lastTouchedId.value) : null
        if (trackId !== null) move(trackId, { ...spots.value[trackId], x: 0, y: 0 })
      })

    function onWheel (point, pixels) {
      const trackId = dotAt(point, spots.value, size, lastTouchedId.value) ?? lastTouchedId.value
      if (!spots.value[trackId]) return
      select(trackId)
      move(trackId, broughtNearer(spots.value[trackId], 2 ** (-pixels / WHEEL_PIXELS_TO_DOUBLE)))
    }

    return { gesture: Gesture.Simultaneous(fingers, doubleTap), onWheel }
  }, [size, spots, move, onSelect, grip, lastTouchedId, lastTwoDowns])

  useEffect(() => watchWheel(viewRef.current, onWheel), [viewRef, onWheel])

  return gesture
}
