/* eslint-env jest */
import fc from 'fast-check'

import { draggedDb } from './drag'

jest.mock('@views/ui', () => ({}))

const slider = fc.integer({ min: -24, max: 24 }).map(halves => halves / 2)
const TRAVELS_DB = Array.from({ length: 521 }, (_, index) => (index - 260) / 10 + 0.01)
const holds = check => fc.assert(fc.property(slider, check), { seed: 3 })

test('a finger that has not moved changes nothing', () => {
  holds(startDb => { expect(draggedDb(startDb, 0)).toBe(startDb) })
})

test('from anywhere, a drag reaches all 49 values in order, and rests three times as long at zero', () => {
  holds(startDb => {
    const valuesDb = TRAVELS_DB.map(travelDb => draggedDb(startDb, travelDb))
    const stay = db => valuesDb.filter(other => other === db).length
    expect([...new Set(valuesDb)]).toEqual(Array.from({ length: 49 }, (_, step) => step / 2 - 12))
    expect(valuesDb).toEqual(valuesDb.toSorted((a, b) => a - b))
    expect(stay(0)).toBe(3 * stay(0.5))
  })
})
