// On a phone the audio thread renders in bursts, whatever JavaScript is in the middle of.
import { AudioNode, rig } from 'react-native-audio-api'
import { syncTrack } from '@engine'
import { joinPieces } from '@platform/audio/pcm-pieces'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { probeTracks } from '../../../scripts/render/play-scene'

// Applies each change with a burst let in as its first nodes are joined. Gives what was heard meanwhile, and after a last change.
export async function changeDuringBursts (scene, { changes, burstFrames, lastChange }) {
  const { engine, run, finish } = await createFastEngine()
  let [track] = await probeTracks(engine, scene.tracks)
  const pieces = []
  const { render } = rig
  const { connect } = AudioNode.prototype
  let bursts = 0

  function apply (change) {
    syncTrack(engine, { ...track, ...change }, track)
    track = { ...track, ...change }
    if (change.positionMs) engine.seek(track.id, change.positionMs)
  }

  syncTrack(engine, track)
  engine.play(track.id)
  await run(22050)
  rig.render = (...args) => {
    const [left, right] = render(...args)
    pieces.push({ left, right })
    return [left, right]
  }
  for (const change of changes) {
    AudioNode.prototype.connect = function (target) {
      AudioNode.prototype.connect = connect
      bursts++
      rig.render(this.context, burstFrames)
      return this.connect(target)
    }
    apply(change)
    await run(1536)
  }
  await run(22050)
  rig.render = render
  AudioNode.prototype.connect = connect
  apply(lastChange)
  await run(22050)
  const [last] = await run(4410)
  await finish()
  return { bursts, during: joinPieces(pieces).left, last }
}
