const SEPARATORS = /[\s\p{P}]/gu
const ACCENTS = /[\u0300-\u036f]/g
// Unicode does not split these into a plain letter and an accent.
const PLAIN_LETTERS = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' }

// What is left of "Emma - Chapter 01" and "Emma - Chapter 02" after their number, and is no part of the title.
const PART_WORD = /(^|[\s_.([-])(chapter|ch|part|pt|track|episode|ep|disc|disk|cd)[\s_.#-]*$/i
const LOOSE_END = /[\s_.,:#([–—第-]+$/

export const withoutEnding = name => name.replace(/(.)\.[a-z0-9]{1,5}$/i, '$1')

// Each run of digits counts as a whole number, so that 1.9 comes before 1.10.
// NFKD turns wide digits into plain ones, and parts a letter from its accent.
const sortKey = name => withoutEnding(name)
  .normalize('NFKD')
  .toLowerCase()
  .replace(ACCENTS, '')
  .replace(/\W/g, letter => PLAIN_LETTERS[letter] ?? letter)
  .replace(/\d+/g, digits => digits.padStart(20, '0'))
  .replace(SEPARATORS, '')

// Separators, case and accents make no difference.
export const inNaturalOrder = sources => sources
  .map(source => ({ source, key: sortKey(source.name) }))
  .sort((a, b) => (a.key > b.key) - (a.key < b.key))
  .map(({ source }) => source)

function sharedStart ([first, ...others]) {
  const piecesOf = name => name.match(/\d+|[\s_.-]+|[^\d\s_.-]+/g) ?? []
  const pieces = piecesOf(first)
  const othersPieces = others.map(piecesOf)
  const end = pieces.findIndex((piece, index) => othersPieces.some(other => other[index] !== piece))
  return end < 0 ? first : pieces.slice(0, end).join('').replace(PART_WORD, '').replace(LOOSE_END, '')
}

// For a track joined from these files: the title that they share, or else the first one's name.
export function joinedName (fileNames) {
  const names = fileNames.map(withoutEnding)
  return sharedStart(names) || names[0]
}
