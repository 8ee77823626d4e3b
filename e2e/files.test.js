/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { pitchHz, rmsDb } from '@test/support/measure'

import { eventually, fileNamed, pointOn, pressKeys, replaceDemo, useApp } from './support'

const openApp = useApp()

function writeTone (app, name, frequencyHz) {
  const file = path.join(fs.mkdtempSync(path.join(app.folder, 'music-')), name)
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', `sine=${frequencyHz}:d=60`, '-ac', '2', `file:${file}`])
  return file
}

const rowNames = app => app.trackRows().getByRole('button', { name: /^Open / })
  .evaluateAll(buttons => buttons.map(button => button.getAttribute('aria-label').slice('Open '.length)))

// Plays one row alone, and expects its note.
async function expectNote (app, rowIndex, frequencyHz) {
  const row = app.trackRows().nth(rowIndex)
  await row.getByRole('button', { name: /^Play / }).tap()
  await eventually(async () => {
    const { right } = await app.audio.record(500, { settleMs: 300 })
    expect(rmsDb(right)).toBeGreaterThan(-40)
    expect(pitchHz(right, 1000, 0.9)).toBeCloseTo(frequencyHz, -1)
  })
  await row.getByRole('button', { name: /^Pause / }).tap()
}

test('a name with # and %, and two files of one name, import and play, also after a relaunch', async () => {
  const app = await openApp()
  await replaceDemo(app, [writeTone(app, '雨 #1 100% [a]?.mp3', 330), writeTone(app, '01.mp3', 550), writeTone(app, '01.mp3', 770)])
  await app.relaunch()

  expect(await rowNames(app)).toEqual(['01', '01', '雨 #1 100% [a]?'])
  for (const [rowIndex, frequencyHz] of [550, 770, 330].entries()) await expectNote(app, rowIndex, frequencyHz)
})

test('a renamed track plays after its original is deleted and the app relaunched, with every edit kept', async () => {
  const app = await openApp()
  const original = writeTone(app, 'lesson.flac', 440)
  await replaceDemo(app, [original])
  await app.touch.drag(app.slider('Position of lesson'), await pointOn(app.page.getByTestId('pad'), 0.8, 0.8))

  await app.openTrack('lesson')
  await app.control('textbox', 'Name').fill('<b>Lesson</b> 1')
  await pressKeys(app, 'Speed', ['ArrowLeft', 'ArrowLeft'])
  await pressKeys(app, 'Volume', ['PageUp'])
  await app.control('radio', 'Spatial').tap()
  await app.control('switch', 'Repeat').tap()
  const describePage = () => app.page.getByTestId('app-ready').locator('> :not([aria-hidden=true])').ariaSnapshot()
  const edited = await describePage()
  expect(edited).toContain('switch "Repeat" [checked]')

  fs.rmSync(original)
  await app.relaunch()
  await app.openTrack('<b>Lesson</b> 1')
  expect(await describePage()).toBe(edited)
  expect(await Promise.all(['Speed', 'Volume'].map(name => app.sliderValue(name)))).toEqual([0.9, 1.5])
  expect(await app.sliderValue('Left or right (x)')).toBeGreaterThan(0.6)
  await app.press('Back')
  await expectNote(app, 0, 440)
})

test("files come in natural order, and a bad one gets \"Can't play\" while the others go on", async () => {
  const app = await openApp()
  const named = name => fileNamed(name, fs.readFileSync(writeTone(app, name, 440)))
  await app.addFiles([named('part 10.ogg'), fileNamed('part 3.mp3', Buffer.from('Not a sound')), named('part 2.m4a')], 2)

  await app.page.getByRole('alert').getByText("Can't play part 3.mp3").waitFor()
  expect((await rowNames(app)).slice(3)).toEqual(['part 2', 'part 10'])
})

test('a track whose stored file has gone says "File missing", and the others play', async () => {
  const app = await openApp()
  await app.page.evaluate(`navigator.storage.getDirectory()
    .then(root => root.getDirectoryHandle('media'))
    .then(async media => media.removeEntry((await Array.fromAsync(media.keys())).sort()[0]))`)
  await app.relaunch()

  expect(await app.page.getByText('File missing').count()).toBe(1)
  await app.press('Play all')
  await app.page.getByText('Playing 2 of 3').waitFor()
  await eventually(async () => expect(rmsDb((await app.audio.record(500)).right)).toBeGreaterThan(-60))
  await app.screenshot('file-missing')
})

test('the empty scene says what to do, stays empty after a relaunch, and takes a sample', async () => {
  const app = await openApp()
  await app.deleteAllTracks()
  await app.relaunch()
  await app.page.getByText('No sounds yet — add audio or video files').waitFor()
  expect(await app.button('Play all').isDisabled()).toBe(true)
  await app.screenshot('empty')

  await app.press('Add sounds')
  await app.press('Add Rain')
  await eventually(async () => expect(await rowNames(app)).toEqual(['Rain']))
})
