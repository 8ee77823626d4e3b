import { BackHandler } from 'react-native'

export function watchBackButton (listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener()
    return true
  })
  return () => subscription.remove()
}
