import { createSelector } from 'reselect'

export const getScene = (state, sceneId) => state.scenes.byId.get(sceneId, null)

// Oldest first.
export const getScenes = createSelector([state => state.scenes.byId], byId => [...byId.values()])

// Null, like the two below, when every scene has been deleted.
export const getActiveSceneId = state => state.scenes.activeId

export const getActiveScene = state => getScene(state, getActiveSceneId(state))

export const getActiveSceneName = state => getActiveScene(state)?.name ?? null

export const getMasterVolume = state => getActiveScene(state)?.masterVolume ?? 1
