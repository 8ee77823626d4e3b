export const BUILT_IN_PRESETS = [
  { id: 'clear-voice', name: 'Clear voice', eq: [-6, -2, 1, 4, 1.5] },
  { id: 'room-for-voice', name: 'Room for voice', eq: [0, -1.5, -12, -3, 0] },
  { id: 'soften-hiss', name: 'Soften hiss', eq: [0, 0, 0, -3, -10] },
  { id: 'cut-rumble', name: 'Cut rumble', eq: [-12, -2, 0, 0, 0] },
  { id: 'behind-a-wall', name: 'Behind a wall', eq: [3, 0, -8, -12, -12] },
  { id: 'sleep', name: 'Sleep', eq: [2, 1, -2, -6, -9] }
]
