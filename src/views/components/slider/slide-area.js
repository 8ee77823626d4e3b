import { memo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { adjustableProps } from '@platform/ui/access'
import { DISABLED_OPACITY, TARGET_SIZE } from '@styles'
import useTapGuard from '@views/use-tap-guard'

import { stepByKeys } from './range'
import useSlideGesture, { RAIL_INSET } from './use-slide-gesture'

// Apart from the drawing, because a detector configures its handlers afresh whenever it is rendered.
const TouchLayer = memo(function TouchLayer ({ gesture, widthRef }) {
  const noteWidth = event => { widthRef.current = event.nativeEvent.layout.width }
  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View collapsable={false} onLayout={noteWidth} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
})

// The input side of a horizontal slider: a sideways drag from anywhere on it, keys and a screen reader.
// A drag moves the value from where it was, along `taper`, and a tap changes nothing; a seek bar sets `followsFinger`
// and perhaps `jumpsOnTap`. `onHold` is given the value during a drag, and null after it. `onTouched` follows any tap
// or drag that was not a scroll.
export default function SlideArea ({ style, children, ...props }) {
  const { label, value, valueText, min, max, isDisabled, onChange, onRelease } = props
  const widthRef = useRef(0)
  const { guardProps, allowsTap } = useTapGuard()
  const gesture = useSlideGesture({ ...props, allowsTap }, widthRef)

  function onStep (presses) {
    const stepped = stepByKeys(value, presses, props)
    if (stepped !== value) onChange?.(stepped)
    onRelease?.(stepped)
  }

  return (
    <View
      {...adjustableProps({ label, value, min, max, valueText, isDisabled, onStep })}
      {...guardProps}
      style={[styles.area, isDisabled && styles.disabled, style]}
    >
      <View aria-hidden style={styles.drawing}>{children}</View>
      <TouchLayer gesture={gesture} widthRef={widthRef} />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { minWidth: TARGET_SIZE, minHeight: TARGET_SIZE, justifyContent: 'center', cursor: 'pointer' },
  drawing: { marginHorizontal: RAIL_INSET, pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY }
})
