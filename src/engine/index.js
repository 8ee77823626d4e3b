export { playedSpeed } from '@platform/audio/queue-source'
export { AudioEngine } from './audio-engine'
export { syncTrack } from './sync-track'
