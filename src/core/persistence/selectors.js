import { weakMapMemoize } from 'reselect'
import { getMediaFiles } from '@core/media'
import { getCurrentItem, getPositionMs } from '@core/positions'
import { getActiveSceneId, getScenes } from '@core/scenes'
import { getSettings } from '@core/settings'
import { getSleepTimer } from '@core/sleep-timer'
import { getSceneTracks } from '@core/tracks'
import { DOCUMENT_VERSION } from './document-schema'

const isoOrNull = timeMs => timeMs === null ? null : new Date(timeMs).toISOString()

// Remembered for each record, so that a save after one edit does not convert a hundred scenes again.
const rowOf = weakMapMemoize(record => record.toObject())
const trackRowOf = weakMapMemoize(track => {
  const { queue, ...row } = track.toObject()
  return row
})
const queueRowsOf = weakMapMemoize(({ id: trackId, queue }) =>
  queue.map((item, order) => ({ ...item, trackId, order })))

// Everything that is stored or backed up, as plain JSON.
export function getDocument (state) {
  const scenes = getScenes(state)
  const tracksByScene = scenes.map(({ id }) => getSceneTracks(state, id))
  const queueItems = tracksByScene.flat().flatMap(track => queueRowsOf(track))
  const mediaFiles = getMediaFiles(state)
  const { startedAtMs, endsAtMs, fadeSec } = getSleepTimer(state)

  return {
    schemaVersion: DOCUMENT_VERSION,
    scenes: scenes.map(scene => ({ ...rowOf(scene), isActive: scene.id === getActiveSceneId(state) })),
    tracks: tracksByScene.flatMap(tracks => tracks.map((track, order) => ({
      ...trackRowOf(track),
      order,
      positionMs: getPositionMs(state, track.id),
      currentItemIndex: track.queue.length > 1 ? getCurrentItem(state, track.id).index : 0
    }))),
    queueItems,
    mediaFiles: [...new Set(queueItems.map(({ fileId }) => fileId))].map(fileId => rowOf(mediaFiles.get(fileId))),
    settings: rowOf(getSettings(state)),
    sleepTimer: { startedAt: isoOrNull(startedAtMs), endsAt: isoOrNull(endsAtMs), fadeSec }
  }
}
