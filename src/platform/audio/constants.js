// Playback and export both run at this rate, whatever the device's.
export const SAMPLE_RATE_HZ = 44100

// Both engines render in blocks of this many frames.
export const QUANTUM_FRAMES = 128

export const AAC_BITS_PER_SECOND = 192000
