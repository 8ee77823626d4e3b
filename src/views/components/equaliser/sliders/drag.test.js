/* eslint-env jest */
import fc from 'fast-check'

import { beginDrag, liftedDb, moveDrag } from './drag'

jest.mock('@views/ui', () => ({}))

const slider = fc.integer({ min: -24, max: 24 }).map(halves => halves / 2)
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3 })

// A leg is [points up, milliseconds], reported 125 times a second. The finger lifts after the last.
function dbAfter (startDb, ...legs) {
  let drag = beginDrag(startDb, 0, 0)
  let [y, atMs] = [0, 0]
  for (const [rise, durationMs] of legs) {
    const moves = Math.ceil(durationMs / 8)
    for (let move = 0; move < moves; move++) drag = moveDrag(drag, y -= rise / moves, atMs += durationMs / moves)
  }
  return liftedDb(drag, atMs)
}

test('a finger that has not moved changes nothing', () => {
  holds(slider, startDb => { expect(dbAfter(startDb, [0, 500])).toBe(startDb) })
})

test('from anywhere, a drag reaches all 49 values in order, and rests three times as long at zero', () => {
  holds(slider, startDb => {
    const far = moveDrag(beginDrag(startDb, 0, 0), 500, 1000)
    const valuesDb = Array.from({ length: 521 }, (_, index) => moveDrag(far, 0.7 * (260 - index) - 0.07, 2000).db)
    const stay = db => valuesDb.filter(other => other === db).length
    expect([...new Set(valuesDb)]).toEqual(Array.from({ length: 49 }, (_, step) => step / 2 - 12))
    expect(valuesDb).toEqual(valuesDb.toSorted((a, b) => a - b))
    expect(stay(0)).toBe(3 * stay(0.5))
  })
})

test('a roll of the finger as it lifts changes nothing', () => {
  holds(slider, fc.integer({ min: -80, max: 80 }), fc.constantFrom(-2, -1, 1, 2), (startDb, rise, roll) => {
    const drag = [[rise, 400], [0, 300]]
    expect(dbAfter(startDb, ...drag, [roll, 24])).toBe(dbAfter(startDb, ...drag))
  })
})

test('a small last move that is held counts', () => {
  expect(dbAfter(1, [14, 8], [0, 300], [3, 8], [0, 400])).toBe(3.5)
})

test('a flick changes nothing, however long the finger waited first', () => {
  const rise = fc.integer({ min: 50, max: 300 })
  holds(slider, fc.nat(1000), rise, fc.constantFrom(-1, 1), (startDb, waitMs, points, direction) => {
    expect(dbAfter(startDb, [0, waitMs], [direction * points, 100])).toBe(startDb)
  })
})

test.each([
  ['a fast drag that stops before it lifts', [[42, 60], [0, 150]], 7],
  ['an unhurried drag that lifts on the move', [[42, 300]], 7],
  ['a quick nudge', [[14, 30]], 3]
])('%s counts', (_, legs, db) => {
  expect(dbAfter(1, ...legs)).toBe(db)
})
