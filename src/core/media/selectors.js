export const getMedia = state => state.media

export const getMediaFiles = state => state.media.files
