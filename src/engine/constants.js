export const SAMPLE_RATE_HZ = 44100
export const QUANTUM_FRAMES = 128
export const POSITION_INTERVAL_MS = 250
