export { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '@platform/audio/constants'

export const POSITION_INTERVAL_MS = 250
