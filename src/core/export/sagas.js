import { call, fork, getContext, put, select, take, takeLatest } from 'redux-saga/effects'
import { attempt } from '@core/failures'
import { getMediaFiles, mediaActions, whileRetaining } from '@core/media'
import { noticeActions } from '@core/notices'
import { getActiveScene } from '@core/scenes'
import { clearOutbox, offerFile, outboxPath, requireSpace, runTask } from '@core/transfer'
import { FAULTS } from '@platform/system/fault'
import { untilHeavyWorkIsSafe } from '@platform/system/heavy-work'
import { exportActions } from './actions'
import { exportDurationMs, exportSizeBytes } from './export-job'
import { getExportedMix, getExportJob, getLongestTrackMs, getSilenceCause } from './selectors'

const OUTBOX = 'export'
const CANCELLABLE = { cancelOn: exportActions.CANCEL, progressed: exportActions.progressed }

const FAILURE_TEXTS = {
  [FAULTS.NO_SPACE]: 'Not enough space',
  [FAULTS.UNAVAILABLE]: 'Export is not available in this build of the app'
}

async function render (engine, mix, durationMs, path, { signal, onProgress }) {
  await clearOutbox(OUTBOX)
  await requireSpace(exportSizeBytes(durationMs))
  if (signal.aborted) return
  signal.addEventListener('abort', () => engine.cancelExport())
  const unsubscribe = engine.onExportProgress(onProgress)
  await engine.exportMix(mix, durationMs, path, { pace: () => untilHeavyWorkIsSafe(signal) }).finally(unsubscribe)
}

function failureText ({ code, path }, mediaFiles) {
  const file = mediaFiles.find(({ localPath }) => localPath === path)
  if (file) return `Can't export: ${file.originalName} ${code === FAULTS.MISSING ? 'is missing' : "can't be read"}`
  return FAILURE_TEXTS[code] ?? "Can't export the mix"
}

// Returns the notice's action, if it fails.
function * exportScene ({ payload: { minutes } }) {
  const durationMs = exportDurationMs(minutes, yield select(getLongestTrackMs))
  if (!durationMs || (yield select(getSilenceCause))) return
  const engine = yield getContext('engine')
  const scene = yield select(getActiveScene)
  const mix = yield select(getExportedMix)
  const mediaFiles = yield select(getMediaFiles)
  const mediaPaths = mix.tracks.flatMap(({ files }) => files.map(file => file.path))
  const path = outboxPath(OUTBOX, scene.name, 'm4a')
  const work = task => render(engine, mix, durationMs, path, task)

  yield put(exportActions.started(scene.id, durationMs))
  try {
    yield call(whileRetaining, mediaPaths, call(runTask, work, CANCELLABLE))
  } catch (error) {
    yield call(clearOutbox, OUTBOX)
    if (error.code === FAULTS.CANCELLED) {
      yield put(exportActions.cancelled())
      return
    }
    if (error.code === FAULTS.MISSING && error.path) yield put(mediaActions.markMissing([error.path]))
    yield put(exportActions.failed(error.code ?? null))
    return yield put(noticeActions.showError(failureText(error, mediaFiles), { isSticky: true }))
  }
  yield put(exportActions.done(path))
  yield put(exportActions.share())
}

function * shareExport () {
  const { outputPath } = yield select(getExportJob)
  if (outputPath) yield call(offerFile, outputPath, 'audio/mp4')
}

// One at a time. A failure stays on show until the next, since the listener may have looked away from a long job.
function * watchExports () {
  let failure = null
  while (true) {
    const action = yield take(exportActions.START)
    if (failure) yield put(noticeActions.dismiss(failure.payload.id))
    failure = yield call(attempt, exportScene, action)
  }
}

export const exportSagas = [fork(watchExports), takeLatest(exportActions.SHARE, shareExport)]
