/* eslint-env jest */
import fc from 'fast-check'

import { readTimeFields, toTimeFields } from './typed-time'

test('the fields of any position read back as its second', () => {
  fc.assert(fc.property(fc.nat(1e8), fc.nat(1e7), (positionMs, leftMs) => {
    const durationMs = positionMs + leftMs
    expect(readTimeFields(toTimeFields(positionMs, durationMs), durationMs))
      .toEqual({ positionMs: positionMs - positionMs % 1000 })
  }), { seed: 1 })
})

test.each([
  [{ Minutes: '', Seconds: ' 90' }, { positionMs: 90000 }],
  [{ Minutes: '1.5', Seconds: '0' }, { problem: 'Use whole numbers.' }],
  [{ Minutes: '1', Seconds: '-1' }, { problem: 'Use whole numbers.' }],
  [{ Minutes: '2', Seconds: '1' }, { problem: 'The track ends at 2:00.' }]
])('%j in two minutes is %j', (fields, result) => {
  expect(readTimeFields(fields, 120000)).toEqual(result)
})
