// Small JSON values by key. A write either happens whole or leaves the old value.
import Storage from 'react-native-storage'
import { rethrowWriteError } from './files'
import { storageBackend } from './backend'

// The library writes this key as it starts, only to see if it gets a promise, and leaves a failure uncaught.
const TRIAL_KEY = '__react_native_storage_test'
const backend = {
  ...storageBackend,
  setItem: async (key, text) => key === TRIAL_KEY || storageBackend.setItem(key, text)
}

// Keys only, never ids: with ids the library reuses live rows and hides failed writes.
const storage = new Storage({ storageBackend: backend, defaultExpires: null, enableCache: false })

export const saveValue = (key, data) => storage.save({ key, data }).catch(rethrowWriteError)

// Undefined if nothing is stored, and null if what is stored is not a value. Rejects if the storage fails.
export const loadValue = key => storage.load({ key }).then(data => data ?? null, error => {
  if (error.name === 'NotFoundError') return undefined
  // The library's own failures, on text that is not JSON or is "null". The backend's errors have other names.
  if (['SyntaxError', 'TypeError'].includes(error.name)) return null
  throw error
})
