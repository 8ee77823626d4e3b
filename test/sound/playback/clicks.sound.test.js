/* eslint-env jest */
import { between, clickDb, differenceDb, rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { signal, tone, useWavs } from '@test/support/signals'

const TONE_HZ = 173
const renderer = useRenderer()
const wav = useWavs()
// The sides differ, or a swap would change nothing.
const file = wav(tone(TONE_HZ, 12), signal(12, sec => 0.1 * Math.cos(2 * Math.PI * TONE_HZ * sec)))

const inTurn = (...sets) => sets.map((set, index) => ({ atMs: 500 + 311 * index, track: 0, set }))
const drag = setAt => Array.from({ length: 120 }, (_, frame) => ({ atMs: 500 + frame * 1000 / 60, track: 0, set: setAt(frame / 119) }))
const circle = turns => share => ({ x: Math.sin(2 * Math.PI * turns * share), y: Math.cos(2 * Math.PI * turns * share) })
const play = (settings, changes) => renderer.render({ durationMs: 3200, tracks: [{ files: [file], ...settings }], changes })

test.each([
  ['volume', {}, inTurn({ volume: 2 }, { volume: 0 }, { volume: 1 })],
  ['master volume', {}, inTurn({ masterVolume: 0 }, { masterVolume: 1 })],
  ['distance', {}, inTurn({ distance: 5 }, { distance: 0.2 })],
  ['balance', {}, inTurn({ x: 1 }, { x: -1 }, { x: 0 })],
  ['swap', { x: 0.5 }, inTurn({ swapLR: true }, { swapLR: false, x: -0.5 })],
  ['mode', { x: 0.8, swapLR: true, eq: [3, 0, -4, 2, 0] }, inTurn({ mode: 'spatial' }, { mode: 'stereo' }, { mode: 'spatial', x: -1 })],
  ['speed', {}, inTurn(...[0.5, 2, 0.25, 1, 0.3, 1.05, 1].map(speed => ({ speed })))],
  ['seeks', {}, inTurn({ positionMs: 7003 }, { positionMs: 0 }, { positionMs: 2501 })],
  ['seeks at 0.25x', { speed: 0.25 }, inTurn({ positionMs: 7003 }, { positionMs: 0 })],
  ['pause and play', {}, inTurn({ playing: false }, { playing: true }, { playing: false }, {}, {}, { playing: true })],
  ['repeat', { speed: 0.75 }, inTurn({ repeat: true }, { repeat: false })],
  ['a drag round the head', { mode: 'spatial' }, drag(circle(1))],
  ['a wild drag round the head', { mode: 'spatial' }, drag(circle(7))],
  ['a drag across in stereo', {}, drag(circle(2))],
  ['a drag of the volume', {}, drag(share => ({ volume: 1 + Math.sin(20 * share) }))],
  ['a drag of the speed', {}, drag(share => ({ speed: 0.25 + Math.round(35 * share) / 20 }))],
  ['scrubbing', {}, drag(share => ({ positionMs: 9000 * share }))],
  ['tapping play and pause', {}, drag(share => ({ playing: Math.round(share * 119) % 6 > 2 }))]
])('%s: clicks stay under -70 dBFS', async (_, settings, changes) => {
  const { left, right } = await play(settings, changes)
  expect(clickDb(left, 3 * TONE_HZ)).toBeLessThan(-70)
  expect(clickDb(right, 3 * TONE_HZ)).toBeLessThan(-70)
  expect(rmsDb(between(right, 2.9, 3.2))).toBeGreaterThan(-40)
})

test('the measure would see a click', () => {
  expect(clickDb(tone(TONE_HZ, 2).map((sample, frame) => frame < 44164 ? sample : 0.98 * sample), 3 * TONE_HZ)).toBeGreaterThan(-70)
})

test('a drag ends on its last value, within 150 ms', async () => {
  const changes = drag(share => ({ ...circle(1.3)(share), volume: 2 * share }))
  const [dragged, still] = [await play({ mode: 'spatial' }, changes), await play({ mode: 'spatial', ...changes.at(-1).set }, [])]
  const settledSec = changes.at(-1).atMs / 1000 + 0.15
  expect(differenceDb(between(dragged.left, settledSec), between(still.left, settledSec))).toBeLessThan(-100)
})

test('turning repeat on changes no sample', async () => {
  const [changed, plain] = [await play({}, inTurn({ repeat: true })), await play({}, [])]
  expect(differenceDb(changed.left, plain.left)).toBeLessThan(-120)
})
