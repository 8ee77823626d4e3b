// react-native-storage's browser build expects this global.
import 'regenerator-runtime/runtime'

import { openDB } from 'idb'

const TABLE = 'values'
// Version 0.1.0 kept its values in localStorage. Finding none there, it would take every stored sound for an orphan.
const MOVED_MARK = 'moved to IndexedDB'

let connection = null

const connect = () => (connection ??= openDB('spatial-sound-mixer', 1, {
  upgrade: database => database.createObjectStore(TABLE),
  terminated: () => { connection = null }
}).catch(error => {
  connection = null
  throw error
}))

// async-storage's browser builds do not wait for the disk: localStorage gets there up to 15 s after a write.
// A strict transaction ends only once it is there, which must be known before any media is deleted.
export const storageBackend = {
  async setItem (key, text) {
    const transaction = (await connect()).transaction(TABLE, 'readwrite', { durability: 'strict' })
    const written = transaction.store.put(text, key)
    // Left to commit by itself, it would be dropped by a page that is closing.
    transaction.commit()
    await Promise.all([transaction.done, written])
    if (key in window.localStorage) window.localStorage.setItem(key, MOVED_MARK)
  },

  getItem: async key => await (await connect()).get(TABLE, key) ?? window.localStorage.getItem(key)
}
