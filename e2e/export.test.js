/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { between, pitchHz, rmsDb } from '@test/support/measure'
import { floatsOf } from '@test/support/media'
import { tone, useWavs } from '@test/support/signals'

import { eventually, positionMs, useApp } from './support'
import { reload, removeStoredFile } from './support/interruptions'
import { downloadBy, leaveRoom, storedFiles } from './support/storage'

const openApp = useApp()
const writeWav = useWavs()

const tempFiles = async app => Object.keys(await storedFiles(app)).filter(name => name.startsWith('temp/'))

const probe = file => JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', file]))

const decodeChannel = (file, channel) =>
  floatsOf(execFileSync('ffmpeg', ['-v', 'error', '-i', file, '-af', `pan=mono|c0=c${channel}`, '-f', 'f32le', '-'], { maxBuffer: 2 ** 26 }))

async function chooseMinutes (app, minutes) {
  await app.page.getByRole('radio', { name: /^Custom length/ }).press('Enter')
  await app.control('textbox', 'Length in minutes').fill(minutes)
}

test('acceptance check 9: two tracks make an m4a of 60 s, with no paused track, and silence after one ends', async () => {
  const app = await openApp({
    sceneName: 'Forest camp',
    tracks: [
      { name: 'Loop', files: [writeWav(tone(440, 2), tone(440, 2, 0))], repeat: true },
      { name: 'Once', files: [writeWav(tone(1000, 10, 0), tone(1000, 10))] },
      { name: 'Rain', repeat: true, playing: false }
    ]
  })
  await app.press('Export mix')
  await chooseMinutes(app, '1')
  await app.screenshot('export')
  const file = await downloadBy(app, 'Export')

  expect(path.basename(file)).toBe('Forest camp.m4a')
  const { streams, format } = probe(file)
  expect(streams).toMatchObject([{ codec_name: 'aac', profile: 'LC', sample_rate: '44100', channels: 2 }])
  expect(Math.abs(format.duration - 60)).toBeLessThan(0.05)

  const [left, right] = [0, 1].map(channel => decodeChannel(file, channel))
  const toneDb = rmsDb(tone(440, 1))
  expect(pitchHz(between(left, 58, 59), 440)).toBeCloseTo(440, 0)
  expect(pitchHz(between(right, 8, 9), 1000)).toBeCloseTo(1000, 0)
  expect(rmsDb(between(left, 58, 59.9))).toBeCloseTo(toneDb, 0)
  expect(rmsDb(between(right, 0.1, 9.9))).toBeCloseTo(toneDb, 0)
  expect(rmsDb(between(right, 10.2, 60))).toBeLessThan(-70)

  await app.page.getByText('Forest camp.m4a · 1:00').waitFor()
  const first = fs.readFileSync(file)
  expect(fs.readFileSync(await downloadBy(app, 'Download again')).equals(first)).toBe(true)
  await reload(app)
  expect(await tempFiles(app)).toEqual([])
})

test('with no room it says so and keeps nothing; with room, "longest" makes 12 s of 6 s at half speed', async () => {
  const app = await openApp({ tracks: [{ files: [writeWav(tone(440, 6))], speed: 0.5 }, { files: [writeWav(tone(440, 8, 0))] }] })
  const before = await storedFiles(app)
  await app.press('Export mix')
  await app.page.getByRole('radio', { name: /^Longest non-repeating track.*0:12$/, checked: true }).waitFor()
  await leaveRoom(app, 20000)
  await app.press('Export')
  await app.page.getByRole('alert').getByText('Not enough space').waitFor()
  await app.page.getByText('Free some space, or choose a shorter length').waitFor()
  expect(await storedFiles(app)).toEqual(before)

  await leaveRoom(app)
  const file = await downloadBy(app, 'Export')
  expect(Math.abs(probe(file).format.duration - 12)).toBeLessThan(0.05)
  expect(rmsDb(between(decodeChannel(file, 0), 11, 11.7))).toBeCloseTo(rmsDb(tone(440, 1)), 0)
  await app.page.getByRole('alert').waitFor({ state: 'detached' })
})

test('during an export the mix plays and takes edits, the tab asks before closing, and Cancel or a lost file leaves nothing', async () => {
  const app = await openApp({ tracks: [{ name: 'Hum', files: [writeWav(tone(220, 120))], repeat: true }, { name: 'Rain', repeat: true }] })
  const downloads = []
  app.page.on('download', download => downloads.push(download))
  async function startLongExport () {
    await app.press('Export mix')
    await chooseMinutes(app, '180')
    await app.press('Export')
    await eventually(async () => expect(await tempFiles(app)).not.toEqual([]))
    await app.press('Close')
  }

  await app.press('Play all')
  await startLongExport()
  await app.press('Pause Rain')
  await app.page.getByText('Playing 1 of 2').waitFor()
  const startMs = await positionMs(app, 'Hum')
  expect(rmsDb((await app.audio.record(500)).left)).toBeGreaterThan(-50)
  await eventually(async () => expect(await positionMs(app, 'Hum')).not.toBe(startMs))
  await app.screenshot('exporting')

  const [question] = await Promise.all([app.page.waitForEvent('dialog'), app.page.close({ runBeforeUnload: true })])
  expect(question.type()).toBe('beforeunload')
  await question.dismiss()

  await app.press('Cancel export')
  await app.control('progressbar', 'Exporting the mix').waitFor({ state: 'detached' })
  expect([await tempFiles(app), downloads, await app.page.getByRole('alert').count()]).toEqual([[], [], 0])
  expect(await app.page.evaluate("dispatchEvent(new Event('beforeunload', { cancelable: true }))")).toBe(true)

  await startLongExport()
  await removeStoredFile(app, 'media/file0')
  await app.page.getByRole('alert').getByText(/^Can't export: .+\.wav is missing$/).waitFor()
  expect([await tempFiles(app), downloads]).toEqual([[], []])
  await eventually(() => expect(app.page.workers()).toEqual([]))
})
