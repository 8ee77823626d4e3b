/* eslint-env jest */
import fs from 'fs'
import { Platform } from 'react-native'
import RNFS, { device } from 'react-native-fs'
import { getLaunchStatus } from '@core/lifecycle'
import { getActiveSceneId, getScenes, sceneActions } from '@core/scenes'
import { transportActions } from '@core/transport'
import { launchApp, onDisk, storedMedia, usePretendPhone } from '@test/support/app-store'

usePretendPhone()

const samplesForPicker = () => fs.readdirSync(RNFS.DocumentDirectoryPath).filter(name => name.endsWith('.m4a')).sort()

test.each(['ios', 'android'])('the first launch on %s has three placed tracks, which play starts together', async system => {
  jest.replaceProperty(Platform, 'OS', system)
  const app = await launchApp()
  expect(app.get(getLaunchStatus)).toBe('ready')
  expect(app.tracks.map(({ name, mode, repeat }) => [name, mode, repeat]))
    .toEqual([['Brook', 'spatial', true], ['Birds', 'spatial', true], ['Campfire', 'spatial', true]])
  expect(new Set(app.trackIds.map(id => app.engine.settings.get(id).azimuthRad)).size).toBe(3)
  expect(app.engine.playingIds()).toEqual([])

  // With no wait: a browser allows sound only during the gesture.
  app.store.dispatch(transportActions.toggleAll())
  expect(app.engine.playingIds()).toEqual(app.trackIds)
})

test('the second launch finds the same demo', async () => {
  const { document } = await launchApp()
  expect((await launchApp()).document).toEqual(document)
  expect(storedMedia()).toHaveLength(3)
})

test('a deleted demo never returns, and takes its files with it', async () => {
  const app = await launchApp()
  await app.do(sceneActions.remove(app.get(getActiveSceneId)))
  await app.wait()
  expect(storedMedia()).toEqual([])
  expect((await launchApp()).get(getScenes)).toEqual([])
})

test("iOS gets the four samples in the picker's folder, once", async () => {
  await launchApp()
  expect(samplesForPicker()).toEqual(['birds.m4a', 'campfire.m4a', 'rain.m4a', 'stream.m4a'])
  fs.rmSync(`${RNFS.DocumentDirectoryPath}/rain.m4a`)
  await launchApp()
  expect(samplesForPicker()).not.toContain('rain.m4a')
})

test('with no room for the demo the app still starts, and the demo comes when there is room', async () => {
  device.setFreeBytes(fs.statSync(`${RNFS.MainBundlePath}/stream.m4a`).size + 1000)
  const app = await launchApp()
  expect([app.get(getLaunchStatus), app.notices, app.tracks, storedMedia()]).toEqual([
    'ready',
    ['Not enough space'],
    [],
    []
  ])
  device.mend()
  expect((await launchApp()).tracks).toHaveLength(3)
})

test('a launch clears orphan and temporary files, and keeps the indexes of files in use', async () => {
  await launchApp()
  const kept = [...storedMedia(), `${storedMedia()[0]}.index`].sort()
  for (const path of [`${storedMedia()[0]}.index`, 'media/orphan', 'media/orphan.index']) {
    fs.writeFileSync(onDisk(path), 'x')
  }
  fs.mkdirSync(`${RNFS.CachesDirectoryPath}/temp/export`, { recursive: true })
  await launchApp()
  expect(storedMedia()).toEqual(kept)
  expect(fs.readdirSync(RNFS.CachesDirectoryPath)).toEqual([])
})
