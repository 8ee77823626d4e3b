/* eslint-env jest */
import { between, clickDb, differenceDb, rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { noise, tone, useWavs } from '@test/support/signals'
import { readSpeech } from '@test/support/speech'

const TONE_HZ = 200
const STOP_MS = 250
const renderer = useRenderer()
const wav = useWavs()
const bass = wav(tone(TONE_HZ, 10))

const at = (degrees, distance) => ({ x: Math.sin(degrees * Math.PI / 180), y: Math.cos(degrees * Math.PI / 180), distance })
const spatial = (place, file = bass) => ({ files: [file], mode: 'spatial', ...place })
const bothEarsDb = (left, right) => 10 * Math.log10(10 ** (rmsDb(left) / 10) + 10 ** (rmsDb(right) / 10))
const steps = values => values.slice(1).map((value, index) => value - values[index])

// Takes the bass tone through each of the settings in turn, and measures it once it has settled at each.
async function tour (settings) {
  const changes = settings.map((set, index) => ({ atMs: index * STOP_MS, track: 0, set }))
  const output = await renderer.render({ durationMs: settings.length * STOP_MS, tracks: [spatial()], changes })
  const stops = changes.map(({ atMs }) => [output.left, output.right].map(ear => between(ear, atMs / 1000 + 0.15, atMs / 1000 + 0.25)))
  return {
    rightLouderDb: stops.map(([left, right]) => rmsDb(right) - rmsDb(left)),
    levelsDb: stops.map(ears => bothEarsDb(...ears))
  }
}

test.each([[90, 1], [270, -1]])('at %d degrees the bass moves into the nearer ear, as beside a rigid sphere', async (degrees, side) => {
  const { rightLouderDb: [atMetre, atHalf, closest] } = await tour([1, 0.5, 0.2].map(distance => at(degrees, distance)))
  expect(Math.abs(side * (atHalf - atMetre) - 2.3)).toBeLessThan(0.2)
  expect(Math.abs(side * (closest - atMetre) - 9.7)).toBeLessThan(0.2)
})

test('the difference grows smoothly from 1 m inwards', async () => {
  const { rightLouderDb } = await tour(Array.from({ length: 21 }, (_, step) => at(90, 5 / (5 + step))))
  expect(Math.min(...steps(rightLouderDb))).toBeGreaterThan(0.3)
  expect(Math.max(...steps(rightLouderDb))).toBeLessThan(0.7)
})

test('it changes smoothly all round, is nil ahead and behind, and leaves the level alone', async () => {
  const circle = distance => tour(Array.from({ length: 37 }, (_, step) => at(10 * step, distance)))
  const [far, near] = [await circle(1), await circle(0.2)]
  const addedDb = near.rightLouderDb.map((db, step) => db - far.rightLouderDb[step])
  addedDb.forEach((db, step) => expect(Math.abs(db - 9.7 * at(10 * step).x)).toBeLessThan(1.5))
  expect(Math.max(...steps(addedDb).map(Math.abs))).toBeLessThan(1.7)
  for (const step of [0, 18]) expect(addedDb[step]).toBeCloseTo(0, 3)
  near.levelsDb.forEach((db, step) => expect(Math.abs(db - far.levelsDb[step])).toBeLessThan(0.5))
})

test.each([
  ['white noise', () => noise(0.3)],
  ['speech', () => between(readSpeech(), 1, 2)],
  ...[500, 800, 1200, 4000].map(hz => [`${hz} Hz`, () => tone(hz, 0.3)])
])('at 0.2 m both ears together hear %s within 1.5 dB of its level at 1 m', async (_, makeSound) => {
  const file = wav(makeSound())
  async function levelDb (place) {
    const { left, right } = await renderer.render({ durationMs: 1000, tracks: [spatial(place, file)] })
    return bothEarsDb(left, right)
  }
  for (const degrees of [45, 90]) {
    expect(Math.abs(await levelDb(at(degrees, 0.2)) - await levelDb(at(degrees, 1)))).toBeLessThan(1.5)
  }
})

test('it follows the head', async () => {
  const { rightLouderDb } = await tour([at(90, 0.2), { yawDeg: 90 }, { yawDeg: 180 }, { ...at(0, 0.2), yawDeg: -90 }])
  const [beside, faced, otherSide, turnedAway] = rightLouderDb
  expect(beside).toBeGreaterThan(9)
  expect(faced).toBeCloseTo(0, 2)
  expect(otherSide).toBeCloseTo(-beside, 2)
  expect(turnedAway).toBeCloseTo(beside, 2)
})

test.each([
  ['from 1 m out', spatial(at(70, 1)), 4, 0.25],
  ['straight ahead', spatial(at(0, 1)), 0.2, 1],
  ['in stereo mode', { x: 0.6 }, 0.2, 1]
])('%s, distance is a gain and nothing more', async (_, track, distance, gain) => {
  const files = [wav(noise(0.3))]
  const play = distance => renderer.render({ durationMs: 300, tracks: [{ ...track, files, distance }] })
  const [atMetre, moved] = [await play(1), await play(distance)]
  for (const ear of ['left', 'right']) {
    expect(differenceDb(atMetre[ear].map(sample => gain * sample), moved[ear])).toBeLessThan(-120)
  }
})

test.each([
  ['a pinch', share => at(90, 0.9 + 0.69 * Math.cos(7 * Math.PI * share))],
  ['jumps from end to end', share => at(270, Math.round(9 * share) % 2 ? 0.2 : 5)],
  ['a drag close round the head', share => at(800 * share, 0.2)]
])('%s: clicks stay under -70 dBFS, and it ends as an export of its last place sounds', async (_, placeAt) => {
  const changes = Array.from({ length: 120 }, (_, frame) => ({ atMs: 300 + frame * 1000 / 60, track: 0, set: placeAt(frame / 119) }))
  const played = await renderer.render({ durationMs: 2800, tracks: [spatial(placeAt(0))], changes })
  const exported = await renderer.exportSamples({ durationMs: 2800, tracks: [spatial(placeAt(1))] })
  for (const ear of ['left', 'right']) {
    expect(clickDb(played[ear], 3 * TONE_HZ)).toBeLessThan(-70)
    expect(differenceDb(between(played[ear], 2.5), between(exported[ear], 2.5))).toBeLessThan(-90)
  }
})
