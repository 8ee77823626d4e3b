import { connect } from 'react-redux'

import { getSelectedTrackId } from '@core/selection'
import { getMixTrack } from '@core/tracks'
import { getShortNames } from '@views/short-names'

import SelectedBar from './selected-bar'

export default connect(state => {
  const trackId = getSelectedTrackId(state)
  return { trackId, name: getMixTrack(state, trackId)?.name, shortName: getShortNames(state)[trackId] }
})(SelectedBar)
