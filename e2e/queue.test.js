/* eslint-env jest */
import path from 'path'

import { pitchHz, rmsDb } from '@test/support/measure'
import { signal, tone, useWavs } from '@test/support/signals'

import { eventually, pointOn, useApp } from './support'
import { renamed } from './support/files'
import { reload } from './support/interruptions'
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

test('files picked as 10, 2, 1 are queued as 1, 2, 10, move by touch, mouse or key, and the queue opens on the part last tapped', async () => {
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

  await reload(app)
  await openQueue(app, 'intro')
  await expectOrder(app, ['10', '1', 'intro', '2'])

  await addToQueue(app, Array.from({ length: 10 }, (_, index) => wav(index + 11, tone(440, 0.3))), 14)
  for (const button of ['Go to 20.wav', 'Back', 'Open queue']) await app.press(button)
  await eventually(async () => {
    const views = [app.page.getByTestId('queue-list'), queueRows(app).filter({ hasText: /Paused.*Part 14/ })]
    const [frame, row] = await Promise.all(views.map(view => view.boundingBox()))
    expect(row.y + row.height).toBeLessThanOrEqual(frame.y + frame.height)
  })
})

test('a full disk adds nothing, and moving, adding and removing other items leaves the playing one where it was', async () => {
  // Its pitch is a clock: 500 Hz at the start, and 5 Hz more each second.
  const sweep = signal(150, sec => 0.1 * Math.sin(2 * Math.PI * (500 + 2.5 * sec) * sec))
  const app = await openWithQueue([wav('sweep', sweep), wav('a', tone(200, 30)), wav('b', tone(200, 30))], { positionMs: 21000 })

  // The disk is found full during the copy, and then before it.
  const large = wav('large', tone(440, 20))
  const mediaBefore = await storedFiles(app)
  for (const fillDisk of [() => leaveRoom(app, 1e6), () => leaveRoom(app).then(() => admitNoRoom(app))]) {
    await fillDisk()
    await app.pickFiles('Add files', [large])
    await app.page.getByRole('alert').getByText('Not enough space').waitFor()
    expect(await queueRows(app).count()).toBe(3)
    expect(await storedFiles(app)).toEqual(mediaBefore)
    // Not a tap, since on a slow machine the toast may have gone by itself.
    await app.button('Dismiss').evaluateAll(buttons => buttons.forEach(button => button.click()))
    await app.page.getByRole('alert').waitFor({ state: 'detached' })
  }
  // There is room again.
  await app.page.evaluate('delete navigator.storage.estimate')

  await app.press('Back')
  await app.press('Play sweep')
  await app.press('Open queue')
  await queueRows(app).filter({ hasText: 'sweep.wav' }).getByText('Playing').waitFor()

  await app.audio.start()
  await app.touch.drag(handle(app, 'sweep'), handle(app, 'b'))
  await expectOrder(app, ['a', 'b', 'sweep'])
  await addToQueue(app, [wav('c', tone(200, 30))], 4)
  await app.press('Remove a.wav')
  await app.press('Remove')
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
