/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { pitchHz, rmsDb } from '@test/support/measure'

import { eventually, fileNamed, pointOn, pressKeys, useApp, waitUntilHeard } from './support'
import { reload, removeStoredFile } from './support/interruptions'
import { storedValue } from './support/stored-values'

const openApp = useApp()

function writeTone (app, name, frequencyHz) {
  const file = path.join(fs.mkdtempSync(path.join(app.folder, 'music-')), name)
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=${frequencyHz}:d=20`, '-ac', '2', `file:${file}`])
  return file
}

const rowNames = app => app.trackRows().getByRole('button', { name: /^Open / })
  .evaluateAll(buttons => buttons.map(button => button.getAttribute('aria-label').slice('Open '.length)))

const untilStored = (app, tracks) => eventually(async () => expect((await storedValue(app)).tracks).toMatchObject(tracks))

// Plays one row alone, and expects its note.
async function expectNote (app, rowIndex, frequencyHz) {
  const row = app.trackRows().nth(rowIndex)
  const positionMs = () => row.getByRole('slider', { name: /^Progress of / }).getAttribute('aria-valuenow').then(Number)
  await row.getByRole('button', { name: /^Play / }).press('Enter')
  await eventually(async () => expect(await positionMs()).toBeGreaterThan(200))
  const { right } = await app.audio.record(300)
  expect(rmsDb(right)).toBeGreaterThan(-40)
  expect(pitchHz(right, 1000, 0.9)).toBeCloseTo(frequencyHz, -1)
  await app.press('Pause all')
}

test('odd and equal names import in natural order and play after a relaunch, and a bad file gets its reason', async () => {
  const app = await openApp({ tracks: [] })
  const tones = [['雨 #1 100% [a]?.mp3', 330], ['01.mp3', 550], ['01.mp3', 770], ['part 10.ogg', 440], ['Part_2.m4a', 440]]
  const files = tones.map(([name, frequencyHz]) => fileNamed(name, fs.readFileSync(writeTone(app, name, frequencyHz))))
  await app.addFiles([...files, fileNamed('part 3.mp3', Buffer.from('Not a sound'))], files.length)
  expect(await app.page.getByRole('alert').innerText()).toMatch(/Can't play part 3\.mp3\nIt (?!could not be read).+\./)
  await untilStored(app, files.map(() => ({})))
  await reload(app)

  expect(await rowNames(app)).toEqual(['01', '01', 'Part_2', 'part 10', '雨 #1 100% [a]?'])
  for (const [rowIndex, frequencyHz] of [[0, 550], [1, 770], [4, 330]]) await expectNote(app, rowIndex, frequencyHz)
})

test('a renamed track plays after its original is deleted and the app relaunched, with every edit kept', async () => {
  const app = await openApp({ tracks: [] })
  const original = writeTone(app, 'lesson.flac', 440)
  await app.addFiles([original])
  await app.touch.drag(app.slider('Position of lesson'), await pointOn(app.page.getByTestId('pad'), 0.8, 0.8))

  await app.openTrack('lesson')
  await app.control('textbox', 'Name').fill('<b>Lesson</b> 1')
  await pressKeys(app, 'Speed', ['ArrowLeft', 'ArrowLeft'])
  await pressKeys(app, 'Volume', ['ArrowRight'])
  await app.press('Spatial', 'radio')
  await app.press('Repeat', 'switch')
  const describePage = () => app.page.getByTestId('app-ready').ariaSnapshot()
  await untilStored(app, [{ repeat: true }])
  const edited = await describePage()
  expect(edited).toContain('switch "Repeat" [checked]')

  fs.rmSync(original)
  await app.relaunch()
  await app.openTrack('<b>Lesson</b> 1')
  expect(await describePage()).toBe(edited)
  expect(await Promise.all(['Speed', 'Volume'].map(name => app.sliderValue(name)))).toEqual([0.9, 1.05])
  expect(await app.sliderValue('Left or right (x)')).toBeGreaterThan(0.6)
  await app.press('Back')
  await expectNote(app, 0, 440)
})

test('an empty scene says what to do and takes samples; one whose stored file goes says "File missing", and the other plays', async () => {
  const app = await openApp({ tracks: [] })
  await app.page.getByText('No sounds yet — add audio or video files').waitFor()
  expect(await app.button('Play all').isDisabled()).toBe(true)
  await app.screenshot('empty')

  for (const name of ['Birds', 'Rain']) {
    await app.press('Add sounds')
    await app.screenshot('add')
    await app.press(`Add ${name}`)
    await app.button(`Open ${name}`).waitFor()
  }
  await untilStored(app, [{ name: 'Birds' }, { name: 'Rain' }])
  await removeStoredFile(app, (await storedValue(app)).mediaFiles[0].localPath)
  await reload(app)

  expect(await app.page.getByText('File missing').count()).toBe(1)
  await app.press('Play all')
  await app.page.getByText('Playing 1 of 2').waitFor()
  await waitUntilHeard(app, 'Rain')
  expect(rmsDb((await app.audio.record(500)).right)).toBeGreaterThan(-60)
  await app.screenshot('file-missing')
})
