// react-native-ui-lib, by deep import: its index pulls in native modules that the app does not link.
import './ui-shim'

export { default as UiDialog } from 'react-native-ui-lib/src/components/dialog'
export { default as UiSlider } from 'react-native-ui-lib/src/incubator/slider'
export { default as UiSwitch } from 'react-native-ui-lib/src/components/switch'
export { default as UiToast } from 'react-native-ui-lib/src/incubator/toast'
