/* eslint-env jest */
import fc from 'fast-check'
import { copyName, nameKey } from '.'

test('however often names are copied, none reads like another or passes the limit', () => {
  const name = fc.string({ unit: fc.constantFrom('a', 'A', ' ', '🌧', ' copy', ' 2', 'é', 'e\u0301'), maxLength: 30 })
  fc.assert(fc.property(name, fc.array(fc.nat(), { maxLength: 30, size: 'max' }), (first, picks) => {
    const names = [first]
    for (const pick of picks) names.push(copyName(names[pick % names.length], names, 12))
    expect(new Set(names.map(nameKey)).size).toBe(names.length)
    expect(names.slice(1).filter(copy => [...copy].length > 12)).toEqual([])
  }), { seed: 1 })
})
