import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { adjustableProps } from '@platform/ui/access'
import { DISABLED_OPACITY, TARGET_SIZE } from '@styles'

import { snapToRange } from './range'

const RAIL_INSET = 8
const DETENT_REACH = 3
const DRAG_SLOP = 4
const SCROLL_SLOP = 10

// Apart from the drawing, because a detector configures its handlers afresh whenever it is rendered.
const TouchLayer = memo(function TouchLayer ({ gesture, widthRef }) {
  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View collapsable={false} onLayout={event => { widthRef.current = event.nativeEvent.layout.width }} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
})

// The input side of a horizontal slider: a tap or a sideways drag anywhere on it, keys and a screen reader.
// An upward drag is left to the list around it. A finger near the value `detent` lands on it.
// `onHold` is given the value under the finger, and null when it lifts.
export default function SlideArea ({
  label, value, valueText, min, max, step, keyStep = step, detent, isDisabled = false, onChange, onHold, onRelease, style, children
}) {
  const width = useRef(0)
  const latest = useRef()
  useLayoutEffect(() => { latest.current = { value, min, max, step, detent, onChange, onHold, onRelease } })

  const change = useCallback((wanted, { isFinal }) => {
    const { value, min, max, step, onChange, onHold, onRelease } = latest.current
    const snapped = snapToRange(wanted, min, max, step)
    if (snapped !== value) onChange?.(snapped)
    if (isFinal) onRelease?.(snapped)
    onHold(isFinal ? null : snapped)
  }, [])

  const gesture = useMemo(() => {
    const changeAt = (x, options) => {
      const { min, max, detent } = latest.current
      const perPoint = (max - min) / (width.current - 2 * RAIL_INSET)
      const wanted = min + (x - RAIL_INSET) * perPoint
      change(Math.abs(wanted - detent) < DETENT_REACH * perPoint ? detent : wanted, options)
    }
    const drag = Gesture.Pan().runOnJS(true).enabled(!isDisabled)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onStart(({ x }) => changeAt(x, { isFinal: false }))
      .onUpdate(({ x }) => changeAt(x, { isFinal: false }))
      .onEnd(({ x }, isFinished) => isFinished ? changeAt(x, { isFinal: true }) : latest.current.onHold(null))
    const tap = Gesture.Tap().runOnJS(true).enabled(!isDisabled)
      .maxDistance(SCROLL_SLOP)
      .onEnd(({ x }, isFinished) => isFinished && changeAt(x, { isFinal: true }))
    return Gesture.Race(drag, tap)
  }, [change, isDisabled])

  const onStep = steps => change(value + steps * keyStep, { isFinal: true })

  return (
    <View {...adjustableProps({ label, value, min, max, valueText, isDisabled, onStep })} style={[styles.area, isDisabled && styles.disabled, style]}>
      <View aria-hidden style={styles.drawing}>{children}</View>
      <TouchLayer gesture={gesture} widthRef={width} />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { minWidth: TARGET_SIZE, height: TARGET_SIZE, justifyContent: 'center', cursor: 'pointer' },
  drawing: { marginHorizontal: RAIL_INSET, pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY }
})
