/* eslint-env jest */
import fc from 'fast-check'

import { shortNames } from './short-names'

const HOUND = 'The Hound of the Baskervilles'

test.each([
  [['Rain', 'Rain copy', 'Track 1', 'Track 2', HOUND], ['Rain', 'Rain copy', 'Track 1', 'Track 2', HOUND]],
  [[1, 10, 2].map(part => `${HOUND} - Chapter ${part}`), ['…Chapter 1', '…Chapter 10', '…Chapter 2']],
  [[`${HOUND} - 01 - The Curse`, `${HOUND} - 02 - The Problem`], ['…01 - The Curse', '…02 - The Problem']],
  [['houndofthebaskervilles_11_doyle', 'houndofthebaskervilles_12_doyle'], ['…11_doyle', '…12_doyle']],
  [['Rain on the roof, heavy', 'Rain on the roof, hail'], ['…heavy', '…hail']],
  [[HOUND, `${HOUND} copy`, `${HOUND} copy 2`], [HOUND, 'The Hound…copy', 'The Hound…copy 2']],
  [
    [HOUND, `${HOUND} - Chapter 08`, `${HOUND} - Chapter 09`, `${HOUND} - Chapter 09 copy`, `${HOUND} copy`],
    [HOUND, '…Chapter 08', '…Chapter 09', 'Chapter 09…copy', 'The Hound…copy']
  ],
  [['Meditation 1', 'Meditation 10', 'Meditation 12'], ['Meditation 1', 'Meditation 10', 'Meditation 12']],
  [[HOUND, HOUND], [HOUND, HOUND]],
  [['おやすみ前の耳かきと添い寝の音声作品その1', 'おやすみ前の耳かきと添い寝の音声作品その2'], ['…1', '…2']],
  [
    [HOUND, 'A Study in Scarlet'].flatMap(book => [`${book}, Part 1`, `${book}, Part 2`]),
    ['The Hound…Part 1', 'The Hound…Part 2', 'A Study in…Part 1', 'A Study in…Part 2']
  ]
])('%j reads %j', (names, expected) => {
  expect(shortNames(names)).toEqual(expected)
})

test('names that differ still differ, none grows, and no emoji is cut in half', () => {
  const piece = fc.constantFrom(HOUND, ' ', ' copy', '1', '2', '_', 'Part', '🌧🌧🌧🌧🌧🌧', '🌧', '🌊')
  const name = fc.array(piece, { minLength: 1, maxLength: 6 }).map(pieces => pieces.join('').trim())
  fc.assert(fc.property(fc.uniqueArray(name, { maxLength: 16, size: 'max' }), names => {
    const short = shortNames(names)
    expect(new Set(short).size).toBe(names.length)
    expect(short.filter((text, index) => text.length > names[index].length || !text.isWellFormed())).toEqual([])
  }), { seed: 1, numRuns: 500 })
})
