/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { picker } from '@react-native-documents/picker'
import fc from 'fast-check'
import { device } from 'react-native-fs'
import { noticeActions, getNotices } from '@core/notices'
import { sceneActions } from '@core/scenes'
import { ACCEPTED, REFUSED } from '@test/support/altered-backups'
import { launchApp, launchWithTracks, ownFile, storedMedia, usePretendPhone, wipePhone } from '@test/support/app-store'
import { backUp, cachedFiles, chooseBackup, libraryOf, restore } from '@test/support/backups'
import { SaveSchedule } from '../persistence/save-schedule'
import { backupActions, getBackupJob } from '.'

usePretendPhone()

let zip, backedUp, app, current

async function startAnotherLibrary () {
  await wipePhone()
  app = await launchWithTracks({ durationMs: 7000 }, { durationMs: 8000 })
  current = libraryOf(app)
}

beforeEach(async () => {
  const maker = await launchWithTracks({ durationMs: 1000 }, { durationMs: 2000 }, { durationMs: 3000 })
  backedUp = libraryOf(maker)
  zip = await backUp(maker)
  await startAnotherLibrary()
})

function expectOnly (library) {
  expect(libraryOf(app)).toEqual(library)
  expect(storedMedia()).toEqual(app.document.mediaFiles.map(({ localPath }) => localPath).sort())
  expect(cachedFiles()).toEqual([])
  expect(app.get(getBackupJob).step).toBe('idle')
}

test('it asks first, and "Cancel" changes nothing', async () => {
  await chooseBackup(app, zip)
  expect(app.get(getBackupJob).toObject()).toMatchObject({
    step: 'asking',
    summary: { sceneCount: 1, fileCount: 3, missingCount: 0 }
  })
  expect(libraryOf(app)).toEqual(current)
  await app.do(backupActions.cancel())
  expectOnly(current)
  expect(app.notices).toEqual([])
})

test('closing the picker does nothing, and two files are one too many', async () => {
  await app.do(backupActions.restore())
  expect(app.notices).toEqual([])
  picker.choose([ownFile('a.zip'), ownFile('b.zip')])
  await app.do(backupActions.restore())
  expect(app.notices).toEqual(['Choose one backup file'])
  expectOnly(current)
})

test.each(REFUSED)('it refuses %s, and changes nothing', async (name, alter, message) => {
  await restore(app, alter(zip))
  expect(app.notices).toEqual([typeof message === 'string' ? message : expect.stringMatching(message)])
  expectOnly(current)
  expect(picker.lentUris.size).toBe(0)
  expect(libraryOf(await launchApp())).toEqual(current)
})

test('a file past the limit is refused before any of it is copied', async () => {
  device.changes.length = 0
  picker.choose([{ uri: 'content://downloads/1', name: 'huge.zip', size: 257 * 2 ** 30 }])
  await app.do(backupActions.restore())
  expect(app.notices).toEqual(["Can't restore: the limit is 256 GB"])
  expect(device.changes).toEqual([])
})

test.each(ACCEPTED)('it restores a backup %s', async (name, alter) => {
  await restore(app, alter(zip))
  expect(app.notices).toEqual(['Backup restored'])
  expectOnly(backedUp)
})

test('a refusal gives way to the next try', async () => {
  await restore(app, zip.subarray(0, 100))
  await restore(app, zip)
  expect(app.notices).toEqual(['Backup restored'])
})

test('a backup with any one byte changed either restores exactly or changes nothing', async () => {
  await fc.assert(fc.asyncProperty(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flips) => {
    const before = libraryOf(app)
    const changed = Buffer.from(zip)
    changed[at] ^= flips
    await restore(app, changed)
    expect(app.notices).toHaveLength(1)
    expectOnly(app.notices[0] === 'Backup restored' ? backedUp : before)
    await app.do(noticeActions.dismiss(app.get(getNotices).first().id))
  }), { seed: 4, numRuns: 60 })
})

test('cancelling while it unpacks changes nothing', async () => {
  const unsubscribe = app.store.subscribe(() => {
    if (!app.get(getBackupJob).progress) return
    unsubscribe()
    app.store.dispatch(backupActions.cancel())
  })
  await restore(app, zip)
  expect(app.notices).toEqual([])
  expectOnly(current)
})

test('an edit tried while it asks is refused, not lost', async () => {
  await chooseBackup(app, zip)
  await app.do(sceneActions.create('Meanwhile'))
  expect([libraryOf(app), app.notices]).toEqual([current, ['Nothing can be changed during a restore']])
  await app.do(backupActions.confirm())
  await app.wait()
  app = await launchApp()
  expectOnly(backedUp)
})

test.each([['the zip', () => 10], ['its manifest', () => zip.length + 10]])('with no room for %s it says "Not enough space"', async (name, roomBytes) => {
  device.setFreeBytes(roomBytes())
  await restore(app, zip)
  expect(app.notices).toEqual(['Not enough space'])
  expectOnly(current)
})

test('a disk that fills after the question says "Not enough space"', async () => {
  await chooseBackup(app, zip)
  device.setFreeBytes(60)
  await app.do(backupActions.confirm())
  expect(app.notices).toEqual(['Not enough space'])
  expectOnly(current)
})

test('if the document cannot be stored, the unpacked files go and the old data stays', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk I/O error'))
  await restore(app, zip)
  expect(app.notices).toEqual(["Can't restore. Nothing was changed."])
  expectOnly(current)
  expect(libraryOf(await launchApp())).toEqual(current)
})

test('a throw after the document is stored does not cost its media', async () => {
  console.error.mockImplementation(() => {})
  jest.spyOn(SaveSchedule.prototype, 'tried').mockImplementationOnce(() => { throw new Error('A bug') })
  await restore(app, zip)
  expect(console.error.mock.calls.splice(0)).toHaveLength(1)
  app = await launchApp()
  expectOnly(backedUp)
})

test('if the app is stopped with every file in place and the document not yet stored, the old data is whole', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockReturnValueOnce(new Promise(() => {}))
  await restore(app, zip)
  expect(storedMedia()).toHaveLength(5)
  app = await launchApp()
  expectOnly(current)
})

// A lasting failure is the app being stopped there: nothing later reaches the disk, its own tidying included.
test.each([['one write fails', false], ['the app is stopped', true]])('if %s at any step, the old or the new data is whole', async (name, lasting) => {
  device.changes.length = 0
  await restore(app, zip)
  const stepCount = device.changes.length
  const outcomes = []

  for (let skip = 0; skip < stepCount; skip++) {
    await startAnotherLibrary()
    device.failWrite({ skip, lasting })
    await restore(app, zip)
    const isRestored = app.notices.includes('Backup restored')
    expect(app.notices).toHaveLength(1)
    device.mend()
    app = await launchApp()
    expectOnly(isRestored ? backedUp : current)
    outcomes.push(isRestored)
  }
  expect(new Set(outcomes)).toEqual(new Set([false, true]))
}, 60000)
