// A name that does not fit is cut at its end, so the chapters of one book would all read the same.
// These names leave out a long common start instead: "…Chapter 07".
import { shallowEqual } from 'react-redux'
import { createSelector, lruMemoize } from 'reselect'

import { getActiveTrackIds, getActiveTracks } from '@core/tracks'

// The narrowest row shows this many characters, and a two-digit number after them.
const VISIBLE_LENGTH = 11
const LAST_DIGITS = /\d{1,6}$/
const LAST_SHORT_WORD = /(?:^|[\s_.-])([^\s_.-]{0,10})$/
const WORD_BEFORE_NUMBER = /(?:^|[\s_.-])([^\s_.-]{1,7}[\s_.-]?)$/
const COPY_ENDING = / copy(?: \d+)?$/
const HALF_AN_EMOJI = /[\ud800-\udbff]?$/

function commonLength (name, other = '') {
  let length = 0
  while (length < name.length && name[length] === other[length]) length++
  return length
}

// Where the number or word at `index` starts. A very long word, or a script without spaces, is cut at `index` itself.
function wordStart (name, index) {
  const before = name.slice(0, index)
  const word = before.match(LAST_DIGITS)?.[0] ?? before.match(LAST_SHORT_WORD)?.[1] ?? before.match(HALF_AN_EMOJI)[0]
  return index - word.length
}

// The name from the word at `index`. A number keeps a short word before it, as in "Chapter 7".
function tailFrom (name, index) {
  const start = wordStart(name, index)
  const [before, tail] = [name.slice(0, start), name.slice(start)]
  return /^\d/.test(tail) ? (before.match(WORD_BEFORE_NUMBER)?.[1] ?? '') + tail : tail
}

// For each of the sorted names, the index from which it is unlike all others. "Rain copy" does not count for "Rain".
const forksOf = sorted => sorted.map((name, index) => {
  const closed = `${name} `
  let next = index + 1
  while (sorted[next]?.startsWith(closed)) next++
  const previous = index > 0 ? `${sorted[index - 1]} ` : ''
  return Math.max(commonLength(name, previous), commonLength(name, sorted[next]))
})

function headFrom (name, index) {
  const characters = Array.from(tailFrom(name, index))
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
  const parts = forksOf(sorted).map((fork, index, forks) => {
    const name = sorted[index]
    const originalIndex = COPY_ENDING.test(name) ? sorted.indexOf(name.replace(COPY_ENDING, '')) : -1
    return {
      name,
      // "…copy" alone would not say of what.
      head: originalIndex < 0 ? '' : headFrom(sorted[originalIndex], forks[originalIndex]),
      tail: wordStart(name, fork) > VISIBLE_LENGTH ? tailFrom(name, fork) : name
    }
  })

  // Two books may each have a "Chapter 1".
  for (const alike of groupBy(parts, ({ tail }) => tail).filter(group => group.length > 1)) {
    const forks = forksOf(alike.map(({ name }) => name))
    alike.forEach((part, index) => { part.head ||= headFrom(part.name, forks[index]) })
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
