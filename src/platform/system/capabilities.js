export const listMissingFeatures = () => []

export const readHeadTracking = () => 'browser'

export const watchHeadTracking = () => () => {}
