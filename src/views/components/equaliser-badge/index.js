import PropTypes from 'prop-types'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import EqualiserCurve from '@components/equaliser-curve'
import { getHeardBands } from '@core/equaliser'
import { getMixTrack } from '@core/tracks'

export default function EqualiserBadge ({ trackId }) {
  const bands = useSelector(state => getHeardBands(state, trackId))
  const colour = useSelector(state => getMixTrack(state, trackId)?.color)
  if (!bands) return null
  return <View accessible role='img' aria-label='Equaliser on'><EqualiserCurve bands={bands} colour={colour} /></View>
}

EqualiserBadge.propTypes = {
  trackId: PropTypes.string.isRequired
}
