// A name that does not fit is cut at its end, so the chapters of one book would all read the same.
// These names leave out a long common start instead: "…Chapter 07".
import { shallowEqual } from 'react-redux'
import { createSelector, lruMemoize } from 'reselect'

import { getActiveTrackIds, getActiveTracks } from '@core/tracks'

// About as many characters as the narrowest label shows.
const VISIBLE_LENGTH = 10
const LAST_WORD = /[^\s_.-]*$/
const LAST_WORD_AND_NUMBER = /([^\s_.-]+[\s_.-]?)?\d*$/
// Also the first half of an emoji, which must stay with its second.
const LAST_DIGITS = /(\d{0,4}|[\ud800-\udbff])$/

function commonLength (name, other = '') {
  let length = 0
  while (length < name.length && name[length] === other[length]) length++
  return length
}

// Where the word at `index` starts. A number keeps the word before it, as in "Chapter 7".
function wordStart (name, index) {
  const before = name.slice(Math.max(0, index - VISIBLE_LENGTH - 1), index)
  const [word] = before.match(/\d/.test(name.slice(index - 1, index + 1)) ? LAST_WORD_AND_NUMBER : LAST_WORD)
  return index - (word.length <= VISIBLE_LENGTH ? word : before.match(LAST_DIGITS)[0]).length
}

// For each of the sorted names, the index from which it is unlike all others. "Rain copy" does not count for "Rain".
const forksOf = sorted => sorted.map((name, index) => {
  const closed = `${name} `
  let next = index + 1
  while (sorted[next]?.startsWith(closed)) next++
  const previous = index > 0 ? `${sorted[index - 1]} ` : ''
  return Math.max(commonLength(name, previous), commonLength(name, sorted[next]))
})

function wordsFrom (name, index) {
  const characters = Array.from(name.slice(wordStart(name, index)))
  const text = characters.slice(0, VISIBLE_LENGTH + 1).join('')
  return characters.length > VISIBLE_LENGTH ? text.replace(/[\s_.-]+[^\s_.-]*$/, '') : text
}

function groupBy (items, keyOf) {
  const groups = new Map(items.map(item => [keyOf(item), []]))
  for (const item of items) groups.get(keyOf(item)).push(item)
  return [...groups.values()]
}

const join = ({ name, head, tail }) => tail === name ? name : `${head}…${tail}`

// Gives the short form of each name, in the same order. Names that differ still differ.
export function shortNames (names) {
  const sorted = [...new Set(names)].sort()
  let original = null
  const parts = forksOf(sorted).map((fork, index) => {
    const name = sorted[index]
    const isCopy = original !== null && name.startsWith(`${original.name} `)
    if (!isCopy) original = { name, fork }
    return {
      name,
      // "…copy" alone would not say of what.
      head: isCopy ? wordsFrom(original.name, original.fork) : '',
      tail: fork > VISIBLE_LENGTH ? name.slice(wordStart(name, fork)) : name
    }
  })

  // Two books may each have a "Chapter 1".
  for (const alike of groupBy(parts, ({ tail }) => tail).filter(group => group.length > 1)) {
    const forks = forksOf(alike.map(({ name }) => name))
    alike.forEach((part, index) => { part.head = wordsFrom(part.name, forks[index]) })
  }

  const shortByName = new Map(groupBy(parts, join)
    .filter(([part, twin]) => !twin && part.tail !== '' && join(part).length < part.name.length)
    .map(([part]) => [part.name, join(part)]))
  return names.map(name => shortByName.get(name) ?? name)
}

// The same list while no name changes, so that a drag works nothing out again.
const keepNames = lruMemoize(names => names, shallowEqual)
const getNames = createSelector([getActiveTracks], tracks => keepNames(tracks.map(({ name }) => name)))

// { [trackId]: short name }, for the active scene.
export const getShortNames = createSelector(
  [getActiveTrackIds, getNames],
  (ids, names) => Object.fromEntries(shortNames(names).map((name, index) => [ids[index], name]))
)
