import { connect } from 'react-redux'

import { getActiveSceneId, getMasterVolume, sceneActions } from '@core/scenes'
import { getActiveTrackIds } from '@core/tracks'

import MasterBar from './master-bar'

export default connect(
  state => ({
    sceneId: getActiveSceneId(state),
    volume: getMasterVolume(state),
    hasTracks: getActiveTrackIds(state).length > 0
  }),
  { onChangeVolume: sceneActions.setMasterVolume }
)(MasterBar)
