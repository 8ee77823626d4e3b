/* eslint-env jest */
import { between, lastSoundSec, peakDb, rmsDb } from '@test/support/measure'
import { RATE_HZ } from '@test/support/signals'

import { positionMs, pressKeys, waitUntilHeard } from './scenes'
import { eventually } from './wait'

const WINDOW_SEC = 0.05

export const timerChip = app => app.page.getByRole('button', { name: /^Sleep timer: / })

export async function typeMinutes (app, text) {
  await app.press('Custom', 'radio')
  await app.control('textbox', 'Custom length').fill(text)
}

// A 1 minute timer with a 10 s fade, on a steady track named Hum. The first `skippedSec` of it pass in no time.
export async function expectMinuteTimer (app, skippedSec) {
  await app.press('Play all')
  await waitUntilHeard(app, 'Hum')
  await app.press('Sleep timer')
  await typeMinutes(app, '1')
  await pressKeys(app, 'Fade length', ['Home'])

  // The page's wall clock is tied to its audio clock, which falls behind on a busy machine.
  await app.button('Start timer').evaluate((button, skippedSec) => {
    let zeroMs = Date.now() - window.audioTap.clockSec() * 1000
    Date.now = () => Math.round(zeroMs + window.audioTap.clockSec() * 1000)
    button.addEventListener('click', () => {
      window.audioTap.start()
      setTimeout(() => { zeroMs += skippedSec * 1000 })
    })
  }, skippedSec)
  await app.press('Start timer')
  await timerChip(app).waitFor()
  await app.button('Play all').waitFor({ timeout: 200000 })
  await eventually(async () => expect(await app.audio.isRunning()).toBe(false))
  const { left } = await app.audio.stop()

  // Times are counted back from the end, so that the moment the tap took to arrive is allowed for only once.
  const endSec = lastSoundSec(left, 0)
  expect(skippedSec + endSec).toBeCloseTo(60, 0)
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
  expect(await positionMs(app, 'Hum')).toBeGreaterThan((59 - skippedSec) * 1000)
  await app.press('Play all')
  await waitUntilHeard(app, 'Hum')
  expect(rmsDb((await app.audio.record(500)).left)).toBeCloseTo(fullDb, 1)
}
