import { AppState, Platform } from 'react-native'

// iOS ends a background app that holds 80% of a core for a minute, and the mix would end with it. Work there waits
// until the app is in front, or `signal` aborts. Slowing it would be a guess: JavaScript cannot see its threads' load.
export async function untilHeavyWorkIsSafe (signal) {
  if (Platform.OS !== 'ios' || AppState.currentState !== 'background' || signal?.aborted) return
  await new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => state === 'background' || resume())
    signal?.addEventListener('abort', resume)

    function resume () {
      subscription.remove()
      signal?.removeEventListener('abort', resume)
      resolve()
    }
  })
}
