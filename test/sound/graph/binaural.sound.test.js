/* eslint-env jest */
import { bandDb, lagSec, rmsDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { noise, useWavs } from '@test/support/signals'

const renderer = useRenderer()
const wav = useWavs()
const sound = noise(0.4)
const file = wav(sound)
const STEP_DEG = 15
const heard = {}

const place = (degrees, files = [file]) => renderer.render({
  durationMs: 400,
  tracks: [{ files, mode: 'spatial', x: Math.sin(degrees * Math.PI / 180), y: Math.cos(degrees * Math.PI / 180) }]
})

beforeAll(async () => {
  for (let degrees = 0; degrees <= 360; degrees += STEP_DEG) {
    const { left, right } = await place(degrees)
    heard[degrees] = {
      rightLeadUs: lagSec(right, left) * 1e6,
      rightLouderDb: rmsDb(right) - rmsDb(left),
      loudnessDb: rmsDb(Float32Array.from([...left, ...right])),
      trebleDb: bandDb(left, 4000, 16000) - bandDb(left, 200, 1000)
    }
  }
})

test.each([[90, 1], [270, -1]])('at %d degrees the nearer ear is 600-850 us earlier and 10 dB louder', (degrees, side) => {
  expect(side * heard[degrees].rightLeadUs).toBeGreaterThanOrEqual(600)
  expect(side * heard[degrees].rightLeadUs).toBeLessThanOrEqual(850)
  expect(side * heard[degrees].rightLouderDb).toBeGreaterThanOrEqual(10)
})

test('the ears change smoothly all round', () => {
  for (let degrees = STEP_DEG; degrees <= 360; degrees += STEP_DEG) {
    expect(Math.abs(heard[degrees].rightLeadUs - heard[degrees - STEP_DEG].rightLeadUs)).toBeLessThan(200)
    expect(Math.abs(heard[degrees].rightLouderDb - heard[degrees - STEP_DEG].rightLouderDb)).toBeLessThan(7)
  }
})

test('behind is duller than in front', () => {
  expect(heard[180].trebleDb).toBeLessThan(heard[0].trebleDb - 2)
})

test('loudness stays within 8 dB all round, and ahead is about as loud as stereo mode', () => {
  const levels = Object.values(heard).map(({ loudnessDb }) => loudnessDb)
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(8)
  expect(Math.abs(heard[0].loudnessDb - rmsDb(sound))).toBeLessThan(3)
})

test('a stereo file is placed as the mean of its sides', async () => {
  const [mono, leftOnly] = [await place(45), await place(45, [wav(sound, sound.map(() => 0))])]
  expect(rmsDb(leftOnly.right) - rmsDb(mono.right)).toBeCloseTo(-6.02, 1)
})
