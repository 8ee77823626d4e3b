import { NativeRouter } from 'react-router-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import AppRoutes from '@views/routes'

export default function App () {
  return (
    <GestureHandlerRootView testID='app-ready'>
      <SafeAreaProvider>
        <NativeRouter><AppRoutes /></NativeRouter>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
