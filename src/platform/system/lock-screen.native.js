// The lock screen's controls. On Android their notification is also what holds the foreground service.
import { Platform } from 'react-native'
import { PlaybackNotificationManager } from 'react-native-audio-api'
import { watchNativeEvent } from './native-module'
import { together } from './events'

const COMMANDS = {
  playbackNotificationPlay: 'play',
  playbackNotificationPause: 'pause',
  playbackNotificationStop: 'pause',
  // Their events say 15 seconds on Android whatever the buttons show.
  playbackNotificationSkipBackward: 'back',
  playbackNotificationSkipForward: 'forward',
  playbackNotificationDismissed: 'dismiss'
}

// iOS starts with every control on. Android starts with none, and again after each `hide`.
const CONTROLS = {
  ios: { nextTrack: false, previousTrack: false, seekTo: false },
  android: { play: true, pause: true, skipBackward: true, skipForward: true }
}

let hasControls = false

// Null takes the controls away. One call at a time: iOS may run them out of order.
export async function showOnLockScreen (mix) {
  if (!mix) {
    if (hasControls) await PlaybackNotificationManager.hide()
    hasControls = false
    return
  }
  const { title, subtitle, isPlaying } = mix
  // iOS ignores `state` and goes by `speed`.
  const status = isPlaying ? { state: 'playing', speed: 1 } : { state: 'paused', speed: 0 }
  await PlaybackNotificationManager.show({ title, artist: subtitle, ...status })
  if (hasControls) return
  for (const [name, isOn] of Object.entries(CONTROLS[Platform.OS])) {
    await PlaybackNotificationManager.enableControl(name, isOn)
  }
  hasControls = true
}

// The listener gets 'play', 'pause', 'back', 'forward' or 'dismiss'.
export function watchLockScreen (listener) {
  const subscriptions = Object.entries(COMMANDS)
    .map(([event, command]) => PlaybackNotificationManager.addEventListener(event, () => listener(command)))
  return together(
    () => subscriptions.forEach(subscription => subscription.remove()),
    watchNativeEvent('windowClosed', () => listener('dismiss'))
  )
}
