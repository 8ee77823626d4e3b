/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import fc from 'fast-check'
import fs from 'fs'
import { getLaunchStatus } from '@core/lifecycle'
import { getScenes, sceneActions } from '@core/scenes'
import { FAULTS } from '@platform/system/fault'
import frozen from '@test/fixtures/store-format-1.json'
import { launchApp, onDisk, ownFile, storedMedia, usePretendPhone } from '@test/support/app-store'
import { parseDocument } from '.'

usePretendPhone()

const FROZEN_MEDIA = ['media/file1', 'media/file2.mp4']
const frozenDocument = () => JSON.parse(JSON.stringify(frozen['document-1'].rawData))
const asStored = rawData => JSON.stringify({ rawData })

function changed (change) {
  const document = frozenDocument()
  change(document)
  return document
}

async function install (rows) {
  await AsyncStorage.setMany(rows)
  fs.mkdirSync(onDisk('media'), { recursive: true })
  FROZEN_MEDIA.forEach(path => fs.writeFileSync(onDisk(path), 'x'))
}

test('the frozen store of format 1 opens whole, paused at its latest positions', async () => {
  await install(Object.fromEntries(Object.entries(frozen).map(([key, value]) => [key, JSON.stringify(value)])))
  const app = await launchApp()
  expect(app.document).toEqual(changed(document => {
    delete document.saveId
    Object.assign(document.settings, { padFolded: null, lastSleepMinutes: null })
    document.mediaFiles.forEach(file => { file.readerVersion = 1 })
    Object.assign(document.tracks[1], { positionMs: 133000, currentItemIndex: 1 })
  }))
  expect([app.engine.positionMs('lesson'), app.engine.playingIds(), app.notices, storedMedia()]).toEqual([
    133000,
    [],
    [],
    FROZEN_MEDIA
  ])
})

test.each([
  ['follow an earlier save', asStored({ saveId: 'earlier', positionsMs: { lesson: 5 } })],
  ['make no sense', asStored({ saveId: 'save1', positionsMs: { lesson: 'far' } })],
  ['are cut short', '{"rawData":{"sa']
])('positions that %s are passed over', async (_, text) => {
  await install({ 'document-1': asStored(frozenDocument()), 'positions-1': text })
  expect((await launchApp()).engine.positionMs('lesson')).toBe(20000)
})

test('values out of range are mended before they reach the engine', async () => {
  const document = changed(({ scenes, tracks, settings, sleepTimer }) => {
    Object.assign(scenes[1], { name: '', masterVolume: 3, updatedAt: 'soon' })
    Object.assign(tracks[1], { volume: 9, speed: 0, eq: [99, 'x', null, -99], eqBypassed: 0, x: null, distance: 0, mode: 7, positionMs: 1e12 })
    delete tracks[1].repeat
    Object.assign(settings, { theme: 't9', eqPresets: [null, { id: 'p', name: 'Loud', eq: [50] }] })
    sleepTimer.endsAt = '2999-01-01T00:00:00.000Z'
  })
  await install({ 'document-1': asStored(document) })
  const app = await launchApp()
  expect(app.engine.settings.get('lesson')).toMatchObject({
    gain: 2, speed: 0.25, eq: [12, 0, 0, -12, 0], pan: 0, mode: 'stereo', repeat: false
  })
  expect([app.engine.masterGain, app.engine.sleepFade, app.document.tracks[1].positionMs]).toEqual([1, null, 630000])
  expect(app.document.settings).toMatchObject({
    theme: 't1',
    mixWithOthers: true,
    eqPresets: [{ id: 'p', name: 'Loud', eq: [12, 0, 0, 0, 0] }]
  })
  expect(app.notices).toEqual([])
})

test.each([
  ['cut short', asStored(frozenDocument()).slice(0, 900), /can't be read/],
  ['empty', '', /can't be read/],
  ['null', 'null', /can't be read/],
  ['of another shape', asStored({ scenes: 5 }), /can't be read/],
  ['missing a row', asStored(changed(({ mediaFiles }) => mediaFiles.pop())), /can't be read/],
  ['pointing outside the media folder', asStored(changed(({ mediaFiles }) => { mediaFiles[0].localPath = 'media/../x' })), /can't be read/],
  ['from a newer version', asStored({ ...frozenDocument(), schemaVersion: 2 }), /newer version/]
])('data that is %s is told of and kept with its media, and the app still works', async (_, text, warning) => {
  await install({ 'document-1': text })
  let app = await launchApp()
  expect([app.notices, app.get(getScenes)]).toEqual([[expect.stringMatching(warning)], []])
  await app.pick([ownFile('new.mp3')])
  await app.wait()

  app = await launchApp()
  expect(app.tracks.map(({ name }) => name)).toEqual(['new'])
  expect(await AsyncStorage.getItem('document-1')).toBe(text)
  expect(storedMedia()).toEqual(expect.arrayContaining(FROZEN_MEDIA))
})

test('media added while the data was unreadable is kept once it can be read again', async () => {
  await install({ 'document-1': asStored({ schemaVersion: 2 }) })
  const app = await launchApp()
  await app.pick([ownFile('new.mp3')])
  await app.wait()
  await install({ 'document-1': asStored(frozenDocument()) })
  expect((await launchApp()).tracks[0].name).toBe('Lesson')
  expect(storedMedia()).toHaveLength(3)
})

test('if the storage cannot be read, nothing is written or cleared', async () => {
  await install({ 'document-1': asStored(frozenDocument()) })
  const before = await AsyncStorage.getMany(await AsyncStorage.getAllKeys())
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'))
  const app = await launchApp()
  await app.do(sceneActions.create('New'))
  await app.wait()
  expect(app.get(getLaunchStatus)).toBe('ready')
  expect(app.notices).toEqual([expect.stringMatching(/can't be reached/), expect.stringMatching(/^Can't save/)])
  expect([await AsyncStorage.getMany(await AsyncStorage.getAllKeys()), storedMedia()]).toEqual([before, FROZEN_MEDIA])
})

test('any one changed value is either refused, or mended into a document that parses unchanged', () => {
  const placesIn = (node, path = []) =>
    node && typeof node === 'object' ? Object.keys(node).flatMap(key => [[...path, key], ...placesIn(node[key], [...path, key])]) : []

  fc.assert(fc.property(fc.constantFrom(...placesIn(frozenDocument())), fc.option(fc.jsonValue(), { nil: undefined }), (place, value) => {
    const document = changed(root => {
      place.slice(0, -1).reduce((node, key) => node[key], root)[place.at(-1)] = value
    })
    let parsed
    try {
      parsed = parseDocument(document)
    } catch (error) {
      return expect(error.code).toBe(FAULTS.UNSUPPORTED)
    }
    expect(parseDocument(JSON.parse(JSON.stringify(parsed)))).toEqual(parsed)
  }), { seed: 1, numRuns: 1500 })
})
