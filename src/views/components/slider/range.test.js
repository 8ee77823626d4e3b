/* eslint-env jest */
import fc from 'fast-check'

import { snapToRange } from './range'

test('any value lands on a step within the range, with no binary residue, and stays there', () => {
  const values = fc.double({ noNaN: true }).chain(wild => fc.constantFrom(wild, wild % 3))
  fc.assert(fc.property(values.filter(value => !Number.isNaN(value)), value => {
    const speed = snapToRange(value, 0.25, 2, 0.05)
    expect(String(speed)).toMatch(/^(0\.[2-9]5?|1(\.\d5?)?|2)$/)
    expect(snapToRange(speed, 0.25, 2, 0.05)).toBe(speed)
    expect(Math.abs(speed - Math.min(2, Math.max(0.25, value)))).toBeLessThan(0.02501)
  }), { seed: 1, numRuns: 500 })
})
