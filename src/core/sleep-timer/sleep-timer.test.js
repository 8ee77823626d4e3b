/* eslint-env jest */
import { getMasterVolume, sceneActions } from '@core/scenes'
import { getIsSounding, transportActions } from '@core/transport'
import { launchApp, usePretendPhone } from '@test/support/app-store'
import { getSleepTimer, sleepTimerActions } from '.'

const { cancel, start } = sleepTimerActions
const { endInterruption, pauseAll, interrupt, playAll } = transportActions

usePretendPhone()

let app
const status = () => [app.get(getSleepTimer).state, app.get(getIsSounding), app.engine.playingIds().length]

beforeEach(async () => { app = await launchApp() })

test('with every JS timer stopped, a minute with a 10 s fade fades at 50 s and pauses at 60 s', async () => {
  await app.do(playAll(), start(1, 10))
  expect(app.engine.sleepFade).toEqual({ endsAtMs: Date.now() + 60000, fadeSec: 10 })
  await app.play(49750)
  expect(status()).toEqual(['running', true, 3])
  await app.play(250)
  expect(status()).toEqual(['fading', true, 3])
  await app.play(9750)
  expect(status()).toEqual(['fading', true, 3])
  await app.play(250)
  expect(status()).toEqual(['idle', false, 0])
  expect([app.engine.sleepFade, app.engine.masterGain, app.get(getMasterVolume)]).toEqual([null, 1, 1])
  await app.do(playAll())
  expect(status()).toEqual(['idle', true, 3])
})

test('a fade is no longer than its timer, but the choice is remembered', async () => {
  await app.do(start(1, 120))
  expect(app.engine.sleepFade.fadeSec).toBe(60)
  await app.do(cancel(), start(15))
  expect(app.engine.sleepFade.fadeSec).toBe(120)
})

test('lengths are brought into range, and nonsense starts nothing', async () => {
  await app.do(start(NaN, 30))
  expect(app.engine.sleepFade).toBeNull()
  await app.do(start(9999, 1))
  expect(app.engine.sleepFade).toEqual({ endsAtMs: Date.now() + 480 * 60000, fadeSec: 10 })
})

test('cancelling lifts the fade and keeps the sound', async () => {
  await app.do(playAll(), start(1, 30))
  await app.play(40000)
  await app.do(cancel())
  await app.play(30000)
  expect([...status(), app.engine.sleepFade]).toEqual(['idle', true, 3, null])
})

test('an audio clock that lags may finish its fade, but a stalled one does not keep the mix playing', async () => {
  await app.do(playAll(), start(1, 10))
  await app.wait(61000)
  expect(status()).toEqual(['fading', true, 3])
  await app.wait(1000)
  expect(status()).toEqual(['idle', false, 0])
})

test('it runs out while all is paused', async () => {
  await app.do(start(1, 10))
  await app.wait(60000)
  expect(status()).toEqual(['idle', false, 0])
})

test('play after a deadline that passed unseen plays at full level', async () => {
  await app.do(playAll(), start(1, 10), pauseAll())
  await app.play(60500)
  await app.do(playAll())
  await app.play(5000)
  expect([...status(), app.engine.sleepFade]).toEqual(['idle', true, 3, null])
})

test('if it ends during a call, the end of the call starts nothing', async () => {
  await app.do(playAll(), start(1, 10), interrupt())
  await app.play(60500)
  await app.do(endInterruption())
  expect(status()).toEqual(['idle', false, 0])
})

test('it runs on through a change of scene and a relaunch, which starts nothing', async () => {
  await app.do(playAll(), start(30, 45), sceneActions.create('Other'))
  const { sleepFade } = app.engine
  await app.wait()
  app = await launchApp()
  expect([...status(), app.engine.sleepFade]).toEqual(['running', false, 0, sleepFade])

  jest.setSystemTime(sleepFade.endsAtMs + 1)
  app = await launchApp()
  expect([...status(), app.engine.sleepFade]).toEqual(['idle', false, 0, null])
})
