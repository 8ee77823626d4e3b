import { all, put, take } from 'redux-saga/effects'
import { persistenceActions } from './actions'

// For a restore: `yield call(replaceDocument, parsed)` once its media files are in place, under paths of their own.
// Saves the document, swaps it into the store, then deletes the media that only the old data used.
// The sleep timer and this device's own settings stay. If the save fails, this throws and nothing has changed.
export function * replaceDocument (document) {
  const [{ payload: { error } }] = yield all([
    take(persistenceActions.REPLACE_SETTLED),
    put(persistenceActions.replace(document))
  ])
  if (error) throw error
}
