/* eslint-env jest */
import fs from 'fs'
import { getHasMissingFile, getQueueItems } from '@core/queue'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { FAULTS } from '@platform/system/fault'
import { launchApp, onDisk, usePretendPhone } from '@test/support/app-store'
import { launchThreeTracks, playingIn, positionsIn } from '@test/support/three-tracks'

const { pauseAll, playAll, playOne, seek, toggleSolo } = transportActions

usePretendPhone()

let app, a, b, c, path

beforeEach(async () => {
  app = await launchThreeTracks()
  ;[a, b, c] = app.trackIds
  ;[{ path }] = app.get(getQueueItems, b)
})

test.each([
  [FAULTS.MISSING, true, []],
  [FAULTS.UNSUPPORTED, false, ["Can't play b.mp3"]],
  ['EIO', false, ["Can't read b.mp3"]]
])('only a file that is gone is marked: %s', (code, isMarked, notices) => {
  app.engine.emitter.emit('error', { trackId: b, path, code })
  expect([app.get(getHasMissingFile, b), app.notices]).toEqual([isMarked, notices])
})

describe('a marked file', () => {
  const bringBack = () => fs.renameSync(onDisk('away'), onDisk(path))

  beforeEach(async () => {
    fs.renameSync(onDisk(path), onDisk('away'))
    app = await launchApp()
  })

  test('is looked for at each master play', async () => {
    await app.do(playAll())
    expect(playingIn(app)).toEqual([a, c])
    bringBack()
    await app.do(pauseAll(), playAll())
    expect([playingIn(app), app.get(getHasMissingFile, b)]).toEqual([[a, b, c], false])
  })

  test("is looked for by its track's own button, which says so if it is still gone", async () => {
    await app.do(playOne(b))
    expect([playingIn(app), app.notices]).toEqual([[], ["Can't play b"]])
    bringBack()
    await app.do(playOne(b))
    expect(playingIn(app)).toEqual([b])
  })

  test('starts nothing if it is found after a pause', async () => {
    bringBack()
    await app.do(playAll(), pauseAll())
    expect(playingIn(app)).toEqual([])
  })
})

describe('a throw', () => {
  const breakOnce = method => jest.spyOn(app.engine, method).mockImplementationOnce(() => { throw new Error('Broken') })

  beforeEach(async () => {
    console.error.mockImplementation(() => {})
    await app.do(playAll())
  })

  afterEach(() => expect(console.error.mock.calls.splice(0)).not.toEqual([]))

  test.each([
    ['an engine call', () => breakOnce('setSpeed') && app.do(mixTrackActions.edit(a, { speed: 2 }))],
    ['a seek', () => breakOnce('seek') && app.do(seek(a, 500))],
    ['an event of the engine', () => app.engine.emitter.emit('position', null)],
    ['a transport saga', () => app.do({ type: transportActions.TOGGLE_ONE })]
  ])('in %s leaves positions, pause and saving working', async (_, fail) => {
    await fail()
    await app.play(1000)
    await app.do(pauseAll())
    expect(playingIn(app)).toEqual([])
    await app.wait()
    expect(positionsIn(await launchApp())).toEqual([1000, 1000, 1000])
  })

  test('for one track does not keep the same action from the others', async () => {
    breakOnce('setGain')
    await app.do(toggleSolo(b))
    expect(app.engine.settings.get(c).gain).toBe(0)
  })
})
