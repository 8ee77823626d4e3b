import PropTypes from 'prop-types'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { RAIL, useTheme } from '@styles'
import { UiSlider } from '@views/ui'

import Caption from './caption'
import RailMarks from './rail-marks'
import SlideArea from './slide-area'
import { linearTaper } from './tapers'

// The library's slider draws, and SlideArea takes the input: the library's own can be dragged only by its thumb,
// stops short of its maximum, takes a scroll for a tap and has no keys.
// `title` and `shownValue` are written, and `label` and `valueText` are spoken.
export default function Slider ({ title, shownValue, size, colour, ticks = [], isFilled = true, ...props }) {
  const theme = useTheme()
  const [isHeld, setHeld] = useState(false)
  const { value, valueText, min, max, taper = linearTaper(min, max) } = props
  const shareOf = point => taper.toPoints(point) / taper.toPoints(max)
  // For a range round zero, the fill runs from the middle.
  const fill = isFilled ? [Math.max(0, min), value].map(shareOf) : null
  return (
    <SlideArea label={title} {...props} taper={taper} onHold={held => setHeld(held !== null)}>
      <Caption title={title} shownValue={shownValue ?? valueText} kind={size} isHeld={isHeld} />
      <UiSlider
        accessible={false}
        value={shareOf(value)}
        maximumTrackTintColor={theme.rail}
        thumbTintColor={isFilled ? theme.text : colour}
        thumbStyle={isHeld ? styles.heldThumb : styles.thumb}
        trackStyle={styles.rail}
        renderTrack={() => <RailMarks fill={fill} ticks={ticks.map(shareOf)} colour={colour ?? theme.accent} />}
        enableThumbShadow={false}
      />
    </SlideArea>
  )
}

Slider.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string,
  value: PropTypes.number.isRequired,
  valueText: PropTypes.string.isRequired,
  shownValue: PropTypes.string,
  min: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  step: PropTypes.number.isRequired,
  keyStep: PropTypes.oneOfType([PropTypes.number, PropTypes.func]),
  taper: PropTypes.shape({ toPoints: PropTypes.func.isRequired, toValue: PropTypes.func.isRequired }),
  detent: PropTypes.number,
  ticks: PropTypes.arrayOf(PropTypes.number),
  isFilled: PropTypes.bool,
  size: PropTypes.oneOf(['small', 'large']),
  colour: PropTypes.string,
  isDisabled: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
  onTouched: PropTypes.func
}

const styles = StyleSheet.create({
  rail: { height: RAIL.empty },
  thumb: { width: 12, height: 12, borderRadius: 6 },
  heldThumb: { width: 20, height: 20, borderRadius: 10 }
})
