export { QUANTUM_FRAMES } from '@platform/quantum'

export const SAMPLE_RATE_HZ = 44100
export const POSITION_INTERVAL_MS = 250
