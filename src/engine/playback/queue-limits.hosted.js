// Counts, at the library's own classes, what is sent to the phone's audio thread between two renders.
import { AudioBufferQueueSourceNode, AudioNode, AudioParam, rig } from 'react-native-audio-api'
import { syncTrack } from '@engine'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { probeTracks } from '../../../scripts/render/play-scene'

function countTraffic () {
  const most = { graphEdits: 0, events: 0, eventsOnOneParameter: 0 }
  const seenNodes = new WeakSet()
  let [graphEdits, events, perParameter] = [0, 0, new Map()]

  function spy (target, names, count) {
    for (const name of names) {
      const original = target[name]
      target[name] = function (...args) {
        count(this, args[0])
        most.graphEdits = Math.max(most.graphEdits, graphEdits)
        most.events = Math.max(most.events, events)
        return original.apply(this, args)
      }
    }
  }
  // Making a node is an edit too, and every node is connected in the step that makes it.
  spy(AudioNode.prototype, ['connect', 'disconnect'], (...nodes) => {
    const fresh = nodes.filter(node => node && !seenNodes.has(node))
    fresh.forEach(node => seenNodes.add(node))
    graphEdits += 1 + fresh.length
  })
  // Twice, since building a parameter sends a second event that no method shows.
  spy(AudioParam.prototype, ['setValueAtTime', 'setValueCurveAtTime', 'linearRampToValueAtTime'], parameter => {
    events += perParameter.has(parameter) ? 1 : 2
    perParameter.set(parameter, (perParameter.get(parameter) ?? 0) + 1)
    most.eventsOnOneParameter = Math.max(most.eventsOnOneParameter, perParameter.get(parameter))
  })
  spy(AudioBufferQueueSourceNode.prototype, ['enqueueBuffer', 'clearBuffers', 'start', 'stop'], () => events++)
  spy(rig, ['render'], () => { [graphEdits, events, perParameter] = [0, 0, new Map()] })
  return most
}

// Every track is changed in every way, both with the audio clock running and with it stuck.
export async function storm (scene) {
  const most = countTraffic()
  const { engine, run, finish } = await createFastEngine()
  const tracks = await probeTracks(engine, scene.tracks)
  const setAll = change => tracks.forEach((track, index) => syncTrack(engine, { ...track, ...change(index) }, { files: track.files }))

  tracks.forEach(track => syncTrack(engine, track))
  tracks.forEach(({ id }) => engine.play(id))
  for (let round = 0; round < 160; round++) {
    setAll(index => ({
      x: Math.sin(round + index),
      eq: [round % 13, index % 7, 0, -3, 1],
      mode: round % 3 ? 'spatial' : 'stereo',
      swapLR: round % 2 > 0,
      speed: round % 40 < 20 ? 1 : 0.5
    }))
    if (round % 50 === 49) tracks.forEach(({ id }) => engine.seek(id, round))
    await (round >= 60 && round < 130 ? engine.settled() : run(1024))
  }
  setAll(() => ({}))
  await run(3 * 44100)
  const [left] = await run(4410)
  await finish()
  return { most, peak: Math.max(...left) }
}
