import { connect } from 'react-redux'

import { getActiveSceneName } from '@core/scenes'
import { getActiveTrackIds } from '@core/tracks'
import { getIsSounding, transportActions } from '@core/transport'
import { getTrackStatus } from '@views/track-status'

import SceneHeader from './scene-header'

const countWith = (state, status) => getActiveTrackIds(state).filter(id => getTrackStatus(state, id) === status).length

export default connect(
  state => ({
    name: getActiveSceneName(state),
    trackCount: getActiveTrackIds(state).length,
    isSounding: getIsSounding(state),
    litCount: countWith(state, getIsSounding(state) ? 'playing' : 'ready')
  }),
  { onToggle: transportActions.toggleAll }
)(SceneHeader)
