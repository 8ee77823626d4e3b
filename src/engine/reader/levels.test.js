/* eslint-env jest */
import fc from 'fast-check'
import { fullScaleOf, hasBlast, reachesFullScale } from './levels'

test('full scale is the least power of two above every sample', () => {
  fc.assert(fc.property(fc.float32Array({ min: -100, max: 100, noNaN: true, maxLength: 40 }), samples => {
    const peak = Math.max(0, ...samples.map(Math.abs))
    const fullScale = fullScaleOf(samples)
    expect(Math.log2(fullScale) % 1).toBe(0)
    expect(fullScale).toBeGreaterThan(peak)
    expect(fullScale).toBeLessThanOrEqual(Math.max(1, 2 * peak))
  }), { seed: 1, numRuns: 500 })
})

test('a blast is found wherever in a read its one short block falls, and loud sound is no blast', () => {
  const SHORT_BLOCK_FRAMES = 128
  fc.assert(fc.property(fc.nat(4000), fc.double({ min: 0.05, max: 3, noNaN: true }), (start, radiansPerFrame) => {
    const samples = Float32Array.from(
      { length: 4096 + SHORT_BLOCK_FRAMES },
      (_, frame) => 4 * Math.sin(radiansPerFrame * frame)
    )
    expect(hasBlast([samples])).toBe(false)
    const spoilt = samples.map((sample, frame) =>
      frame >= start && frame < start + SHORT_BLOCK_FRAMES ? 100 * Math.sin(frame ** 2) : sample
    )
    expect(hasBlast([samples, spoilt])).toBe(true)
  }), { seed: 1, numRuns: 100 })
})

test('one peak at full scale is found in a loud tone, and the tone alone does not count', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 18 }), fc.integer({ min: 100, max: 400 }), (peak, periodFrames) => {
    const swellAt = turns => Math.abs(2 * turns - peak) < 0.5 ? 1 : 0.95
    const toneOf = gainAt => Float32Array.from({ length: 4000 }, (_, frame) =>
      gainAt(frame / periodFrames) * Math.cos(2 * Math.PI * frame / periodFrames))
    expect(reachesFullScale([toneOf(() => 0.95)])).toBe(false)
    expect(reachesFullScale([toneOf(() => 0.95), toneOf(swellAt)])).toBe(true)
  }), { seed: 1, numRuns: 50 })
})
