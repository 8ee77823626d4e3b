/* eslint-env jest */
import { picker } from '@react-native-documents/picker'
import fc from 'fast-check'
import fs from 'fs'
import { Platform } from 'react-native'
import RNFS, { device } from 'react-native-fs'
import { getNotices } from '@core/notices'
import { getHasMissingFile, getQueueItems, getTrackDurationMs } from '@core/queue'
import { getActiveSceneId, getScenes, sceneActions } from '@core/scenes'
import { getSceneTracks, mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { MAX_FILE_BYTES } from '@engine/reader/limits'
import { fault, FAULTS } from '@platform/system/fault'
import {
  launchApp, launchWithTracks, onDisk, ownFile, settle, storedMedia, usePretendPhone
} from '@test/support/app-store'
import { getImportProgress, importActions, SAMPLES } from '.'
import { inNaturalOrder, joinedName } from './file-names'

usePretendPhone()

let app
const names = () => app.tracks.map(({ name }) => name)
const details = () => app.get(getNotices).map(({ detail }) => detail).toArray()
const sorted = fileNames => inNaturalOrder(fileNames.map(name => ({ name }))).map(({ name }) => name)

// Holds the next copy once it has written `part` of the file. Gives the function that lets it finish.
function stallNextCopy (part = '') {
  const { copyFile } = RNFS
  let finish
  jest.spyOn(RNFS, 'copyFile').mockImplementationOnce(async (from, to) => {
    fs.writeFileSync(to, part)
    await new Promise(resolve => { finish = resolve })
    fs.rmSync(to)
    return copyFile(from, to)
  })
  return () => {
    finish()
    return settle()
  }
}

beforeEach(async () => { app = await launchWithTracks() })

test('each file becomes a track with the defaults, a colour and a place of its own, in natural order', async () => {
  await app.pick(['Part 10.mp3', 'part 2.flac', 'Part 1.wav'].map(name => ownFile(name)))
  expect(names()).toEqual(['Part 1', 'part 2', 'Part 10'])
  for (const track of app.tracks) {
    expect(track.toObject()).toMatchObject({
      mode: 'stereo', volume: 1, speed: 1, distance: 1, x: 0, repeat: false, playing: true
    })
  }
  expect(new Set(app.tracks.map(({ color }) => color)).size).toBe(3)
  expect(new Set(app.tracks.map(({ y }) => y)).size).toBe(3)
  expect([app.engine.playingIds(), app.get(getImportProgress), picker.lentUris.size]).toEqual([[], null, 0])
})

test('files picked as 10, 2, 1 are queued as 1, 2, 10', async () => {
  await app.pick([ownFile('intro.mp3', { durationMs: 1000 })])
  const [trackId] = app.trackIds
  await app.pick(['10.mp3', '2.mp3', '1.mp3'].map(name => ownFile(name, { durationMs: 500 })), trackId)
  expect(app.get(getQueueItems, trackId).map(({ name }) => name)).toEqual(['intro.mp3', '1.mp3', '2.mp3', '10.mp3'])
  expect([app.tracks.length, app.get(getTrackDurationMs, trackId)]).toEqual([1, 2500])
})

test.each([
  [['1.2.mp3', '1.9.mp3', '1.10.mp3', '2.1.mp3']],
  [['01.mp3', '2.mp3', '003.mp3', '10.mp3']],
  [['1 End.mp3', '2.mp3', '2 b.mp3', '3e5.mp3', '10 Start.mp3']],
  [['第1話.mp3', '第2話.mp3', '第10話.mp3']],
  [['トラック１.wav', 'トラック２.wav', 'トラック１０.wav']],
  [['Éveil.mp3', 'Øya.mp3', 'Track1.mp3', 'Track 2.mp3', 'track_3.mp3', 'TRACK–(4).mp3', 'Track 10.mp3', 'Zebra.mp3']],
  [['take-1.wav', 'take-2.wav', 'take-10.wav']],
  [['1-1 May.mp3', '1-2 Rain.mp3', '1-10 March.mp3', '2-1.mp3']]
])('natural order: %j', fileNames => {
  expect(sorted([...fileNames].reverse())).toEqual(fileNames)
})

test('numbered parts sort by number, whatever is round the number', () => {
  const affix = fc.constantFrom('', 'Part ', 'x', '-', '.', '雨', 'e', ' May ', '0 ')
  fc.assert(fc.property(affix, affix, fc.uniqueArray(fc.nat(3000)), (before, after, numbers) => {
    const nameOf = number => `${before}${number}${after && ` ${after}`}.mp3`
    expect(sorted(numbers.map(nameOf))).toEqual([...numbers].sort((x, y) => x - y).map(nameOf))
  }), { seed: 1 })
})

test('odd names and two files named alike import, and outlive their originals and a move of the storage', async () => {
  const files = [
    ownFile('雨 #1 100% [a]?.mp3'),
    ownFile('01.mp3', { durationMs: 1000 }),
    ownFile('01.mp3', { durationMs: 2000 })
  ]
  await app.pick(files)
  await app.do(mixTrackActions.edit(app.trackIds[0], { name: 'Renamed' }))
  await app.wait()
  files.forEach(file => fs.rmSync(file))
  device.moveTo(`${device.folder}-moved`)

  app = await launchApp()
  await app.do(transportActions.playAll())
  expect(names()).toEqual(['Renamed', '01', '雨 #1 100% [a]?'])
  expect(app.engine.playingIds()).toEqual(app.trackIds)
  expect(app.trackIds.some(id => app.get(getHasMissingFile, id))).toBe(false)
  const probes = await Promise.all(app.trackIds.map(id => app.engine.probe(app.engine.settings.get(id).files[0].path)))
  expect(probes.map(({ durationMs }) => durationMs)).toEqual([1000, 2000, 30000])
})

test('a bad file is named and leaves nothing, and the others go on', async () => {
  await app.pick([ownFile('a.mp3'), ownFile('b.mp3', 'not a sound'), ownFile('c.mp3', ''), ownFile('d.mp3')])
  expect([names(), app.notices, storedMedia().length]).toEqual([['a', 'd'], ["Can't play 2 files"], 2])
})

test.each([
  [['Old.'], "Can't play 1.wma", 'Old.'],
  [[null], "Can't play 1.wma", 'It could not be read. Try again.'],
  [['Old.', 'Long.', 'Old.', 'Old.', 'Old.'], "Can't play 5 files", '1.wma, 3.wma and 2 more: Old.\n2.wma: Long.'],
  [['A.', 'B.', 'C.', 'D.'], "Can't play 4 files", '1.wma: A.\n2.wma: B.\n3.wma: C.\nAlso 4.wma.']
])('files refused for %j give one notice, with the reasons under it', async (reasons, message, detail) => {
  const probe = jest.spyOn(app.engine, 'probe')
  for (const reason of reasons) {
    probe.mockRejectedValueOnce(
      reason ? Object.assign(fault(FAULTS.UNSUPPORTED, 'Refused'), { reason }) : new Error('EIO')
    )
  }
  await app.pick(reasons.map((_, index) => ownFile(`${index + 1}.wma`)))
  expect([app.notices, details()]).toEqual([[message], [detail]])
})

test.each([
  [['The Hound - Chapter 01.mp3', 'The Hound - Chapter 02.mp3'], 'The Hound'],
  [['emma_10_austen.mp3', 'emma_11_austen.mp3'], 'emma'],
  [['1984 (part 1).m4b', '1984 (part 2).m4b'], '1984'],
  [['Beach1.wav', 'Beach2.wav'], 'Beach'],
  [['雨の夜 第1話.mp3', '雨の夜 第2話.mp3'], '雨の夜'],
  [['Track 1.mp3', 'Track 2.mp3'], 'Track 1'],
  [['rain.mp3', 'raven.mp3'], 'rain']
])('joined, %j are named %s', (fileNames, name) => {
  expect(joinedName(fileNames)).toBe(name)
})

test('the tracks that a pick has redrawn and saved grow in proportion to its files', async () => {
  const versions = new Set()
  app.store.subscribe(() => versions.add(app.store.getState().tracks))
  await app.pick(Array(200).fill(ownFile('part.mp3')))
  expect(app.tracks).toHaveLength(200)
  expect([...versions].reduce((sum, { byId }) => sum + byId.size, 0)).toBeLessThan(3 * 200)
})

test.each([['known', true], ['unknown', false]])('a file of %s size that does not fit leaves nothing', async (_, isKnown) => {
  const file = ownFile('long.mp3', 'x'.repeat(5000))
  device.setFreeBytes(1000)
  const copy = jest.spyOn(RNFS, 'copyFile')
  await app.pick([{ uri: `file://${file}`, name: 'long.mp3', size: isKnown ? 5000 : null }, ownFile('short.mp3')])
  expect([names(), app.notices, storedMedia().length]).toEqual([['short'], ['Not enough space'], 1])
  expect(copy.mock.calls.some(([from]) => from === file)).toBe(!isKnown)
})

test('a file past the limit is refused before any copying', async () => {
  device.changes.length = 0
  await app.pick([{ uri: 'content://videos/1', name: 'huge.mov', size: MAX_FILE_BYTES + 1 }])
  expect([app.notices, details()]).toEqual([["Can't play huge.mov"], [expect.stringContaining('64 GB')]])
  expect(device.changes).toEqual([])
})

test('progress is shown while a file is copied', async () => {
  const file = ownFile('a.mp3', 'x'.repeat(1000))
  const finishCopy = stallNextCopy('x'.repeat(250))
  await app.pick([file, ownFile('b.mp3')])
  await app.wait(200)
  expect(app.get(getImportProgress).toObject()).toMatchObject({
    name: 'a.mp3',
    fileNumber: 1,
    fileCount: 2,
    fraction: 0.25
  })
  await finishCopy()
  expect(app.get(getImportProgress)).toBeNull()
})

test('cancelling the picker says nothing, and its failure is told', async () => {
  await app.do(importActions.pickFiles())
  expect(app.notices).toEqual([])
  picker.fail(new Error('No activity'))
  await app.do(importActions.pickFiles())
  expect(app.notices).toEqual(["Can't open the file picker"])
})

test("on iOS the picker opens at the app's folder, then at the last one used", async () => {
  const file = ownFile('a.mp3')
  await app.pick([file])
  await app.wait()
  await (await launchApp()).do(importActions.pickFiles())
  expect(picker.requests.map(({ initialDirectoryUri }) => initialDirectoryUri))
    .toEqual([`file://${RNFS.DocumentDirectoryPath}/`, `file://${file.replace('a.mp3', '')}`])
})

test("Android's content addresses are copied as they are", async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const file = ownFile('a.mp3')
  const copy = jest.spyOn(RNFS, 'copyFile').mockImplementation(async (_, to) => fs.copyFileSync(file, to))
  await app.pick([{ uri: 'content://documents/primary%3AMusic%2Fa.mp3', name: 'a.mp3', size: null }])
  expect(copy).toHaveBeenCalledWith('content://documents/primary%3AMusic%2Fa.mp3', onDisk(storedMedia()[0]))
  expect(names()).toEqual(['a'])
})

test('the samples can be added, repeat, and join a mix that is sounding', async () => {
  await app.do(importActions.addSample('stream'))
  await app.do(transportActions.playAll(), ...SAMPLES.slice(1).map(({ id }) => importActions.addSample(id)))
  expect(names()).toEqual(['Stream', 'Birds', 'Campfire', 'Rain'])
  await app.play(31000)
  expect(app.engine.playingIds()).toEqual(app.trackIds)
})

test("a sample picked from the app's folder repeats, and the listener's own file of that name does not", async () => {
  await app.pick([`${RNFS.DocumentDirectoryPath}/rain.m4a`, ownFile('rain.m4a')])
  expect(app.tracks.map(({ name, repeat }) => [name, repeat])).toEqual([['Rain', true], ['rain', false]])
})

test('with no scene left, adding makes one blank scene, but only for a file that plays', async () => {
  await app.do(sceneActions.remove(app.get(getActiveSceneId)))
  await app.pick([ownFile('bad.mp3', 'text')])
  expect(app.get(getScenes)).toEqual([])
  await app.pick([ownFile('a.mp3'), ownFile('b.mp3')])
  expect([app.get(getScenes).length, names()]).toEqual([1, ['a', 'b']])
})

test('files go to the scene they were picked for, though another is opened meanwhile', async () => {
  const sceneId = app.get(getActiveSceneId)
  const finishCopy = stallNextCopy()
  await app.pick([ownFile('a.mp3')])
  await app.do(sceneActions.create('Other'))
  await finishCopy()
  expect([app.get(getSceneTracks, sceneId).length, names()]).toEqual([1, []])
})

test('files for a queue whose track is deleted meanwhile leave nothing', async () => {
  await app.pick([ownFile('a.mp3')])
  const finishCopy = stallNextCopy()
  await app.pick([ownFile('b.mp3'), ownFile('c.mp3')], app.trackIds[0])
  await app.do(mixTrackActions.remove(app.trackIds[0]))
  await app.wait()
  await finishCopy()
  await app.wait()
  expect([storedMedia(), app.store.getState().media.files.size]).toEqual([[], 0])
})
