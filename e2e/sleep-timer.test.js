/* eslint-env jest */
import { tone, useWavs } from '@test/support/signals'

import { eventually, pressKeys, useApp } from './support'
import { expectMinuteTimer, timerChip as chip, typeMinutes } from './support/sleep-timer'

const openApp = useApp()
const writeWav = useWavs()

test('acceptance 8: a 1 minute timer fades from 50 s, pauses at 60 s, and the volume comes back', async () => {
  await expectMinuteTimer(await openApp({ tracks: [{ name: 'Hum', files: [writeWav(tone(400, 120))] }] }), 47)
})

test('a preset runs on through a relaunch until it is cancelled, and a bad length is refused beside its field', async () => {
  const app = await openApp()
  await app.press('Sleep timer')
  expect(await app.sliderValue('Fade length')).toBe(30)
  for (const text of ['', '0', '481', '1.5', '-3', 'ten']) {
    await typeMinutes(app, text)
    await app.page.getByRole('alert').getByText('Enter a whole number from 1 to 480.').waitFor()
    expect(await app.button('Start timer').isDisabled()).toBe(true)
  }
  await app.control('textbox', 'Custom length').fill('480')
  await app.page.keyboard.press('Enter')
  expect(await chip(app).textContent()).toMatch(/^(8:00:00|7:59:\d\d)$/)

  await chip(app).tap()
  await app.press('45 minutes', 'radio')
  await pressKeys(app, 'Fade length', ['End'])
  await app.press('Restart timer')
  await app.relaunch()
  await eventually(async () => expect(await chip(app).textContent()).toMatch(/^4[0-4]:\d\d$/))

  await chip(app).tap()
  expect(await app.sliderValue('Fade length')).toBe(120)
  await app.press('Cancel timer')
  await app.button('Sleep timer').waitFor()
})
