import { weakMapMemoize } from 'reselect'
import { getMedia } from '@core/media'
import { getMixTrack } from '@core/tracks'

const NO_QUEUE = []

// Worked out once for each version of a queue, not on each tick or drag.
const describeQueue = weakMapMemoize((queue, { files, missingPaths }) => {
  let durationMs = 0
  const items = queue.map((item, index) => {
    const { localPath: path, originalName: name, kind, channels } = files.get(item.fileId)
    const startMs = durationMs
    durationMs += item.durationMs
    return { ...item, index, startMs, path, name, kind, channels, isMissing: missingPaths.has(path) }
  })
  return {
    items,
    durationMs,
    isPlayable: items.some(({ isMissing }) => !isMissing),
    hasMissingFile: items.some(({ isMissing }) => isMissing),
    hasVideo: items.some(({ kind }) => kind === 'video'),
    isMono: items.every(({ channels }) => channels === 1)
  }
})

const getDescription = (state, trackId) =>
  describeQueue(getMixTrack(state, trackId)?.queue ?? NO_QUEUE, getMedia(state))

// [{ id, index, fileId, name, path, kind, channels, startMs, durationMs, isMissing }]
export const getQueueItems = (state, trackId) => getDescription(state, trackId).items

// Source time, whatever the speed.
export const getTrackDurationMs = (state, trackId) => getDescription(state, trackId).durationMs

export const getIsTrackPlayable = (state, trackId) => getDescription(state, trackId).isPlayable

export const getHasMissingFile = (state, trackId) => getDescription(state, trackId).hasMissingFile

export const getHasVideo = (state, trackId) => getDescription(state, trackId).hasVideo

export const getIsTrackMono = (state, trackId) => getDescription(state, trackId).isMono
