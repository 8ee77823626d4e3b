/* eslint-env jest */
import { between, clickDb, differenceDb, lastSoundSec, peakDb } from '@test/support/measure'
import { useMediaFolder } from '@test/support/media'
import { useRenderer } from '@test/support/render'
import { noise, tone, useWavs } from '@test/support/signals'
import { testLaps } from './lap-cases'

const renderer = useRenderer()
const wav = useWavs()
const media = useMediaFolder()
const play = (durationMs, track, changes) => renderer.render({ durationMs, tracks: [track], changes })
const named = (events, wanted) => events.filter(({ name }) => name === wanted)

testLaps(renderer, 12)

test('a tone cut across formats and rates is joined to the sample', async () => {
  const parts = [['a.wav', 44100], ['b.flac', 48000], ['c.aiff', 22050], ['d.wav', 96000], ['e.flac', 44100]]
  // 0.62 s is a whole number of frames at each rate, but not of cycles.
  const files = parts.map(([name, rateHz], index) => media.make(name, { seconds: 0.62, rateHz, channels: [`0.1*sin(2*PI*(430*(t+${0.62 * index})))`] }))
  const { left, events } = await play(3600, { files })
  const whole = tone(430, 3.1)
  // A resampler rings for a few frames at a file's edges. One frame of slip would be -44 dB.
  parts.forEach((_, index) => {
    const inner = samples => between(samples, 0.62 * index + 0.005, 0.62 * (index + 1) - 0.005)
    expect(differenceDb(inner(left), inner(whole))).toBeLessThan(-70)
  })
  expect(differenceDb(whole, left)).toBeLessThan(-40)
  expect(peakDb(between(left, 3.1))).toBe(-Infinity)
  expect(named(events, 'onItemChanged').map(({ detail }) => detail.itemIndex)).toEqual([1, 2, 3, 4])
})

test('a position on the whole timeline lands in the right item, to the sample', async () => {
  const items = [1, 2, 3].map(seed => noise(1, 0.1, seed))
  const { left } = await play(1500, { files: items.map(item => wav(item)), positionMs: 2500, repeat: true })
  expect(differenceDb(between(left, 0.1, 0.5), between(items[2], 0.6))).toBeLessThan(-120)
  expect(differenceDb(between(left, 0.5), items[0])).toBeLessThan(-120)
})

test('a loop of 10 ms plays on', async () => {
  const { left } = await play(8000, { files: [wav(tone(500, 0.01))], repeat: true })
  expect(differenceDb(left, tone(500, 8))).toBeLessThan(-120)
})

test('a stretched loop has no gap at its laps', async () => {
  const { left } = await play(8000, { files: [wav(tone(200, 1))], repeat: true, speed: 0.7 })
  expect(clickDb(left, 600)).toBeLessThan(-70)
})

test('turning repeat off ends the track after the lap that is being heard', async () => {
  const { left } = await play(4000, { files: [wav(tone(440, 1))], repeat: true }, [{ atMs: 1500, track: 0, set: { repeat: false } }])
  expect(lastSoundSec(left)).toBeCloseTo(2, 2)
})

test('a queue of 200 items plays them all in order', async () => {
  const items = Array.from({ length: 200 }, (_, index) => noise(0.05, 0.1, index + 1))
  const { left } = await play(10000, { files: items.map(item => wav(item)) })
  expect(differenceDb(left, left.map((_, frame) => items[Math.floor(frame / 2205)][frame % 2205]))).toBeLessThan(-120)
})

test('32 equalised tracks all start on the same sample', async () => {
  const sounds = Array.from({ length: 32 }, (_, index) => noise(1, 0.01, index + 1))
  const settings = { eq: [2, -1, 3, 0, 1], x: 0.3 }
  const together = await renderer.render({ durationMs: 1000, tracks: sounds.map(sound => ({ files: [wav(sound)], ...settings })) })
  const summed = await play(1000, { files: [wav(sounds[0].map((_, frame) => sounds.reduce((sum, sound) => sum + sound[frame], 0)))], ...settings })
  expect(differenceDb(together.left, summed.left)).toBeLessThan(-80)
})
