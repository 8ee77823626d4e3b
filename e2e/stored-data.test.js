/* eslint-env jest */
import frozen from '@test/fixtures/store-format-1.json'

import { eventually, useApp } from './support'
import { killAndRelaunch, reload } from './support/interruptions'
import { leaveRoom, storedFiles } from './support/storage'
import { storedValue } from './support/stored-values'

const openApp = useApp()

const RAIN = require.resolve('../assets/samples/rain.m4a')

const rowCount = page => page.getByTestId('track-row').count()

test("a second tab waits, touching nothing, and then takes over with the first one's changes", async () => {
  const app = await openApp()
  const second = await app.context.newPage()
  await second.goto(app.origin)
  await second.getByText('Already open in another tab').waitFor()

  await app.page.bringToFront()
  await app.addFiles([RAIN])
  const files = await storedFiles(app)
  await app.page.goto('about:blank')

  await second.bringToFront()
  await eventually(async () => expect(await rowCount(second)).toBe(4))
  expect(await storedFiles({ page: second })).toEqual(files)
})

test('a full disk is told of and loses nothing saved, and with room the last of several quick edits survives leaving', async () => {
  const app = await openApp({ tracks: [{ name: 'Brook' }] })
  const volume = () => app.sliderValue('Volume of Brook')
  await leaveRoom(app, 1)
  await app.slider('Volume of Brook').press('Home')
  await app.page.getByText('Not enough space: your latest changes are not saved yet').waitFor()
  await reload(app)
  expect([await volume(), Object.keys(await storedFiles(app))]).toEqual([1, ['media/file0']])

  await leaveRoom(app)
  // With its timers stopped, only leaving can make the page save the end of a drag.
  await app.page.evaluate('window.setTimeout = () => 0; const now = Date.now() + 60000; Date.now = () => now')
  await app.slider('Volume of Brook').press('Home')
  await eventually(async () => expect((await storedValue(app)).tracks[0].volume).toBe(0))
  await app.slider('Volume of Brook').press('End')
  const editedVolume = await volume()
  expect(editedVolume).toBeGreaterThan(1)
  await reload(app)
  expect(await volume()).toBe(editedVolume)
})

function fillLocalStorage (values) {
  for (const [key, value] of Object.entries(values)) window.localStorage.setItem(key, JSON.stringify(value))
  for (let size = 2 ** 22, count = 0; size >= 1;) {
    try { window.localStorage.setItem(`filler${count++}`, 'x'.repeat(size)) } catch { size /= 2 }
  }
}

test('format 1 in a full localStorage opens whole and moves over, and then a killed browser loses no import or delete', async () => {
  const app = await openApp({ tracks: [] })
  await app.page.evaluate(fillLocalStorage, frozen)
  await reload(app)
  const { saveId, ...original } = frozen['document-1'].rawData
  const tracks = original.tracks.with(1, { ...original.tracks[1], positionMs: 133000, currentItemIndex: 1 })
  const shownCount = await rowCount(app.page)
  const storedTrackCount = async () => (await storedValue(app)).tracks.length

  await app.addFiles([RAIN])
  await eventually(async () => expect(await storedTrackCount()).toBe(tracks.length + 1))
  const files = await storedFiles(app)
  await killAndRelaunch(app)
  expect([await rowCount(app.page), await storedFiles(app)]).toEqual([shownCount + 1, files])

  await app.openTrack('rain')
  await app.press('Delete track')
  await app.press('Delete')
  await eventually(async () => expect(await storedFiles(app)).toEqual({}))
  await killAndRelaunch(app)
  expect(await rowCount(app.page)).toBe(shownCount)
  const { scenes, queueItems, mediaFiles, settings: { lastPickerFolder, ...settings } } = original
  expect(await storedValue(app))
    .toMatchObject({ scenes: scenes.map(({ updatedAt, ...scene }) => scene), tracks, queueItems, mediaFiles, settings })
})
