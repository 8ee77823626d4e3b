import { fork, put, select, takeEvery } from 'redux-saga/effects'
import { getActiveScene, getScene, sceneActions } from '@core/scenes'
import { copyName } from '@core/utils'
import { mixTrackActions } from './actions'
import { copyOfTrack, duplicateOfTrack } from './new-track'
import { getMixTrack, getSceneTracks } from './selectors'
import { TRACK_NAME_MAX_LENGTH } from './track'

// So that a drag does not change the scene on every frame.
const EDIT_DATE_STEP_MS = 1000

function * duplicateTrack ({ payload: { trackId } }) {
  const track = yield select(getMixTrack, trackId)
  if (!track) return
  const neighbours = yield select(getSceneTracks, track.sceneId)
  const name = copyName(track.name, neighbours.map(({ name }) => name), TRACK_NAME_MAX_LENGTH)
  const copy = duplicateOfTrack(track, neighbours, { name })
  yield put(mixTrackActions.insert([copy], { [copy.id]: trackId }))
}

function * duplicateSceneTracks ({ payload: { sceneId, copyId } }) {
  const tracks = yield select(getSceneTracks, sceneId)
  if (!tracks.length) return
  const copies = tracks.map(track => copyOfTrack(track, { sceneId: copyId }))
  yield put(mixTrackActions.insert(copies, Object.fromEntries(copies.map(({ id }, index) => [id, tracks[index].id]))))
}

function * dateScene ({ payload }) {
  // Only the active scene's tracks can be deleted, and a deleted one no longer names its scene.
  const track = payload.tracks?.[0] ?? (yield select(getMixTrack, payload.trackId))
  const scene = yield track ? select(getScene, track.sceneId) : select(getActiveScene)
  if (!scene || Math.abs(Date.now() - Date.parse(scene.updatedAt)) < EDIT_DATE_STEP_MS) return
  yield put(sceneActions.markEdited(scene.id))
}

function * watchTracks () {
  const { DUPLICATE, EDIT, INSERT, REMOVE, REPLACE_QUEUE } = mixTrackActions
  yield takeEvery(DUPLICATE, duplicateTrack)
  yield takeEvery(sceneActions.DUPLICATE, duplicateSceneTracks)
  yield takeEvery([EDIT, INSERT, REMOVE, REPLACE_QUEUE], dateScene)
}

export const mixTrackSagas = [fork(watchTracks)]
