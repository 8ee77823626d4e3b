export { playedSpeed } from '@platform/queue-source'
export { AudioEngine } from './audio-engine'
export { syncTrack } from './sync-track'
