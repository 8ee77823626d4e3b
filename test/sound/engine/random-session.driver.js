// Every feature that reaches the engine, on the real engine. Saving and the system need a whole app, and are left out.
import { applyMiddleware, combineReducers, legacy_createStore as createStore } from 'redux'
import createSagaMiddleware from 'redux-saga'
import { all } from 'redux-saga/effects'
import { mediaActions, mediaReducer } from '@core/media'
import { noticesReducer } from '@core/notices'
import { getPositionsMs, positionSagas, positionsReducer } from '@core/positions'
import { queueSagas } from '@core/queue'
import { getActiveSceneId, getScenes, sceneActions, scenesReducer } from '@core/scenes'
import { getSleepFade, sleepTimerActions, sleepTimerReducer } from '@core/sleep-timer'
import { mixTrackActions, mixTrackSagas, mixTracksReducer, newTrack } from '@core/tracks'
import { getListenerYawRad, getSoundingIds, transportActions, transportReducer, transportSagas } from '@core/transport'
import { SAMPLE_RATE_HZ } from '@engine/constants'
import { syncTrack } from '@engine/sync-track'
import { TrackSettings } from '@engine/track-settings'
import { gaugeEdits } from '@test/support/edit-gauge'
import { randomAction, seededRandom } from '@test/support/random-actions'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { bridgeSagas } from '@core/bridge'
import { getLiveMix } from '@core/bridge/selectors'

// Between actions: mostly a frame of a drag or nothing at all, now and then time for a change to be heard.
const GAPS_MS = [0, 0, 0, 0, 0, 0, 16, 16, 16, 16, 16, 50, 250]
const CHECK_EVERY = 20
// Built in one step, this many equalised tracks would overflow the phone's queues.
const CROWD_COUNT = 32

function openStore (engine, onError) {
  const sagas = createSagaMiddleware({ context: { engine }, onError })
  const store = createStore(combineReducers({
    media: mediaReducer,
    notices: noticesReducer,
    positions: positionsReducer,
    scenes: scenesReducer,
    sleepTimer: sleepTimerReducer,
    tracks: mixTracksReducer,
    transport: transportReducer
  }), applyMiddleware(sagas))
  sagas.run(function * () { yield all([...bridgeSagas, ...mixTrackSagas, ...positionSagas, ...queueSagas, ...transportSagas]) })
  return store
}

// The engine beside a new one that has been told the whole state at once.
function compare (state, engine) {
  const { masterVolume, tracks } = getLiveMix(state)
  const fresh = new TrackSettings()
  tracks.forEach(track => syncTrack(fresh, track))
  const pausedIds = tracks.map(({ id }) => id).filter(id => !getSoundingIds(state).has(id))
  return {
    store: {
      settings: Object.fromEntries(fresh.settings),
      playingIds: [...getSoundingIds(state)].sort(),
      pausedAtMs: pausedIds.map(id => getPositionsMs(state).get(id)),
      master: [masterVolume, getListenerYawRad(state), getSleepFade(state)]
    },
    engine: {
      settings: Object.fromEntries(engine.settings),
      playingIds: engine.playingIds().sort(),
      pausedAtMs: pausedIds.map(id => Math.round(engine.positionMs(id))),
      master: [engine.masterGain, engine.yawRad, engine.sleepDeadline]
    }
  }
}

async function addFiles (store, engine, paths) {
  const files = []
  for (const localPath of paths) files.push({ id: localPath, localPath, ...await engine.probe(localPath) })
  files.forEach(file => store.dispatch(mediaActions.add(file)))
  return files
}

function playInNewScene (store, file, trackCount, fields) {
  store.dispatch(sleepTimerActions.cancel())
  store.dispatch(sceneActions.create())
  const addTrack = () => newTrack({ sceneId: getActiveSceneId(store.getState()), file, neighbours: [], fields })
  store.dispatch(mixTrackActions.insert(Array.from({ length: trackCount }, addTrack)))
  store.dispatch(transportActions.playAll())
}

const peakOf = samples => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

export async function runSession ({ paths, seed, actionCount, mostTracks }) {
  const driver = await createFastEngine({ longestSec: 20 + actionCount * 0.05 })
  const { engine } = driver
  const run = ms => driver.run(ms * SAMPLE_RATE_HZ / 1000)
  const errors = []
  const store = openStore(engine, error => errors.push(error.stack))
  engine.onError(({ message }) => errors.push(message))
  const editPeaks = gaugeEdits(() => engine.scheduler.nowSec)
  const files = await addFiles(store, engine, paths)
  const random = seededRandom(seed)
  const checks = []
  const blocks = []

  playInNewScene(store, files[0], mostTracks, { repeat: true })
  for (let count = 1; count <= actionCount; count++) {
    store.dispatch(randomAction(store.getState(), { files, mostTracks }, random))
    const gapMs = random.oneOf(GAPS_MS)
    if (gapMs) blocks.push(await run(gapMs))
    if (count % CHECK_EVERY) continue
    await engine.settled()
    checks.push(compare(store.getState(), engine))
  }

  // Every chain ever built is either in use or spare.
  const { strips, factory } = engine.mixer
  const chainCount = strips.size + factory.spares.get('track').length
  playInNewScene(store, files[0], CROWD_COUNT, { mode: 'spatial', eq: [3, 0, -3, 0, 3] })
  await run(300)
  // On whatever parts of the graph the session has left behind.
  playInNewScene(store, files[0], 1, { x: 1, volume: 0.5, repeat: true })
  await run(2000)
  const ending = await run(500)
  getScenes(store.getState()).forEach(({ id }) => store.dispatch(sceneActions.remove(id)))
  await run(2000)
  const { tracks, positions } = store.getState()
  const leftOver = { tracks: tracks.byId.size, positions: positions.size, players: engine.players.size, strips: strips.size, isAwake: engine.scheduler.isAwake }
  await driver.finish()

  return { errors, checks, editPeaks, leftOver, chainCount, peak: peakOf(blocks.flat().map(peakOf)), endingPeaks: ending.map(peakOf) }
}
