import EventEmitter from 'eventemitter3'

// The events of an AudioEngine. Each method subscribes, and returns the function that unsubscribes.
export class EngineEvents {
  emitter = new EventEmitter()

  // ({ trackId, itemIndex })
  onItemChanged (listener) { return this.subscribe('itemChanged', listener) }

  // ({ [trackId]: positionMs }) for every playing track, every 250 ms of audio, and for a track as it pauses.
  onPosition (listener) { return this.subscribe('position', listener) }

  // (atSec): when, on the audio clock, tracks that were started or moved together will be heard.
  onStarted (listener) { return this.subscribe('started', listener) }

  // ({ trackId }) once the last item has been heard, or none can be played. The track is then paused.
  onEnded (listener) { return this.subscribe('ended', listener) }

  // () when headphones are unplugged.
  onRouteChanged (listener) { return this.subscribe('routeChanged', listener) }

  // ({ message }) when the system stops the sound, or will not let it start. Every track is then paused.
  onOutputRefused (listener) { return this.subscribe('outputRefused', listener) }

  // (yawRad), clockwise seen from above; null when the earphones leave.
  onHeadYaw (listener) { return this.subscribe('headYaw', listener) }

  // ({ trackId, path, code, message }) for an item that is skipped; the code is one of FAULTS.
  onError (listener) { return this.subscribe('error', listener) }

  // () when the sleep fade has reached silence. Every track is then paused.
  onSleepEnded (listener) { return this.subscribe('sleepEnded', listener) }

  // (fraction)
  onExportProgress (listener) { return this.subscribe('exportProgress', listener) }

  subscribe (name, listener) {
    this.emitter.on(name, listener)
    return () => { this.emitter.off(name, listener) }
  }
}
