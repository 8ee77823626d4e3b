/* eslint-env jest */
import { eventually, pointOn, TABLET, useApp } from './support'

const openApp = useApp()

// Points from where the finger lands. The first scroll bends at once, and the second sets off sideways.
const CURVED_SCROLL = [[3, -1], [7, -4], [11, -12], [18, -30], [30, -60], [50, -100]]
const HOOKED_SCROLL = [[10, -1], [20, -4], [32, -12], [40, -30], [46, -60], [48, -100]]

// Waits until the page has dealt with the touches sent so far, and drawn the result.
const settle = app => app.page.evaluate(async () => {
  for (let frame = 0; frame < 3; frame++) await new Promise(resolve => window.requestAnimationFrame(resolve))
})

async function strokeOn (app, name, share, offsets) {
  const { x, y } = await pointOn(app.slider(name), share)
  const startMs = Date.now() - 1000
  await app.touch.send('touchStart', [{ x, y }], startMs)
  for (const [index, [across, down]] of offsets.entries()) {
    await app.touch.send('touchMove', [{ x: x + across, y: y + down }], startMs + 20 * (index + 1))
  }
  // By the events' times the finger has rested, so nothing is flung.
  await app.touch.send('touchEnd', [])
  await settle(app)
}

const valuesOf = (app, names) => Promise.all(names.map(name => app.sliderValue(name)))

test('a slider moves by a sideways drag from where it was, and by no tap or scroll', async () => {
  const app = await openApp({
    masterVolume: 0.3,
    tracks: [...'ABCDEFGH'].map(name => ({ name, volume: 0.1, positionMs: 5000 }))
  })
  const list = app.page.getByTestId('track-list')
  const onScene = ['Volume of C', 'Progress of C', 'Master volume', 'Distance of A']

  await strokeOn(app, 'Volume of C', 0.5, CURVED_SCROLL)
  expect(await list.evaluate(view => view.scrollTop)).toBeGreaterThan(50)
  for (const name of onScene) await strokeOn(app, name, 0.5, HOOKED_SCROLL)
  expect(await valuesOf(app, onScene)).toEqual([0.1, 5000, 0.3, 1])

  // A tap on a row's slider only selects the row.
  const tapped = onScene.with(3, 'Distance of C')
  for (const name of tapped) await app.touch.tap(await pointOn(app.slider(name), 0.9))
  await settle(app)
  expect(await valuesOf(app, tapped)).toEqual([0.1, 5000, 0.3, 1])

  await strokeOn(app, 'Volume of C', 0.8, [[10, 2], [22, 5], [31, 12]])
  await strokeOn(app, 'Distance of C', 0.1, [[20, 0], [66, -8]])
  await strokeOn(app, 'Master volume', 0.9, [[-20, 0], [-121, 20]])
  await strokeOn(app, 'Progress of C', 0.5, [[-20, 0], [-90, 0], [-95, 0]])
  expect(await valuesOf(app, tapped)).toEqual([0.13, 0, 0.07, 2])

  await app.openTrack('C')
  for (const name of ['Volume', 'Speed']) await app.touch.tap(await pointOn(app.slider(name), 0.95))
  for (const name of ['Speed', 'Progress']) await strokeOn(app, name, 0.5, HOOKED_SCROLL)
  expect(await valuesOf(app, ['Volume', 'Speed', 'Progress'])).toEqual([0.13, 1, 0])

  await app.touch.tap(app.slider('Progress'))
  const durationMs = Number(await app.slider('Progress').getAttribute('aria-valuemax'))
  await eventually(async () => expect(await app.sliderValue('Progress') / durationMs).toBeCloseTo(0.5, 1))

  // On a tablet the first row's name lies where its page has the seek bar. A double tap there does not seek.
  await app.press('Back')
  await app.press('Select A')
  await app.page.setViewportSize(TABLET)
  await app.control('heading', 'Tracks').waitFor()
  const point = await pointOn(app.button('Open A'), 0.7)
  await app.touch.tapTwice(point, () => app.slider('Progress').waitFor())
  await settle(app)
  expect(await app.sliderValue('Progress')).toBe(5000)

  await app.touch.tap(point)
  await eventually(async () => expect(await app.sliderValue('Progress')).toBeGreaterThan(5000))
})
