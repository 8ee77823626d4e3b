import { AudioManager } from 'react-native-audio-api'

export function watchSystemEvent (name, listener) {
  const subscription = AudioManager.addSystemEventListener(name, listener)
  return () => subscription.remove()
}

// Turns several unsubscribe functions into one.
export const together = (...stops) => () => stops.forEach(stop => stop())
