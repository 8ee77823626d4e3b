import { connect } from 'react-redux'

import SliderRow from '@components/slider-row'
import { getMixTrack, TRACK_RANGES } from '@core/tracks'
import { formatAxis, formatDistance, formatPercent, formatSpeed, speakDistance, speakX, speakY } from '@views/format'

const FIELDS = {
  volume: { title: 'Volume', show: formatPercent, keyStep: 0.05, detent: 1 },
  speed: { title: 'Speed', show: formatSpeed },
  x: { title: 'Left or right (x)', show: formatAxis, speak: speakX, step: 0.01, keyStep: 0.05, detent: 0 },
  y: { title: 'Behind or in front (y)', show: formatAxis, speak: speakY, step: 0.01, keyStep: 0.05, detent: 0 },
  distance: { title: 'Distance', show: formatDistance, speak: speakDistance, step: 0.1 }
}

// One of a track's numbers.
function FieldSlider ({ field, value, onEdit }) {
  const { show, speak = show, ...props } = FIELDS[field]
  return (
    <SliderRow
      {...TRACK_RANGES[field]}
      {...props}
      value={value}
      shownValue={show(value)}
      valueText={speak(value)}
      onChange={next => onEdit({ [field]: next })}
    />
  )
}

// Each reads its own number, so that a drag redraws one slider and not the page.
export default connect((state, { trackId, field }) => ({ value: getMixTrack(state, trackId)?.[field] }), {})(FieldSlider)
