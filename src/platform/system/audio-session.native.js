// The app's place among the other apps that make sound.
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import { watchSystemEvent } from './events'

export const getMixingSideEffect = () => Platform.OS === 'ios'
  ? 'While this is on, iOS shows no lock-screen controls.'
  : 'While this is on, Android reports no calls or alarms, so they do not pause the mix.'

// `activity` is 'playing', 'interrupted' or 'resting'.
export function configureSession ({ mixWithOthers, activity }) {
  if (Platform.OS === 'ios') {
    const iosOptions = mixWithOthers ? ['mixWithOthers'] : []
    // The library activates the session when sound starts, and not before.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions })
    AudioManager.observeAudioInterruptions(true)
  } else if (mixWithOthers || activity !== 'interrupted') {
    // On Android this takes or gives up audio focus; the patched library reports a refusal as an interruption.
    // During a call the request stands, or the call's end would never be reported.
    AudioManager.observeAudioInterruptions(!mixWithOthers && activity === 'playing')
  }
}

// The listener gets 'began', then 'resume' or 'stay-paused', or no more if another player has taken over.
export const watchInterruptions = listener => watchSystemEvent('interruption', ({ type, shouldResume }) =>
  listener(type === 'began' ? 'began' : shouldResume ? 'resume' : 'stay-paused'))
