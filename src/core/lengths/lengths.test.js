/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import fs from 'fs'
import { getLaunchStatus } from '@core/lifecycle'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { transportActions } from '@core/transport'
import { StandInEngine, standInSound } from '@test/doubles/stand-in-engine'
import { launchApp, launchWithTracks, onDisk, ownFile, usePretendPhone } from '@test/support/app-store'
import { backUp, restore } from '@test/support/backups'

usePretendPhone()

let older, probe
const lengthsMs = rows => rows.map(({ durationMs }) => durationMs)

// Two scenes share a queue of 10 s and 20 s, and stand 5 s into the second. Today's reader finds 12 s in the first.
beforeEach(async () => {
  const app = await launchWithTracks({ durationMs: 10000 })
  await app.pick([ownFile('second.mp3', { durationMs: 20000 })], app.trackIds[0])
  await app.do(transportActions.seek(app.trackIds[0], 15000), sceneActions.duplicate(app.get(getActiveSceneId)))
  await app.wait(60000)
  older = app.document
  const stored = await AsyncStorage.getItem('document-1')
  await AsyncStorage.setItem('document-1', stored.replace(/,"readerVersion":\d+/g, ''))
  fs.writeFileSync(onDisk(older.mediaFiles[0].localPath), standInSound({ durationMs: 12000, channels: 1 }))
  probe = jest.spyOn(StandInEngine.prototype, 'probe')
})

test('stored lengths follow a better reader, once, and every track keeps its place and its scene its date', async () => {
  await (await launchApp()).wait()
  const { document, notices } = await launchApp()
  expect(document.mediaFiles).toMatchObject([{ durationMs: 12000, channels: 1 }, { durationMs: 20000 }])
  expect(lengthsMs(document.queueItems)).toEqual([12000, 20000, 12000, 20000])
  expect(document.tracks.map(({ positionMs }) => positionMs)).toEqual([17000, 17000])
  expect([document.scenes, notices, probe.mock.calls.length]).toEqual([older.scenes, [], 2])
})

test('launch and play do not wait for it, and a backup of old lengths is measured after its restore', async () => {
  probe.mockReturnValueOnce(new Promise(() => {}))
  const app = await launchApp()
  await app.do(transportActions.playAll())
  expect([app.get(getLaunchStatus), app.engine.playingIds()]).toEqual(['ready', app.trackIds])
  expect(lengthsMs(app.document.mediaFiles)).toEqual([10000, 20000])
  await restore(app, await backUp(app))
  expect(lengthsMs(app.document.mediaFiles)).toEqual([12000, 20000])
})

test('a file that cannot be read keeps its record, and is tried at the next launch', async () => {
  probe.mockRejectedValueOnce(new Error('EIO'))
  const app = await launchApp()
  await app.wait()
  expect([lengthsMs(app.document.mediaFiles), app.notices]).toEqual([[10000, 20000], []])
  expect(lengthsMs((await launchApp()).document.mediaFiles)).toEqual([12000, 20000])
})

// As a browser cannot play a phone's ALAC.
test('a file that this device cannot play comes whole through a backup and a restore', async () => {
  fs.writeFileSync(onDisk(older.mediaFiles[0].localPath), 'another codec')
  const app = await launchApp()
  await restore(app, await backUp(app))
  await app.wait()
  const [file] = (await launchApp()).document.mediaFiles
  expect(file.localPath).not.toBe(older.mediaFiles[0].localPath)
  expect([file.durationMs, fs.readFileSync(onDisk(file.localPath), 'utf8')]).toEqual([10000, 'another codec'])
})
