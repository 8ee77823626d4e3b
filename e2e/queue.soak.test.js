/* eslint-env jest */
import { tone, useWavs } from '@test/support/signals'

import { eventually, pointOn, useApp } from './support'
import { renamed } from './support/files'
import { addToQueue, openQueue, queueNames, queueRows } from './support/queue'

const openApp = useApp()
const writeWav = useWavs()

const handle = (app, name) => app.slider(`Place of ${name}.wav`)

test('a queue of 200 scrolls, is reordered at its far end, and opens on the part that was tapped', async () => {
  const [first, ...others] = Array.from({ length: 200 }, (_, index) => renamed(`${index + 1}.wav`, writeWav(tone(440, 0.3))))
  const app = await openApp({ tracks: [{ name: 'Book', files: [first] }] })
  await openQueue(app, 'Book')
  await addToQueue(app, others, 200)
  await app.page.getByText('200 files · 1:00 in total').waitFor()
  expect(await queueRows(app).count()).toBeLessThan(100)

  const list = app.page.getByTestId('queue-list')
  // A tap on a handle moves nothing, then or at that row's next drag.
  await app.touch.tap(handle(app, '9'))
  await app.touch.drag(await pointOn(list, 0.5, 0.8), await pointOn(list, 0.5, 0.3))
  await eventually(async () => expect(await list.evaluate(node => node.scrollTop)).toBeGreaterThan(200))
  // The scroll began on a part, and was no tap.
  expect(await queueRows(app).first().textContent()).toContain('Paused')
  await app.touch.drag(handle(app, '9'), handle(app, '11'))
  await eventually(async () => expect(await handle(app, '9').getAttribute('aria-valuenow')).toBe('11'))

  // Held at the edge, a row takes the list along.
  await app.touch.drag(handle(app, '12'), await pointOn(list, 0.07, 0.99), {
    whileDown: () => eventually(async () => expect(await list.evaluate(node => node.scrollTop)).toBeGreaterThan(1200))
  })
  await eventually(async () => expect(await app.sliderValue('Place of 12.wav')).toBeGreaterThan(28))

  await eventually(async () => {
    await list.evaluate(node => { node.scrollTop = node.scrollHeight })
    expect(await handle(app, '200').count()).toBe(1)
  })

  await app.press('Go to 197.wav')
  await app.press('Back')
  await app.press('Open queue')
  await eventually(async () => {
    const [frame, row] = await Promise.all([list, queueRows(app).filter({ hasText: /Paused.*Part 197/ })].map(view => view.boundingBox()))
    expect([row.y >= frame.y, row.y + row.height <= frame.y + frame.height]).toEqual([true, true])
  })

  await app.touch.drag(handle(app, '199'), handle(app, '196'))
  await eventually(async () => expect((await queueNames(app)).slice(-5)).toEqual([199, 196, 197, 198, 200].map(name => `${name}.wav`)))
  await handle(app, '200').press('Home')
  await eventually(async () => expect((await queueNames(app)).slice(0, 2)).toEqual(['200.wav', '1.wav']))
  await app.page.keyboard.press('ArrowDown')
  await eventually(async () => expect((await queueNames(app)).slice(0, 2)).toEqual(['1.wav', '200.wav']))
})
