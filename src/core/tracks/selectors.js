import { createSelector } from 'reselect'
import { getActiveSceneId, getScenes } from '@core/scenes'

const NO_IDS = []

const getIdsByScene = state => state.tracks.idsByScene

export const getMixTracksById = state => state.tracks.byId

// Null once it has been deleted.
export const getMixTrack = (state, trackId) => getMixTracksById(state).get(trackId, null)

const getSceneTrackIds = (state, sceneId) => getIdsByScene(state).get(sceneId, NO_IDS)

export const getSceneTracks = createSelector(
  [getMixTracksById, getSceneTrackIds],
  (byId, ids) => ids.map(id => byId.get(id))
)

export const getActiveTrackIds = state => getSceneTrackIds(state, getActiveSceneId(state))

export const getActiveTracks = state => getSceneTracks(state, getActiveSceneId(state))

export const getSceneSummaries = createSelector(
  [getScenes, getActiveSceneId, getIdsByScene],
  (scenes, activeId, idsByScene) => scenes.map(({ id, name, updatedAt }) =>
    ({ id, name, updatedAt, isActive: id === activeId, trackCount: idsByScene.get(id, NO_IDS).length }))
)
