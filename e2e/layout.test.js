/* eslint-env jest */
import fs from 'fs'
import path from 'path'

import { eventually, fileNamed, PHONE, SMALL_PHONE, TABLET, useApp } from './support'
import { addToQueue } from './support/queue'
import { storedValue } from './support/stored-values'

const LONG_NAME = 'Rain on the conservatory roof, with distant thunder (eight hours, no adverts)'
const RAIN_PATH = path.join(__dirname, '../assets/samples/rain.m4a')

const openApp = useApp()

// Every control within reach that has no name, is smaller than a thumb, or runs off the side of the screen.
const faultyControls = app => app.page.evaluate(`
  [...document.querySelectorAll('button, input, [role=button], [role=slider], [role=switch], [role=radio]')]
    .filter(control => !control.closest('[inert], [aria-hidden=true]'))
    .flatMap(control => {
      const name = control.getAttribute('aria-label') ?? control.textContent
      const { left, right, width, height } = control.getBoundingClientRect()
      return [
        !/\\w/.test(name) && 'has no name',
        Math.min(width, height) < 43.9 && 'is small',
        (left < -0.1 || right > innerWidth + 0.1) && 'is off the screen'
      ].filter(Boolean).map(fault => name + ' ' + fault)
    })`)

// The names on the rows that are wholly in view.
const rowsInView = app => app.page.getByTestId('track-list').evaluate(list => {
  const view = list.getBoundingClientRect()
  const isInView = ({ top, bottom }) => top > view.top - 1.5 && bottom < view.bottom + 1.5
  return [...list.querySelectorAll('[data-testid=track-row]')]
    .filter(row => isInView(row.getBoundingClientRect()))
    .map(row => row.querySelector('[aria-label^=Open]').firstChild.textContent)
})

test.each([
  ['phone', { size: PHONE }],
  ['tablet', { size: TABLET }],
  ['small-phone-large-text', { size: SMALL_PHONE, textScale: 2 }]
])('%s: with a long name, every control is named, thumb-sized and on the screen', async (screen, options) => {
  const app = await openApp(options)
  async function expectUsable (name) {
    await eventually(async () => expect(await faultyControls(app)).toEqual([]), { timeoutMs: 5000 })
    await app.screenshot(`${screen}-${name}`)
  }

  await app.openTrack('Brook')
  await app.control('textbox', 'Name').fill(LONG_NAME)
  await expectUsable('track')
  await app.press('Open queue')
  await addToQueue(app, [fileNamed(`${LONG_NAME}.m4a`, fs.readFileSync(RAIN_PATH))], 2)
  await expectUsable('queue')
  await app.press('Back')
  await app.press('Back')
  await expectUsable('scene')

  const openers = { add: 'Add sounds', settings: 'Settings', scenes: /^Switch scene/, timer: /^Sleep timer/, export: 'Export mix' }
  for (const [name, opener] of Object.entries(openers)) {
    await app.press(opener)
    await expectUsable(name)
    await app.press(/^(Back|Close)$/)
  }

  await app.press(/^Switch scene/)
  await app.press(/^Actions for /)
  await app.button(/^Rename /).waitFor()
  await expectUsable('scene-actions')
  await app.press(/^Rename /)
  await app.control('textbox', 'Scene name').fill(LONG_NAME.slice(0, 40))
  await expectUsable('scene-name')
  await app.press('Save')
  await app.control('textbox', 'Scene name').waitFor({ state: 'detached' })
  await expectUsable('scenes-long-name')
})

test('with 16 tracks on a small phone, two rows show, the selected one among them, and a fold lasts', async () => {
  const tracks = Array.from({ length: 16 }, (_, index) => ({
    name: `The Hound of the Baskervilles, Chapter ${index + 1}`,
    x: 0.9 * Math.sin(index * Math.PI / 8),
    y: 0.9 * Math.cos(index * Math.PI / 8)
  }))
  const app = await openApp({ size: SMALL_PHONE, tracks })
  const padCount = () => app.page.getByTestId('pad').count()
  await eventually(async () => expect(await rowsInView(app)).toEqual(['…Chapter 1', '…Chapter 2']))
  const list = await app.page.getByTestId('track-list').boundingBox()
  expect((await app.button('Add sounds').boundingBox()).y).toBeGreaterThanOrEqual(list.y + list.height)

  // The second time, the dot is selected already.
  for (let count = 0; count < 2; count++) {
    await app.page.getByTestId('track-list').evaluate(view => { view.scrollTop = 0 })
    await app.touch.tap(app.slider(`Position of ${tracks[13].name}`))
    await eventually(async () => expect(await rowsInView(app)).toEqual(['…Chapter 13', '…Chapter 14']))
  }
  expect(await app.button(`Select ${tracks[13].name}`).getAttribute('aria-current')).toBe('true')

  // The banner takes room from the list, but not from the row that was tapped.
  await app.press(`Hear ${tracks[13].name} alone`, 'switch')
  await eventually(async () => expect(await rowsInView(app)).toEqual(['…Chapter 14']))
  await app.press('Stop')

  await app.openTrack(tracks[13].name)
  for (const control of [app.slider('Speed'), app.slider('Distance'), app.control('switch', 'Repeat')]) {
    const { y, height } = await control.boundingBox()
    expect(y + height).toBeLessThan(SMALL_PHONE.height)
  }
  await app.press('Back')

  await app.press('Collapse pad')
  await app.button('Expand pad').waitFor()
  expect((await app.page.getByTestId('track-list').boundingBox()).height).toBeGreaterThan(list.height + 200)
  await app.page.setViewportSize({ width: 844, height: 390 })
  await eventually(async () => expect((await app.trackRows().last().boundingBox()).height).toBeLessThan(60))
  expect(await padCount()).toBe(0)
  await eventually(async () => expect(await rowsInView(app)).toContain('…Chapter 14'))

  await eventually(async () => expect((await storedValue(app)).settings.padFolded).toBe(true))
  await app.relaunch()
  expect(await padCount()).toBe(0)
  await app.press('Expand pad')
  await app.page.getByTestId('pad').waitFor()
})

test('on a tablet the list is beside the pad, which still works while Track detail is open', async () => {
  const app = await openApp({ size: TABLET })
  const pad = await app.page.getByTestId('pad').boundingBox()
  expect((await app.trackRows().first().boundingBox()).x).toBeGreaterThanOrEqual(pad.x + pad.width)

  await app.openTrack('Birds')
  await app.touch.doubleTap(app.slider('Position of Birds'))
  await eventually(async () => expect(await app.sliderValue('Left or right (x)')).toBe(0))
})

test('the keyboard alone opens a track, changes it, closes a dialog and comes back to its row', async () => {
  const app = await openApp()
  const { keyboard } = app.page
  const focusedName = () => app.page.evaluate('document.activeElement.getAttribute("aria-label") ?? document.activeElement.textContent')
  async function tabTo (name) {
    for (let presses = 0; presses < 80 && !(await focusedName()).includes(name); presses++) await keyboard.press('Tab')
    expect(await focusedName()).toContain(name)
  }

  await tabTo('Open Birds')
  await keyboard.press('Enter')
  await tabTo('Repeat')
  await keyboard.press('Space')
  expect(await app.control('switch', 'Repeat').isChecked()).toBe(false)

  // A focused slider has a ring, and a focused text field only its own box.
  const ringWidth = () => app.page.evaluate('getComputedStyle(document.querySelector(":focus-visible")).outlineWidth')
  await tabTo('Volume')
  expect(await ringWidth()).toBe('2px')
  await tabTo('Name')
  expect(await ringWidth()).toBe('0px')

  await tabTo('Delete track')
  await keyboard.press('Enter')
  await app.button('Cancel').waitFor()
  await keyboard.press('Escape')
  await app.button('Cancel').waitFor({ state: 'detached' })
  expect(await app.button('Back').count()).toBe(1)

  await keyboard.press('Escape')
  await eventually(async () => expect(await focusedName()).toBe('Open Birds'))

  await tabTo('Hear Birds alone')
  await keyboard.press('Space')
  await tabTo('Stop')
  await keyboard.press('Enter')
  expect(await app.control('switch', 'Hear Birds alone').isChecked()).toBe(false)
})
