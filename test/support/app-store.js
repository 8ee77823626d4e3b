/* eslint-env jest */
// The real store on a pretend phone: the stand-in engine, a disk in a temporary folder, and a fake clock.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { picker } from '@react-native-documents/picker'
import fs from 'fs'
import os from 'os'
import path from 'path'
import { AppState } from 'react-native'
import { device } from 'react-native-fs'
import { setImmediate } from 'timers'
import { importActions } from '@core/importing'
import { getNotices } from '@core/notices'
import { getDocument } from '@core/persistence'
import { openDocumentStore } from '@core/persistence/document-store'
import { sceneActions } from '@core/scenes'
import { createAppStore } from '@core/store'
import { getActiveTrackIds, getActiveTracks } from '@core/tracks'
import { POSITION_INTERVAL_MS } from '@engine/constants'
import { StandInEngine, standInSound } from '@test/doubles/stand-in-engine'

const backgroundListeners = new Set()
let running = null
let ownFolder

// The doubles work on promises alone, so one turn of the event loop finishes whatever has begun.
export const settle = () => new Promise(resolve => setImmediate(resolve))

// A file of the listener's, outside the app. `content` is its text, or what the stand-in is to find in it.
export function ownFile (name, content = {}) {
  const file = path.join(fs.mkdtempSync(path.join(ownFolder, 'folder-')), name)
  fs.writeFileSync(file, typeof content === 'string' ? content : standInSound(content))
  return file
}

export function storedMedia () {
  const folder = path.join(device.folder, 'files/media')
  return fs.existsSync(folder) ? fs.readdirSync(folder).map(name => `media/${name}`).sort() : []
}

export const onDisk = storagePath => path.join(device.folder, 'files', storagePath)

// Stops the running app dead, as a force quit does, and starts another.
export async function launchApp () {
  running?.close()
  const engine = new StandInEngine()
  const store = running = createAppStore({ engine })
  await settle()

  const app = {
    store,
    engine,
    get: (selector, ...args) => selector(store.getState(), ...args),
    get tracks () { return app.get(getActiveTracks) },
    get trackIds () { return app.get(getActiveTrackIds) },
    get document () { return app.get(getDocument) },
    // What a launch would find now.
    stored: async () => (await openDocumentStore()).document,
    get notices () { return app.get(getNotices).map(({ message }) => message).toArray() },

    async do (...actions) {
      actions.forEach(action => store.dispatch(action))
      await settle()
    },

    pick (files, trackId) {
      picker.choose(files)
      return app.do(importActions.pickFiles(trackId))
    },

    // Time passes with every JS timer stopped, as on Android with the screen off.
    async play (durationMs) {
      for (let leftMs = durationMs; leftMs > 0; leftMs -= POSITION_INTERVAL_MS) {
        const stepMs = Math.min(leftMs, POSITION_INTERVAL_MS)
        jest.setSystemTime(Date.now() + stepMs)
        engine.advance(stepMs)
        await settle()
      }
    },

    // Time passes for the JS timers, but not for the engine.
    async wait (durationMs = 1000) {
      await jest.advanceTimersByTimeAsync(durationMs)
      await settle()
    },

    setAppState (state) {
      backgroundListeners.forEach(listener => listener(state))
      return settle()
    }
  }
  return app
}

// An app whose only scene has a saved track for each description, named a, b, c and so on.
export async function launchWithTracks (...descriptions) {
  const app = await launchApp()
  await app.do(sceneActions.remove(app.document.scenes[0].id), sceneActions.create('Test'))
  if (descriptions.length) await app.pick(descriptions.map((content, index) => ownFile(`${'abcdefgh'[index]}.mp3`, content)))
  await app.wait()
  return app
}

export async function wipePhone () {
  running?.close()
  device.reset()
  picker.reset()
  await AsyncStorage.clear()
}

// At the top of a test file: each test gets a new phone, and fails if a saga does.
export function usePretendPhone () {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2026-03-01T22:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] })
    jest.spyOn(console, 'error')
    jest.spyOn(AppState, 'addEventListener').mockImplementation((name, listener) => {
      backgroundListeners.add(listener)
      return { remove: () => backgroundListeners.delete(listener) }
    })
    ownFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-own-'))
    await wipePhone()
  })

  afterEach(() => {
    const errors = console.error.mock.calls.splice(0)
    running?.close()
    fs.rmSync(ownFolder, { recursive: true })
    fs.rmSync(device.folder, { recursive: true })
    jest.restoreAllMocks()
    jest.useRealTimers()
    expect(errors).toEqual([])
  })
}
