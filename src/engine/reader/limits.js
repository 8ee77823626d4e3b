export const MAX_FILE_BYTES = 64 * 2 ** 30
export const MAX_DURATION_HOURS = 200
export const MIN_SAMPLE_RATE_HZ = 4000
export const MAX_SAMPLE_RATE_HZ = 384000
export const MAX_CHANNELS = 8
export const MAX_PARTS = 1000
