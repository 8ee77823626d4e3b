// A better reader may find another length for a stored file. Such files are measured again, one at a time, once the
// app is open, and the queues that hold them follow.
import { call, getContext, put, select, takeLatest } from 'redux-saga/effects'
import { getIsRestoring } from '@core/backup'
import { getIsReady, lifecycleActions } from '@core/lifecycle'
import { getMediaFiles, mediaActions } from '@core/media'
import { getCurrentItem, getPositionMs, positionActions } from '@core/positions'
import { getQueueItems } from '@core/queue'
import { getActiveSceneId } from '@core/scenes'
import { getActiveTracks, getMixTracksById } from '@core/tracks'
import { Batch, waitUntil } from '@core/transfer'
import { READER_VERSION } from '@engine/reader/version'
import { untilHeavyWorkIsSafe } from '@platform/system/heavy-work'

const getMayChangeData = state => getIsReady(state) && !getIsRestoring(state)

// Those of the open scene come first.
function getOutdatedFiles (state) {
  const files = getMediaFiles(state)
  const activeIds = getActiveTracks(state).flatMap(({ queue }) => queue.map(({ fileId }) => fileId))
  return [...new Set([...activeIds, ...files.keys()])]
    .map(fileId => files.get(fileId))
    .filter(({ readerVersion }) => readerVersion !== READER_VERSION)
}

// A position counts from the start of the queue, so it must move with the items before it.
// The engine does that for the tracks that it has loaded.
function getMovedPositions (state, earlier) {
  const positionsMs = {}
  for (const { id, sceneId, queue } of getMixTracksById(state).values()) {
    if (sceneId === getActiveSceneId(state) || queue === getMixTracksById(earlier).get(id).queue) continue
    const { index, startMs } = getCurrentItem(earlier, id)
    const item = getQueueItems(state, id)[index]
    positionsMs[id] = item.startMs + Math.min(item.durationMs, getPositionMs(earlier, id) - startMs)
  }
  return positionsMs
}

function * record (measurements) {
  if (!measurements.length) return
  yield call(waitUntil, getMayChangeData)
  const earlier = yield select()
  yield put(mediaActions.measured(Object.fromEntries(measurements)))
  yield put(positionActions.report(yield select(getMovedPositions, earlier)))
}

function * measureOutdatedFiles () {
  const engine = yield getContext('engine')
  yield call(waitUntil, getMayChangeData)
  const batch = new Batch()
  for (const { id, localPath } of yield select(getOutdatedFiles)) {
    yield call(untilHeavyWorkIsSafe)
    // A file that cannot be read here or now keeps its record, and is tried at the next launch.
    const found = yield engine.probe(localPath).catch(() => null)
    if (found) batch.add([id, { ...found, readerVersion: READER_VERSION }])
    if (batch.isDue) yield call(record, batch.take())
  }
  yield call(record, batch.take())
}

export const lengthSagas = [takeLatest(lifecycleActions.DOCUMENT_LOADED, measureOutdatedFiles)]
