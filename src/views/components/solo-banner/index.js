import { connect } from 'react-redux'

import { getIsSoloOfPausedMix, getSoloTrackId, transportActions } from '@core/transport'
import { getShortNames } from '@views/short-names'

import SoloBanner from './solo-banner'

export default connect(
  state => {
    const trackId = getSoloTrackId(state)
    return { trackId, shortName: getShortNames(state)[trackId], isMixPaused: getIsSoloOfPausedMix(state) }
  },
  { onToggle: transportActions.toggleSolo }
)(SoloBanner)
