import dayjs from 'dayjs'
import { call, fork, put, select, spawn, take } from 'redux-saga/effects'
import { getImportProgress } from '@core/importing'
import { mediaActions, removeMedia, whileRetaining } from '@core/media'
import { noticeActions } from '@core/notices'
import { getDocument, replaceDocument } from '@core/persistence'
import { clearOutbox, offerFile, outboxPath, requireSpace, runTask } from '@core/transfer'
import { transportActions } from '@core/transport'
import { FAULTS } from '@platform/system/fault'
import { pickFiles, releaseFiles } from '@platform/system/picker'
import { openZip } from '@platform/storage/zip'
import { backupActions } from './actions'
import { failureText } from './failure-text'
import { checkLimits, totalBytes } from './format'
import { planRestore } from './plan-restore'
import { writeBackup } from './write-backup'

const OUTBOX = 'backup'
const CANCELLABLE = { cancelOn: backupActions.CANCEL, progressed: backupActions.progressed }

function * backUp () {
  const document = yield select(getDocument)
  const path = outboxPath(OUTBOX, `Sound mixer backup ${dayjs().format('YYYY-MM-DD HH.mm')}`, 'zip')
  yield put(backupActions.stepped('packing'))
  const paths = document.mediaFiles.map(({ localPath }) => localPath)
  const write = task => clearOutbox(OUTBOX).then(() => writeBackup(document, path, task))
  let missingCount
  try {
    missingCount = yield call(whileRetaining, paths, call(runTask, write, CANCELLABLE))
  } catch (error) {
    yield call(clearOutbox, OUTBOX)
    throw error
  }
  const noun = missingCount === 1 ? 'file' : 'files'
  if (missingCount) yield put(noticeActions.show(`Backed up without ${missingCount} missing ${noun}`))
  // Not waited for: Android does not always say that its share sheet has closed.
  yield spawn(offerFile, path, 'application/zip')
}

// Only storing the document changes anything. Until then the new files are orphans, which a launch clears.
function * unpackAndSwap (zip, { document, files, missingPaths }) {
  // The restore's dialog covers the pause button, perhaps for minutes.
  yield put(transportActions.pauseAll())
  try {
    yield put(backupActions.stepped('unpacking'))
    yield call(runTask, task => zip.extract(files, task), CANCELLABLE)
    yield put(backupActions.stepped('swapping'))
    yield call(replaceDocument, document)
  } catch (error) {
    yield call(removeMedia, files.map(({ path }) => path))
    throw error
  }
  yield put(mediaActions.markMissing(missingPaths))
  yield put(noticeActions.show('Backup restored'))
}

function * restoreFrom (source) {
  checkLimits(source)
  yield put(backupActions.stepped('checking'))
  let zip = null

  async function check (task) {
    await clearOutbox(OUTBOX)
    zip = await openZip(source, task)
    const plan = await planRestore(zip)
    await requireSpace(totalBytes(plan.files))
    return plan
  }

  try {
    const plan = yield call(runTask, check, CANCELLABLE)
    yield put(backupActions.stepped('asking', plan.summary))
    const { type } = yield take([backupActions.CONFIRM, backupActions.CANCEL])
    if (type === backupActions.CONFIRM) yield call(unpackAndSwap, zip, plan)
  } finally {
    if (zip) yield call(zip.close)
  }
}

function * restore () {
  const { sources } = yield call(pickFiles, null)
  try {
    if (sources.length > 1) yield put(noticeActions.showError('Choose one backup file'))
    else if (yield select(getImportProgress)) yield put(noticeActions.showError("Can't restore while adding files"))
    else yield call(restoreFrom, sources[0])
  } finally {
    yield call(releaseFiles, sources)
  }
}

const JOBS = {
  [backupActions.BACK_UP]: { run: backUp, verb: 'back up' },
  [backupActions.RESTORE]: { run: restore, verb: 'restore' }
}

// One job at a time. A failure stays on show until the next, since the listener may have looked away from a long job.
function * watchJobs () {
  let failure = null
  while (true) {
    const { run, verb } = JOBS[(yield take(Object.keys(JOBS))).type]
    if (failure) yield put(noticeActions.dismiss(failure.payload.id))
    try {
      yield call(run)
    } catch (error) {
      if (error.code !== FAULTS.CANCELLED) {
        failure = yield put(noticeActions.showError(failureText(error, verb), { isSticky: true }))
      }
    }
    yield put(backupActions.stepped('idle'))
  }
}

export const backupSagas = [fork(watchJobs)]
