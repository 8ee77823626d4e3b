import { call, put, select } from 'redux-saga/effects'
import { lifecycleActions } from '@core/lifecycle'
import { listMedia, mediaActions, removeOrphans } from '@core/media'
import { noticeActions } from '@core/notices'
import { blankDocument } from './document-schema'
import { openDocumentStore } from './document-store'

const WARNINGS = {
  newer: 'Your scenes were saved by a newer version of the app. They are kept: update the app to open them.',
  damaged: "Your saved scenes can't be read. They are kept untouched. You can start afresh, or restore a backup in Settings.",
  unreachable: "Your saved scenes can't be reached, so nothing will be saved for now. Close the app and open it again."
}

// Whatever is stored may be whole, so nothing is written over it.
function unreachableStore (error) {
  const refuse = () => Promise.reject(error)
  const writer = { saveDocument: refuse, savePositions: refuse }
  return { document: null, writer, passedOver: 'unreachable', isOnlyDocument: false }
}

function * checkMedia (mediaFiles, mayRemoveOrphans) {
  const wantedPaths = mediaFiles.map(({ localPath }) => localPath)
  // If the folder cannot be listed, the engine finds out about each file as it plays.
  const storedPaths = yield listMedia().catch(() => null)
  if (!storedPaths) return
  const stored = new Set(storedPaths)
  yield put(mediaActions.markMissing(wantedPaths.filter(path => !stored.has(path))))
  if (mayRemoveOrphans) yield call(removeOrphans, storedPaths, wantedPaths)
}

// Fills the store. Returns what `keepSaved` needs.
export function * loadStoredData () {
  const { document: stored, writer, passedOver, isOnlyDocument } = yield openDocumentStore().catch(unreachableStore)
  const document = stored ?? blankDocument({ seededDemo: Boolean(passedOver), seededSamples: Boolean(passedOver) })
  yield put(lifecycleActions.documentLoaded(document))
  // Damage is mentioned until the listener has started afresh; an update is worth a reminder every time.
  if (passedOver && (!stored || passedOver === 'newer')) {
    yield put(noticeActions.showError(WARNINGS[passedOver], { isSticky: true }))
  }
  yield call(checkMedia, document.mediaFiles, isOnlyDocument)
  return { writer, savedState: yield select() }
}
