import { connect } from 'react-redux'

import { getActiveSceneName } from '@core/scenes'
import { getActiveTrackIds } from '@core/tracks'
import { getSoundingIds, transportActions } from '@core/transport'

import SceneHeader from './scene-header'

export default connect(
  state => ({
    name: getActiveSceneName(state),
    trackCount: getActiveTrackIds(state).length,
    soundingCount: getSoundingIds(state).size
  }),
  { onToggle: transportActions.toggleAll }
)(SceneHeader)
