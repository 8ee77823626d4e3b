/* eslint-env jest */
import fs from 'fs'

import { peakDb } from '@test/support/measure'
import { signal, useWavs } from '@test/support/signals'

import { CENTRES_HZ, centreErrorDb, levelDb } from '../test/support/equaliser-response'
import { PHONE, SMALL_PHONE, TABLET, eventually, fileNamed, pointOn, replaceDemo, useApp, waitUntilHeard } from './support'

const LABELS = ['Bass, 60 hertz', 'Warmth, 230 hertz', 'Middle, 910 hertz', 'Clarity, 3.6 kilohertz', 'Treble, 14 kilohertz']
const [BASS, WARMTH, MIDDLE] = LABELS
const FLAT = [0, 0, 0, 0, 0]
const SLEEP = [2, 1, -2, -6, -9]
const POINTS_PER_DB = 7

const openApp = useApp()
const writeWav = useWavs()
const chord = signal(120, sec => CENTRES_HZ.reduce((sum, centreHz) => sum + 0.05 * Math.sin(2 * Math.PI * centreHz * sec), 0))

const sliderValues = app => Promise.all(LABELS.map(label => app.sliderValue(label)))
const expectSliders = (app, bandsDb) => eventually(async () => expect(await sliderValues(app)).toEqual(bandsDb))
const bypass = app => app.control('switch', 'Bypass equaliser')
const badges = app => app.control('img', 'Equaliser on')
const choose = (app, name) => app.control('radio', name).tap()

async function dragBy (app, label, points, options) {
  const from = await pointOn(app.slider(label))
  await app.touch.drag(from, { x: from.x + 9, y: from.y - points }, options)
}

async function playChord () {
  const app = await openApp()
  await replaceDemo(app, [fileNamed('Chord.wav', fs.readFileSync(writeWav(chord)))])
  await app.press('Play all')
  await waitUntilHeard(app, 'Chord')
  await app.openTrack('Chord')
  return app
}

// A busy machine can starve the audio thread for a moment, so a measurement may be taken again.
const expectHeard = (app, bandsDb) => eventually(async () => {
  const { left } = await app.audio.record(500, { settleMs: 200 })
  expect(centreErrorDb(bandsDb, centreHz => levelDb(left, centreHz) - levelDb(chord.subarray(0, left.length), centreHz))).toBeLessThan(0.1)
})

test('a dragged slider is heard while the finger is down; bypass, undo and a double tap take it away', async () => {
  const app = await playChord()
  const shaped = [0, 0, 6, 0, 0]
  await expectHeard(app, FLAT)

  await dragBy(app, MIDDLE, 6.5 * POINTS_PER_DB, { whileDown: () => expectHeard(app, shaped) })
  expect(await app.slider(MIDDLE).getAttribute('aria-valuetext')).toBe('plus 6 decibels')

  await bypass(app).tap()
  await expectHeard(app, FLAT)
  await expectSliders(app, shaped)
  await app.screenshot('equaliser-bypassed')
  await bypass(app).tap()
  await expectHeard(app, shaped)

  await app.press('Reset equaliser')
  await expectHeard(app, FLAT)
  await app.press('Undo equaliser change')
  await expectHeard(app, shaped)

  await app.touch.doubleTap(app.slider(MIDDLE))
  await expectHeard(app, FLAT)
  await choose(app, 'Sleep')
  await expectHeard(app, SLEEP)
})

test('the spectrum is drawn only while the track plays, and the cue only while the limiter works', async () => {
  const app = await playChord()
  const cue = app.control('img', 'The limiter is turning the mix down')
  const picture = async () => (await app.page.getByTestId('equaliser-graph').screenshot()).toString('base64')

  await app.press('Pause Chord')
  await eventually(async () => expect(await app.audio.isRunning()).toBe(false))
  const still = await picture()
  await app.press('Play Chord')
  await eventually(async () => expect(await picture() === still).toBe(false))
  await app.press('Pause Chord')
  await eventually(async () => expect(await picture() === still).toBe(true))

  await app.press('Play Chord')
  expect(await cue.count()).toBe(0)
  for (const label of ['Volume', ...LABELS]) await app.slider(label).press('End')
  await cue.waitFor()
  expect(peakDb((await app.audio.record(300)).left)).toBeLessThan(0)
  await app.screenshot('equaliser-limiting')
  await app.press('Reset equaliser')
  await cue.waitFor({ state: 'detached' })
})

test('a drag never scrolls the page, a tap moves nothing, and the mouse and keys work', async () => {
  const app = await openApp({ size: SMALL_PHONE })
  await app.openTrack('Brook')
  const placeBefore = await pointOn(app.slider(BASS))
  await dragBy(app, BASS, 150)
  await dragBy(app, WARMTH, -150)
  await app.touch.tap(await pointOn(app.slider(MIDDLE), 0.5, 0.2))
  await expectSliders(app, [12, -12, 0, 0, 0])
  expect(await pointOn(app.slider(BASS))).toEqual(placeBefore)

  const { x, y } = await pointOn(app.slider(MIDDLE))
  await app.page.mouse.move(x, y)
  await app.page.mouse.down()
  await app.page.mouse.move(x, y + 3.5 * POINTS_PER_DB, { steps: 5 })
  await app.page.mouse.up()
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'PageDown']) await app.slider(BASS).press(key)
  await expectSliders(app, [6.5, -12, -3, 0, 0])
})

test('values, bypass and own presets survive a duplicate and a relaunch', async () => {
  const app = await openApp()
  const own = SLEEP.with(0, 2.5)
  const nameField = () => app.control('textbox', 'Preset name')
  expect(await badges(app).count()).toBe(0)
  await app.openTrack('Brook')
  await choose(app, 'Sleep')
  await app.slider(BASS).press('ArrowUp')

  await app.press('Save preset')
  await nameField().fill('sleep')
  await app.page.getByText('Another preset has this name').waitFor()
  await nameField().fill('Night')
  await app.press('Save')
  await app.press('Rename Night')
  await nameField().fill('夜 <b>1</b>')
  await nameField().press('Enter')

  await app.press('Copy to track')
  await app.press('Copy equaliser to Birds')
  await bypass(app).tap()
  await app.press('Duplicate')
  await app.button('Open Brook copy').waitFor()
  await eventually(async () => expect(await app.page.evaluate('JSON.stringify(localStorage)')).toContain('Brook copy'))
  await app.relaunch()

  await badges(app).waitFor()
  expect(await app.trackRows().filter({ has: badges(app) }).textContent()).toContain('Birds')
  for (const [name, isBypassed] of [['Brook', true], ['Brook copy', true], ['Birds', false]]) {
    await app.openTrack(name)
    await expectSliders(app, own)
    expect(await bypass(app).isChecked()).toBe(isBypassed)
    await app.press('Back')
  }

  await app.openTrack('Campfire')
  await choose(app, '夜 <b>1</b>')
  await app.press('Delete 夜 <b>1</b>')
  await app.press('Delete')
  await app.control('radio', '夜 <b>1</b>').waitFor({ state: 'detached' })
  await expectSliders(app, own)
})

test.each([
  ['phone', { size: PHONE }],
  ['tablet', { size: TABLET }],
  ['small-phone', { size: SMALL_PHONE, textScale: 1.6 }]
])('on a %s the sliders are thumb-sized, apart and on the screen', async (name, options) => {
  const app = await openApp({ ...options, pixelRatio: 2 })
  await app.press('Play all')
  await waitUntilHeard(app, 'Brook')
  await app.openTrack('Brook')
  await choose(app, 'Clear voice')
  await app.audio.record(1000)
  await app.screenshot(`equaliser-${name}`)

  const boxes = await Promise.all(LABELS.map(label => app.slider(label).boundingBox()))
  boxes.forEach(({ x, width }, band) => {
    expect(width).toBeGreaterThanOrEqual(44)
    expect(Math.floor(x + width)).toBeLessThanOrEqual(boxes[band + 1]?.x ?? options.size.width)
  })
})
