/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import RNFS from 'react-native-fs'
import { settle } from './app-store'

const CALLS = [
  [AsyncStorage, 'setItem'],
  ...['copyFile', 'exists', 'mkdir', 'moveFile', 'read', 'stat', 'unlink', 'writeFile'].map(name => [RNFS, name])
]

// From now on each call to the pretend phone's disk waits, until the test lets it through.
export function slowDownDisk () {
  const waiting = []
  const spies = CALLS.map(([library, name]) => {
    const run = library[name]
    return jest.spyOn(library, name).mockImplementation((...args) =>
      new Promise((resolve, reject) => waiting.push({ resolve, reject })).then(() => run(...args)))
  })

  return {
    get waitingCount () { return waiting.length },

    // Lets one call through, or fails it with `error`.
    async step (index = 0, error = null) {
      const [call] = waiting.splice(index, 1)
      if (error) call.reject(error)
      else call.resolve()
      await settle()
    },

    async stepUntil (isReached) {
      while (!isReached()) await this.step()
    },

    // The disk is quick again.
    async finish () {
      spies.forEach(spy => spy.mockRestore())
      waiting.splice(0).forEach(({ resolve }) => resolve())
      await settle()
    },

    // A force quit: nothing that the app has begun reaches the disk.
    async kill (app) {
      app.store.close()
      await settle()
      waiting.length = 0
      await this.finish()
    }
  }
}
