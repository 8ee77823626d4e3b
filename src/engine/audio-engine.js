import { openOutput } from '@platform/audio/output'
import { watchInterruptions } from '@platform/system/audio-session'
import { watchDisconnect, watchYaw } from '@platform/system/headphones'
import { POSITION_INTERVAL_MS } from './constants'
import { exportToFile } from './export/export-to-file'
import { Meters } from './playback/meters'
import { Mixer } from './playback/mixer'
import { Scheduler } from './playback/scheduler'
import { Player } from './playback/player'
import { sleepFadeFor } from './playback/sleep-deadline'
import { recoverFromUnderruns } from './playback/underruns'
import { probeFile } from './reader'
import { TrackSettings } from './track-settings'

// Every call takes note and returns; the scheduler brings the graph into line as the audio clock allows.
export class AudioEngine extends TrackSettings {
  players = new Map()
  itemIndexes = new WeakMap()
  masterGain = 1
  yawRad = 0
  sleepDeadline = null // on the wall clock
  sleepFade = null // the same on the audio clock, which stops while all is paused
  reportAtSec = 0
  isSilencedBySystem = false // by a call or unplugged headphones, since the last play

  // A tool that moves the audio clock itself gives `isRealTime: false`, and may give its own `openOutput`.
  constructor (options) {
    super()
    this.scheduler = new Scheduler({ openOutput, isRealTime: true, ...options }, {
      step: context => this.step(context),
      onOutputLost: () => this.forgetGraph(),
      mayReopen: () => this.playingIds().length > 0 && !this.isSilencedBySystem,
      onStopped: error => this.giveUp(error)
    })
    this.meters = new Meters(() => this.scheduler.soon())
    this.unsubscribers = [
      watchDisconnect(() => {
        this.isSilencedBySystem = true
        this.emitter.emit('routeChanged')
      }),
      watchInterruptions(step => { this.isSilencedBySystem ||= step === 'began' }),
      watchYaw(yawRad => this.emitter.emit('headYaw', yawRad))
    ]
  }

  probe (path) {
    return probeFile(path)
  }

  load (trackId, files) {
    super.load(trackId, files)
    if (this.players.has(trackId)) return this.report([trackId])
    this.players.set(trackId, new Player(this.settings.get(trackId), {
      clock: this.scheduler,
      onRead: () => this.scheduler.soon(),
      onFailure: (path, error) => this.reportFailure(trackId, path, error),
      onEnded: () => Promise.resolve().then(() => {
        this.report([trackId])
        if (this.players.get(trackId)?.isPlaying === false) this.emitter.emit('ended', { trackId })
      })
    }))
  }

  unload (trackId) {
    this.withPlayer(trackId, player => player.close())
    this.players.delete(trackId)
    this.settings.delete(trackId)
  }

  change (trackId, changes) {
    super.change(trackId, changes)
    this.withPlayer(trackId, player => player.update(this.settings.get(trackId)))
  }

  play (trackId) {
    if (!this.playingIds().length) this.sleepFade = null
    if (this.sleepDeadline?.endsAtMs <= Date.now() && !this.sleepFade) this.sleepDeadline = null
    this.withPlayer(trackId, player => {
      this.isSilencedBySystem = false
      player.play()
      this.scheduler.start()
    })
  }

  pause (trackId) {
    this.withPlayer(trackId, player => player.pause())
    this.report([trackId])
  }

  seek (trackId, positionMs) {
    this.withPlayer(trackId, player => player.seek(positionMs))
    this.reportItem(trackId)
  }

  positionMs (trackId) {
    this.checkUnderruns()
    return this.players.get(trackId)?.positionMs
  }

  setMasterGain (gain) {
    this.masterGain = gain
    this.scheduler.soon()
  }

  setListenerYaw (yawRad) {
    this.yawRad = yawRad
    this.scheduler.soon()
  }

  setSleepFade (deadline) {
    this.sleepDeadline = deadline
    this.sleepFade = null
    this.scheduler.soon()
  }

  async exportMix (scene, durationMs, outPath, { pace } = {}) {
    this.exportJob = {
      pace,
      isCancelled: false,
      onProgress: fraction => this.emitter.emit('exportProgress', fraction)
    }
    await exportToFile(scene, durationMs, outPath, this.exportJob)
  }

  cancelExport () {
    if (this.exportJob) this.exportJob.isCancelled = true
  }

  // Resolves when nothing is being read or waiting to run. A tool that renders faster than real time waits for this.
  async settled () {
    for (;;) {
      await new Promise(resolve => resolve(this.scheduler.stopping))
      const reads = [...this.players.values()].flatMap(player => player.reads)
      const work = [this.scheduler.starting, this.scheduler.pendingTick, ...reads].filter(Boolean)
      if (!work.length) return
      await Promise.all(work)
    }
  }

  async close () {
    this.cancelExport()
    this.unsubscribers.forEach(unsubscribe => unsubscribe())
    for (const trackId of [...this.players.keys()]) this.unload(trackId)
    await this.scheduler.close()
  }

  // The system has refused or stopped the output, as iOS does during a call.
  giveUp ({ message }) {
    const playingIds = this.playingIds()
    playingIds.forEach(trackId => this.pause(trackId))
    if (playingIds.length) this.emitter.emit('outputRefused', { message })
  }

  // Each track keeps its place, and the next context gets a new graph.
  forgetGraph () {
    this.players.forEach(player => player.forgetVoices())
    this.meters.forgetGraph()
    this.mixer = this.sleepFade = null
    this.reportAtSec = 0
  }

  withPlayer (trackId, act) {
    if (!this.players.has(trackId)) return
    this.checkUnderruns()
    act(this.players.get(trackId))
    this.scheduler.soon()
  }

  // Before any track's place is used, as after a stall a tap may be handled ahead of the next tick.
  checkUnderruns () {
    const { turnSec } = this.scheduler
    if (turnSec === this.checkedAtSec) return
    this.checkedAtSec = turnSec
    recoverFromUnderruns([...this.players.values()], turnSec)
  }

  playingIds () {
    return [...this.players.keys()].filter(trackId => this.players.get(trackId).isPlaying)
  }

  step (context) {
    const nowSec = context.currentTime
    this.checkUnderruns()
    if (this.sleepDeadline) this.followSleepDeadline(nowSec)
    if (nowSec >= this.reportAtSec) {
      // On a fixed grid, so that uneven ticks do not add up to fewer reports.
      this.reportAtSec = (Math.floor(nowSec * 1000 / POSITION_INTERVAL_MS) + 1) * POSITION_INTERVAL_MS / 1000
      this.report(this.playingIds())
    }
    this.mixer ??= new Mixer(context, this.meters, atSec => this.emitter.emit('started', atSec))
    return this.mixer.step(this)
  }

  followSleepDeadline (nowSec) {
    const playingIds = this.playingIds()
    if (!playingIds.length) return
    this.sleepFade = sleepFadeFor(this.sleepDeadline, this.sleepFade, nowSec)
    if (nowSec < this.sleepFade.endSec) return
    this.sleepDeadline = this.sleepFade = null
    playingIds.forEach(trackId => this.pause(trackId))
    this.emitter.emit('sleepEnded')
  }

  report (trackIds) {
    const loadedIds = trackIds.filter(trackId => this.players.has(trackId))
    if (!loadedIds.length) return
    this.emitter.emit('position', Object.fromEntries(loadedIds.map(trackId => [trackId, this.positionMs(trackId)])))
    loadedIds.forEach(trackId => this.reportItem(trackId))
  }

  reportFailure (trackId, path, { code, message, reason }) {
    this.emitter.emit('error', { trackId, path, code, message, reason })
  }

  reportItem (trackId) {
    const player = this.players.get(trackId)
    if (!player || player.itemIndex === (this.itemIndexes.get(player) ?? 0)) return
    this.itemIndexes.set(player, player.itemIndex)
    this.emitter.emit('itemChanged', { trackId, itemIndex: player.itemIndex })
  }
}
