// What this phone, its earphones and this build of the app can do.
import { AppState, Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import { nativeModule, watchNativeEvent } from './native-module'
import { together, watchSystemEvent } from './events'

const NEED_NATIVE_MODULE = {
  ios: ['export', 'head tracking'],
  android: ['export', 'pausing when headphones disconnect']
}

export const listMissingFeatures = () => nativeModule() ? [] : NEED_NATIVE_MODULE[Platform.OS]

async function isOnBluetooth () {
  const { currentOutputs } = await AudioManager.getDevicesInfo()
  return currentOutputs.some(({ category }) => category === 'BluetoothA2DPOutput')
}

// `mayAsk` lets iOS ask for motion access. Until it has, it does not say which earphones have sensors.
// Where it cannot watch for them, it says so only while the sensors run. Until then any on Bluetooth might.
export async function readHeadTracking (mayAsk) {
  if (!nativeModule()) return 'not-built'
  const { access, isConnected, canWatch } = await nativeModule().readEarphones(mayAsk)
  if (access === 'unsupported' || access === 'denied') return access
  if (isConnected) return 'ready'
  if ((access === 'granted' && canWatch) || !await isOnBluetooth()) return 'no-earphones'
  return access === 'unasked' ? 'unasked' : 'unconfirmed'
}

// Calls back whenever `readHeadTracking` may have a new answer. Access is changed outside the app.
export function watchHeadTracking (listener) {
  const appState = AppState.addEventListener('change', state => state === 'active' && listener())
  return together(
    () => appState.remove(),
    watchNativeEvent('earphonesChanged', () => listener()),
    watchSystemEvent('routeChange', () => listener())
  )
}
