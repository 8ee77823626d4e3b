import { Record } from 'immutable'
import { AAC_BITS_PER_SECOND } from '@platform/audio/constants'

export const EXPORT_MINUTES_RANGE = { min: 1, max: 180, step: 1 }
const MINUTE_MS = 60000

// The file's index, and an encoder that runs a little over its rate.
const SIZE_MARGIN = 1.02

// Never saved. `state` is 'idle', 'rendering', 'done', 'failed' or 'cancelled'; `failure` is one of FAULTS, if known.
export const ExportJob = Record({
  sceneId: null, durationMs: 0, progress: 0, state: 'idle', outputPath: null, failure: null
})

export const exportSizeBytes = durationMs => Math.ceil(durationMs / 1000 * AAC_BITS_PER_SECOND / 8 * SIZE_MARGIN)

// A file's length for `minutes`, or with null for the longest track, which is cut at the limit. Null if there is none.
export function exportDurationMs (minutes, longestMs) {
  const { min, max } = EXPORT_MINUTES_RANGE
  if (minutes === null) return longestMs ? Math.min(longestMs, max * MINUTE_MS) : null
  return Number.isInteger(minutes) && minutes >= min && minutes <= max ? minutes * MINUTE_MS : null
}
