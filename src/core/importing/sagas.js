import { buffers, channel } from 'redux-saga'
import { call, fork, getContext, put, select, take, takeEvery } from 'redux-saga/effects'
import { mediaActions, removeMedia } from '@core/media'
import { noticeActions } from '@core/notices'
import { queueActions } from '@core/queue'
import { getActiveSceneId, getScene, sceneActions } from '@core/scenes'
import { getSettings, settingsActions } from '@core/settings'
import { getMixTrack, getSceneTracks, mixTrackActions, newTrack } from '@core/tracks'
import { runTask } from '@core/transfer'
import { getIsSounding, transportActions } from '@core/transport'
import { FAULTS } from '@platform/system/fault'
import { pickFiles, releaseFiles } from '@platform/system/picker'
import { sampleSource } from '@platform/storage/samples'
import { importActions } from './actions'
import { inNaturalOrder, withoutEnding } from './file-names'
import { SAMPLES } from './samples'
import { failureText, storeFile } from './store-file'

// The scene that was open when the files were chosen, if it is still there.
function * sceneToAddTo (sceneId) {
  if (yield select(getScene, sceneId)) return sceneId
  if (!(yield select(getActiveSceneId))) yield put(sceneActions.create())
  return yield select(getActiveSceneId)
}

export function * addAsTrack (sceneId, file, fields) {
  const track = newTrack({ sceneId, file, fields, neighbours: yield select(getSceneTracks, sceneId) })
  yield put(mediaActions.add(file))
  yield put(mixTrackActions.insert([track]))
  // It joins a mix that is sounding, and waits with one that is held.
  if ((yield select(getIsSounding)) && sceneId === (yield select(getActiveSceneId))) yield put(transportActions.playOne(track.id))
}

function * addToQueue (trackId, file) {
  if (!(yield select(getMixTrack, trackId))) return yield call(removeMedia, [file.localPath])
  yield put(mediaActions.add(file))
  yield put(queueActions.append(trackId, file))
}

function * storeWithProgress (source) {
  const engine = yield getContext('engine')
  const progressed = fraction => importActions.progressed({ fraction })
  return yield call(runTask, ({ onProgress }) => storeFile(engine, source, onProgress), { progressed })
}

function * importFiles ({ sources, sceneId, trackId, name }) {
  for (const [index, source] of sources.entries()) {
    if (trackId && !(yield select(getMixTrack, trackId))) break
    yield put(importActions.progressed({ name: source.name, fileNumber: index + 1, fileCount: sources.length, fraction: 0 }))
    let file
    try {
      file = yield call(storeWithProgress, source)
    } catch (error) {
      yield put(noticeActions.showError(failureText(error, source.name)))
      continue
    }
    if (trackId) yield call(addToQueue, trackId, file)
    else yield call(addAsTrack, yield call(sceneToAddTo, sceneId), file, { name: name ?? withoutEnding(source.name) })
  }
  yield put(importActions.finished())
}

function * pick (requests, { payload: { trackId } }) {
  const { lastPickerFolder } = yield select(getSettings)
  try {
    const { sources, folder } = yield call(pickFiles, lastPickerFolder)
    yield put(settingsActions.change({ lastPickerFolder: folder }))
    requests.put({ sources: inNaturalOrder(sources), sceneId: yield select(getActiveSceneId), trackId, isPicked: true })
  } catch (error) {
    if (error.code !== FAULTS.CANCELLED) yield put(noticeActions.showError("Can't open the file picker"))
  }
}

function * addSample (requests, { payload: { sampleId, trackId } }) {
  const { name } = SAMPLES.find(({ id }) => id === sampleId)
  requests.put({ sources: [sampleSource(sampleId)], sceneId: yield select(getActiveSceneId), trackId, name })
}

// One file at a time, in the order asked for.
function * watchImports () {
  const requests = channel(buffers.expanding())
  yield takeEvery(importActions.PICK_FILES, pick, requests)
  yield takeEvery(importActions.ADD_SAMPLE, addSample, requests)
  while (true) {
    const request = yield take(requests)
    yield call(importFiles, request)
    if (request.isPicked) yield call(releaseFiles, request.sources)
  }
}

export const importingSagas = [fork(watchImports)]
