/* eslint-env jest */
import { eventually, positionMs, useApp, waitUntilHeard } from './support'

const openApp = useApp()

// A test cannot press the browser's own controls, so it calls the handlers that the app gave the browser.
const keepHandlers = context => context.addInitScript(() => {
  const { setActionHandler } = navigator.mediaSession
  const { play } = window.HTMLMediaElement.prototype
  window.mediaHandlers = {}
  navigator.mediaSession.setActionHandler = function (action, handler) {
    window.mediaHandlers[action] = handler
    setActionHandler.call(this, action, handler)
  }
  window.HTMLMediaElement.prototype.play = function () {
    window.carrier = this
    return play.call(this)
  }
})

const send = (app, action) => app.page.evaluate(name => window.mediaHandlers[name]({ action: name }), action)

const expectSession = (app, expected) => eventually(async () => expect(await app.page.evaluate(() => ({
  state: navigator.mediaSession.playbackState,
  title: navigator.mediaSession.metadata?.title,
  isCarried: window.carrier?.duration > 5 && !window.carrier.paused
}))).toEqual(expected))

test("the browser's media controls name the scene, pause it, play it and skip", async () => {
  const app = await openApp({ prepare: keepHandlers })
  await expectSession(app, { state: 'none', isCarried: false })
  await app.press('Play all')
  await waitUntilHeard(app, 'Brook')
  await expectSession(app, { state: 'playing', title: 'Forest camp', isCarried: true })

  await send(app, 'pause')
  await app.button('Play all').waitFor()
  await expectSession(app, { state: 'paused', title: 'Forest camp', isCarried: false })

  await app.slide('Progress of Brook', 0.7)
  const beforeMs = await positionMs(app, 'Brook')
  await app.page.evaluate(() => ['play', 'seekbackward', 'pause'].forEach(action => window.mediaHandlers[action]({ action })))
  await eventually(async () => expect(await positionMs(app, 'Brook')).toBeCloseTo(beforeMs - 10000, -3))
})
