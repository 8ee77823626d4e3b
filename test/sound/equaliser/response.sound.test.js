/* eslint-env jest */
import fc from 'fast-check'
import fs from 'fs'
import { between, differenceDb, peakDb, rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { noise, tone, useWavs } from '@test/support/signals'
import {
  CENTRES_HZ, EXTREME_SETTINGS, FLAT, SWEEP_HZ, centreErrorDb, clickSlot, levelDb, measureResponses, overshootDb
} from '../../support/equaliser-response'
import { encodeWav } from '../../../scripts/render/wav'
import { responseDb } from '@engine/equaliser'

const ZIGZAG = [12, -12, 7.5, -9, 4]
const RANDOM_SETTINGS = fc.sample(fc.array(fc.noBias(fc.integer({ min: -24, max: 24 })), { minLength: 5, maxLength: 5 }), { seed: 3, numRuns: 24 })
  .map(halves => halves.map(half => half / 2))
const SETTINGS = [...EXTREME_SETTINGS, ...RANDOM_SETTINGS]

const renderer = useRenderer()
const wav = useWavs()
const clickFile = wav(clickSlot(), clickSlot())

const measure = (settings, track) => measureResponses(renderer, clickFile, settings, track)
const worstOf = (values, errorOf) => Math.max(...values.map(errorOf))

describe.each([
  ['stereo', 'left', {}],
  ['stereo, swapped', 'right', { swapLR: true }],
  ['spatial', 'right', { mode: 'spatial', x: 0.5, y: 0.5 }]
])('every extreme setting and random ones, %s', (_, side, track) => {
  let responses
  const worst = errorOf => worstOf(SETTINGS, (setting, index) => errorOf(setting, frequencyHz => responses[index](frequencyHz, side)))
  beforeAll(async () => { responses = await measure(SETTINGS, track) })

  test('each centre is within 0.1 dB of its slider', () => {
    expect(worst(centreErrorDb)).toBeLessThan(0.1)
  })

  test('nothing is more than 1 dB outside its neighbouring sliders', () => {
    expect(worst(overshootDb)).toBeLessThan(1)
  })

  test('the curve that is drawn is within 0.1 dB of what is heard', () => {
    const curveErrorDb = (setting, heard) => worstOf(responseDb(setting, SWEEP_HZ), (db, index) => Math.abs(db - heard(SWEEP_HZ[index])))
    expect(worst(curveErrorDb)).toBeLessThan(0.1)
  })
})

test('level sliders measure flat: neighbouring bands do not add up', async () => {
  const levelsDb = [12, -12, 6, -0.5]
  const responses = await measure(levelsDb.map(db => FLAT.map(() => db)))
  levelsDb.forEach((db, index) => expect(worstOf(SWEEP_HZ, frequencyHz => Math.abs(responses[index](frequencyHz) - db))).toBeLessThan(0.1))
})

test('a boost makes its band louder and leaves the far bands alone', async () => {
  const [response] = await measure([[0, 6, 0, 0, 0]])
  expect(Math.abs(response(230) - 6)).toBeLessThan(0.1)
  expect(Math.abs(response(3600))).toBeLessThan(0.1)
  expect(Math.abs(response(14000))).toBeLessThan(0.1)
})

test('the limiter catches a boost that would overload', async () => {
  const { left } = await renderer.render({ durationMs: 1000, tracks: [{ files: [wav(tone(230, 1.5, 0.8))], eq: [0, 12, 0, 0, 0] }] })
  const steady = between(left, 0.5)
  expect(peakDb(left)).toBeLessThan(0)
  expect(peakDb(steady)).toBeGreaterThan(-1.5)
  // A clipped sine would have a smaller crest factor.
  expect(peakDb(steady) - rmsDb(steady)).toBeCloseTo(3.01, 1)
})

test.each([
  ['from the start', FLAT, []],
  ['after a bypass', ZIGZAG, [{ atMs: 200, track: 0, set: { eq: FLAT } }]]
])('at zero the samples are untouched, %s', async (_, eq, changes) => {
  const channels = [noise(2, 0.1, 1), noise(2, 0.1, 2)]
  const { left, right } = await renderer.render({ durationMs: 1500, tracks: [{ files: [wav(...channels)], eq }], changes })
  const heard = [left, right].map(samples => between(samples, 0.6))
  const from = channels[0].findIndex((sample, frame) => sample === heard[0][0] && channels[0][frame + 1] === heard[0][1])
  expect(from).toBeGreaterThan(0)
  heard.forEach((samples, side) => expect(differenceDb(samples, channels[side].subarray(from))).toBe(-Infinity))
})

describe('the same everywhere', () => {
  function chordFile (rateHz, seconds, notesHz = CENTRES_HZ) {
    const audibleHz = notesHz.filter(centreHz => centreHz < 0.46 * rateHz)
    const samples = Float32Array.from({ length: seconds * rateHz }, (_, frame) =>
      audibleHz.reduce((sum, centreHz) => sum + 0.03 * Math.sin(2 * Math.PI * centreHz * frame / rateHz), 0))
    const file = wav(FLAT)
    fs.writeFileSync(file, encodeWav([samples], rateHz))
    return { file, audibleHz }
  }

  async function expectZigzag ({ file, audibleHz }, track, changesFor = () => []) {
    const levelsWith = async eq => {
      const changes = changesFor(eq)
      const { left } = await renderer.render({ durationMs: 3000, tracks: [{ files: [file], ...track, ...(!changes.length && { eq }) }], changes })
      const tapered = between(left, 1).map((sample, frame, { length }) => sample * Math.sin(Math.PI * frame / length) ** 2)
      return audibleHz.map(centreHz => levelDb(tapered, centreHz))
    }
    const [plainDb, shapedDb] = [await levelsWith(FLAT), await levelsWith(ZIGZAG)]
    expect(worstOf(shapedDb, (db, note) => Math.abs(db - plainDb[note] - ZIGZAG[CENTRES_HZ.indexOf(audibleHz[note])]))).toBeLessThan(0.1)
  }

  // A note at a time: the stretcher smears a chord's notes off their exact frequencies.
  test.each([0.25, 0.5, 0.95, 1.5, 2])('at %s times the speed', async speed => {
    for (const centreHz of CENTRES_HZ) await expectZigzag(chordFile(44100, 7, [centreHz]), { speed })
  })

  test('in an export', async () => {
    const tracks = [{ files: [clickFile], eq: ZIGZAG }]
    const { left } = await renderer.exportSamples({ durationMs: 600, tracks })
    expect(centreErrorDb(ZIGZAG, centreHz => levelDb(left, centreHz) - levelDb(clickSlot(), centreHz))).toBeLessThan(0.1)
  })

  test.each([8000, 22050, 48000, 96000])('for a file at %i Hz', rateHz => expectZigzag(chordFile(rateHz, 4)))

  test.each([['before the first play', false], ['after playing', true]])('when set a hundred times while paused, %s', (_, playing) => {
    const setAt = (atMs, set) => ({ atMs, track: 0, set })
    return expectZigzag(chordFile(44100, 4), { playing }, eq => [
      setAt(50, { playing: false }),
      ...Array.from({ length: 100 }, (_, move) => setAt(100 + 6 * move, { eq: SETTINGS[move % SETTINGS.length] })),
      setAt(700, { eq }),
      setAt(750, { playing: true })
    ])
  })
})
