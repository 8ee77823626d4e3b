// The sounds that ship with the app, in assets/samples.
export const SAMPLES = [
  { id: 'stream', name: 'Stream' },
  { id: 'birds', name: 'Birds' },
  { id: 'campfire', name: 'Campfire' },
  { id: 'rain', name: 'Rain' }
]
