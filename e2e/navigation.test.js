/* eslint-env jest */
import { tone, useWavs } from '@test/support/signals'

import { eventually, useApp } from './support'
import { openQueue, queueRows } from './support/queue'

const openApp = useApp()
const writeWav = useWavs()

const heading = (app, name) => app.control('heading', name)

// The page has handled the second tap, and drawn what came of it, before this returns.
async function tapTwice (app, control, firstTapShows) {
  await app.page.evaluate(() => {
    window.clicks = 0
    window.countClick ??= () => window.clicks++
    window.addEventListener('click', window.countClick, true)
  })
  await app.touch.tapTwice(control, firstTapShows)
  await app.page.waitForFunction('window.clicks === 2')
}

test('the second half of a double tap does nothing to what has appeared under the finger', async () => {
  const app = await openApp({ tracks: [{ name: 'Book', files: [1, 2, 3, 4].map(() => writeWav(tone(440, 1))), repeat: true }] })

  await tapTwice(app, app.button('Add sounds'), () => heading(app, 'Add sounds').waitFor())
  await app.press('Close')
  // Here the second tap lands beside the sheet.
  await tapTwice(app, app.button('Sleep timer'), () => heading(app, 'Sleep timer').waitFor())
  await app.press('Close')
  expect(await app.trackRows().count()).toBe(1)

  await openQueue(app, 'Book')
  await tapTwice(app, app.button(/^Remove/).first(), () => app.button('Remove').waitFor())
  expect(await queueRows(app).count()).toBe(4)
  await tapTwice(app, app.button('Remove'), () => queueRows(app).nth(3).waitFor({ state: 'detached' }))
  expect(await queueRows(app).count()).toBe(3)
  await tapTwice(app, app.button('Back'), () => heading(app, 'Book').waitFor())

  await tapTwice(app, app.button('Delete track'), () => app.button('Delete').waitFor())
  await app.press('Cancel')
  await tapTwice(app, app.button('Back'), () => app.button('Play all').waitFor())
  expect(await app.button('Play all').count()).toBe(1)

  await tapTwice(app, app.button('Open Book'), () => heading(app, 'Book').waitFor())
  expect(await Promise.all(['Speed', 'Volume', 'Progress'].map(name => app.sliderValue(name)))).toEqual([1, 1, 0])
  await app.press('Back')

  // Both taps count on a control that stays.
  await tapTwice(app, app.button('Play all'), () => app.button('Pause all').waitFor())
  await app.button('Play all').waitFor()
})

test("the browser's Back closes a dialog, a page or a sheet, one at a time, and the mix plays on", async () => {
  const app = await openApp({ tracks: [{ name: 'Rain', repeat: true }] })
  const goBack = () => app.page.evaluate('history.back()')
  const expectNoSpareHistory = () => eventually(async () => expect(await app.page.evaluate('history.state')).toBeNull())
  await app.press('Play all')
  await openQueue(app, 'Rain')
  await app.press(/^Remove/)
  await app.button('Cancel').waitFor()

  await goBack()
  await app.button('Cancel').waitFor({ state: 'detached' })
  expect(await queueRows(app).count()).toBe(1)
  await goBack()
  await app.button('Open queue').waitFor()
  await goBack()
  await app.button('Pause all').waitFor()
  await expectNoSpareHistory()

  for (const close of [goBack, () => app.press('Close')]) {
    await app.press('Sleep timer')
    await heading(app, 'Sleep timer').waitFor()
    await close()
    await app.button('Pause all').waitFor()
    await expectNoSpareHistory()
  }
})
