/* eslint-env jest */
import path from 'path'
import { BAND_FREQUENCIES_HZ } from '@engine/equaliser'
import { toDb } from '@test/support/measure'
import { tone, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'

const wav = useWavs()
const ID = 'track 0'
const loop = { files: [wav(tone(1000, 5))], repeat: true }
let host

beforeAll(async () => { host = await openHost({ entry: path.join(__dirname, 'live.driver.js') }) })
afterAll(() => host.close())

async function run (name, track, ...args) {
  const result = await host.call(name, await mountScene(host, { durationMs: 80000, tracks: [track] }), ...args)
  const levels = (fromSec, toSec) => result.peaks.slice(Math.ceil(fromSec / result.peakSec), Math.floor(toSec / result.peakSec)).map(peak => peak / 0.1)
  return { ...result, levels, levelAt: sec => levels(sec, sec + 1)[0] }
}

describe('the sleep fade', () => {
  const start = (endsAtMs, fadeSec) => [[0, 'play', ID], [0, 'setSleepFade', { endsAtMs, fadeSec }]]

  test('falls in a straight line from 50 s, never rises, is zero from 60 s, and leaves the volume whole', async () => {
    const { levels, levelAt, sleepEndsSec } = await run('playSteps', loop, [...start(60000, 10), [62, 'play', ID], [1]])
    expect(Math.min(...levels(0.3, 50))).toBeGreaterThan(0.995)
    expect(levelAt(52.5)).toBeCloseTo(0.75, 1)
    expect(levelAt(57.5)).toBeCloseTo(0.25, 1)
    levels(50.1, 60).forEach((level, index, all) => expect(level).toBeLessThan(all[index - 1] ?? 1))
    expect(Math.max(...levels(60.02, 62))).toBe(0)
    expect(sleepEndsSec).toHaveLength(1)
    expect(sleepEndsSec[0] - 60).toBeLessThan(0.35)
    expect(Math.min(...levels(62.25, 63))).toBeGreaterThan(0.995)
  })

  test('keeps to the wall clock across a pause', async () => {
    const { levelAt, levels } = await run('playSteps', loop, [...start(20000, 10), [5, 'pause', ID], [10, 'play', ID], [6]])
    expect(Math.max(...levels(15, 16))).toBeLessThan(0.51)
    expect(levelAt(17.5)).toBeCloseTo(0.25, 1)
    expect(Math.max(...levels(20.05, 21))).toBe(0)
  })

  test('glides back when cancelled', async () => {
    const { levels, sleepEndsSec } = await run('playSteps', loop, [...start(10000, 10), [8, 'setSleepFade', null], [4]])
    levels(7.5, 9).forEach((level, index, all) => expect(level - (all[index - 1] ?? level)).toBeLessThan(0.2))
    expect(Math.min(...levels(9, 12))).toBeGreaterThan(0.995)
    expect(sleepEndsSec).toEqual([])
  })

  test('does not stop a track that is started after the deadline', async () => {
    const { levelAt, sleepEndsSec } = await run('playSteps', loop, [...start(3000, 2), [1, 'pause', ID], [4, 'play', ID], [2]])
    expect(levelAt(6)).toBeCloseTo(1, 2)
    expect(sleepEndsSec).toEqual([])
  })
})

test('the context rests once all is paused, and settings made meanwhile are heard from the first moment', async () => {
  const moves = Array.from({ length: 3000 }, (_, index) => [0, 'setGain', ID, index / 2999 / 2])
  expect(await run('countSuspends', loop)).toMatchObject({ suspendCount: 1, isAwake: false })
  const { levels, levelAt } = await run('playSteps', loop, [[0, 'play', ID], [1, 'pause', ID], [1], ...moves, [0, 'play', ID], [1]])
  expect(Math.max(...levels(1.5, 3))).toBeLessThan(0.501)
  expect(levelAt(2.5)).toBeCloseTo(0.5, 2)
})

test('setEq moves one band, and leaves the others as they were', async () => {
  const steps = [[0, 'play', ID], [0, 'setEq', ID, 2, 6], [1, 'setEq', ID, 0, -12], [1, 'setEq', ID, 2, -6], [1]]
  const { levelAt } = await run('playSteps', { files: [wav(tone(BAND_FREQUENCIES_HZ[2], 4))] }, steps)
  expect([0.5, 1.6, 2.6].map(sec => Math.round(toDb(levelAt(sec))))).toEqual([6, 6, -6])
})

test('the meters show the spectrum while watched, and the limiter as it comes and goes', async () => {
  const { peaksHz, spectrumCount, limiting } = await run('watchMeters', loop)
  expect(spectrumCount).toBeGreaterThan(8)
  expect(peaksHz).toHaveLength(spectrumCount)
  expect(Math.abs(peaksHz.at(-1) - 1000)).toBeLessThan(11)
  expect(limiting).toEqual([true, false, true, false])
})

test('when reading stalls, the position waits with the sound and both go on from there', async () => {
  const { stalledAtMs, laterMs, peaks, peakSec, levelAt } = await run('stallReading', { files: [wav(tone(1000, 30))] })
  expect(stalledAtMs).toBeLessThan(9000)
  expect(levelAt(11)).toBeCloseTo(1, 2)
  expect(Math.abs(laterMs / 1000 - peaks.filter(peak => peak > 0.05).length * peakSec)).toBeLessThan(0.2)
})
