/* eslint-env jest */
import path from 'path'

import { pitchHz, rmsDb } from '@test/support/measure'
import { signal, tone, useWavs } from '@test/support/signals'

import { eventually, pointOn, useApp } from './support'
import { renamed } from './support/files'
import { addToQueue, openQueue, queueNames, queueRows } from './support/queue'
import { admitNoRoom, leaveRoom, storedFiles } from './support/storage'

const openApp = useApp()
const writeWav = useWavs()

const wav = (name, samples) => renamed(`${name}.wav`, writeWav(samples))
const handle = (app, name) => app.slider(`Place of ${name}.wav`)
const expectOrder = (app, names) => eventually(async () => expect(await queueNames(app)).toEqual(names.map(name => `${name}.wav`)))

async function openWithQueue (files, fields) {
  const name = path.basename(files[0], '.wav')
  const app = await openApp({ tracks: [{ name, files, ...fields }] })
  await openQueue(app, name)
  return app
}

test('files picked as 10, 2, 1 are queued as 1, 2, 10, and a handle moves one by touch, mouse or key', async () => {
  const [intro, ...parts] = ['intro', '10', '2', '1'].map(name => wav(name, tone(440, 2)))
  const app = await openWithQueue([intro])
  await addToQueue(app, parts, 4)
  await expectOrder(app, ['intro', '1', '2', '10'])
  await app.page.getByText('4 files · 0:08 in total').waitFor()

  await app.touch.drag(handle(app, 'intro'), handle(app, '2'))
  await expectOrder(app, ['1', '2', 'intro', '10'])

  const [from, to] = [await pointOn(handle(app, '10')), await pointOn(handle(app, '1'))]
  await app.page.mouse.move(from.x, from.y)
  await app.page.mouse.down()
  await app.page.mouse.move(to.x, to.y, { steps: 12 })
  await app.page.mouse.up()
  await expectOrder(app, ['10', '1', '2', 'intro'])

  // The focus travels with the row.
  await handle(app, 'intro').focus()
  for (const key of ['Home', 'ArrowDown', 'ArrowDown']) await app.page.keyboard.press(key)
  await expectOrder(app, ['10', '1', 'intro', '2'])
  expect(await handle(app, 'intro').getAttribute('aria-valuetext')).toBe('3 of 4')

  await app.relaunch()
  await openQueue(app, 'intro')
  await expectOrder(app, ['10', '1', 'intro', '2'])
})

test('moving, adding and removing other items leaves the playing one where it was', async () => {
  // Its pitch is a clock: 500 Hz at the start, and 5 Hz more each second.
  const sweep = signal(150, sec => 0.1 * Math.sin(2 * Math.PI * (500 + 2.5 * sec) * sec))
  const app = await openWithQueue([wav('sweep', sweep), wav('a', tone(200, 30)), wav('b', tone(200, 30))], { positionMs: 21000 })
  await app.press('Back')
  await app.press('Play sweep')
  await app.press('Open queue')
  await queueRows(app).filter({ hasText: 'sweep.wav' }).getByText('Playing').waitFor()

  await app.audio.start()
  await app.touch.drag(handle(app, 'sweep'), handle(app, 'b'))
  await expectOrder(app, ['a', 'b', 'sweep'])
  await addToQueue(app, [wav('c', tone(200, 30))], 4)
  await app.press('Remove a.wav')
  await expectOrder(app, ['b', 'sweep', 'c'])
  const editedFrames = await app.page.evaluate('audioTap.recordedFrames()')
  await app.page.waitForFunction(frames => window.audioTap.recordedFrames() > frames + 88200, editedFrames)
  const { left } = await app.audio.stop()

  const offsetSecAt = frame => (pitchHz(left.subarray(frame, frame + 22050), 900, 0.9) - 500) / 5
  const [firstFrame, lastFrame] = [22050, left.length - 22050]
  expect(offsetSecAt(firstFrame)).toBeGreaterThan(15)
  expect(offsetSecAt(lastFrame) - offsetSecAt(firstFrame)).toBeCloseTo((lastFrame - firstFrame) / 44100, 0)
  await queueRows(app).filter({ hasText: 'sweep.wav' }).getByText('Playing').waitFor()
})

test('a missing item is marked and skipped, and the rest of its queue and the other tracks play', async () => {
  const app = await openApp({
    tracks: [
      { name: 'lost', files: [wav('lost', tone(300, 1)), wav('next', tone(700, 99))] },
      { name: 'other', files: [wav('other', tone(2000, 100))] }
    ]
  })
  await app.page.evaluate(async () => (await (await navigator.storage.getDirectory()).getDirectoryHandle('media')).removeEntry('file0'))
  await app.page.reload()

  await app.press('Play all')
  await openQueue(app, 'lost')
  await queueRows(app).nth(0).getByText('File missing').waitFor()
  await queueRows(app).nth(1).getByText('Playing').waitFor()
  await eventually(async () => {
    const { left } = await app.audio.record(500)
    expect(rmsDb(left)).toBeCloseTo(-20, 0)
    expect(pitchHz(left, 600, 0.9)).toBeCloseTo(700, -1)
    expect(pitchHz(left, 2000, 0.3)).toBeCloseTo(2000, -1)
  })
  await app.screenshot('queue-missing')
})

test.each([
  ['before', admitNoRoom],
  ['during', app => leaveRoom(app, 1e6)]
])('a disk found full %s the copy says "Not enough space" and changes nothing', async (_, fillDisk) => {
  const app = await openApp()
  const mediaBefore = await storedFiles(app)
  await fillDisk(app)
  await openQueue(app, 'Brook')
  await app.pickFiles('Add files', [wav('large', tone(440, 60))])

  await app.page.getByRole('alert').getByText('Not enough space').waitFor()
  expect(await queueRows(app).count()).toBe(1)
  expect(await storedFiles(app)).toEqual(mediaBefore)
})

test('a queue of 200 scrolls, is reordered at its far end, and opens on the part that was tapped', async () => {
  const [first, ...others] = Array.from({ length: 200 }, (_, index) => wav(index + 1, tone(440, 0.3)))
  const app = await openWithQueue([first])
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
