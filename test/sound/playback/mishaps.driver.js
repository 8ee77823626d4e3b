// What befalls playback on a real phone. Each gives what was heard, as { left, right }.
import { DeviceEventEmitter } from 'react-native'
import { AudioParam, rig } from 'react-native-audio-api'
import { syncTrack } from '@engine'
import { BurstGauge } from '@engine/playback/burst-gauge'
import { removeFile } from '@platform/storage/files'
import { onFaultyPhone } from './faulty-phone'

const playing = (setup, act) => onFaultyPhone(setup, async phone => {
  phone.toAll(id => phone.engine.play(id))
  return { ...await act(phone), ...phone.clock.take() }
})

// Until every start and crossfade is over, however long that takes this machine.
async function steady ({ engine, clock }) {
  const isChanging = player => player.next || player.fading.length || player.isPlaying !== player.isSounding
  do await clock.wait(0.05)
  while ([...engine.players.values()].some(isChanging))
}

async function listen (phone) {
  await steady(phone)
  phone.clock.take()
  await phone.clock.wait(0.1)
  return phone.clock.take()
}

// The 1st, 4th, 9th, 16th call to the disk fail, and so on.
export const failReads = (setup, { lengthSec }) => playing(setup, async ({ clock, disk }) => {
  let callCount = 0
  disk.fails = name => name !== 'decodeAudioData' && Number.isInteger(Math.sqrt(++callCount))
  await clock.wait(lengthSec)
  return { failureCount: Math.floor(Math.sqrt(callCount)) }
})

// The files of the first `trackCount` tracks cannot be read for a while.
export const loseDisk = (setup, { trackCount, outageSec }) => playing(setup, async phone => {
  const { clock, disk, tracks } = phone
  await clock.wait(1)
  const lostFiles = tracks.slice(0, trackCount).flatMap(({ files }) => files)
  disk.fails = (name, path) => name === 'read' && lostFiles.some(file => path.endsWith(file.path))
  await clock.wait(outageSec)
  disk.fails = () => false
  await clock.wait(2)
})

export const loseFile = setup => playing(setup, async ({ engine, clock, tracks: [{ id, files }] }) => {
  await clock.wait(1)
  await removeFile(files[0].path)
  await clock.wait(7)
  return { positionMs: engine.positionMs(id) }
})

export const slowDisk = (setup, { callSec, lengthSec }) => playing(setup, async ({ clock, disk }) => {
  disk.delaySec = () => callSec
  await clock.wait(lengthSec)
})

// Each call to the engine takes `callSec`. Gives a moment of the sound after each pause or skip.
export const moveTogether = (setup, { pauses, skipsMs, callSec }) => playing(setup, async phone => {
  const { engine, clock, toAll } = phone
  const slowlyToAll = call => toAll(id => {
    call(id)
    clock.stall(callSec)
  })
  const moments = [await listen(phone)]
  for (let count = 0; count < pauses; count++) {
    slowlyToAll(id => engine.pause(id))
    await clock.wait(count % 2 ? 0.6 : 0.02)
    slowlyToAll(id => engine.play(id))
    moments.push(await listen(phone))
  }
  for (const byMs of skipsMs) {
    slowlyToAll(id => engine.seek(id, engine.positionMs(id) + byMs))
    moments.push(await listen(phone))
  }
  return { moments }
})

// The `calls` are of taps made during the stall, which come before the next tick.
export const stallJavaScript = (setup, { stallSec, calls }) => playing(setup, async phone => {
  await steady(phone)
  await phone.clock.wait(0.5)
  phone.clock.stall(stallSec)
  calls.forEach(call => phone.toAll(id => phone.engine[call](id)))
  await phone.clock.wait(0.3)
  await steady(phone)
  await phone.clock.wait(1)
})

// JavaScript is held up after it has started the first track, and before the others.
export const stallInStart = setup => playing(setup, async phone => {
  const sources = Object.getPrototypeOf(phone.engine.scheduler.output.context.createBufferQueueSource())
  const { start } = sources
  sources.start = function (...args) {
    sources.start = start
    this.start(...args)
    phone.clock.stall(0.2)
  }
  await steady(phone)
  await phone.clock.wait(1)
})

// Each source takes `buildSec` to make, as on a slow phone, and an edit has the tracks' voices replaced.
export const buildSlowly = (setup, { buildSec }) => playing(setup, async phone => {
  const { engine, clock } = phone
  const { context } = engine.scheduler.output
  const { createBufferQueueSource } = context
  const counts = { built: 0, freed: 0 }
  context.createBufferQueueSource = options => {
    clock.stall(buildSec)
    const node = createBufferQueueSource.call(context, options)
    const { clearBuffers } = node
    counts.built++
    node.clearBuffers = () => {
      counts.freed++
      clearBuffers.call(node)
    }
    return node
  }
  await steady(phone)
  phone.toAll(id => engine.setRepeat(id, true))
  await clock.wait(4)
  const builtEarlier = counts.built
  await clock.wait(2)
  return { ...counts, builtEarlier }
})

async function applyInTurn (phone, changes, afterEach) {
  let [track] = phone.tracks
  await listen(phone)
  await phone.clock.wait(0.25)
  for (const change of changes) {
    syncTrack(phone.engine, { ...track, ...change }, track)
    track = { ...track, ...change }
    await afterEach()
  }
  await phone.clock.wait(0.4)
}

export const drag = (setup, changes) => playing(setup, phone => applyInTurn(phone, changes, () => phone.clock.delay(1 / 60)))

// The worst moment for a burst: the library has read the clock for a fade, and has not yet handed the fade over.
export const dragIntoBursts = (setup, changes) => playing(setup, async phone => {
  const { engine, clock } = phone
  const [{ now }, { checkCurveExclusion }] = [Date, AudioParam.prototype]
  let isBurstDue = false
  engine.scheduler.bursts = new BurstGauge()
  Date.now = () => 1000 * clock.nowSec
  AudioParam.prototype.checkCurveExclusion = function (event) {
    if (isBurstDue && event.duration) clock.stall(setup.burstFrames / this.context.sampleRate)
    isBurstDue &&= !event.duration
    checkCurveExclusion.call(this, event)
  }
  await applyInTurn(phone, changes, () => {
    isBurstDue = true
    return clock.wait(0.05)
  })
  Date.now = now
  AudioParam.prototype.checkCurveExclusion = checkCurveExclusion
})

// The wall clock keeps step with the sound, but for one jump.
export const jumpWallClock = (setup, { timerSec, fadeSec, jumpSec, lengthSec }) => playing(setup, async phone => {
  const { engine, clock } = phone
  const { now } = Date
  await listen(phone)
  let offsetSec = -clock.nowSec
  Date.now = () => 1000 * (clock.nowSec + offsetSec)
  try {
    engine.setSleepFade({ endsAtMs: 1000 * timerSec, fadeSec })
    await clock.wait(1)
    offsetSec += jumpSec
    await clock.wait(lengthSec)
  } finally {
    Date.now = now
  }
})

// The stream dies, as Oboe's does: nothing says so, and the context will not resume.
function killStream ({ engine, clock }) {
  const { context } = engine.scheduler.output
  clock.stop()
  context.resume = () => Promise.reject(new Error('Failed to resume audio context.'))
}

export const loseStream = (setup, { whilePaused }) => playing(setup, async phone => {
  const { engine, clock, toAll } = phone
  let spectrumCount = 0
  engine.meters.watchSpectrum(phone.tracks[0].id, () => spectrumCount++)
  await steady(phone)
  await clock.wait(0.5)
  if (whilePaused) {
    toAll(id => engine.pause(id))
    while (engine.scheduler.isAwake) await clock.wait(0.1)
  }
  killStream(phone)
  if (whilePaused) toAll(id => engine.play(id))
  await steady(phone)
  spectrumCount = 0
  await clock.wait(1)
  return { spectrumCount }
})

const NEWS = {
  'a call': () => rig.emit('interruption', { type: 'began' }),
  unplugging: () => DeviceEventEmitter.emit('becomingNoisy')
}

// No store is here to pause the tracks.
export const loseStreamAfter = (setup, news) => playing(setup, async phone => {
  const { engine, clock } = phone
  await steady(phone)
  const { output } = engine.scheduler
  NEWS[news]()
  killStream(phone)
  while (engine.scheduler.output === output) await clock.delay(0.05)
  return { hasOutput: Boolean(engine.scheduler.output), playingIds: engine.playingIds() }
})
