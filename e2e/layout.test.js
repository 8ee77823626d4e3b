/* eslint-env jest */
import fs from 'fs'
import path from 'path'

import { eventually, fileNamed, PHONE, pointOn, SMALL_PHONE, TABLET, useApp } from './support'
import { addToQueue } from './support/queue'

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

test('a focused slider has a ring, and a focused text field only its own box', async () => {
  const app = await openApp()
  const ringWidth = control => control.evaluate(view => window.getComputedStyle(view).outlineWidth)
  await app.openTrack('Brook')
  await app.slider('Volume').press('Shift+Tab')
  await expect(app.control('textbox', 'Name').evaluate(view => view.matches(':focus-visible'))).resolves.toBe(true)
  expect(await ringWidth(app.control('textbox', 'Name'))).toBe('0px')
  await app.page.keyboard.press('Tab')
  expect(await ringWidth(app.slider('Volume'))).toBe('2px')
})

test('on a phone the pad collapses, and scrolling the list over a slider leaves it alone', async () => {
  const app = await openApp({ size: SMALL_PHONE })
  const rowTop = async () => (await app.trackRows().first().boundingBox()).y
  const topWithPad = await rowTop()

  await app.press('Collapse pad')
  expect(await app.page.getByTestId('pad').count()).toBe(0)
  expect(await rowTop()).toBeLessThan(topWithPad - 200)
  await app.press('Expand pad')
  await app.slider('Position of Brook').waitFor()

  const from = await pointOn(app.slider('Volume of Brook'), 0.2)
  await app.touch.drag(from, { x: from.x + 3, y: from.y - 100 })
  await eventually(async () => expect(await rowTop()).toBeLessThan(topWithPad - 50))
  expect(await app.sliderValue('Volume of Brook')).toBe(1)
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

  await tabTo('Delete track')
  await keyboard.press('Enter')
  await app.button('Cancel').waitFor()
  await keyboard.press('Escape')
  await app.button('Cancel').waitFor({ state: 'detached' })
  expect(await app.button('Back').count()).toBe(1)

  await keyboard.press('Escape')
  await eventually(async () => expect(await focusedName()).toBe('Open Birds'))
})
