import { AppRegistry, Platform } from 'react-native'
import { nativeModule } from './native-module'

// Android runs JavaScript's timers in the background only during such a task. The native module ends it.
AppRegistry.registerHeadlessTask('keepAlive', () => () => new Promise(() => {}))

// On iOS sound keeps the app running by itself.
export function keepAlive ({ isPlaying, hasJob }) {
  nativeModule()?.setKeepAlive(hasJob || (isPlaying && Platform.OS === 'android'))
}
