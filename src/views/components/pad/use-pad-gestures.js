import { useEffect, useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { watchWheel } from '@platform/ui/wheel'
import { isSecondTap } from '@views/use-tap-guard'

import { gapBetween } from './geometry'
import { broughtNearer, centred, fingerDown, fingersMoved, fingersUp, NO_GRIP, targetAt } from './grip'

const WHEEL_PIXELS_TO_DOUBLE = 500
const DOUBLE_TAP = { maxDelayMs: 350, maxDistance: 24 }

// Drag, pinch, double tap and the wheel. `onSelect` is told which dot was touched.
export default function usePadGestures ({ viewRef, frame, dots, selectedId, isHeld, live, move, onSelect }) {
  const grip = useSharedValue(NO_GRIP)
  const restingDots = useSharedValue([])
  const selected = useSharedValue(selectedId)
  const lastTwoDowns = useSharedValue([])

  // Not during a drag, when it would send every dot to the UI thread on every frame.
  useEffect(() => { if (!isHeld) restingDots.value = dots }, [restingDots, dots, isHeld])
  useEffect(() => { selected.value = selectedId }, [selected, selectedId])

  const { gesture, onWheel } = useMemo(() => {
    function padNow () {
      'worklet'
      const moved = live.value
      const dots = restingDots.value.map(dot => dot.id === moved?.id ? moved : dot)
      return { dots, selectedId: selected.value, frame }
    }

    function select (trackId) {
      'worklet'
      if (trackId === null || trackId === selected.value) return
      selected.value = trackId
      scheduleOnRN(onSelect, trackId)
    }

    function changeGrip (next) {
      'worklet'
      const last = grip.value
      if (next === last) return
      grip.value = next
      select(next.moved?.id ?? next.selectedId)
      if (next.moved) move(next.moved, true)
      else if (last.moved) move(next.undone ?? last.moved, false)
    }

    // A pan, for its life cycle and its claim on the touches; the work is done from the touches themselves.
    const fingers = Gesture.Pan().withTestId('pad-fingers')
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => {
        'worklet'
        for (const touch of changedTouches) {
          // The first tap closed whatever lay over the pad.
          if (isSecondTap(touch)) {
            lastTwoDowns.value = []
            continue
          }
          const pad = padNow()
          changeGrip(fingerDown(grip.value, touch, pad))
          const trackId = grip.value.fingers.length === 1 ? grip.value.dot?.id : undefined
          // Selecting it again brings its row back into view.
          if (trackId === pad.selectedId) scheduleOnRN(onSelect, trackId)
          lastTwoDowns.value = [...lastTwoDowns.value.slice(-1), { x: touch.x, y: touch.y, trackId }]
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet'
        changeGrip(fingersMoved(grip.value, changedTouches, frame))
      })
      .onTouchesUp(({ changedTouches }) => {
        'worklet'
        changeGrip(fingersUp(grip.value, changedTouches))
      })
      .onFinalize(() => {
        'worklet'
        changeGrip(fingersUp(grip.value, grip.value.fingers))
      })

    const doubleTap = Gesture.Tap().withTestId('pad-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP.maxDelayMs)
      .maxDistance(DOUBLE_TAP.maxDistance)
      .onEnd((_, isFinished) => {
        'worklet'
        // The library also counts a quick pinch, since its centre stays still, and taps on two neighbours.
        const [first, second] = lastTwoDowns.value
        if (!isFinished || !second || first.trackId !== second.trackId) return
        const dot = padNow().dots.find(({ id }) => id === first.trackId)
        if (dot && gapBetween(first, second) <= DOUBLE_TAP.maxDistance) {
          grip.value = NO_GRIP
          move(centred(dot, frame), false)
        }
      })

    let wheelStart = null
    function onWheel ({ point, pixels, isNewTurn }) {
      const pad = padNow()
      const dot = targetAt(point, pad).dot ?? pad.dots.find(({ id }) => id === pad.selectedId)
      if (!dot) return
      if (isNewTurn || wheelStart?.id !== dot.id) wheelStart = dot
      select(dot.id)
      move(broughtNearer(dot, 2 ** (-pixels / WHEEL_PIXELS_TO_DOUBLE), wheelStart.spot.distance), false)
    }

    return { gesture: Gesture.Simultaneous(fingers, doubleTap), onWheel }
  }, [frame, live, move, onSelect, grip, restingDots, selected, lastTwoDowns])

  useEffect(() => watchWheel(viewRef.current, onWheel), [viewRef, onWheel])

  return gesture
}
