// Both engines render in blocks of this many frames.
export const QUANTUM_FRAMES = 128
