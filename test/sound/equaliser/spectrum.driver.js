import { syncTrack } from '@engine'
import { SAMPLE_RATE_HZ } from '@engine/constants'
import { SpectrumAnalysis } from '@engine/equaliser'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { probeTracks } from '../../../scripts/render/play-scene'

const LOOK_SEC = 0.25

// Plays one track, or two, with the meters feeding an analysis as on the screen. A stage is { seconds, own, other },
// the last two being changes to the tracks. Gives, for each stage, what is shown at its start and every quarter second.
export async function analyse (sceneTracks, stages) {
  const player = await createFastEngine({ longestSec: stages.reduce((sum, { seconds }) => sum + 1.1 * seconds, 2) })
  const { engine } = player
  const tracks = await probeTracks(engine, sceneTracks)
  const analysis = new SpectrumAnalysis({ isComparing: tracks.length > 1 })
  const roles = ['own', 'other'].slice(0, tracks.length)
  const looks = []

  roles.forEach((role, index) => engine.meters.watchSpectrum(tracks[index].id, (midDb, sideDb) => {
    analysis[role].hear(midDb, sideDb)
    analysis.read()
  }))
  for (const stage of stages) {
    roles.forEach((role, index) => {
      const previous = looks.length ? tracks[index] : undefined
      tracks[index] = { ...tracks[index], ...stage[role] }
      syncTrack(engine, tracks[index], previous)
      analysis[role].follow(tracks[index])
      engine.play(tracks[index].id)
    })
    looks.push([analysis.read()])
    for (let sec = 0; sec < stage.seconds; sec += LOOK_SEC) {
      await player.run(LOOK_SEC * SAMPLE_RATE_HZ)
      looks.at(-1).push(analysis.read())
    }
  }
  await player.finish()
  return looks
}

// Gives the taps that run, whether they are read, and the engine's tick: at first, then while watched and once closed.
export async function watchAndClose (sceneTracks, rounds) {
  const player = await createFastEngine({ longestSec: 2 * rounds + 3 })
  const { engine } = player
  const [track] = await probeTracks(engine, sceneTracks)
  const states = []
  syncTrack(engine, track)
  engine.play(track.id)
  await player.run(SAMPLE_RATE_HZ)

  const { factory, context } = engine.mixer
  const { chain, disconnect } = factory
  let [tapCount, readingCount] = [0, 0]
  factory.chain = (...nodes) => {
    if (nodes.at(-1) === context.destination) tapCount++
    return chain.apply(factory, nodes)
  }
  factory.disconnect = (source, target) => {
    if (target === context.destination) tapCount--
    disconnect.call(factory, source, target)
  }
  async function look () {
    readingCount = 0
    await player.run(0.75 * SAMPLE_RATE_HZ)
    states.push({ tapCount, isRead: readingCount > 0, tickMs: engine.scheduler.intervalMs })
  }

  await look()
  for (let round = 0; round < rounds; round++) {
    const stops = [engine.meters.watchSpectrum(track.id, () => readingCount++), engine.meters.watchLimiter(() => {})]
    await look()
    stops.forEach(stop => stop())
    await look()
  }
  await player.finish()
  return states
}
