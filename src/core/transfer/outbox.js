// A finished file waits in an outbox until the next one is made or the app is next launched.
// It cannot go sooner: neither Android nor a browser says when it has been read.
import { call, put } from 'redux-saga/effects'
import { getIsInBackground } from '@core/lifecycle'
import { noticeActions } from '@core/notices'
import { fault, FAULTS } from '@platform/system/fault'
import { freeBytes, removeFile } from '@platform/storage/files'
import { shareFile } from '@platform/system/share'
import { waitUntil } from './wait-until'

// Characters that some file system refuses in a name, and lone surrogates.
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTER = /^[\x00-\x1f\x7f"*/:<>?\\|\ud800-\udfff]$/

// The receiving app shows the file under its own name. A leading dot would hide it.
export function outboxPath (outbox, title, ending) {
  const name = Array.from(title, character => character.replace(UNSAFE_CHARACTER, ' ')).join('')
    .replace(/\s+/g, ' ').replace(/^[. ]+|[. ]+$/g, '')
  return `temp/${outbox}/${name || outbox}.${ending}`
}

export const fileNameOf = path => path.slice(path.lastIndexOf('/') + 1)

// A failure is ignored, since each launch clears temp/ too.
export const clearOutbox = outbox => removeFile(`temp/${outbox}`).catch(() => {})

// Says so at the start, not after minutes of work.
export async function requireSpace (sizeBytes) {
  if (sizeBytes > await freeBytes()) throw fault(FAULTS.NO_SPACE, 'Not enough space')
}

export function * offerFile (path, type) {
  // A phone shows no share sheet for an app that is not in front.
  yield call(waitUntil, state => !getIsInBackground(state))
  try {
    yield call(shareFile, path, type)
  } catch {
    yield put(noticeActions.showError("Can't share the file"))
  }
}
