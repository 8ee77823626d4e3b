/* eslint-env jest */
import { between, lastSoundSec, peakDb, rmsDb } from '@test/support/measure'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'

import { eventually, positionMs, pressKeys, replaceDemo, useApp, waitUntilHeard } from './support'
import { renamed } from './support/files'

const WINDOW_SEC = 0.05

const openApp = useApp()
const writeWav = useWavs()

const chip = app => app.page.getByRole('button', { name: /^Sleep timer: / })

async function typeMinutes (app, text) {
  await app.control('radio', 'Custom').tap()
  await app.control('textbox', 'Custom length').fill(text)
}

test('acceptance 8: a 1 minute timer fades from 50 s, pauses at 60 s, and the volume comes back', async () => {
  const app = await openApp()
  await replaceDemo(app, [renamed('hum.wav', writeWav(tone(400, 180)))])
  await app.press('Play all')
  await waitUntilHeard(app, 'hum')
  await app.press('Sleep timer')
  await typeMinutes(app, '1')
  await pressKeys(app, 'Fade length', ['Home'])

  await app.button('Start timer').evaluate(button => button.addEventListener('click', () => window.audioTap.start()))
  await app.press('Start timer')
  await chip(app).waitFor()
  await app.button('Play all').waitFor({ timeout: 90000 })
  await eventually(async () => expect(await app.audio.isRunning()).toBe(false))
  const { left } = await app.audio.stop()

  // Times are counted back from the end, so that the moment the tap took to arrive is allowed for only once.
  const endSec = lastSoundSec(left, 0)
  expect(endSec).toBeCloseTo(60, 0)
  expect(left.length / RATE_HZ).toBeGreaterThan(endSec + WINDOW_SEC)
  expect(peakDb(between(left, endSec + 1 / RATE_HZ))).toBe(-Infinity)
  const fullDb = rmsDb(between(left, 1, 2))
  const levelAt = sec => 10 ** ((rmsDb(between(left, sec, sec + WINDOW_SEC)) - fullDb) / 20)
  for (let sec = 1; sec < endSec - 10.1; sec += WINDOW_SEC) expect(levelAt(sec)).toBeCloseTo(1, 2)
  for (let sec = endSec - 10; sec < endSec - WINDOW_SEC; sec += WINDOW_SEC) {
    expect(levelAt(sec)).toBeCloseTo((endSec - sec - WINDOW_SEC / 2) / 10, 2)
    expect(levelAt(sec + WINDOW_SEC)).toBeLessThan(levelAt(sec))
  }

  await app.button('Sleep timer').waitFor()
  expect(await app.sliderValue('Master volume')).toBe(1)
  expect(await positionMs(app, 'hum')).toBeGreaterThan(59000)
  await app.press('Play all')
  await eventually(async () => expect(rmsDb((await app.audio.record(500, { settleMs: 300 })).left)).toBeCloseTo(fullDb, 1))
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
  await app.control('radio', '45 minutes').tap()
  await pressKeys(app, 'Fade length', ['End'])
  await app.press('Restart timer')
  await app.relaunch()
  await eventually(async () => expect(await chip(app).textContent()).toMatch(/^4[0-4]:\d\d$/))

  await chip(app).tap()
  expect(await app.sliderValue('Fade length')).toBe(120)
  await app.press('Cancel timer')
  await app.button('Sleep timer').waitFor()
})
