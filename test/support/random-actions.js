import { getQueueItems, queueActions } from '@core/queue'
import { getActiveSceneId, getScenes, sceneActions } from '@core/scenes'
import { sleepTimerActions } from '@core/sleep-timer'
import { getActiveTracks, mixTrackActions, newQueueItem, newTrack } from '@core/tracks'
import { transportActions } from '@core/transport'

const MOST_SCENES = 4

export function seededRandom (seed) {
  const next = () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32
  return { next, between: (min, max) => min + next() * (max - min), oneOf: choices => choices[Math.floor(next() * choices.length)] }
}

// Something that a listener could do now. `files` are MediaFiles that the store has.
export function randomAction (state, { files, mostTracks }, { between, next, oneOf }) {
  const sceneId = getActiveSceneId(state)
  const tracks = getActiveTracks(state)
  const scenes = getScenes(state)
  if (!sceneId) return sceneActions.create()

  const add = () => mixTrackActions.insert([newTrack({ sceneId, file: oneOf(files), neighbours: tracks, fields: { repeat: next() < 0.7 } })])
  if (!tracks.length) return add()

  const track = oneOf(tracks)
  const items = getQueueItems(state, track.id)
  const edit = changes => mixTrackActions.edit(track.id, changes)
  const hasRoom = tracks.length < mostTracks
  const hasSceneRoom = scenes.length < MOST_SCENES

  const weighted = [
    [20, () => edit({ x: between(-1.1, 1.1), y: between(-1.1, 1.1) })],
    [4, () => edit({ distance: between(0, 6), volume: between(0, 2.2) })],
    [7, () => edit({ speed: oneOf([1, between(0.2, 2.1)]) })],
    [6, () => edit({ mode: oneOf(['stereo', 'spatial']), swapLR: next() < 0.3 })],
    [12, () => edit({ eq: track.eq.map(() => between(-13, 13)), eqBypassed: next() < 0.2 })],
    [2, () => edit({ repeat: !track.repeat })],
    [9, () => transportActions.seek(track.id, between(-500, 6000))],
    [2, () => transportActions.skipAll(oneOf([-10000, 30000]))],
    [7, () => transportActions.toggleOne(track.id)],
    [2, () => transportActions.toggleSolo(track.id)],
    [1, () => transportActions.skip(track.id, oneOf([-10000, 30000]))],
    [1, () => oneOf([transportActions.previousItem, transportActions.nextItem])(track.id)],
    [1, transportActions.restartAll],
    [4, transportActions.playAll],
    [1, transportActions.pauseAll],
    [1, () => oneOf([transportActions.interrupt, transportActions.endInterruption])()],
    [3, () => transportActions.setListenerYaw(between(-3, 3))],
    [2, () => sceneActions.setMasterVolume(sceneId, between(0, 1))],
    [1, () => oneOf([sleepTimerActions.start(15, 30), sleepTimerActions.cancel()])],
    [2, () => mixTrackActions.replaceQueue(track.id, [...track.queue, newQueueItem(oneOf(files))])],
    [2, () => queueActions.moveItem(track.id, oneOf(items).index, oneOf(items).index)],
    [2, () => queueActions.removeItem(track.id, oneOf(items).id)],
    [hasRoom ? 4 : 0, add],
    [hasRoom ? 2 : 0, () => mixTrackActions.duplicate(track.id)],
    [3, () => mixTrackActions.remove(track.id)],
    [2, () => sceneActions.switchTo(oneOf(scenes).id)],
    [hasSceneRoom ? 1 : 0, () => sceneActions.duplicate(sceneId)],
    [hasSceneRoom ? 0 : 1, () => sceneActions.remove(oneOf(scenes).id)]
  ]
  return oneOf(weighted.flatMap(([weight, make]) => Array(weight).fill(make)))()
}
