export { sceneActions } from './actions'
export { scenesReducer } from './reducer'
export { MASTER_VOLUME_RANGE, Scene, SCENE_NAME_MAX_LENGTH, SCENE_RULES } from './scene'
export { getActiveScene, getActiveSceneId, getActiveSceneName, getMasterVolume, getScene, getScenes } from './selectors'
