import { createSelector, weakMapMemoize } from 'reselect'
import { getMediaFiles } from '@core/media'
import { getMasterVolume } from '@core/scenes'
import { getActiveTracks } from '@core/tracks'
import { getSoloTrackId } from '@core/transport'
import { FLAT_BANDS } from '@engine/equaliser'
import { mapSoundFields } from '@engine/track-fields'

const filesOf = weakMapMemoize((queue, mediaFiles) =>
  queue.map(({ id, fileId, durationMs }) => ({ id, path: mediaFiles.get(fileId).localPath, durationMs })))

// The same object for as long as the track is unchanged, so that a drag is compared with one track only.
const forEngine = weakMapMemoize((track, mediaFiles) => ({
  ...mapSoundFields((_, name) => track[name]),
  id: track.id,
  files: filesOf(track.queue, mediaFiles),
  eq: track.eqBypassed ? FLAT_BANDS : track.eq
}))

// The active scene as `syncTrack` and `exportMix` take it.
export const getActiveMix = createSelector(
  [getMasterVolume, getActiveTracks, getMediaFiles],
  (masterVolume, tracks, mediaFiles) => ({ masterVolume, tracks: tracks.map(track => forEngine(track, mediaFiles)) })
)

const silenced = weakMapMemoize(track => ({ ...track, volume: 0 }))

// The same for playback alone, where a solo silences the other tracks.
export const getLiveMix = createSelector([getActiveMix, getSoloTrackId], (mix, soloId) =>
  ({ ...mix, tracks: mix.tracks.map(track => soloId && track.id !== soloId ? silenced(track) : track) }))
