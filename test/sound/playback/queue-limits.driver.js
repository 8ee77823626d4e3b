import { syncTrack } from '@engine'
import { BUSY_INTERVAL_MS } from '@engine/playback/scheduler'
import { gaugeEdits } from '@test/support/edit-gauge'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { probeTracks } from '../../../scripts/render/play-scene'

// Every track is changed in every way, both with the audio clock running and with it stuck.
export async function storm (scene) {
  const { engine, run, finish } = await createFastEngine()
  const most = gaugeEdits(() => engine.scheduler.nowSec)
  const tracks = await probeTracks(engine, scene.tracks)
  const setAll = change => tracks.forEach((track, index) => syncTrack(engine, { ...track, ...change(index) }, { files: track.files }))

  tracks.forEach(track => syncTrack(engine, track))
  tracks.forEach(({ id }) => engine.play(id))
  for (let round = 0; round < 110; round++) {
    setAll(index => ({
      x: Math.sin(round + index),
      eq: [round % 13, index % 7, 0, -3, 1],
      mode: round % 3 ? 'spatial' : 'stereo',
      swapLR: round % 2 > 0,
      speed: round % 20 < 10 ? 1 : 0.5
    }))
    if (round % 40 === 19) tracks.forEach(({ id }) => engine.seek(id, round))
    await (round >= 25 && round < 95 ? engine.settled() : run(1024))
  }
  setAll(() => ({}))
  do await run(4096)
  while (engine.scheduler.intervalMs === BUSY_INTERVAL_MS)
  const [left] = await run(4410)
  await finish()
  return { most, peak: Math.max(...left) }
}
