// The real engine on a phone whose disk and decoder can be slow or fail.
import { AudioEngine, syncTrack } from '@engine'
import { probeTracks } from '../../../scripts/render/play-scene'
import { CLOCKS } from './phone-clocks'

// The libraries themselves, as an import could not be replaced.
const audioApi = require('react-native-audio-api')
const fileSystem = require('react-native-fs')

const CALLS = [...['stat', 'exists', 'read', 'readFile'].map(name => [fileSystem, name]), [audioApi, 'decodeAudioData']]

// `act` gets { engine, clock, disk, tracks, events, toAll(call) }, and steers the disk by setting its
// `delaySec(name, path)` and `fails(name, path)`. Gives what `act` gives, and the events.
export async function onFaultyPhone ({ scene, clock: clockName, burstFrames }, act) {
  const engine = new AudioEngine({ isRealTime: clockName === 'speaker' })
  const clock = CLOCKS[clockName](() => engine.scheduler.output?.context, { burstFrames })
  const tracks = await probeTracks(engine, scene.tracks)
  const disk = { delaySec: () => 0, fails: () => false }
  const events = []
  for (const name of ['onError', 'onEnded', 'onOutputRefused', 'onSleepEnded']) {
    engine[name](detail => events.push({ name, ...detail }))
  }

  const undoings = CALLS.map(([library, name]) => {
    const original = library[name]
    library[name] = async (...args) => {
      const delaySec = disk.delaySec(name, args[0])
      if (delaySec) await clock.delay(delaySec)
      if (disk.fails(name, args[0])) throw Object.assign(new Error('read failed: EIO (I/O error)'), { code: 'EIO' })
      return clock.track(original(...args))
    }
    return () => { library[name] = original }
  })

  try {
    tracks.forEach(track => syncTrack(engine, track))
    const toAll = call => tracks.forEach(({ id }) => call(id))
    return { ...await act({ engine, clock, disk, tracks, events, toAll }), events }
  } finally {
    undoings.forEach(undo => undo())
    clock.stop()
    await engine.close()
  }
}
