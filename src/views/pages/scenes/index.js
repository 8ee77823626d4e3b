import { connect } from 'react-redux'
import { createSelector } from 'reselect'

import { inNaturalOrder } from '@core/importing'
import { sceneActions } from '@core/scenes'
import { getSceneSummaries } from '@core/tracks'

import numberTwins from './number-twins'
import SceneList from './scene-list'

// By name, so that a scene is easy to find and a copy appears beside its original.
const getListedScenes = createSelector([getSceneSummaries], scenes => inNaturalOrder(numberTwins(scenes)))

export default connect(state => ({ scenes: getListedScenes(state) }), {
  onCreate: sceneActions.create,
  onRename: sceneActions.rename,
  onDuplicate: sceneActions.duplicate,
  onDelete: sceneActions.remove,
  onSwitch: sceneActions.switchTo
})(SceneList)
