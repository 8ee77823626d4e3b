import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider, useSelector } from 'react-redux'
import { NativeRouter } from 'react-router-native'

import HeldStore from '@components/held-store'
import Shell from '@components/shell'
import { getIsInBackground } from '@core/lifecycle'

import { MetersContext } from './meters'
import AppRoutes from './routes'

// Saying no to both keeps react-router from warning about its next version.
const ROUTER_FUTURE = { v7_startTransition: false, v7_relativeSplatPath: false }

// Android queues every commit that is made in the background until the app returns, which may be a night later.
const HeldWhileHidden = ({ children }) => <HeldStore isHeld={useSelector(getIsInBackground)}>{children}</HeldStore>

export default function Root ({ store, meters, initialEntries }) {
  return (
    <Provider store={store}>
      <MetersContext value={meters}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <NativeRouter future={ROUTER_FUTURE} initialEntries={initialEntries}>
              <HeldWhileHidden><Shell><AppRoutes /></Shell></HeldWhileHidden>
            </NativeRouter>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </MetersContext>
    </Provider>
  )
}
