/* eslint-env jest */
// Each job is run again and again, with a different one of its writes going wrong each time.
import AsyncStorage from '@react-native-async-storage/async-storage'
import fs from 'fs'
import RNFS from 'react-native-fs'
import { getQueueItems, queueActions } from '@core/queue'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import {
  launchApp, launchWithTracks, onDisk, ownFile, storedMedia, usePretendPhone, wipePhone
} from '@test/support/app-store'

usePretendPhone()

const WRITES = [[AsyncStorage, 'setItem'], [RNFS, 'mkdir'], [RNFS, 'copyFile'], [RNFS, 'moveFile'], [RNFS, 'unlink']]

const MISHAPS = {
  'the write fails': () => Promise.reject(new Error('EIO')),
  'the app stops before it': () => new Promise(() => {}),
  'the app stops after it': write => write().then(() => new Promise(() => {}))
}

const JOBS = {
  edit: app => app.do(mixTrackActions.edit(app.trackIds[0], { volume: 0.5, x: 1 })),
  seek: app => app.do(transportActions.seek(app.trackIds[0], 9000)),
  import: app => app.pick([ownFile('new.mp3')]),
  'import into a queue': app => app.pick([ownFile('new.mp3')], app.trackIds[0]),
  'removal from a queue': app => app.do(queueActions.removeItem(app.trackIds[1], app.get(getQueueItems, app.trackIds[1])[0].id)),
  'copy of a scene': app => app.do(sceneActions.duplicate(app.get(getActiveSceneId))),
  'deletion of a scene': app => app.do(sceneActions.remove(app.get(getActiveSceneId)))
}

// Counts the writes made during `act`, and hands the one numbered `step` to the mishap.
// A copy that goes wrong leaves a part.
async function withMishap (step, mishap, act) {
  let count = 0
  const spies = WRITES.map(([library, name]) => {
    const write = library[name]
    return jest.spyOn(library, name).mockImplementation((...args) => {
      if (count++ !== step) return write(...args)
      if (name === 'copyFile') fs.writeFileSync(args[1], '{"ki')
      return mishap(() => {
        if (name === 'copyFile') fs.rmSync(args[1])
        return write(...args)
      })
    })
  })
  await act()
  spies.forEach(spy => spy.mockRestore())
  return count
}

// What the listener would see, without the ids and dates that differ from run to run.
const outline = ({ scenes, tracks, queueItems, mediaFiles }) => ({
  scenes: scenes.map(({ name }) => name),
  tracks: tracks.map(({ name, volume, x, positionMs }) => [name, volume, x, positionMs]),
  queued: queueItems.map(({ fileId }) => mediaFiles.find(({ id }) => id === fileId).originalName)
})

async function relaunchWhole () {
  const { document, notices } = await launchApp()
  expect(notices).toEqual([])
  expect(storedMedia().map(path => [path, fs.statSync(onDisk(path)).size]))
    .toEqual(document.mediaFiles.map(({ localPath, sizeBytes }) => [localPath, sizeBytes]).sort())
  return outline(document)
}

async function run (job, step, mishap) {
  await wipePhone()
  const app = await launchWithTracks({}, {})
  await app.pick([ownFile('c.mp3')], app.trackIds[1])
  await app.wait()
  const before = outline(app.document)
  const stepCount = await withMishap(step, mishap, () => job(app).then(() => app.wait()))
  return { before, stepCount, notices: app.notices, after: await relaunchWhole() }
}

describe.each(Object.keys(MISHAPS))('at every step, %s', mishapName => {
  test.each(Object.keys(JOBS))('%s: the old or the new data is whole, and no orphan is left', async jobName => {
    const clean = await run(JOBS[jobName])
    expect(clean.after).not.toEqual(clean.before)

    for (let step = 0; step < clean.stepCount; step++) {
      const { after, notices } = await run(JOBS[jobName], step, MISHAPS[mishapName])
      expect([clean.before, clean.after]).toContainEqual(after)
      const isLost = JSON.stringify(after) === JSON.stringify(clean.before)
      if (isLost && mishapName === 'the write fails') expect(notices).toHaveLength(1)
    }
  })

  test('first launch: the next one has the whole demo, once', async () => {
    const stepCount = await withMishap(null, null, launchApp)
    const demo = await relaunchWhole()
    expect(demo.tracks).toHaveLength(3)

    for (let step = 0; step < stepCount; step++) {
      await wipePhone()
      await withMishap(step, MISHAPS[mishapName], launchApp)
      expect(await relaunchWhole()).toEqual(demo)
      for (const name of fs.readdirSync(RNFS.MainBundlePath).filter(name => name.endsWith('.m4a'))) {
        expect(fs.statSync(`${RNFS.DocumentDirectoryPath}/${name}`).size).toBe(
          fs.statSync(`${RNFS.MainBundlePath}/${name}`).size
        )
      }
    }
  })
})
