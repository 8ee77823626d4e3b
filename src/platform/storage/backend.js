// react-native-storage's browser build expects this global.
import 'regenerator-runtime/runtime'

// A browser puts localStorage on disk some seconds after a write.
export const SAVES_REACH_DISK_AT_ONCE = false

export { default as storageBackend } from '@react-native-async-storage/async-storage'
