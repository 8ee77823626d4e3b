/* eslint-env jest */
import { exportActions } from '@core/export'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { ownFile, usePretendPhone } from '@test/support/app-store'
import { flagsIn, launchThreeTracks, playingIn, positionsIn } from '@test/support/three-tracks'
import { getSoloTrackId, transportActions } from '.'

const {
  endInterruption, interrupt, pauseAll, pauseOne, playAll, restartAll, toggleAll, toggleOne, toggleSolo
} = transportActions

usePretendPhone()

let app, a, b, c

const heard = () => playingIn(app).filter(id => app.engine.settings.get(id).gain > 0)

beforeEach(async () => {
  app = await launchThreeTracks()
  ;[a, b, c] = app.trackIds
  await app.do(mixTrackActions.edit(a, { volume: 0.4 }), playAll(), pauseOne(c))
})

test('the others run on unheard, and come back at their own volumes', async () => {
  await app.do(toggleSolo(b))
  await app.play(1000)
  expect([heard(), positionsIn(app)]).toEqual([[b], [1000, 1000, 0]])
  await app.do(toggleSolo(b))
  expect([heard(), app.engine.settings.get(a).gain]).toEqual([[a, b], 0.4])
})

test('it reaches neither the saved document nor an export', async () => {
  await app.do(toggleSolo(c), mixTrackActions.edit(c, { volume: 0.9 }))
  await app.wait()
  const { tracks } = await app.stored()
  expect(tracks.map(({ volume, playing }) => [volume, playing])).toEqual([[0.4, true], [1, true], [0.9, false]])
  await app.do(exportActions.start(1))
  expect(app.engine.exports[0].scene.tracks.map(({ id, volume }) => [id, volume])).toEqual([[a, 0.4], [b, 1]])
})

test('a paused track plays for as long as it is soloed', async () => {
  await app.do(toggleSolo(c))
  expect(heard()).toEqual([c])
  await app.do(toggleSolo(a))
  expect([heard(), playingIn(app)]).toEqual([[a], [a, b]])
})

test('a paused mix stays where it was, and is paused afterwards', async () => {
  await app.do(pauseAll(), toggleSolo(b), toggleSolo(a), toggleAll(), toggleAll())
  await app.play(1000)
  expect([heard(), positionsIn(app)]).toEqual([[a], [1000, 0, 0]])
  await app.do(toggleSolo(a))
  expect([playingIn(app), flagsIn(app)]).toEqual([[], [true, true, false]])
})

test.each([
  ['the round button', () => [toggleAll(), toggleAll()]],
  ["the track's own button", () => [toggleOne(c), toggleOne(c)]],
  ['a call', () => [interrupt(), endInterruption()]]
])('it lasts through a pause by %s', async (_, makeActions) => {
  const [pause, resume] = makeActions()
  await app.do(toggleSolo(c), pause)
  expect(playingIn(app)).toEqual([])
  await app.do(resume)
  expect(heard()).toEqual([c])
  await app.do(toggleSolo(c))
  expect([heard(), flagsIn(app)]).toEqual([[a, b], [true, true, false]])
})

test('an added track and a moved volume stay unheard until it ends', async () => {
  await app.do(toggleSolo(b), mixTrackActions.edit(a, { volume: 0.7 }))
  await app.pick([ownFile('d.mp3')])
  expect(heard()).toEqual([b])
  await app.do(toggleSolo(b))
  expect([heard(), app.engine.settings.get(a).gain]).toEqual([[a, b, app.trackIds[3]], 0.7])
})

test.each([
  ['its track ends', () => app.play(5000)],
  ['its track is deleted', () => app.do(mixTrackActions.remove(c))],
  ["another row's play is pressed", () => app.do(toggleOne(b), toggleOne(b))],
  ['the mix is restarted', () => app.do(restartAll())],
  ['the scene is left', () => app.do(sceneActions.create('Other'), sceneActions.switchTo(app.get(getActiveSceneId)), playAll())]
])('the mix is back when %s', async (_, end) => {
  await app.do(toggleSolo(c))
  await end()
  expect([app.get(getSoloTrackId), heard()]).toEqual([null, [a, b]])
})
