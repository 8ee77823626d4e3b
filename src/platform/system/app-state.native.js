import { AppState } from 'react-native'

// Calls `listener(isInBackground)`. iOS's "inactive" counts: an app closed from the switcher gets no further.
export function watchBackground (listener) {
  const subscription = AppState.addEventListener('change', state => listener(state !== 'active'))
  return () => subscription.remove()
}
