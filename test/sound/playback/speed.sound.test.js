/* eslint-env jest */
import { between, firstSoundSec, lastSoundSec, pitchHz, rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { signal, tone, useWavs } from '@test/support/signals'

const renderer = useRenderer()
const wav = useWavs()
const cents = (heardHz, wantedHz) => Math.abs(1200 * Math.log2(heardHz / wantedHz))

describe.each([0.25, 0.3, 0.55, 0.8, 1.05, 1.5, 2])('at %dx', speed => {
  const sourceSec = 20 * speed
  let output

  beforeAll(async () => {
    output = await renderer.render({ durationMs: 21000, tracks: [{ files: [wav(tone(440, sourceSec))], speed }] })
  })

  test('the length is right within 1.5%, and the sound starts within 25 ms', () => {
    expect(firstSoundSec(output.left)).toBeLessThan(0.025)
    expect(Math.abs(lastSoundSec(output.left) / 20 - 1)).toBeLessThan(0.015)
  })

  test('the pitch holds within 3 cents', () => {
    expect(cents(pitchHz(between(output.left, 2, 6), 440), 440)).toBeLessThan(3)
  })

  test('the level holds within 1 dB throughout', () => {
    for (let sec = 0.1; sec < 19.5; sec += 0.025) expect(Math.abs(rmsDb(between(output.left, sec, sec + 0.025)) + 23.01)).toBeLessThan(1)
  })

  test('the end is reported once, after the last sound', () => {
    const ends = output.events.filter(({ name }) => name === 'onEnded')
    expect(ends).toHaveLength(1)
    expect(ends[0].atMs / 1000 - lastSoundSec(output.left)).toBeGreaterThan(-0.05)
  })
})

test.each([
  ['a steady 0.8x', [], 0.8],
  ['forty changes of speed', Array.from({ length: 40 }, (_, index) => ({ atMs: 500 + 370 * index, track: 0, set: { speed: [0.25, 1, 2, 0.65, 1.35][index % 5] } })), 1]
])('the position shown is the one heard after %s', async (_, changes, speed) => {
  const markSec = 100
  const file = wav(signal(markSec + 5, sec => sec < markSec ? 0 : 0.1 * Math.sin(2 * Math.PI * 440 * sec)))
  const { left, events } = await renderer.render({ durationMs: 128000, tracks: [{ files: [file], speed }], changes })
  const heardMs = firstSoundSec(left) * 1000
  const [before, after] = [events.findLast.bind(events), events.find.bind(events)].map((find, index) =>
    find(({ name, atMs }) => name === 'onPosition' && (atMs > heardMs) === Boolean(index)))
  const shownMs = before.detail['track 0'] + (after.detail['track 0'] - before.detail['track 0']) * (heardMs - before.atMs) / (after.atMs - before.atMs)
  expect(Math.abs(shownMs - markSec * 1000)).toBeLessThan(100)
})
