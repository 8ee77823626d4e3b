import { getActiveMix } from '@core/bridge'
import { getMedia } from '@core/media'
import { getHasMissingFile, getIsTrackPlayable, getQueueItems } from '@core/queue'
import { getMasterVolume } from '@core/scenes'
import { getActiveTracks } from '@core/tracks'
import { getTracksInMix } from '@core/transport'
import { playedSpeed } from '@engine'

export const getExportJob = state => state.export

// Why an export would hold no sound: 'no-tracks', 'master-volume' or 'track-volumes'. Null if it would hold some.
export function getSilenceCause (state) {
  const tracks = getTracksInMix(state)
  if (!tracks.length) return 'no-tracks'
  if (getMasterVolume(state) === 0) return 'master-volume'
  return tracks.every(({ volume }) => volume === 0) ? 'track-volumes' : null
}

export function getPausedTrackNames (state) {
  const exported = new Set(getTracksInMix(state))
  return getActiveTracks(state)
    .filter(track => !exported.has(track) && getIsTrackPlayable(state, track.id))
    .map(({ name }) => name)
}

export const getExportSkipsFiles = state => getActiveTracks(state).some(({ id }) => getHasMissingFile(state, id))

// What `exportMix` takes. The sheet has said that files known to be missing are left out; any other stops the export.
export function getExportedMix (state) {
  const { masterVolume, tracks } = getActiveMix(state)
  const { missingPaths } = getMedia(state)
  const exportedIds = new Set(getTracksInMix(state).map(({ id }) => id))
  const withoutMissing = track => ({ ...track, files: track.files.filter(({ path }) => !missingPaths.has(path)) })
  return { masterVolume, tracks: tracks.filter(({ id }) => exportedIds.has(id)).map(withoutMissing) }
}

// As it is heard: at its speed, and without its missing items.
function heardMs (state, { id, speed }) {
  const sourceMs = getQueueItems(state, id).reduce((sum, item) => item.isMissing ? sum : sum + item.durationMs, 0)
  return Math.ceil(sourceMs / playedSpeed(speed))
}

// Null if every track repeats.
export function getLongestTrackMs (state) {
  const lengthsMs = getTracksInMix(state).filter(({ repeat }) => !repeat).map(track => heardMs(state, track))
  return lengthsMs.length ? Math.max(...lengthsMs) : null
}
