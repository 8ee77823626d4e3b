import { call, getContext, put, race, select, take, takeLatest, takeLeading } from 'redux-saga/effects'
import { getActiveMix } from '@core/bridge'
import { lifecycleActions } from '@core/lifecycle'
import { getMediaFiles, mediaActions } from '@core/media'
import { noticeActions } from '@core/notices'
import { getActiveScene } from '@core/scenes'
import { clearOutbox, offerFile, outboxPath, requireSpace, runTask } from '@core/transfer'
import { FAULTS } from '@platform/system/fault'
import { exportActions } from './actions'
import { exportDurationMs, exportSizeBytes } from './export-job'
import { getCanExport, getExportJob, getLongestTrackMs } from './selectors'

const OUTBOX = 'export'

const FAILURE_TEXTS = {
  [FAULTS.NO_SPACE]: 'Not enough space',
  [FAULTS.MISSING]: 'The export stopped because one of its sounds was deleted',
  [FAULTS.UNAVAILABLE]: 'Export is not available in this build of the app'
}

async function render (engine, mix, durationMs, path, { signal, onProgress }) {
  await clearOutbox(OUTBOX)
  await requireSpace(exportSizeBytes(durationMs))
  if (signal.aborted) return
  signal.addEventListener('abort', () => engine.cancelExport())
  const unsubscribe = engine.onExportProgress(onProgress)
  await engine.exportMix(mix, durationMs, path).finally(unsubscribe)
}

function getHasLostFile (state, mix) {
  const storedPaths = new Set([...getMediaFiles(state).values()].map(({ localPath }) => localPath))
  return mix.tracks.some(({ files }) => files.some(({ path }) => !storedPaths.has(path)))
}

// The listener can go on editing. The engine would skip a file that went meanwhile, and the mix would silently lack it.
function * cancelIfFileGoes (mix) {
  while (true) {
    yield take([mediaActions.FORGET, lifecycleActions.DOCUMENT_LOADED])
    if (yield select(getHasLostFile, mix)) yield put(exportActions.cancel())
  }
}

function * exportScene ({ payload: { minutes } }) {
  const durationMs = exportDurationMs(minutes, yield select(getLongestTrackMs))
  if (!durationMs || !(yield select(getCanExport))) return
  const engine = yield getContext('engine')
  const scene = yield select(getActiveScene)
  const mix = yield select(getActiveMix)
  const path = outboxPath(OUTBOX, scene.name, 'm4a')

  yield put(exportActions.started(scene.id, durationMs))
  try {
    yield race([
      call(runTask, task => render(engine, mix, durationMs, path, task), { cancelOn: exportActions.CANCEL, progressed: exportActions.progressed }),
      call(cancelIfFileGoes, mix)
    ])
  } catch (error) {
    yield call(clearOutbox, OUTBOX)
    const failure = (yield select(getHasLostFile, mix)) ? FAULTS.MISSING : error.code ?? null
    if (failure === FAULTS.CANCELLED) return yield put(exportActions.cancelled())
    yield put(exportActions.failed(failure))
    return yield put(noticeActions.showError(FAILURE_TEXTS[failure] ?? "Can't export the mix"))
  }
  yield put(exportActions.done(path))
  yield put(exportActions.share())
}

function * shareExport () {
  const { outputPath } = yield select(getExportJob)
  if (outputPath) yield call(offerFile, outputPath, 'audio/mp4')
}

export const exportSagas = [
  takeLeading(exportActions.START, exportScene),
  takeLatest(exportActions.SHARE, shareExport)
]
