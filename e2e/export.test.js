/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { between, pitchHz, rmsDb } from '@test/support/measure'
import { floatsOf } from '@test/support/media'
import { tone, useWavs } from '@test/support/signals'

import { eventually, fileNamed, positionMs, pressKeys, replaceDemo, useApp } from './support'
import { downloadBy, leaveRoom, storedFiles } from './support/storage'

const openApp = useApp()
const writeWav = useWavs()

const wavNamed = (name, ...channels) => fileNamed(name, fs.readFileSync(writeWav(...channels)))
const progressOf = async app => Number(await app.control('progressbar', 'Exporting').getAttribute('aria-valuenow'))
const tempFiles = async app => Object.keys(await storedFiles(app)).filter(name => name.startsWith('temp/'))

const probe = file => JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', file]))

const decodeChannel = (file, channel) =>
  floatsOf(execFileSync('ffmpeg', ['-v', 'error', '-i', file, '-af', `pan=mono|c0=c${channel}`, '-f', 'f32le', '-'], { maxBuffer: 2 ** 26 }))

async function chooseMinutes (app, minutes) {
  await app.page.getByRole('radio', { name: /^Custom length/ }).tap()
  await app.control('textbox', 'Length in minutes').fill(minutes)
}

test('acceptance check 9: two tracks make an m4a of 60 s, in which the one that does not repeat goes silent', async () => {
  const app = await openApp()
  await replaceDemo(app, [wavNamed('loop.wav', tone(440, 2), tone(440, 2, 0)), wavNamed('once.wav', tone(1000, 10, 0), tone(1000, 10))])
  await app.openTrack('loop')
  await app.control('switch', 'Repeat').tap()
  await app.press('Back')
  await app.press('Export mix')
  await chooseMinutes(app, '1')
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
  await app.relaunch()
  expect(await tempFiles(app)).toEqual([])
})

test('"longest" is the track as it is heard: 6 s at half speed make 12 s', async () => {
  const app = await openApp()
  await replaceDemo(app, [wavNamed('slow.wav', tone(440, 6)), wavNamed('plain.wav', tone(440, 8, 0))])
  await app.openTrack('slow')
  await pressKeys(app, 'Speed', Array(10).fill('ArrowLeft'))
  await app.press('Back')
  await app.press('Export mix')
  await app.page.getByRole('radio', { name: /^Longest non-repeating track.*0:12$/, checked: true }).waitFor()
  const file = await downloadBy(app, 'Export')

  expect(Math.abs(probe(file).format.duration - 12)).toBeLessThan(0.05)
  expect(rmsDb(between(decodeChannel(file, 0), 11, 11.7))).toBeCloseTo(rmsDb(tone(440, 1)), 0)
})

test('when every track repeats the sheet says so, and takes only 1 to 180 minutes', async () => {
  const app = await openApp()
  await app.press('Export mix')
  await app.page.getByText('Every track repeats').waitFor()
  expect(await app.control('radio', 'Longest non-repeating track').isDisabled()).toBe(true)
  for (const [minutes, isTaken] of [['0', false], ['1', true], ['181', false], ['180', true], ['', false], ['1.5', false], ['1e1', false]]) {
    await chooseMinutes(app, minutes)
    expect([minutes, await app.button('Export').isEnabled()]).toEqual([minutes, isTaken])
    expect(await app.page.getByText('Enter a whole number from 1 to 180').count()).toBe(isTaken ? 0 : 1)
  }
})

test('the mix plays on and takes edits during an export, and Cancel leaves no file', async () => {
  const app = await openApp()
  const downloads = []
  app.page.on('download', download => downloads.push(download))
  await app.press('Play all')
  await app.press('Export mix')
  await chooseMinutes(app, '60')
  await app.press('Export')
  await eventually(async () => expect(await progressOf(app)).toBeGreaterThan(0), { timeoutMs: 120000 })

  await app.press('Close')
  await app.press('Pause Birds')
  await app.page.getByText('Playing 2 of 3').waitFor()
  const startMs = await positionMs(app, 'Brook')
  expect(rmsDb((await app.audio.record(1500)).left)).toBeGreaterThan(-50)
  await eventually(async () => expect(await positionMs(app, 'Brook')).not.toBe(startMs))

  await app.press('Export mix')
  await app.press('Cancel')
  await app.button('Export').waitFor()
  expect([await tempFiles(app), downloads, await app.page.getByRole('alert').count()]).toEqual([[], [], 0])
  await eventually(() => expect(app.page.workers()).toEqual([]))
})

test('running out of room part-way says "Not enough space", keeps nothing, and works once there is room', async () => {
  const app = await openApp()
  const before = await storedFiles(app)
  await leaveRoom(app, 400000)
  await app.press('Export mix')
  await chooseMinutes(app, '1')
  await app.press('Export')

  await app.page.getByRole('alert').getByText('Not enough space').waitFor({ timeout: 120000 })
  await app.page.getByText('Free some space, or choose a shorter length').waitFor()
  expect(await storedFiles(app)).toEqual(before)

  await leaveRoom(app)
  expect(Math.round(probe(await downloadBy(app, 'Export')).format.duration)).toBe(60)
})
