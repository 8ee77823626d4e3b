import { call, getContext, put, select } from 'redux-saga/effects'
import { addAsTracks, refusalNotice, SAMPLES, storeFile } from '@core/importing'
import { removeMedia } from '@core/media'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { getSettings, settingsActions } from '@core/settings'
import { copySamplesForPicker, sampleSource } from '@platform/storage/samples'

const DEMO_NAME = 'Forest camp'
const DEMO_TRACKS = [
  { sampleId: 'stream', name: 'Brook', x: -0.65, y: 0.2, distance: 1.3 },
  { sampleId: 'birds', name: 'Birds', x: 0.45, y: 0.65, distance: 1.6 },
  { sampleId: 'campfire', name: 'Campfire', x: 0.4, y: -0.5, distance: 1 }
]

// All three or none.
async function storeDemoFiles (engine) {
  const results = await Promise.allSettled(DEMO_TRACKS.map(({ sampleId }) => storeFile(engine, sampleSource(sampleId))))
  const files = results.map(({ value }) => value).filter(Boolean)
  if (files.length === results.length) return files
  await removeMedia(files.map(({ localPath }) => localPath))
  throw results.find(({ reason }) => reason).reason
}

function * createDemo () {
  const files = yield call(storeDemoFiles, yield getContext('engine'))
  yield put(sceneActions.create(DEMO_NAME))
  const entryOf = (file, index) => ({ file, fields: { ...DEMO_TRACKS[index], mode: 'spatial', repeat: true } })
  yield call(addAsTracks, yield select(getActiveSceneId), files.map(entryOf))
}

// A step that fails leaves its flag unset, and is tried at the next launch.
export function * seedFirstLaunch () {
  const { seededDemo, seededSamples } = yield select(getSettings)
  try {
    if (!seededDemo && !(yield select(getActiveSceneId))) yield call(createDemo)
    yield put(settingsActions.change({ seededDemo: true }))
    if (!seededSamples) yield call(copySamplesForPicker, SAMPLES.map(({ id }) => id))
    yield put(settingsActions.change({ seededSamples: true }))
  } catch (error) {
    yield put(refusalNotice([{ name: 'the sample sounds', error }]))
  }
}
