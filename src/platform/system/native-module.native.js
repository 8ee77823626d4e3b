// The app's one native module: ios/Mixer/MixerSystem.m and android/…/system/MixerSystemModule.kt.
import { NativeEventEmitter, NativeModules } from 'react-native'

// Null in a build that left the module out; the app then runs without the features that need it.
export const nativeModule = () => NativeModules.MixerSystem ?? null

export function watchNativeEvent (name, listener) {
  if (!nativeModule()) return () => {}
  const subscription = new NativeEventEmitter(nativeModule()).addListener(name, listener)
  return () => subscription.remove()
}
