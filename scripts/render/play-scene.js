import { syncTrack } from '@engine'
import { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '@engine/constants'
import { joinPieces } from '@platform/audio/pcm-pieces'
import { createFastEngine } from './fast-engine'

const LONGEST_START_SEC = 2
const toFrames = ms => Math.round(ms * SAMPLE_RATE_HZ / 1000)

// Gives the scene's tracks as the engine knows them. A file is { path, name }.
export async function probeTracks (engine, sceneTracks) {
  const probes = new Map()
  for (const { path, name } of sceneTracks.flatMap(track => track.files)) {
    if (probes.has(path)) continue
    probes.set(path, await engine.probe(path).catch(error => { throw new Error(`Can't play ${name}: ${error.message}`) }))
  }
  return sceneTracks.map((track, index) => ({
    ...track,
    id: `track ${index}`,
    files: track.files.map(({ path }, order) => ({ id: `item ${order}`, path, durationMs: probes.get(path).durationMs }))
  }))
}

function applyTrack (engine, track, previous, { positionMs, playing }) {
  syncTrack(engine, track, previous)
  if (positionMs !== undefined) engine.seek(track.id, positionMs)
  if (playing !== undefined) engine[playing ? 'play' : 'pause'](track.id)
}

// Plays a scene through the real engine. Time zero is when its tracks are first heard.
// Gives { left, right, events }, each event being { name, atMs, detail }.
export async function playScene (scene) {
  const player = await createFastEngine({ longestSec: scene.durationMs / 1000 + LONGEST_START_SEC + 1 })
  const { engine } = player
  const blocks = []
  const events = []
  const runTo = async frame => frame > player.frame && blocks.push(await player.run(frame - player.frame))
  let startFrame = null

  try {
    const tracks = await probeTracks(engine, scene.tracks)
    engine.onStarted(atSec => { startFrame ??= Math.round(atSec * SAMPLE_RATE_HZ) })
    for (const name of ['onPosition', 'onItemChanged', 'onEnded', 'onError', 'onSleepEnded']) {
      engine[name](detail => events.push({ name, detail, frame: Math.round(engine.scheduler.nowSec * SAMPLE_RATE_HZ) }))
    }
    engine.setMasterGain(scene.masterVolume)
    tracks.forEach(track => applyTrack(engine, track, undefined, track))
    if (!tracks.some(track => track.playing)) startFrame = 0
    while (player.frame < LONGEST_START_SEC * SAMPLE_RATE_HZ) {
      if (startFrame !== null) break
      await runTo(player.frame + QUANTUM_FRAMES)
    }
    if (startFrame === null) throw new Error('The tracks did not start')

    const changes = scene.changes.filter(({ atMs }) => atMs < scene.durationMs).sort((a, b) => a.atMs - b.atMs)
    for (const { atMs, track: index, set } of changes) {
      await runTo(startFrame + toFrames(atMs))
      if (set.masterVolume !== undefined) engine.setMasterGain(set.masterVolume)
      if (set.yawDeg !== undefined) engine.setListenerYaw(set.yawDeg * Math.PI / 180)
      if (index === undefined) continue
      const previous = tracks[index]
      tracks[index] = { ...previous, ...set }
      applyTrack(engine, tracks[index], previous, set)
    }
    await runTo(startFrame + toFrames(scene.durationMs))
  } finally {
    await player.finish()
  }

  const { left, right } = joinPieces(blocks.map(([left, right]) => ({ left, right })))
  const trim = samples => samples.slice(startFrame, startFrame + toFrames(scene.durationMs))
  return {
    left: trim(left),
    right: trim(right),
    events: events.map(({ frame, ...event }) => ({ ...event, atMs: (frame - startFrame) * 1000 / SAMPLE_RATE_HZ }))
  }
}
