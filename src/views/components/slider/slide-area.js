import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { adjustableProps } from '@platform/access'
import { DISABLED_OPACITY, TARGET_SIZE } from '@styles'

import { snapToRange } from './range'

const RAIL_INSET = 8
const DRAG_SLOP = 4
const SCROLL_SLOP = 10

// The input side of a horizontal slider: a tap or a sideways drag anywhere on it, keys and a screen reader.
// An upward drag is left to the list around it. `children(heldValue)` draws it; the value is null when no finger is down.
export default function SlideArea ({
  label, value, valueText, min, max, step, keyStep = step, isDisabled = false, onChange, onRelease, style, children
}) {
  const [heldValue, setHeldValue] = useState(null)
  const width = useRef(0)
  const latest = useRef()
  useLayoutEffect(() => { latest.current = { value, min, max, step, onChange, onRelease } })

  const change = useCallback((wanted, { isFinal }) => {
    const { value, min, max, step, onChange, onRelease } = latest.current
    const snapped = snapToRange(wanted, min, max, step)
    if (snapped !== value) onChange?.(snapped)
    if (isFinal) onRelease?.(snapped)
    setHeldValue(isFinal ? null : snapped)
  }, [])

  const gesture = useMemo(() => {
    const changeAt = (x, options) => {
      const { min, max } = latest.current
      change(min + (max - min) * (x - RAIL_INSET) / (width.current - 2 * RAIL_INSET), options)
    }
    const drag = Gesture.Pan().runOnJS(true).enabled(!isDisabled)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onStart(({ x }) => changeAt(x, { isFinal: false }))
      .onUpdate(({ x }) => changeAt(x, { isFinal: false }))
      .onEnd(({ x }, isFinished) => isFinished ? changeAt(x, { isFinal: true }) : setHeldValue(null))
    const tap = Gesture.Tap().runOnJS(true).enabled(!isDisabled)
      .maxDistance(SCROLL_SLOP)
      .onEnd(({ x }, isFinished) => isFinished && changeAt(x, { isFinal: true }))
    return Gesture.Race(drag, tap)
  }, [change, isDisabled])

  const onStep = steps => change(value + steps * keyStep, { isFinal: true })

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View
        {...adjustableProps({ label, value, min, max, valueText, isDisabled, onStep })}
        collapsable={false}
        onLayout={event => { width.current = event.nativeEvent.layout.width }}
        style={[styles.area, isDisabled && styles.disabled, style]}
      >
        <View aria-hidden style={styles.drawing}>{children(heldValue)}</View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  area: { minWidth: TARGET_SIZE, height: TARGET_SIZE, justifyContent: 'center', cursor: 'pointer' },
  drawing: { marginHorizontal: RAIL_INSET, pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY }
})
