/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { getNotices, noticeActions } from '@core/notices'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { settingsActions } from '@core/settings'
import { sleepTimerActions } from '@core/sleep-timer'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { launchApp, launchWithTracks, ownFile, storedMedia, usePretendPhone } from '@test/support/app-store'
import { parseDocument } from '.'
import { persistenceActions } from './actions'

const { edit } = mixTrackActions
const { pauseAll, pauseOne, playAll, seek } = transportActions

usePretendPhone()

let app, a, b, setItem
const writtenKeys = () => setItem.mock.calls.map(([key]) => key)
const afterForceQuit = async () => (await launchApp()).document.tracks

beforeEach(async () => {
  app = await launchWithTracks({ durationMs: 600000 }, { durationMs: 600000 })
  ;[a, b] = app.trackIds
  setItem = jest.spyOn(AsyncStorage, 'setItem')
})

test('a track paused at 2:13 comes back paused at 2:13, with everything else', async () => {
  await app.do(
    edit(a, { x: 0.25, eq: [1, 0, 0, 0, -1] }),
    settingsActions.change({ theme: 't4' }),
    seek(a, 130000),
    playAll()
  )
  await app.play(3000)
  await app.do(pauseAll())
  const { document } = app
  app = await launchApp()
  expect(app.document).toEqual(document)
  expect([app.engine.positionMs(a), app.engine.playingIds()]).toEqual([133000, []])
})

test('play saves the positions alone, every five seconds, with no JS timer', async () => {
  await app.do(playAll())
  await app.play(5000)
  setItem.mockClear()
  await app.play(60000)
  expect(writtenKeys()).toEqual(Array(12).fill('positions-1'))
  expect((await afterForceQuit())[0].positionMs).toBeGreaterThan(60000)
})

test.each([
  ['a seek', () => app.do(seek(a, 777)), { positionMs: 777 }],
  ["a row's pause", () => app.do(pauseOne(a)), { positionMs: 6100, playing: false }],
  ['unplugging', async () => app.engine.unplugHeadphones(), { positionMs: 6100 }],
  ['an edit', () => app.do(edit(a, { volume: 0.5 })), { volume: 0.5 }],
  ['going to the background', () => app.setAppState('background'), { positionMs: 6000 }]
])('%s is saved at once', async (_, act, saved) => {
  await app.do(playAll())
  await app.play(6100)
  await act()
  await app.do()
  expect((await afterForceQuit())[0]).toMatchObject(saved)
})

test('a drag is saved as it begins and after it ends', async () => {
  for (let frame = 1; frame <= 120; frame++) {
    await app.do(edit(a, { x: frame / 120 }))
    await app.wait(16)
  }
  await app.wait(500)
  expect(writtenKeys()).toHaveLength(2)
  expect((await afterForceQuit())[0].x).toBe(1)
})

test('leaving in the middle of a drag saves it, and in the background nothing waits for a timer', async () => {
  await app.do(edit(a, { x: 0.1 }))
  await app.do(edit(a, { x: 0.2 }))
  await app.setAppState('background')
  expect(writtenKeys()).toHaveLength(2)
  await app.do(playAll(), transportActions.skipAll(30000))
  await app.play(100)
  await app.do(pauseAll())
  expect((await afterForceQuit())[0]).toMatchObject({ x: 0.2, positionMs: 30100 })
})

test('while all is paused there are no saves, no changes and no timers, also after a launch', async () => {
  await app.do(playAll(), pauseAll())
  await app.wait()
  setItem.mockClear()
  app = await launchApp()
  const listener = jest.fn()
  app.store.subscribe(listener)
  await app.play(10000)
  await app.wait(3600000)
  expect([listener.mock.calls, jest.getTimerCount()]).toEqual([[], 0])
  await app.setAppState('background')
  expect(writtenKeys()).toEqual([])
})

test('a failed save is shown and loses nothing, and is made good on leaving', async () => {
  const media = storedMedia()
  setItem.mockRejectedValueOnce(new Error('ENOSPC'))
  await app.do(mixTrackActions.remove(b))
  await app.wait(60000)
  expect([app.notices, writtenKeys().length, storedMedia()]).toEqual([
    [expect.stringMatching(/^Not enough space/)],
    1,
    media
  ])
  await app.setAppState('background')
  expect(storedMedia()).toHaveLength(1)
  expect(await afterForceQuit()).toHaveLength(1)
})

test('saves that go on failing are told of at each edit, but not every five seconds of play', async () => {
  setItem.mockRejectedValue(new Error('EIO'))
  await app.do(playAll(), edit(a, { x: 0.1 }))
  await app.do(noticeActions.dismiss(app.get(getNotices).first().id))
  await app.play(11000)
  expect([writtenKeys().length > 2, app.notices]).toEqual([true, []])
  await app.do(edit(a, { x: 0.2 }))
  expect(app.notices).toEqual([expect.stringMatching(/^Can't save/)])
})

test('an edit made during a slow save is saved after it', async () => {
  const write = setItem.getMockImplementation()
  let finishWrite
  setItem.mockImplementationOnce((...row) =>
    new Promise(resolve => {
      finishWrite = resolve
    }).then(() => write(...row))
  )
  await app.do(edit(a, { x: 0.1 }))
  await app.do(edit(a, { x: 0.9 }))
  await app.wait()
  expect(writtenKeys()).toHaveLength(1)
  finishWrite()
  await app.wait()
  expect((await afterForceQuit())[0].x).toBe(0.9)
})

test('on Android a hundred full scenes are stored in rows that it can read back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  await app.do(edit(a, { name: '🌧'.repeat(100) }), ...Array(30).fill(mixTrackActions.duplicate(a)))
  await app.do(...Array.from({ length: 99 }, () => sceneActions.duplicate(app.get(getActiveSceneId))))
  await app.wait()
  const rowsBytes = Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys())).map(text =>
    Buffer.byteLength(text)
  )
  expect(rowsBytes.reduce((sum, bytes) => sum + bytes)).toBeGreaterThan(2 * 2 ** 20)
  expect(Math.max(...rowsBytes)).toBeLessThan(1.5 * 2 ** 20)
  const { document } = app
  expect(document.tracks).toHaveLength(3200)
  expect((await launchApp()).document).toEqual(document)
})

describe('replacing the document while playing', () => {
  let earlier

  beforeEach(async () => {
    await app.do(seek(a, 9000), mixTrackActions.remove(b))
    earlier = parseDocument(app.document)
    await app.pick([ownFile('later.mp3')])
    await app.do(seek(a, 50000), playAll(), sleepTimerActions.start(30, 30))
    await app.play(6000)
  })

  test('leaves its tracks paused at its own positions, keeps the timer, and deletes the media it does not use', async () => {
    const { sleepFade } = app.engine
    await app.do(persistenceActions.replace(earlier))
    expect([app.trackIds, app.engine.positionMs(a), app.engine.playingIds(), app.engine.sleepFade]).toEqual([
      [a],
      9000,
      [],
      sleepFade
    ])
    expect(storedMedia()).toEqual([earlier.mediaFiles[0].localPath])
    expect(await afterForceQuit()).toEqual(earlier.tracks)
  })

  test('changes nothing if it cannot be saved', async () => {
    const [{ document }, media] = [app, storedMedia()]
    setItem.mockRejectedValueOnce(new Error('EIO'))
    await app.do(persistenceActions.replace(earlier))
    expect([app.document, storedMedia(), app.engine.playingIds().length]).toEqual([document, media, 2])
  })
})
