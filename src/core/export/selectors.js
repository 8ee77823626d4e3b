import { getHasMissingFile, getIsTrackPlayable, getQueueItems } from '@core/queue'
import { getActiveTracks } from '@core/tracks'
import { playedSpeed } from '@engine'

export const getExportJob = state => state.export

export const getIsExporting = state => getExportJob(state).state === 'rendering'

const getPlayableTracks = state => getActiveTracks(state).filter(({ id }) => getIsTrackPlayable(state, id))

export const getCanExport = state => getPlayableTracks(state).length > 0

export const getExportSkipsFiles = state => getActiveTracks(state).some(({ id }) => getHasMissingFile(state, id))

// As it is heard: at its speed, and without its missing items.
function heardMs (state, { id, speed }) {
  const sourceMs = getQueueItems(state, id).reduce((sum, item) => item.isMissing ? sum : sum + item.durationMs, 0)
  return Math.ceil(sourceMs / playedSpeed(speed))
}

// Null if every track repeats.
export function getLongestTrackMs (state) {
  const lengthsMs = getPlayableTracks(state).filter(({ repeat }) => !repeat).map(track => heardMs(state, track))
  return lengthsMs.length ? Math.max(...lengthsMs) : null
}
