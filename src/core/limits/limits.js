import { getScenes } from '@core/scenes'
import { getMixTrack, getMixTracksById, getSceneTracks } from '@core/tracks'

// Only additions are refused: stored data or a backup that is already past a limit opens whole.
const LIMITS = { filesInPick: 2000, itemsInQueue: 2000, tracksInScene: 1000, scenes: 500, itemsInAll: 10000 }

export const countItems = tracks => tracks.reduce((sum, { queue }) => sum + queue.length, 0)

// The limit that an addition would pass, in the listener's words, or null. Each count is optional: files `picked`,
// files `queued` in one track (`trackId`, or a new one), `tracks` for `sceneId`, `scenes`, and queue `items` in all.
export function getLimitProblem (state, { sceneId, trackId, picked, queued, tracks, scenes, items }) {
  const queueLength = getMixTrack(state, trackId)?.queue.length ?? 0
  const checks = [
    [picked, 0, LIMITS.filesInPick, 'files at a time'],
    [queued, queueLength, LIMITS.itemsInQueue, 'files in one track'],
    [tracks, getSceneTracks(state, sceneId).length, LIMITS.tracksInScene, 'tracks in a scene'],
    [scenes, getScenes(state).length, LIMITS.scenes, 'scenes'],
    [items, countItems(getMixTracksById(state)), LIMITS.itemsInAll, 'sounds in all scenes together']
  ]
  for (const [added, present, limit, unit] of checks) {
    if (added && present + added > limit) return `The limit is ${limit.toLocaleString('en')} ${unit}.`
  }
  return null
}
