export const getMedia = state => state.media

export const getMediaFiles = state => state.media.files

export const getMeasureCount = state => state.media.measureCount

export const getIsRetained = (state, path) => state.media.retained.some(pathSet => pathSet.has(path))
