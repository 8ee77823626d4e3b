// Puts stored files where a pick wants them. Its `target` is { sceneId, trackId, joinedName }.
import { call, put, select } from 'redux-saga/effects'
import { mediaActions, removeMedia } from '@core/media'
import { getActiveSceneId, getScene, sceneActions } from '@core/scenes'
import { getMixTrack, getSceneTracks, mixTrackActions, newQueueItem, newTrack } from '@core/tracks'

export const getIsTargetGone = (state, { sceneId, trackId }) =>
  trackId ? !getMixTrack(state, trackId) : Boolean(sceneId) && !getScene(state, sceneId)

// Each entry is { file, fields }. Returns the new tracks.
export function * addAsTracks (sceneId, entries) {
  const neighbours = [...yield select(getSceneTracks, sceneId)]
  for (const entry of entries) neighbours.push(newTrack({ sceneId, neighbours, ...entry }))
  const tracks = neighbours.slice(-entries.length)
  yield put(mediaActions.add(...entries.map(({ file }) => file)))
  yield put(mixTrackActions.insert(tracks))
  return tracks
}

function * addToQueue (trackId, entries) {
  const files = entries.map(({ file }) => file)
  const { queue } = yield select(getMixTrack, trackId)
  yield put(mediaActions.add(...files))
  yield put(mixTrackActions.replaceQueue(trackId, [...queue, ...files.map(newQueueItem)]))
}

// With every scene deleted, the first file that plays makes a blank one.
function * openSomeScene () {
  if (!(yield select(getActiveSceneId))) yield put(sceneActions.create())
  return yield select(getActiveSceneId)
}

// A scene or a joined track that this makes is written into `target`, for the pick's later files.
export function * addFiles (target, entries) {
  if (!entries.length) return
  if (yield select(getIsTargetGone, target)) return yield call(removeMedia, entries.map(({ file }) => file.localPath))
  if (target.trackId) return yield call(addToQueue, target.trackId, entries)
  target.sceneId ??= yield call(openSomeScene)
  if (!target.joinedName) return yield call(addAsTracks, target.sceneId, entries)

  const [{ file, fields }, ...rest] = entries
  const [track] = yield call(addAsTracks, target.sceneId, [{ file, fields: { ...fields, name: target.joinedName } }])
  target.trackId = track.id
  yield call(addFiles, target, rest)
}
