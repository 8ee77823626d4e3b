/* eslint-env jest */
import { picker } from '@react-native-documents/picker'
import fs from 'fs'
import { Platform } from 'react-native'
import RNFS, { device } from 'react-native-fs'
import { shareSheet } from 'react-native-share'
import { getHasMissingFile } from '@core/queue'
import { sceneActions } from '@core/scenes'
import { settingsActions } from '@core/settings'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { manifestOf } from '@test/support/altered-backups'
import {
  launchApp, launchWithTracks, onDisk, ownFile, storedMedia, usePretendPhone, wipePhone
} from '@test/support/app-store'
import { backUp, cachedFiles, chooseBackup, libraryOf, restore } from '@test/support/backups'
import { expectedOfFrozen, FROZEN_BACKUPS } from '@test/support/frozen-backups'
import { packZip, unpackZip } from '@test/support/zip-bytes'
import { backupActions, getBackupJob } from '.'

usePretendPhone()

const removeAllScenes = app => app.do(...app.document.scenes.map(({ id }) => sceneActions.remove(id)))

async function launchWithTwoScenes () {
  const app = await launchWithTracks({ durationMs: 200000 })
  await app.pick([ownFile('film.MOV', { kind: 'video' })], app.trackIds[0])
  await app.do(
    mixTrackActions.edit(app.trackIds[0], { speed: 0.85, eq: [3, 0, -2, 0, 12], x: -0.4, mode: 'spatial' }),
    transportActions.seek(app.trackIds[0], 133000),
    sceneActions.create('夜 / "late"'),
    settingsActions.change({ theme: 't3', eqPresets: [{ id: 'p', name: 'Mine', eq: [1, 2, 3, 4, 5] }] })
  )
  await app.pick([
    ownFile('雨 #1 100% [a]?.mp3'),
    ownFile('01.mp3', { durationMs: 1000 }),
    ownFile('01.mp3', { durationMs: 2000 })
  ])
  await app.do(mixTrackActions.duplicate(app.trackIds[0]))
  await app.wait()
  return app
}

test.each(['ios', 'android'])('on %s two deleted scenes return with their media, odd names and all', async system => {
  jest.replaceProperty(Platform, 'OS', system)
  const app = await launchWithTwoScenes()
  const before = libraryOf(app)
  expect(new Set(before.mediaFiles.map(({ originalName, hash }) => originalName + hash)).size).toBe(5)
  const zip = await backUp(app)
  await removeAllScenes(app)
  await app.wait()
  expect(storedMedia()).toEqual([])

  await restore(app, zip)
  expect(app.notices).toEqual(['Backup restored'])
  expect(libraryOf(app)).toEqual(before)
  expect(storedMedia().filter(path => path.endsWith('.mov'))).toHaveLength(1)
  expect(cachedFiles()).toEqual([])
  expect(libraryOf(await launchApp())).toEqual(before)
})

test('a restore on another phone replaces what was there, and leaves the mix paused', async () => {
  const first = await launchWithTwoScenes()
  const before = libraryOf(first)
  const zip = await backUp(first)
  await wipePhone()

  const app = await launchApp()
  await app.do(transportActions.toggleAll())
  await restore(app, zip)
  expect(libraryOf(app)).toEqual(before)
  expect(storedMedia()).toEqual(app.document.mediaFiles.map(({ localPath }) => localPath).sort())
  expect([...app.engine.players.keys()]).toEqual(app.trackIds)
  expect(app.engine.playingIds()).toEqual([])
  expect(picker.lentUris.size).toBe(0)
})

test('the frozen backups of format 1 open, whichever side made them', async () => {
  for (const file of FROZEN_BACKUPS) {
    await wipePhone()
    await restore(await launchApp(), fs.readFileSync(file))
    expect(libraryOf(await launchApp())).toMatchObject(expectedOfFrozen)
  }
})

test('the zip holds the manifest and the media, and nothing of this device', async () => {
  const app = await launchWithTracks({}, { durationMs: 5 })
  const paths = storedMedia()
  fs.writeFileSync(onDisk(`${paths[0]}.index`), 'rebuilt when needed')
  const zip = await backUp(app)

  expect(unpackZip(zip).map(({ name }) => name).sort()).toEqual(['manifest.json', ...paths])
  expect(Object.keys(manifestOf(zip)).sort())
    .toEqual(['createdAt', 'mediaFiles', 'missingFileIds', 'queueItems', 'scenes', 'schemaVersion', 'settings', 'tracks'])
  expect(manifestOf(zip).settings).not.toHaveProperty('lastPickerFolder')
  expect(shareSheet.offers).toMatchObject([
    { type: 'application/zip', file: expect.stringMatching(/\/Sound mixer backup 2026-03-0\d \d\d\.\d\d\.zip$/) }
  ])
})

test('only the latest backup stays in the cache, and only until the next launch', async () => {
  const app = await launchWithTracks({})
  await backUp(app)
  await app.wait(120000)
  await backUp(app)
  expect(cachedFiles()).toHaveLength(1)
  await launchApp()
  expect(cachedFiles()).toEqual([])
})

test('a library with a file already missing is backed up, says so, and restores with that file marked', async () => {
  const app = await launchWithTracks({}, { durationMs: 5 })
  fs.rmSync(onDisk(app.document.mediaFiles[0].localPath))
  const before = libraryOf(app)
  const zip = await backUp(app)
  expect(app.notices).toEqual(['Backed up without 1 missing file'])

  await removeAllScenes(app)
  await chooseBackup(app, zip)
  expect(app.get(getBackupJob).summary).toMatchObject({ sceneCount: 1, fileCount: 1, missingCount: 1 })
  await app.do(backupActions.confirm())
  expect(libraryOf(app)).toEqual(before)
  expect(app.trackIds.map(id => app.get(getHasMissingFile, id))).toEqual([true, false])
})

test('a stored file that was cut short does not spoil the backup', async () => {
  const app = await launchWithTracks({})
  fs.truncateSync(onDisk(storedMedia()[0]), 10)
  await restore(app, await backUp(app))
  expect(app.notices).toEqual(['Backup restored'])
})

test('an empty library is backed up and restored', async () => {
  const app = await launchApp()
  await removeAllScenes(app)
  const zip = await backUp(app)
  await app.do(sceneActions.create('Later'))
  await restore(app, zip)
  expect(app.notices).toEqual(['Backup restored'])
  expect(app.document.scenes).toEqual([])
})

test('with too little room a backup says "Not enough space" and leaves no file, wherever the room runs out', async () => {
  const app = await launchApp()
  const before = libraryOf(app)
  const { length } = await backUp(app)
  for (const share of [0.5, 1.5]) {
    device.mend()
    const relaunched = await launchApp()
    device.setFreeBytes(Math.round(length * share))
    device.changes.length = 0
    expect(await backUp(relaunched)).toBeUndefined()
    expect(device.changes.some(([name]) => name === 'copyFile')).toBe(share > 1)
    expect(relaunched.notices).toEqual(['Not enough space'])
    expect(cachedFiles()).toEqual([])
    expect(libraryOf(relaunched)).toEqual(before)
  }
})

test('a cancelled backup offers nothing and leaves nothing, and the next one works', async () => {
  const app = await launchWithTracks({}, { durationMs: 5 })
  const unsubscribe = app.store.subscribe(() => {
    if (!app.get(getBackupJob).progress) return
    unsubscribe()
    app.store.dispatch(backupActions.cancel())
  })
  expect(await backUp(app)).toBeUndefined()
  expect([app.get(getBackupJob).step, app.notices, cachedFiles()]).toEqual(['idle', [], []])
  expect(await backUp(app)).toBeDefined()
})

test('a zip from which the library silently left a sound out is not offered', async () => {
  const app = await launchWithTracks({})
  const { writeFile } = RNFS
  const withoutSounds = zip => packZip(unpackZip(zip).filter(({ name }) => name === 'manifest.json'))
  jest.spyOn(RNFS, 'writeFile').mockImplementation(async (file, ...rest) => {
    await writeFile(file, ...rest)
    if (file.endsWith('.zip')) fs.writeFileSync(file, withoutSounds(fs.readFileSync(file)))
  })
  expect([await backUp(app), app.notices, cachedFiles()]).toEqual([
    undefined,
    ["Can't back up. Nothing was changed."],
    []
  ])
})
