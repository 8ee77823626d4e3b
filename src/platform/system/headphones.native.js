import EventEmitter from 'eventemitter3'
import { Platform } from 'react-native'
import { nativeModule, watchNativeEvent } from './native-module'
import { together, watchSystemEvent } from './events'

// A head at rest still trembles; each report may cost the engine a crossfade.
const SMALLEST_TURN_RAD = Math.PI / 180

const yaw = new EventEmitter()
const wrapRad = angleRad => Math.atan2(Math.sin(angleRad), Math.cos(angleRad))

// Both systems send these only when the device in use goes, not for an idle one.
export const watchDisconnect = listener => Platform.OS === 'ios'
  ? watchSystemEvent('routeChange', ({ reason }) => reason === 'OldDeviceUnavailable' && listener())
  : watchNativeEvent('becomingNoisy', () => listener())

// Clockwise from where the head faced when `trackYaw` was called; null when tracking ends or the earphones leave.
export function watchYaw (listener) {
  yaw.on('change', listener)
  return () => { yaw.off('change', listener) }
}

// Runs the earphones' sensors until the returned function is called.
export function trackYaw () {
  let frontRad = null
  let reportedRad = 0

  // Core Motion counts anticlockwise, from a direction of its own that changes on every connection.
  function turn ({ yawRad }) {
    frontRad ??= yawRad
    const turnedRad = wrapRad(frontRad - yawRad)
    if (Math.abs(wrapRad(turnedRad - reportedRad)) < SMALLEST_TURN_RAD) return
    reportedRad = turnedRad
    yaw.emit('change', turnedRad)
  }

  function reset () {
    frontRad = null
    reportedRad = 0
    yaw.emit('change', null)
  }

  const stopListening = together(watchNativeEvent('headYaw', turn), watchNativeEvent('earphonesChanged', reset))
  nativeModule().startHeadYaw()
  return together(() => nativeModule().stopHeadYaw(), stopListening, reset)
}
