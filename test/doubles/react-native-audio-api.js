// The library's system layer, for the unit suite. `rig` takes and records what the phone core's rig does,
// so that the same cases run on both. It makes no sound.
const EventEmitter = require('events')

const events = new EventEmitter().setMaxListeners(0)
const rig = { platform: {}, systemCalls: [], emit: (name, event = {}) => events.emit(name, event) }
const record = async (...call) => { rig.systemCalls.push(call) }

function subscribe (name, listener) {
  events.on(name, listener)
  return { remove: () => events.off(name, listener) }
}

const AudioManager = {
  addSystemEventListener: subscribe,
  getDevicesInfo: async () => ({ currentOutputs: [] }),
  observeAudioInterruptions: isOn => record('observeAudioInterruptions', 'gain', isOn),
  setAudioSessionOptions: ({ iosCategory, iosMode, iosOptions }) => record('setAudioSessionOptions', iosCategory, iosMode, iosOptions)
}

const PlaybackNotificationManager = {
  addEventListener: subscribe,
  enableControl: (control, enabled) => record('showNotification', 'playback', 'playback', { control, enabled }),
  hide: () => record('hideNotification', 'playback'),
  show: info => record('showNotification', 'playback', 'playback', info)
}

module.exports = { AudioManager, PlaybackNotificationManager, rig }
