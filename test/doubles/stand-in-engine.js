// An AudioEngine with no sound, for the tests of the store and the views. Time passes only in `advance`.
import { fault, FAULTS } from '@platform/system/fault'
import { fileExists, openFile, writeBytes } from '@platform/storage/files'
import { POSITION_INTERVAL_MS } from '@engine/constants'
import { TrackSettings } from '@engine/track-settings'

const HEAD_BYTES = 256
const EXPORT_STEPS = 10
const SAMPLE = { kind: 'audio', durationMs: 30000, channels: 2 }

const totalMs = files => files.reduce((sum, { durationMs }) => sum + durationMs, 0)

function placeOf (files, positionMs) {
  let index = 0
  while (index < files.length - 1 && positionMs >= files[index].durationMs) positionMs -= files[index++].durationMs
  return { index, offsetMs: positionMs }
}

// The text of a file that the stand-in takes for sound. It also takes any m4a, as 30 seconds of stereo.
export const standInSound = description => JSON.stringify({ ...SAMPLE, ...description })

export class StandInEngine extends TrackSettings {
  players = new Map()
  masterGain = 1
  yawRad = 0
  sleepFade = null
  sleepAtClockMs = null
  clockMs = 0
  lostPaths = new Set()
  exports = []

  meters = {
    watchSpectrum: (trackId, listener) => this.subscribe(`spectrum:${trackId}`, listener),
    watchLimiter: listener => this.subscribe('limiter', listener)
  }

  async probe (path) {
    const head = String.fromCharCode(...await (await openFile(path)).read(0, HEAD_BYTES))
    if (head.startsWith('{"kind"')) return JSON.parse(head)
    if (head.startsWith('ftyp', 4)) return SAMPLE
    throw fault(FAULTS.UNSUPPORTED, `${path} is not a sound`)
  }

  load (trackId, files) {
    const before = this.settings.get(trackId)?.files
    super.load(trackId, files)
    if (!before) {
      this.players.set(trackId, { isPlaying: false, positionMs: 0, itemIndex: 0 })
      return
    }
    const { index, offsetMs } = placeOf(before, this.positionMs(trackId))
    const keptIndex = files.findIndex(({ id }) => id === before[index].id)
    const startMs = totalMs(files.slice(0, keptIndex < 0 ? index : keptIndex))
    this.seek(trackId, startMs + (keptIndex < 0 ? 0 : offsetMs))
    this.report([trackId])
  }

  unload (trackId) {
    this.players.delete(trackId)
    this.settings.delete(trackId)
  }

  play (trackId) {
    if (!this.players.has(trackId)) return
    if (this.positionMs(trackId) >= totalMs(this.settings.get(trackId).files)) this.seek(trackId, 0)
    if (!this.playingIds().length) this.setSleepFade(this.sleepFade?.endsAtMs > Date.now() ? this.sleepFade : null)
    this.players.get(trackId).isPlaying = true
  }

  pause (trackId) {
    if (!this.players.has(trackId)) return
    this.players.get(trackId).isPlaying = false
    this.report([trackId])
  }

  seek (trackId, positionMs) {
    const player = this.players.get(trackId)
    if (!player) return
    const { files } = this.settings.get(trackId)
    player.positionMs = Math.min(totalMs(files), Math.max(0, positionMs))
    const { index: itemIndex } = placeOf(files, player.positionMs)
    if (itemIndex === player.itemIndex) return
    player.itemIndex = itemIndex
    this.emitter.emit('itemChanged', { trackId, itemIndex })
  }

  positionMs (trackId) { return this.players.get(trackId)?.positionMs }
  setMasterGain (gain) { this.masterGain = gain }
  setListenerYaw (yawRad) { this.yawRad = yawRad }

  setSleepFade (sleepFade) {
    this.sleepFade = sleepFade
    this.sleepAtClockMs = sleepFade && this.clockMs + sleepFade.endsAtMs - Date.now()
  }

  // Writes what it was asked for, as JSON.
  async exportMix (scene, durationMs, outPath, { pace } = {}) {
    const job = { scene, durationMs, outPath, isCancelled: false }
    this.exports.push(job)
    for (let step = 1; step <= EXPORT_STEPS; step++) {
      await pace?.()
      for (const { path } of scene.tracks.flatMap(({ files }) => files)) await this.requireFile(path)
      if (job.isCancelled) throw fault(FAULTS.CANCELLED, 'The export was cancelled')
      this.emitter.emit('exportProgress', step / EXPORT_STEPS)
    }
    await writeBytes(outPath, new TextEncoder().encode(JSON.stringify({ scene, durationMs })))
  }

  async requireFile (path) {
    if (!this.lostPaths.has(path) && await fileExists(path)) return
    throw Object.assign(fault(FAULTS.MISSING, `${path} is missing`), { path })
  }

  cancelExport () {
    if (this.exports.length) this.exports.at(-1).isCancelled = true
  }

  async close () {
    this.cancelExport()
    for (const trackId of this.players.keys()) this.unload(trackId)
  }

  // The rest is for tests to call.

  playingIds () {
    return [...this.players.keys()].filter(trackId => this.players.get(trackId).isPlaying)
  }

  unplugHeadphones () { this.emitter.emit('routeChanged') }
  turnHead (yawRad) { this.emitter.emit('headYaw', yawRad) }
  sendSpectrum (trackId, ...levelsDb) { this.emitter.emit(`spectrum:${trackId}`, ...levelsDb) }
  sendLimiting (isLimiting) { this.emitter.emit('limiter', isLimiting) }
  loseFile (path) { this.lostPaths.add(path) }

  advance (durationMs) {
    const endMs = this.clockMs + durationMs
    while (this.clockMs < endMs) {
      const tickMs = (Math.floor(this.clockMs / POSITION_INTERVAL_MS) + 1) * POSITION_INTERVAL_MS
      const stepMs = Math.min(endMs, tickMs) - this.clockMs
      this.clockMs += stepMs
      for (const trackId of this.playingIds()) this.playOn(trackId, stepMs)
      if (this.clockMs === tickMs) this.report(this.playingIds())
      if (this.sleepFade && this.clockMs >= this.sleepAtClockMs && this.playingIds().length) this.fallAsleep()
    }
  }

  playOn (trackId, stepMs) {
    const { files, speed, repeat } = this.settings.get(trackId)
    const lengthMs = totalMs(files)
    const loops = repeat && files.some(({ path }) => !this.lostPaths.has(path))
    let positionMs = this.positionMs(trackId)
    let leftMs = stepMs * speed

    while (leftMs > 0) {
      if (positionMs >= lengthMs && !loops) break
      if (positionMs >= lengthMs) positionMs = 0
      const { index, offsetMs } = placeOf(files, positionMs)
      const { path, durationMs } = files[index]
      const isLost = this.lostPaths.has(path)
      if (isLost) this.emitter.emit('error', { trackId, path, code: FAULTS.MISSING, message: `${path} is missing` })
      positionMs = totalMs(files.slice(0, index)) + (isLost ? durationMs : Math.min(durationMs, offsetMs + leftMs))
      if (!isLost) leftMs -= durationMs - offsetMs
    }

    this.seek(trackId, loops ? positionMs % lengthMs : positionMs)
    if (loops || positionMs < lengthMs) return
    this.pause(trackId)
    this.emitter.emit('ended', { trackId })
  }

  fallAsleep () {
    this.setSleepFade(null)
    this.playingIds().forEach(trackId => this.pause(trackId))
    this.emitter.emit('sleepEnded')
  }

  report (trackIds) {
    if (trackIds.length) this.emitter.emit('position', Object.fromEntries(trackIds.map(id => [id, this.positionMs(id)])))
  }
}
