// The only writer, so that two saves never cross.
import { buffers } from 'redux-saga'
import { actionChannel, call, delay, flush, put, race, select, take } from 'redux-saga/effects'
import { attempt } from '@core/failures'
import { lifecycleActions } from '@core/lifecycle'
import { discardMedia, getMediaFiles, mediaActions } from '@core/media'
import { noticeActions } from '@core/notices'
import { getPositionsMs } from '@core/positions'
import { FAULTS } from '@platform/system/fault'
import { persistenceActions } from './actions'
import { hasEdits, SaveSchedule } from './save-schedule'
import { getDocument } from './selectors'

const failureText = ({ code }) =>
  `${code === FAULTS.NO_SPACE ? 'Not enough space' : "Can't save"}: your latest changes are not saved yet`

// Called only once the document is stored, so that no stored track ever lacks its file.
function filesLeftOut (state, document) {
  const keptPaths = new Set(document.mediaFiles.map(({ localPath }) => localPath))
  return [...getMediaFiles(state).values()].filter(({ localPath }) => !keptPaths.has(localPath))
}

const pathsOf = files => files.map(({ localPath }) => localPath)

function * saveAll (writer, state) {
  const document = getDocument(state)
  yield call(writer.saveDocument, document)
  if (document.mediaFiles.length === getMediaFiles(state).size) return
  const unused = filesLeftOut(state, document)
  yield put(mediaActions.forget(unused.map(({ id }) => id)))
  yield call(discardMedia, pathsOf(unused))
}

// Returns whether it worked.
function * save (writer, schedule, isQuiet) {
  const state = yield select()
  schedule.tried(state)
  try {
    if (hasEdits(state, schedule.savedState)) yield call(saveAll, writer, state)
    else yield call(writer.savePositions, getPositionsMs(state).toObject())
  } catch (error) {
    if (!isQuiet) yield put(noticeActions.showError(failureText(error)))
    return false
  }
  schedule.saved(state)
  return true
}

function * swapIn (schedule, document) {
  const unused = filesLeftOut(yield select(), document)
  yield put(lifecycleActions.documentLoaded(document))
  schedule.tried(yield select())
  schedule.saved(yield select())
  yield call(discardMedia, pathsOf(unused))
}

function * replace (writer, schedule, incoming) {
  const { settings: { lastPickerFolder, seededSamples }, sleepTimer } = yield select(getDocument)
  const settings = { ...incoming.settings, lastPickerFolder, seededSamples, seededDemo: true }
  const document = { ...incoming, settings, sleepTimer }
  yield call(writer.saveDocument, document)
  // No failure may reach the caller from here on: it would delete the media that the stored document now names.
  yield call(attempt, swapIn, schedule, document)
}

function * answerReplace (writer, schedule, document) {
  try {
    yield call(replace, writer, schedule, document)
    yield put(persistenceActions.replaceSettled())
  } catch (error) {
    yield put(persistenceActions.replaceSettled(error))
  }
}

function * nextActions (actions, waitMs) {
  const [action] = yield race(waitMs ? [take(actions), delay(waitMs)] : [take(actions)])
  // One thing that the listener does can be several actions in a row: none is saved without the rest.
  yield Promise.resolve()
  return [action, ...yield flush(actions)].filter(Boolean)
}

export function * keepSaved ({ writer, savedState }) {
  const actions = yield actionChannel('*', buffers.expanding())
  const schedule = new SaveSchedule(savedState)
  let isFailing = false

  // Returns how long to wait before looking again.
  function * saveIfDue (batch) {
    for (const { type, payload } of batch) {
      if (type === persistenceActions.REPLACE) yield call(answerReplace, writer, schedule, payload.document)
    }
    const state = yield select()
    const waitMs = schedule.waitMs(state, batch)
    // While saves go on failing, each edit is told of it, but not each five seconds of play.
    const isQuiet = isFailing && !hasEdits(state, schedule.triedState)
    if (waitMs === 0) isFailing = !(yield call(save, writer, schedule, isQuiet))
    return waitMs
  }

  let batch = []
  while (true) batch = yield call(nextActions, actions, yield call(attempt, saveIfDue, batch))
}
