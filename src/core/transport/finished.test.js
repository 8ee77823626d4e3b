/* eslint-env jest */
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { sleepTimerActions } from '@core/sleep-timer'
import { mixTrackActions } from '@core/tracks'
import { launchApp, ownFile, usePretendPhone } from '@test/support/app-store'
import { flagsIn, launchThreeTracks, playingIn, positionsIn } from '@test/support/three-tracks'
import { getIsTrackFinished, transportActions } from '.'

const {
  endInterruption, interrupt, pauseAll, pauseOne, playAll, previousItem, restartAll, seek, skip, toggleOne
} = transportActions

usePretendPhone()

let app, a, b, c

beforeEach(async () => {
  app = await launchThreeTracks()
  ;[a, b, c] = app.trackIds
  await app.do(playAll())
  await app.play(6000)
})

test('a track that ends stays in the mix, finished, through a pause and play', async () => {
  await app.do(pauseAll(), playAll(), sceneActions.switchTo(app.get(getActiveSceneId)), pauseAll(), playAll(), skip(c, 30000))
  expect([playingIn(app), flagsIn(app), positionsIn(app)]).toEqual([[a, b], [true, true, true], [6000, 6000, 5000]])
  expect(app.trackIds.map(id => app.get(getIsTrackFinished, id))).toEqual([false, false, true])
})

const REVIVALS = [
  ['rewound', () => app.do(seek(c, 1000)), 1000],
  ['skipped back', () => app.do(skip(c, -2000)), 3000],
  ['sent to the start of its part', () => app.do(previousItem(c)), 0],
  ['set to repeat', () => app.do(mixTrackActions.edit(c, { repeat: true })), 0],
  ['given another part', () => app.pick([ownFile('more.mp3')], c), 5000]
]

test.each([...REVIVALS, ['played', () => app.do(toggleOne(c)), 0]])('it rejoins a playing mix when %s', async (_, revive, positionMs) => {
  await revive()
  expect([playingIn(app), positionsIn(app)]).toEqual([[a, b, c], [6000, 6000, positionMs]])
})

test.each(REVIVALS)('it waits with a paused mix when %s', async (_, revive, positionMs) => {
  await app.do(pauseAll())
  await revive()
  expect(playingIn(app)).toEqual([])
  await app.do(playAll())
  expect([playingIn(app), positionsIn(app)]).toEqual([[a, b, c], [6000, 6000, positionMs]])
})

test('rewound during a call, it comes back with the rest; a paused track does not', async () => {
  await app.do(pauseOne(b), interrupt(), seek(b, 0), seek(c, 0))
  expect(playingIn(app)).toEqual([])
  await app.do(endInterruption())
  expect(playingIn(app)).toEqual([a, c])
})

test.each([
  ['a launch', async () => {
    await app.do(pauseAll())
    await app.wait()
    app = await launchApp()
  }],
  ['a scene switch', () => app.do(sceneActions.create('Other'), sceneActions.switchTo(app.get(getActiveSceneId)))],
  ["the timer's end", () => app.do(sleepTimerActions.start(1, 10)).then(() => app.wait(62000))]
])('it starts again at the first play after %s, and the others carry on', async (_, pass) => {
  await pass()
  await app.do(playAll())
  expect([playingIn(app), positionsIn(app)]).toEqual([[a, b, c], [6000, 6000, 0]])
})

test('once the whole mix has ended, play starts that mix again and no other track', async () => {
  await app.do(pauseOne(a))
  await app.play(15000)
  expect(playingIn(app)).toEqual([])
  await app.do(playAll())
  expect([playingIn(app), positionsIn(app)]).toEqual([[b, c], [6000, 0, 0]])
})

test.each([[[]], [[pauseAll()]]])('a restart plays the mix from 0:00, and a track outside it keeps its place (%#)', async before => {
  await app.do(pauseOne(a), ...before, restartAll())
  expect([playingIn(app), positionsIn(app)]).toEqual([[b, c], [6000, 0, 0]])
})
