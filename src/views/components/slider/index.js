import PropTypes from 'prop-types'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@styles'
import { UiSlider } from '@views/ui'

import SlideArea from './slide-area'

export { snapToRange } from './range'
export { SlideArea }

// For a range round zero, the fill runs from the middle.
function CentredFill ({ value, max, colour }) {
  const share = 50 * value / max
  return <View style={[styles.rail, { left: `${50 + Math.min(0, share)}%`, width: `${Math.abs(share)}%`, backgroundColor: colour }]} />
}

// The library's slider draws, and SlideArea takes the input: the library's own can be dragged only by its thumb,
// stops short of its maximum, takes a scroll for a tap and has no keys.
export default function Slider ({ colour, ...props }) {
  const theme = useTheme()
  const [isHeld, setHeld] = useState(false)
  const fillColour = colour ?? theme.accent
  return (
    <SlideArea {...props} onHold={value => setHeld(value !== null)}>
      <UiSlider
        accessible={false}
        value={props.value}
        minimumValue={props.min}
        maximumValue={props.max}
        minimumTrackTintColor={fillColour}
        maximumTrackTintColor={theme.rail}
        thumbTintColor={theme.text}
        thumbStyle={isHeld ? styles.heldThumb : styles.thumb}
        trackStyle={styles.rail}
        renderTrack={props.min === -props.max ? () => <CentredFill {...props} colour={fillColour} /> : undefined}
        enableThumbShadow={false}
      />
    </SlideArea>
  )
}

Slider.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  valueText: PropTypes.string.isRequired,
  min: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  step: PropTypes.number.isRequired,
  keyStep: PropTypes.number,
  detent: PropTypes.number,
  colour: PropTypes.string,
  isDisabled: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
  onRelease: PropTypes.func
}

const styles = StyleSheet.create({
  rail: { height: 3, borderRadius: 2 },
  thumb: { width: 14, height: 14, borderRadius: 7 },
  heldThumb: { width: 22, height: 22, borderRadius: 11 }
})
