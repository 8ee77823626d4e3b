/* eslint-env jest */
import { peakDb } from '@test/support/measure'
import { signal, useWavs } from '@test/support/signals'

import { CENTRES_HZ, FLAT, SPEECH_FILE, centreErrorDb, levelDb } from '../test/support/equaliser-response'
import { PHONE, SMALL_PHONE, TABLET, eventually, pointOn, useApp, waitUntilHeard } from './support'
import { storedValue } from './support/stored-values'

const LABELS = ['Bass, 60 hertz', 'Warmth, 230 hertz', 'Middle, 910 hertz', 'Clarity, 3.6 kilohertz', 'Treble, 14 kilohertz']
const [BASS, WARMTH, MIDDLE, CLARITY] = LABELS
const SLEEP = [2, 1, -2, -6, -9]
const POINTS_PER_DB = 7

const openApp = useApp()
const writeWav = useWavs()
const chord = signal(10, sec => CENTRES_HZ.reduce((sum, centreHz) => sum + 0.05 * Math.sin(2 * Math.PI * centreHz * sec), 0))

const sliderValues = app => Promise.all(LABELS.map(label => app.sliderValue(label)))
const expectSliders = (app, bandsDb) => eventually(async () => expect(await sliderValues(app)).toEqual(bandsDb))
const bypass = app => app.control('switch', 'Bypass equaliser')
const badges = app => app.control('img', 'Equaliser on')
const choose = (app, name) => app.press(name, 'radio')
const canUndo = app => app.button('Undo equaliser change').isEnabled()

async function dragBy (app, label, points, options) {
  const from = await pointOn(app.slider(label))
  await app.touch.drag(from, { x: from.x + 9, y: from.y - points }, options)
}

// A finger goes down at `from`, is at each [points up, milliseconds] in turn, and lifts at the last.
// The page sees these times on the events, however busy the machine is.
async function touchAlong (app, from, ...path) {
  const startMs = Date.now() - path.at(-1)[1]
  await app.touch.send('touchStart', [from], startMs)
  for (const [rise, atMs] of path) await app.touch.send('touchMove', [{ x: from.x, y: from.y - rise }], startMs + atMs)
  await app.touch.send('touchEnd', [], startMs + path.at(-1)[1])
}

async function centreGraph (app) {
  const graph = app.page.getByTestId('equaliser-graph')
  await graph.evaluate(view => view.scrollIntoView({ block: 'center' }))
  return graph
}

async function playChord () {
  const app = await openApp({ tracks: [{ name: 'Chord', files: [writeWav(chord)], repeat: true }] })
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
  const canvas = app.page.getByTestId('equaliser-spectrum').locator('canvas')
  const picture = async () => (await canvas.screenshot()).toString('base64')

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

test('slips, rolls and flicks change nothing, quick nudges add up, and a swipe beside a handle scrolls', async () => {
  const kept = [0, 0, -7, 0, 0]
  const app = await openApp({ tracks: [{ name: 'Rain', eq: kept, eqBypassed: true }] })
  const touchHandle = async (...path) => touchAlong(app, await pointOn(app.slider(MIDDLE)), ...path)
  // A step on another band is handled after the touch, so once it shows, the touch has had all its effect.
  async function expectMiddle (db) {
    await app.slider(BASS).press('ArrowUp')
    await expectSliders(app, [0.5, 0, db, 0, 0])
    await app.page.keyboard.press('Control+z')
    await expectSliders(app, kept.with(2, db))
  }
  await app.openTrack('Rain')
  await centreGraph(app)

  const handleBefore = await pointOn(app.slider(MIDDLE))
  await touchHandle([3, 40], [3, 400])
  await touchHandle([20, 16], [70, 32], [140, 48], [200, 64])
  await expectMiddle(-7)
  expect([await bypass(app).isChecked(), await canUndo(app)]).toEqual([true, false])
  await eventually(async () => expect(await pointOn(app.slider(MIDDLE))).toEqual(handleBefore))

  await bypass(app).press('Space')
  await touchHandle([2, 40], [2, 400])
  await expectMiddle(-7)

  // Sent at once, so that they are as close as a double tap on any machine.
  const { x, y } = await pointOn(app.slider(MIDDLE))
  const nudge = [['touchStart', [{ x, y }]], ['touchMove', [{ x, y: y - 7 }]], ['touchEnd', []]]
  await Promise.all([...nudge, ...nudge].map(event => app.touch.send(...event)))
  await expectMiddle(-5)

  await touchHandle([7, 60], [14, 120], [16, 500], [16, 520])
  await expectMiddle(-3)

  // A tap on a band's name chooses it for the step buttons.
  await app.touch.tap(await pointOn(await centreGraph(app), 0.75, 0.9))
  for (const name of ['Lower Clarity', 'Lower Clarity']) await app.press(name)

  // From empty graph, and from a band's name.
  for (const shareY of [0.25, 0.9]) {
    const graph = await centreGraph(app)
    const { y: topY } = await graph.boundingBox()
    const from = await pointOn(graph, 0.57, shareY)
    await app.touch.drag(from, { x: from.x, y: from.y - 200 })
    await eventually(async () => expect((await graph.boundingBox()).y).toBeLessThan(topY - 150))
  }
  await expectSliders(app, [0, 0, -3, -1, 0])
})

test('a drag from a handle never scrolls the page, and the mouse and keys work', async () => {
  const app = await openApp({ size: SMALL_PHONE, tracks: [{ name: 'Rain' }] })
  await app.openTrack('Rain')
  const graph = await centreGraph(app)
  const placeBefore = await graph.boundingBox()
  await dragBy(app, BASS, 150)
  await dragBy(app, WARMTH, -150)
  await expectSliders(app, [12, -12, 0, 0, 0])
  expect(await graph.boundingBox()).toEqual(placeBefore)

  const { x, y } = await pointOn(app.slider(MIDDLE))
  await app.page.mouse.move(x, y)
  await app.page.mouse.down()
  await app.page.mouse.move(x, y + 3.5 * POINTS_PER_DB, { steps: 5 })
  await app.page.mouse.up()
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'PageDown']) await app.slider(BASS).press(key)
  await expectSliders(app, [6.5, -12, -3, 0, 0])

  for (const [keys, bassDb] of [['Control+z', 12], ['Control+Shift+Z', 6.5], ['Meta+z', 12], ['Control+y', 6.5]]) {
    await app.page.keyboard.press(keys)
    await expectSliders(app, [bassDb, -12, -3, 0, 0])
  }
  await app.page.getByRole('textbox').press('Control+z')
  await app.slider(WARMTH).press('ArrowUp')
  await expectSliders(app, [6.5, -11.5, -3, 0, 0])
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
  await app.page.getByText('A built-in preset has this name').waitFor()
  await nameField().fill('Night')
  await app.press('Save')
  await app.press('Rename Night')
  await nameField().fill('夜 <b>1</b>')
  await nameField().press('Enter')

  await app.press('Copy to track')
  await app.press('Birds, track 2', 'checkbox')
  await app.press('Copy')
  await bypass(app).tap()
  await app.press('Duplicate')
  await app.button('Open Brook copy').waitFor()
  await eventually(async () => expect(JSON.stringify(await storedValue(app))).toContain('Brook copy'))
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

test('on a small phone a setting is copied to several of many like names, and undone', async () => {
  const nameOf = number => `Sense and Sensibility, by Jane Austen - Chapter ${number}`
  const tracks = Array.from({ length: 12 }, (_, index) => ({ name: nameOf(index + 1), eq: index ? FLAT : SLEEP }))
  const app = await openApp({ size: SMALL_PHONE, tracks })
  const expectShaped = names => eventually(async () => {
    expect((await storedValue(app)).tracks.filter(({ eq }) => eq[0]).map(({ name }) => name).sort()).toEqual(names)
  })
  await app.openTrack(nameOf(1))
  await app.press('Copy to track')
  const { y, height } = await app.button('Copy').boundingBox()
  expect(y + height).toBeLessThan(SMALL_PHONE.height)
  expect(await app.control('checkbox', `${nameOf(2)}, track 2`).textContent()).toContain('…Chapter 2')

  for (const number of [12, 2]) await app.press(`${nameOf(number)}, track ${number}`, 'checkbox')
  await app.screenshot('equaliser-copy')
  await app.press('Copy')
  await expectShaped([1, 12, 2].map(nameOf))
  await app.press('Undo equaliser change')
  await expectShaped([nameOf(1)])
})

test('rain is said to cover a voice, until a drag cuts that band', async () => {
  const tracks = [{ name: 'Rain', volume: 1.6, repeat: true }, { name: 'Voice', files: [SPEECH_FILE], repeat: true }]
  const app = await openApp({ tracks })
  const says = sentence => app.page.getByText(sentence, { exact: true }).waitFor()
  await app.press('Play all')
  await app.openTrack('Rain')
  await app.press('Compare with another track')
  await choose(app, 'Voice, track 2')
  await centreGraph(app)
  await says('Covers Voice in Clarity')
  await dragBy(app, CLARITY, -90, { whileDown: () => says('Does not cover Voice') })
})

test('at every size the handles are thumb-sized, apart and on the screen', async () => {
  const app = await openApp({ textScale: 1.6, tracks: [{ name: 'Rain', eq: SLEEP }] })
  await app.openTrack('Rain')
  for (const size of [PHONE, TABLET, SMALL_PHONE]) {
    await app.page.setViewportSize(size)
    await eventually(async () => {
      const boxes = await Promise.all(LABELS.map(label => app.slider(label).boundingBox()))
      expect(boxes.at(-1).x).toBeGreaterThan(size.width - 70)
      boxes.forEach(({ x, width, height }, band) => {
        expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44)
        expect(Math.floor(x + width)).toBeLessThanOrEqual(boxes[band + 1]?.x ?? size.width)
      })
    })
  }
})
