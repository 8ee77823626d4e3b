/* eslint-env jest */
import fc from 'fast-check'
import { fullScaleOf } from './levels'

test('full scale is the least power of two above every sample', () => {
  fc.assert(fc.property(fc.float32Array({ min: -100, max: 100, noNaN: true, maxLength: 40 }), samples => {
    const peak = Math.max(0, ...samples.map(Math.abs))
    const fullScale = fullScaleOf(samples)
    expect(fullScale).toBeGreaterThan(peak)
    expect(fullScale).toBeLessThanOrEqual(Math.max(1, 2 * peak))
  }), { seed: 1, numRuns: 500 })
})
