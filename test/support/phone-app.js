/* eslint-env jest */
// The app without its screens, on a pretend phone, with a scene of three tones: A, B and C.
import fs from 'fs'
import { setImmediate } from 'timers'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { device } from 'react-native-fs'
import { getIsReady } from '@core/lifecycle'
import { parseDocument } from '@core/persistence'
import { openDocumentStore } from '@core/persistence/document-store'
import { getPositionMs } from '@core/positions'
import { createAppStore } from '@core/store'
import { getSoundingIds } from '@core/transport'
import { READER_VERSION } from '@engine/reader/version'
import { absolutePath, makeFolder } from '@platform/storage/files'
import { PhoneSystem } from './phone-system'

export const TONES_HZ = { A: 300, B: 900, C: 2700 }
export const LENGTH_MS = 100000

const IDS = Object.keys(TONES_HZ)
const pathOf = id => `media/${id.toLowerCase()}`
const byId = valueOf => Object.fromEntries(IDS.map(id => [id, valueOf(id)]))
const nextTurn = () => new Promise(resolve => setImmediate(resolve))

const sceneDocument = (settings, tracks) => parseDocument({
  schemaVersion: 1,
  scenes: [{ id: 'scene', name: 'Three tones', isActive: true }],
  tracks: IDS.map((id, order) => ({ id, sceneId: 'scene', order, name: id, ...tracks[id] })),
  queueItems: IDS.map(id => ({ id, trackId: id, fileId: id, durationMs: LENGTH_MS })),
  mediaFiles: IDS.map(id => ({ id, localPath: pathOf(id), durationMs: LENGTH_MS, readerVersion: READER_VERSION })),
  settings: { seededDemo: true, seededSamples: true, ...settings }
})

// A `driver` is an engine and the means to move it: { engine, stepMs, fileFor(id), step(isAudioStopped), heardIds() }.
async function launchApp (os, createDriver, { settings = {}, tracks = {}, prepare = () => {}, ...phone } = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance', 'hrtime'] })
  const system = new PhoneSystem(os, phone)
  prepare(system)
  const driver = createDriver()
  await makeFolder('media')
  for (const id of IDS) fs.writeFileSync(absolutePath(pathOf(id)), driver.fileFor(id))
  await (await openDocumentStore()).writer.saveDocument(sceneDocument(settings, tracks))

  const store = createAppStore({ engine: driver.engine })
  let wallMs = Date.now()

  const app = {
    system,
    driver,
    store,
    areTimersStopped: false,
    select: selector => selector(store.getState()),
    soundingIds: () => [...app.select(getSoundingIds)].sort(),
    positionsMs: () => byId(id => getPositionMs(store.getState(), id)),

    async savedPositionsMs () {
      const { document } = await openDocumentStore()
      return byId(id => document.tracks.find(track => track.id === id).positionMs)
    },

    async run (seconds) {
      const endMs = wallMs + seconds * 1000
      await nextTurn()
      while (wallMs < endMs) {
        wallMs += driver.stepMs
        // Setting the time fires no timer.
        if (system.runsTimers && !app.areTimersStopped) jest.advanceTimersByTime(Math.round(wallMs) - Date.now())
        else jest.setSystemTime(Math.round(wallMs))
        await driver.step(system.hasStoppedAudio)
        await nextTurn()
      }
    },

    // Does something, and lets a second go by.
    async after (deed) {
      if (typeof deed === 'function') deed()
      else store.dispatch(deed)
      await app.run(1)
    },

    async until (selector) {
      while (!app.select(selector)) await nextTurn()
    },

    async close () {
      store.close()
      await driver.engine.close()
      await AsyncStorage.clear()
      device.reset()
      jest.useRealTimers()
      jest.restoreAllMocks()
    }
  }
  await app.until(getIsReady)
  await app.run(1)
  return app
}

// Gives `launch(options)`; what it launches is closed after the test.
export function usePhoneApp (os, createDriver) {
  let app = null
  afterEach(async () => {
    await app?.close()
    app = null
  })
  return async options => (app = await launchApp(os, createDriver, options))
}
