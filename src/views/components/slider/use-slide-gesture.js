import { useLayoutEffect, useMemo, useRef } from 'react'
import { Gesture } from 'react-native-gesture-handler'

import { snapToRange } from './range'
import { DRAG_SLOP, draggedValue, extendStroke, isSafeToUndo, NEW_STROKE, SCROLL_SLOP } from './stroke'

export const RAIL_INSET = 8
// A scroll that sets off sideways has turned by then. Until then nothing changes, unless the stroke is plainly level.
const UNDECIDED_MS = 150

// Apart from the gesture, where Babel would make worklets of them, each with its own copy of `drag`.
export function createHandlers (latest, widthRef) {
  const railWidth = () => Math.max(1, widthRef.current - 2 * RAIL_INSET)
  let landing
  let drag = null

  function valueUnder (x) {
    const { min, max, step } = latest.current
    return snapToRange(min + (max - min) * (x - RAIL_INSET) / railWidth(), min, max, step)
  }

  function change (value) {
    if (value !== drag.value) latest.current.onChange?.(value)
    drag.value = value
  }

  function follow () {
    const { followsFinger, onHold } = latest.current
    const { x, stroke, startValue } = drag
    drag.isDecided = true
    change(followsFinger ? valueUnder(x) : draggedValue(stroke, startValue, latest.current, railWidth()))
    onHold(drag.value)
  }

  function finish (isKept) {
    if (!drag) return
    clearTimeout(drag.timer)
    const { taper, onHold, onRelease, onTouched } = latest.current
    if (isKept) {
      follow()
      onRelease?.(drag.value)
      onTouched?.()
    } else if (isSafeToUndo(drag.stroke, taper)) {
      change(drag.startValue)
    }
    onHold(null)
    drag = null
  }

  function move ({ x, absoluteX, absoluteY }) {
    if (!drag) return
    drag.stroke = extendStroke(drag.stroke, absoluteX - landing.absoluteX, absoluteY - landing.absoluteY)
    if (drag.stroke.isScroll) return finish(false)
    drag.x = x
    if (drag.isDecided || drag.stroke.isLevel) follow()
  }

  function land (event) {
    landing = event
  }

  function start (event) {
    const { value } = latest.current
    drag = { stroke: NEW_STROKE, startValue: value, value, timer: setTimeout(follow, UNDECIDED_MS) }
    move(event)
  }

  function tapAt ({ x }, isFinished) {
    if (!isFinished || !latest.current.allowsTap()) return
    if (latest.current.jumpsOnTap) latest.current.onRelease(valueUnder(x))
    latest.current.onTouched?.()
  }

  return { land, start, move, end: (event, isFinished) => finish(isFinished), tapAt }
}

// Takes SlideArea's props. The gesture outlives changes to them, so that a drag is not cut short by its own result.
export default function useSlideGesture (props, widthRef) {
  const isEnabled = !props.isDisabled
  const latest = useRef()
  useLayoutEffect(() => { latest.current = props })

  return useMemo(() => {
    const handlers = createHandlers(latest, widthRef)
    const drag = Gesture.Pan().runOnJS(true).enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onBegin(handlers.land)
      .onStart(handlers.start)
      .onUpdate(handlers.move)
      .onEnd(handlers.end)
    const tap = Gesture.Tap().runOnJS(true).enabled(isEnabled).maxDistance(SCROLL_SLOP).onEnd(handlers.tapAt)
    return Gesture.Race(drag, tap)
  }, [widthRef, isEnabled])
}
