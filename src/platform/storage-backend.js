// react-native-storage's browser build expects this global.
import 'regenerator-runtime/runtime'

export { default as storageBackend } from '@react-native-async-storage/async-storage'
