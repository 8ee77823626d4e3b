import { createSelector, weakMapMemoize } from 'reselect'
import { getMediaFiles } from '@core/media'
import { getMasterVolume } from '@core/scenes'
import { FLAT_EQ, getActiveTracks } from '@core/tracks'

const filesOf = weakMapMemoize((queue, mediaFiles) =>
  queue.map(({ id, fileId, durationMs }) => ({ id, path: mediaFiles.get(fileId).localPath, durationMs })))

// The same object for as long as the track is unchanged, so that a drag is compared with one track only.
const forEngine = weakMapMemoize((track, mediaFiles) => {
  const { id, volume, speed, eq, eqBypassed, repeat, swapLR, mode, x, y, distance, queue } = track
  const files = filesOf(queue, mediaFiles)
  return { id, files, volume, speed, eq: eqBypassed ? FLAT_EQ : eq, repeat, swapLR, mode, x, y, distance }
})

// The active scene as `syncTrack` and `exportMix` take it.
export const getActiveMix = createSelector(
  [getMasterVolume, getActiveTracks, getMediaFiles],
  (masterVolume, tracks, mediaFiles) => ({ masterVolume, tracks: tracks.map(track => forEngine(track, mediaFiles)) })
)
