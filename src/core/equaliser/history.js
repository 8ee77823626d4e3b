import { List, Record } from 'immutable'
import { sameBands } from '@engine/equaliser'

const MAX_UNDO_ENTRIES = 50

// One track's history, with the newest entries last. An entry holds the `setting` to go back or forward to.
// A copy leaves an entry with one `copyId` on its source and on each target; the source's also lists the `targetIds`.
// `run` is the drag or series of steps that is not yet an entry: { name, setting }, with the setting before it.
export const History = Record({ undo: List(), redo: List(), run: null })

export const settingOf = ({ eq, eqBypassed }) => ({ eq, eqBypassed })

export const sameSetting = (a, b) => sameBands(a.eq, b.eq) && a.eqBypassed === b.eqBypassed

export const withEntry = (history, entry) => History({ undo: history.undo.push(entry).takeLast(MAX_UNDO_ENTRIES) })

// Moves the newest entry of `direction`, 'undo' or 'redo', to the other list, where it leads back to `setting`.
export function withEntryMoved (history, direction, setting) {
  const entry = { ...history[direction].last(), setting }
  return history
    .update(direction, entries => entries.pop())
    .update(direction === 'undo' ? 'redo' : 'undo', entries => entries.push(entry))
}
