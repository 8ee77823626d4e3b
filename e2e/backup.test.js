/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { ACCEPTED, manifestOf, REFUSED } from '@test/support/altered-backups'
import { expectedOfFrozen, FROZEN_BACKUPS } from '@test/support/frozen-backups'
import { pitchHz, rmsDb } from '@test/support/measure'
import { hashOf } from '@test/support/zip-bytes'

import { eventually, fileNamed, useApp, waitUntilHeard } from './support'
import { killAndRelaunch, reload } from './support/interruptions'
import { admitNoRoom, downloadBy, leaveRoom, storedFiles } from './support/storage'
import { storedValue } from './support/stored-values'

const openApp = useApp()

const mp3Of = frequencyHz => execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=${frequencyHz}:d=20`, '-f', 'mp3', '-'])
const notice = (app, text) => app.page.getByRole('alert').getByText(text)
const chooseBackup = (app, zip) => app.pickFiles('Restore', [fileNamed('backup.zip', zip)])

const storedSounds = async app =>
  Object.fromEntries(Object.entries(await storedFiles(app)).filter(([name]) => name.startsWith('media/') && !name.endsWith('.index')))

// The saved document, with each file's hash in place of its path, which a restore changes. Orphans are listed apart.
async function libraryOf (app) {
  const { saveId, mediaFiles, ...rest } = await storedValue(app)
  const hashes = await storedSounds(app)
  const orphans = Object.keys(hashes).filter(name => !mediaFiles.some(({ localPath }) => localPath === name))
  return { ...rest, orphans, mediaFiles: mediaFiles.map(({ localPath, ...file }) => ({ ...file, hash: hashes[localPath] ?? null })) }
}

async function dismiss (app) {
  await app.button('Dismiss').press('Enter')
  await app.page.getByRole('alert').waitFor({ state: 'detached' })
}

async function restore (app, zip) {
  await chooseBackup(app, zip)
  await app.press('Replace')
  await notice(app, 'Backup restored').waitFor()
  await dismiss(app)
}

// Once the demo has been saved.
async function openSettings () {
  const app = await openApp()
  await eventually(() => libraryOf(app))
  await app.press('Settings')
  return app
}

const openScenes = app => app.page.getByRole('button', { name: /^Switch scene/ }).tap()

test('acceptance check 10: two deleted scenes and all their media return unchanged', async () => {
  const app = await openApp()
  const sounds = [['雨 #1 100% [a]?.mp3', 330], ['01.mp3', 550], ['01.mp3', 770]].map(([name, frequencyHz]) => fileNamed(name, mp3Of(frequencyHz)))
  await openScenes(app)
  await app.press('New scene')
  await app.control('textbox', 'Scene name').fill('夜 / late')
  await app.press('Create')
  await app.addFiles(sounds)
  await app.slider('Volume of 雨 #1 100% [a]?').press('ArrowLeft')
  await eventually(async () => expect((await storedValue(app)).tracks[5].volume).toBe(0.95))
  const before = await libraryOf(app)
  expect(before.scenes).toHaveLength(2)
  expect(before.mediaFiles.slice(3).map(({ hash }) => hash).sort()).toEqual(sounds.map(({ buffer }) => hashOf(buffer)).sort())

  await app.press('Settings')
  const file = await downloadBy(app, 'Back up')
  expect(path.basename(file)).toMatch(/^Sound mixer backup \d{4}-\d\d-\d\d \d\d\.\d\d\.zip$/)
  await app.press('Back')
  await openScenes(app)
  for (const name of ['Forest camp', '夜 / late']) {
    await app.press(`Actions for ${name}`)
    await app.press(`Delete ${name}`)
    await app.press('Delete')
  }
  await eventually(async () => expect(await storedSounds(app)).toEqual({}))
  await app.press('Back')

  await app.press('Settings')
  await app.pickFiles('Restore', [file])
  await app.page.getByText('has 2 scenes and 6 sounds').waitFor()
  await app.press('Cancel')
  expect((await libraryOf(app)).scenes).toEqual([])
  await restore(app, fs.readFileSync(file))
  expect(await libraryOf(app)).toEqual(before)
  expect(Object.keys(await storedFiles(app)).filter(name => name.startsWith('temp/'))).toEqual([])

  await app.press('Back')
  await app.press('Play 雨 #1 100% [a]?')
  await waitUntilHeard(app, '雨 #1 100% [a]?')
  const { right } = await app.audio.record(300)
  expect(rmsDb(right)).toBeGreaterThan(-40)
  expect(pitchHz(right, 1000, 0.9)).toBeCloseTo(330, -1)
  await reload(app)
  expect((await libraryOf(app)).mediaFiles).toEqual(before.mediaFiles)
})

test('each bad backup is refused with its reason and changes nothing; those of format 1 open, from either side and repacked', async () => {
  const app = await openSettings()
  const before = await libraryOf(app)
  const zip = fs.readFileSync(FROZEN_BACKUPS[0])

  for (const [name, alter, message] of REFUSED) {
    await chooseBackup(app, alter(zip))
    // Damage inside a sound shows only once it is unpacked.
    await app.button('Replace').or(app.page.getByRole('alert')).waitFor()
    if (await app.button('Replace').count()) await app.press('Replace')
    expect([name, await notice(app, /\w/).textContent()]).toEqual([name, expect.stringMatching(message)])
    expect([name, await libraryOf(app)]).toEqual([name, before])
    await dismiss(app)
  }

  const zips = FROZEN_BACKUPS.map(file => fs.readFileSync(file))
  for (const zip of [...zips, ...ACCEPTED.map(([, alter]) => alter(zips[0]))]) {
    await restore(app, zip)
    await eventually(async () => expect(await libraryOf(app)).toMatchObject({ ...expectedOfFrozen, orphans: [] }))
  }
  await reload(app)
  expect(await libraryOf(app)).toMatchObject({ ...expectedOfFrozen, orphans: [] })
  expect(await app.page.getByText('File missing').count()).toBe(1)
})

// Lets the first sound be unpacked, and holds the second at its first write until `releaseWrites()`.
const holdSecondFile = app => app.page.evaluate(`{
  const { write } = FileSystemWritableFileStream.prototype
  const streams = new Set()
  const released = new Promise(resolve => { window.releaseWrites = resolve })
  FileSystemWritableFileStream.prototype.write = async function (bytes) {
    await write.call(this, bytes)
    window.isHeld = streams.add(this).size > 1
    if (window.isHeld) await released
  }
}; undefined`)

test('a backup or restore that runs out of room, is cancelled or is killed half way changes nothing', async () => {
  const app = await openSettings()
  const [before, filesBefore] = [await libraryOf(app), await storedFiles(app)]
  const expectNoChange = async () => expect([await libraryOf(app), await storedFiles(app)]).toEqual([before, filesBefore])
  const zip = fs.readFileSync(await downloadBy(app, 'Back up'))

  async function restoreHalfWay () {
    await holdSecondFile(app)
    await chooseBackup(app, zip)
    await app.press('Replace')
    await app.page.waitForFunction('window.isHeld')
  }
  await restoreHalfWay()
  await killAndRelaunch(app)
  await expectNoChange()

  await app.press('Settings')
  await restoreHalfWay()
  await app.page.goBack()
  await app.control('progressbar', 'Restoring').waitFor()
  await app.screenshot('restoring')
  await app.press('Cancel')
  await app.page.evaluate('releaseWrites()')
  await app.control('progressbar', 'Restoring').waitFor({ state: 'detached' })
  await expectNoChange()

  async function expectNoRoom () {
    await notice(app, 'Not enough space').waitFor()
    await expectNoChange()
    await dismiss(app)
  }
  // Room for the first sound, and not for all three. The app finds out part-way, and then is told beforehand.
  await leaveRoom(app, manifestOf(zip).mediaFiles[0].sizeBytes + 100000)
  for (const isKnown of [false, true]) {
    if (isKnown) await admitNoRoom(app)
    await app.press('Back up')
    await expectNoRoom()
    await chooseBackup(app, zip)
    if (!isKnown) await app.press('Replace')
    await expectNoRoom()
  }
})
