import PropTypes from 'prop-types'
import { connect } from 'react-redux'

import Slider, { distanceTaper, VOLUME_SCALE } from '@components/slider'
import SliderRow from '@components/slider-row'
import { getMixTrack, mixTrackActions, TRACK_RANGES } from '@core/tracks'
import { formatAxis, formatDistance, formatPercent, formatSpeed, speakDistance, speakX, speakY } from '@views/format'

const AXIS = { show: formatAxis, step: 0.01, keyStep: 0.05, detent: 0, ticks: [0] }
const FIELDS = {
  volume: { title: 'Volume', show: formatPercent, ticks: [1], ...VOLUME_SCALE },
  speed: { title: 'Speed', show: formatSpeed, ticks: [1] },
  x: { title: 'Left or right (x)', speak: speakX, ...AXIS },
  y: { title: 'Behind or in front (y)', speak: speakY, ...AXIS },
  distance: {
    title: 'Distance',
    show: formatDistance,
    speak: speakDistance,
    step: 0.1,
    // A ruler, so that beside the skip buttons it does not pass for a seek bar.
    isFilled: false,
    ticks: [0.2, 0.5, 1, 2, 3, 4, 5],
    taper: distanceTaper(TRACK_RANGES.distance.min)
  }
}

// One of a track's numbers. Further props take the place of the field's own.
function TrackSlider ({ trackId, field, value, isCompact = false, onEdit, ...overrides }) {
  // A restore that changes the theme redraws this once more, for a track that has gone.
  if (value === undefined) return null
  const { show, speak = show, ...props } = { ...TRACK_RANGES[field], ...FIELDS[field], ...overrides }
  const Control = isCompact ? Slider : SliderRow
  return (
    <Control
      {...props}
      value={value}
      shownValue={show(value)}
      valueText={speak(value)}
      onChange={next => onEdit(trackId, { [field]: next })}
    />
  )
}

TrackSlider.propTypes = {
  trackId: PropTypes.string.isRequired,
  field: PropTypes.oneOf(Object.keys(FIELDS)).isRequired,
  isCompact: PropTypes.bool
}

// Each reads its own number, so that a drag redraws one slider and not the row or page.
function mapState (state, { trackId, field, colour }) {
  const track = getMixTrack(state, trackId)
  return { value: track?.[field], colour: colour ?? track?.color }
}

export default connect(mapState, { onEdit: mixTrackActions.edit })(TrackSlider)
