import { syncTrack } from '@engine'
import { SAMPLE_RATE_HZ } from '@engine/constants'
import { NodeFactory } from '@engine/graph/node-factory'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { probeTracks } from '../../../scripts/render/play-scene'

// Every node and connection passes through the factory.
const size = { filters: 0, otherNodes: 0, connections: 0 }
const { counted, disconnect } = NodeFactory.prototype
Object.assign(NodeFactory.prototype, {
  counted (made, kind = 'node') {
    const field = { biquad: 'filters', node: 'otherNodes', connection: 'connections' }[kind]
    if (field) size[field]++
    return counted.call(this, made, kind)
  },
  disconnect (source, target) {
    size.connections -= 2 // the cut itself is counted as one
    disconnect.call(this, source, target)
  }
})

// Plays one track through `stages`, each { seconds, settings, intervalMs }: the settings are applied in turn, round and round.
// Gives, for the end of each stage, the size of the graph and the last tenth of a second of sound.
export async function playStages (sceneTrack, stages) {
  Object.assign(size, { filters: 0, otherNodes: 0, connections: 0 })
  const player = await createFastEngine({ longestSec: stages.reduce((sum, { seconds }) => sum + seconds + 0.2, 1) })
  const { engine } = player
  const [track] = await probeTracks(engine, [sceneTrack])
  const results = []
  syncTrack(engine, track)
  engine.play(track.id)

  for (const { seconds, settings, intervalMs = 1000 } of stages) {
    const endFrame = player.frame + seconds * SAMPLE_RATE_HZ
    for (let move = 0; player.frame < endFrame; move++) {
      engine.setEqBands(track.id, settings[move % settings.length])
      await player.run(Math.min(endFrame - player.frame, intervalMs * SAMPLE_RATE_HZ / 1000))
    }
    const [left] = await player.run(SAMPLE_RATE_HZ / 10)
    results.push({ size: { ...size }, left })
  }
  await player.finish()
  return results.map(({ size, left }) => ({ size, left: Array.from(left.subarray(0, SAMPLE_RATE_HZ / 10)) }))
}
