// What the engine and the sagas need of React Native when they run on the phone's audio core.
const EventEmitter = require('events')
const { createMixerSystem } = require('./mixer-system')

const DeviceEventEmitter = new EventEmitter().setMaxListeners(0)

function subscribe (name, listener) {
  DeviceEventEmitter.on(name, listener)
  return { remove: () => DeviceEventEmitter.off(name, listener) }
}

class NativeEventEmitter {
  addListener = subscribe
}

const Platform = { OS: 'android', select: choices => choices[Platform.OS] ?? choices.native ?? choices.default }

module.exports = {
  AppRegistry: { registerHeadlessTask () {} },
  AppState: { currentState: 'active', addEventListener: (name, listener) => subscribe(`appState:${name}`, listener) },
  DeviceEventEmitter,
  NativeEventEmitter,
  NativeModules: { MixerSystem: createMixerSystem(DeviceEventEmitter).methods },
  Platform
}
