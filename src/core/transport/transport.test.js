/* eslint-env jest */
import fs from 'fs'
import { getMediaFiles } from '@core/media'
import { getCurrentNotice } from '@core/notices'
import { getCurrentItem } from '@core/positions'
import { getHasMissingFile, getIsTrackPlayable, getQueueItems } from '@core/queue'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { launchApp, onDisk, ownFile, usePretendPhone } from '@test/support/app-store'
import { randomAction, seededRandom } from '@test/support/random-actions'
import { flagsIn, launchThreeTracks, playingIn, positionsIn } from '@test/support/three-tracks'
import { getIsSounding, getPictureItem, transportActions } from '.'

const {
  endInterruption, pauseAll, interrupt, pauseOne, playAll, playOne, seek, skipAll, toggleAll, toggleOne
} = transportActions

usePretendPhone()

let app, a, b, c

const heard = () => playingIn(app)
const flags = () => flagsIn(app)
const positions = () => positionsIn(app)
const pathOf = (trackId, index = 0) => app.get(getQueueItems, trackId)[index].path

beforeEach(async () => {
  app = await launchThreeTracks()
  ;[a, b, c] = app.trackIds
})

test('master pause leaves the flags alone, and master play resumes only the flagged tracks', async () => {
  await app.do(playAll(), toggleOne(c), toggleAll())
  expect([heard(), flags()]).toEqual([[], [true, true, false]])
  await app.do(toggleAll())
  expect(heard()).toEqual([a, b])
})

test('master play starts every track if none is flagged', async () => {
  await app.do(pauseOne(a), pauseOne(b), pauseOne(c), playAll())
  expect([heard(), flags()]).toEqual([[a, b, c], [true, true, true]])
})

test("a row's play during master pause makes that track the whole mix", async () => {
  await app.do(toggleOne(b))
  expect([heard(), flags()]).toEqual([[b], [false, true, false]])
  await app.do(toggleAll(), toggleAll())
  expect(heard()).toEqual([b])
})

test('a track that ends stops while the others go on, and its own button starts it again', async () => {
  await app.do(playAll())
  await app.play(6000)
  expect([heard(), positions()]).toEqual([[a, b], [6000, 6000, 5000]])
  await app.do(pauseAll(), playAll())
  expect(heard()).toEqual([a, b])
  await app.do(playOne(c))
  expect([heard(), positions()]).toEqual([[a, b, c], [6000, 6000, 0]])
})

test('a pause keeps the exact position', async () => {
  await app.do(playAll())
  await app.play(1100)
  await app.do(pauseAll())
  expect(positions()).toEqual([1100, 1100, 1100])
})

test('a seek is clamped, and one that makes no sense is ignored', async () => {
  await app.do(seek(a, 1234), seek(a, NaN), seek(b, 99999), seek(c, -5), seek('gone', 1))
  expect(positions()).toEqual([1234, 20000, 0])
})

test('a skip moves only the sounding tracks, each within its bounds', async () => {
  await app.do(seek(a, 15000), seek(b, 4000), seek(c, 1000), playOne(a), playOne(b), skipAll(-10000))
  expect(positions()).toEqual([5000, 0, 1000])
  await app.do(skipAll(30000))
  expect(positions()).toEqual([35000, 20000, 1000])
})

test('an output that the system refuses holds everything, and says so', async () => {
  await app.do(playAll())
  app.engine.emitter.emit('outputRefused', { message: 'In a call' })
  expect([heard(), flags()]).toEqual([[], [true, true, true]])
  expect(app.get(getCurrentNotice).message).toMatch(/stopped the sound/)
})

test('unplugging holds everything', async () => {
  await app.do(playAll())
  await app.play(600)
  app.engine.unplugHeadphones()
  expect([heard(), flags(), positions()]).toEqual([[], [true, true, true], [600, 600, 600]])
})

test('the end of a call resumes just what was sounding', async () => {
  await app.do(playOne(a), playOne(b), interrupt(), interrupt())
  expect(heard()).toEqual([])
  await app.do(endInterruption())
  expect(heard()).toEqual([a, b])
})

test.each([
  ['all was paused before it', () => app.do(pauseAll(), interrupt())],
  ['the headphones came out', () => app.do(interrupt()).then(() => app.engine.unplugHeadphones())],
  ['the scene was changed', () => app.do(interrupt(), sceneActions.create('Other'))]
])('the end of a call starts nothing if %s', async (_, during) => {
  await app.do(playAll())
  await during()
  await app.do(endInterruption())
  expect(heard()).toEqual([])
})

test('the head turns the listener, and its loss turns them back', () => {
  app.engine.turnHead(0.5)
  expect(app.engine.yawRad).toBe(0.5)
  app.engine.turnHead(null)
  expect(app.engine.yawRad).toBe(0)
})

test('another scene opens paused, and the first keeps its positions', async () => {
  const first = app.get(getActiveSceneId)
  await app.do(playAll(), sceneActions.switchTo(first))
  await app.play(1100)
  await app.do(sceneActions.create('Other'))
  expect([heard(), app.engine.settings.size]).toEqual([[], 0])
  await app.do(sceneActions.switchTo(first))
  expect([heard(), positions(), app.engine.positionMs(a)]).toEqual([[], [1100, 1100, 1100], 1100])
})

test('deleting the only sounding track leaves the mix at rest', async () => {
  await app.do(playOne(a), mixTrackActions.remove(a))
  expect([app.get(getIsSounding), app.engine.settings.has(a), app.store.getState().positions.has(a)]).toEqual([false, false, false])
})

test('a file that is missing at launch is marked and skipped', async () => {
  fs.rmSync(onDisk(pathOf(b)))
  app = await launchApp()
  expect(app.trackIds.map(id => app.get(getHasMissingFile, id))).toEqual([false, true, false])
  await app.do(playAll(), playOne(b))
  expect(heard()).toEqual([a, c])
})

test('a file lost while playing stops its track only, and is skipped in a queue', async () => {
  await app.pick([ownFile('next.mp3')], c)
  await app.do(playAll())
  app.engine.loseFile(pathOf(b))
  app.engine.loseFile(pathOf(c))
  await app.play(250)
  expect(heard()).toEqual([a, c])
  expect([b, c].map(id => [app.get(getHasMissingFile, id), app.get(getIsTrackPlayable, id)])).toEqual([[true, false], [true, true]])
  expect(app.get(getCurrentItem, c).name).toBe('next.mp3')
})

test('the picture shows only while a video item sounds and is not hidden', async () => {
  const picture = () => app.get(getPictureItem, c)?.name
  await app.pick([ownFile('film.mp4', { kind: 'video' })], c)
  await app.do(playAll())
  await app.play(4750)
  expect(picture()).toBeUndefined()
  await app.play(250)
  expect(picture()).toBe('film.mp4')
  await app.do(mixTrackActions.edit(c, { hidePicture: true }))
  expect(picture()).toBeUndefined()
  await app.do(mixTrackActions.edit(c, { hidePicture: false }), pauseAll())
  expect(picture()).toBeUndefined()
})

test('a duplicate made during play waits outside the mix', async () => {
  await app.do(playAll(), mixTrackActions.duplicate(a), pauseAll(), playAll())
  expect([heard(), flags()]).toEqual([[a, b, c], [true, true, true, false]])
})

test.each([1, 2, 3])('whatever the listener has done, a pause and play brings back just what was playing (seed %i)', seed => {
  const random = seededRandom(seed)
  const files = [...app.get(getMediaFiles).values()]
  for (let step = 0; step < 250; step++) {
    const action = randomAction(app.store.getState(), { files, mostTracks: 4 }, random)
    app.store.dispatch(action)
    app.engine.advance(random.oneOf([250, 3000]))
    if (!heard().length || random.next() < 0.5) continue
    const before = [action, heard(), flags()]
    app.store.dispatch(pauseAll())
    app.store.dispatch(playAll())
    expect([action, heard(), flags()]).toEqual(before)
  }
})
