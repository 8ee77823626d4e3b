import { buffers, channel } from 'redux-saga'
import { call, cancel, flush, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'
import { attempt } from '@core/failures'
import { getLimitProblem } from '@core/limits'
import { noticeActions } from '@core/notices'
import { getActiveSceneId } from '@core/scenes'
import { getSettings, settingsActions } from '@core/settings'
import { Batch, waitUntil } from '@core/transfer'
import { sampleSource } from '@platform/storage/samples'
import { FAULTS } from '@platform/system/fault'
import { untilHeavyWorkIsSafe } from '@platform/system/heavy-work'
import { pickFiles, releaseFiles } from '@platform/system/picker'
import { importActions } from './actions'
import { addFiles, getIsTargetGone } from './add-files'
import { inNaturalOrder, joinedName, withoutEnding } from './file-names'
import { refusalNotice } from './refusal-notice'
import { SAMPLES } from './samples'
import { storeFile } from './store-file'

// Each report is a redraw.
const MOST_REPORTED_FILES = 100
const PROGRESS_INTERVAL_MS = 150

function trackFields ({ name, isInAppFolder }) {
  const sample = isInAppFolder && SAMPLES.find(({ id }) => sampleSource(id).name === name)
  return sample ? { name: sample.name, repeat: true } : { name: withoutEnding(name) }
}

function * storeWithProgress (sources, index, signal) {
  const place = { name: sources[index].name, fileNumber: index + 1, fileCount: sources.length }
  const report = fraction => put(importActions.progressed({ ...place, fraction }))
  if (index % Math.ceil(sources.length / MOST_REPORTED_FILES) === 0) yield report(0)
  yield call(untilHeavyWorkIsSafe, signal)

  const fractions = channel(buffers.sliding(1))
  let reportedAtMs = Date.now()
  function onProgress (fraction) {
    if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return
    reportedAtMs = Date.now()
    fractions.put(fraction)
  }
  yield takeEvery(fractions, function * (fraction) { yield report(fraction) })
  try {
    return yield call(storeFile, yield getContext('engine'), sources[index], { signal, onProgress })
  } finally {
    fractions.close()
  }
}

// Tells the listener if not.
function * isWithinLimits ({ sources: { length }, target }) {
  const kind = target.trackId || target.joinedName ? 'queued' : 'tracks'
  const detail = yield select(getLimitProblem, { ...target, picked: length, items: length, [kind]: length })
  if (detail) yield put(noticeActions.showError(`Can't add ${length > 1 ? 'so many files' : 'the file'}`, { detail }))
  return !detail
}

function * abortWhenUnwanted (target, controller) {
  yield race([take(importActions.CANCEL), call(waitUntil, getIsTargetGone, target)])
  controller.abort()
  yield put(importActions.progressed({ isStopping: true }))
}

function * importFiles ({ sources, target }) {
  // Much may have changed while it waited behind other picks.
  if ((yield select(getIsTargetGone, target)) || !(yield call(isWithinLimits, { sources, target }))) return
  const controller = new AbortController()
  const { signal } = controller
  const watcher = yield fork(abortWhenUnwanted, target, controller)
  const batch = new Batch()
  const refusals = []

  for (let index = 0; index < sources.length && !signal.aborted; index++) {
    try {
      batch.add({ file: yield call(storeWithProgress, sources, index, signal), fields: trackFields(sources[index]) })
    } catch (error) {
      if (!signal.aborted) refusals.push({ name: sources[index].name, error })
    }
    if (batch.isDue) yield call(addFiles, target, batch.take())
  }
  yield cancel(watcher)
  yield call(addFiles, target, batch.take())
  if (refusals.length) yield put(refusalNotice(refusals))
}

function * pick (requests, { payload: { trackId, joins } }) {
  const { lastPickerFolder } = yield select(getSettings)
  let picked
  try {
    picked = yield call(pickFiles, lastPickerFolder)
  } catch (error) {
    if (error.code !== FAULTS.CANCELLED) yield put(noticeActions.showError("Can't open the file picker"))
    return
  }
  yield put(settingsActions.change({ lastPickerFolder: picked.folder }))
  const sources = inNaturalOrder(picked.sources)
  const target = { sceneId: yield select(getActiveSceneId), trackId }
  if (joins && sources.length > 1) target.joinedName = joinedName(sources.map(({ name }) => name))
  const request = { sources, target, release: () => releaseFiles(sources) }
  if (yield call(isWithinLimits, request)) requests.put(request)
  else request.release()
}

function * addSample (requests, { payload: { sampleId, trackId } }) {
  const sources = [{ ...sampleSource(sampleId), isInAppFolder: true }]
  requests.put({ sources, target: { sceneId: yield select(getActiveSceneId), trackId } })
}

function * dropWaiting (requests) {
  for (const request of yield flush(requests)) request.release?.()
}

// One file at a time, in the order asked for.
function * watchImports () {
  const requests = channel(buffers.expanding())
  yield takeEvery(importActions.PICK_FILES, pick, requests)
  yield takeEvery(importActions.ADD_SAMPLE, addSample, requests)
  yield takeEvery(importActions.CANCEL, dropWaiting, requests)
  while (true) {
    const request = yield take(requests)
    yield call(attempt, importFiles, request)
    yield put(importActions.finished())
    request.release?.()
  }
}

export const importingSagas = [fork(watchImports)]
