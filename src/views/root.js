import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { NativeRouter } from 'react-router-native'

import Shell from '@components/shell'

import { MetersContext } from './meters'
import AppRoutes from './routes'

// Saying no to both keeps react-router from warning about its next version.
const ROUTER_FUTURE = { v7_startTransition: false, v7_relativeSplatPath: false }

export default function Root ({ store, meters, initialEntries }) {
  return (
    <Provider store={store}>
      <MetersContext value={meters}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <NativeRouter future={ROUTER_FUTURE} initialEntries={initialEntries}>
              <Shell><AppRoutes /></Shell>
            </NativeRouter>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </MetersContext>
    </Provider>
  )
}
