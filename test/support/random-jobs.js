/* eslint-env jest */
// A listener who starts and cancels jobs, edits, deletes and force-quits at random, on a disk that answers
// out of order and now and then fails. After every step, nothing may be lost.
import { picker } from '@react-native-documents/picker'
import fs from 'fs'
import { shareSheet } from 'react-native-share'
import { backupActions, getBackupJob, getIsRestoring } from '@core/backup'
import { exportActions } from '@core/export'
import { importActions } from '@core/importing'
import { cancelJob, getRunningJobs } from '@core/jobs'
import { getNotices, noticeActions } from '@core/notices'
import { getActiveSceneId, sceneActions } from '@core/scenes'
import { mixTrackActions } from '@core/tracks'
import { transportActions } from '@core/transport'
import { manifestOf } from './altered-backups'
import { launchApp, launchWithTracks, onDisk, ownFile, storedMedia } from './app-store'
import { chooseBackup } from './backups'
import { seededRandom } from './random-actions'
import { slowDownDisk } from './slow-disk'

const FAULT_SHARE = 0.01

// Each queue item, as the listener knows it. Every file has a length of its own.
function itemsOf ({ tracks, queueItems }) {
  const volumes = new Map(tracks.map(({ id, volume }) => [id, volume]))
  return queueItems.map(({ id, trackId, durationMs }) => `${id} of ${durationMs} ms at ${volumes.get(trackId)}`)
}

const holdsItsSound = ({ localPath, durationMs }) =>
  fs.existsSync(onDisk(localPath)) && JSON.parse(fs.readFileSync(onDisk(localPath))).durationMs === durationMs

class RandomRun {
  counts = { added: 0, backups: 0, exports: 0, restores: 0, overlaps: 0, faults: 0, kills: 0 }
  // The picked files that are not in a track yet, as name => the ids whose deletion would excuse that.
  awaited = new Map()
  pickedCount = 0
  backups = []
  hasRecentFault = false

  constructor (seed, app) {
    Object.assign(this, { random: seededRandom(seed), app, disk: slowDownDisk() })
  }

  async pick () {
    const { app, random: { oneOf } } = this
    const trackId = oneOf([null, null, oneOf(app.trackIds)])
    const numbers = Array.from({ length: oneOf([1, 2, 5]) }, () => ++this.pickedCount)
    const ownerIds = [app.get(getActiveSceneId), trackId]
    if (!app.get(getIsRestoring)) numbers.forEach(number => this.awaited.set(`${number}.mp3`, ownerIds))
    picker.choose(numbers.map(number => ownFile(`${number}.mp3`, { durationMs: 5000 + number })))
    await app.do(importActions.pickFiles(trackId))
  }

  remove (actions, id) {
    for (const [name, ownerIds] of this.awaited) if (ownerIds.includes(id)) this.awaited.delete(name)
    return this.app.do(actions.remove(id))
  }

  backUp () {
    if (this.app.get(getBackupJob).step === 'idle') this.itemsBackedUp = itemsOf(this.app.document)
    return this.app.do(backupActions.backUp())
  }

  async restore () {
    if (!this.backups.length || this.app.get(getBackupJob).step !== 'idle') return
    this.zip = this.random.oneOf(this.backups)
    await chooseBackup(this.app, this.zip)
  }

  cancel (kind) {
    if (kind === 'import') this.awaited.clear()
    return this.app.do(cancelJob(kind))
  }

  async forceQuit () {
    await this.disk.kill(this.app)
    const stored = await this.app.stored()
    this.app = await launchApp()
    expect([itemsOf(this.app.document), this.app.notices]).toEqual([itemsOf(stored), []])
    expect(storedMedia()).toEqual(stored.mediaFiles.map(({ localPath }) => localPath).sort())
    this.awaited.clear()
    this.disk = slowDownDisk()
    this.counts.kills++
  }

  async listenerStep () {
    const { app, random: { between, oneOf } } = this
    const { scenes, tracks } = app.document
    const [sceneId, trackId] = [oneOf(scenes).id, oneOf(app.trackIds)]
    const weighted = [
      [3, () => this.pick()],
      [4, () => this.backUp()],
      [4, () => this.restore()],
      [3, () => app.do(exportActions.start(1))],
      [2, () => this.cancel(oneOf(['import', 'export', 'backup']))],
      [trackId ? 5 : 0, () => app.do(mixTrackActions.edit(trackId, { volume: between(0.1, 2) }))],
      [trackId ? 6 : 0, () => this.remove(mixTrackActions, trackId)],
      [trackId ? 1 : 0, () => app.do(mixTrackActions.duplicate(trackId))],
      [tracks.length < 12 ? 1 : 0, () => app.do(sceneActions.duplicate(sceneId))],
      [scenes.length > 1 ? 2 : 0, () => this.remove(sceneActions, sceneId)],
      [2, () => app.do(sceneActions.switchTo(sceneId), transportActions.toggleAll())],
      [1, () => this.forceQuit()]
    ]
    const frozenItems = app.get(getIsRestoring) && itemsOf(app.document)
    await oneOf(weighted.flatMap(([weight, act]) => Array(weight).fill(act)))()
    picker.reset()
    if (frozenItems && app === this.app) expect(itemsOf(app.document)).toEqual(frozenItems)
    if (this.app.get(getBackupJob).step === 'asking') await this.app.do(backupActions.confirm())
    await this.app.wait(oneOf([0, 100, 600]))
    await this.readNotices()
  }

  // The disk's own progress only ever adds, except when a restore lands.
  async diskStep (mayFail) {
    const { app, disk, random: { next, oneOf } } = this
    const [before, { tracks }] = [itemsOf(app.document), app.store.getState()]
    const error = mayFail && next() < FAULT_SHARE && new Error(oneOf(['EIO', 'ENOSPC']))
    if (error) this.counts.faults++
    this.hasRecentFault ||= Boolean(error)
    const wasSwapping = app.get(getBackupJob).step === 'swapping'
    await disk.step(Math.floor(next() * disk.waitingCount), error)
    if (tracks === app.store.getState().tracks) return
    const expected = wasSwapping ? itemsOf(manifestOf(this.zip)) : expect.arrayContaining(before)
    expect(itemsOf(app.document)).toEqual(expected)
    if (wasSwapping) this.counts.restores++
  }

  // A job may fail only if the disk did, and must then say so.
  async readNotices () {
    for (const { id, kind, message, detail } of this.app.get(getNotices)) {
      const isFailure = kind === 'error' && message !== "Can't restore while adding files"
      if (isFailure && !this.hasRecentFault) throw new Error(`"${message}" with a sound disk`)
      if (/\.mp3/.test(message + detail)) this.awaited.clear()
      await this.app.do(noticeActions.dismiss(id))
    }
  }

  async check () {
    const { app, counts } = this
    const files = [...app.document.mediaFiles, ...(await app.stored()).mediaFiles]
    expect(files.filter(file => !holdsItsSound(file))).toEqual([])
    counts.added += files.filter(({ originalName }) => this.awaited.delete(originalName)).length

    for (const { type, bytes } of shareSheet.offers.splice(0)) {
      counts[type === 'application/zip' ? 'backups' : 'exports']++
      if (type !== 'application/zip') continue
      expect([itemsOf(manifestOf(bytes)), manifestOf(bytes).missingFileIds]).toEqual([this.itemsBackedUp, []])
      this.backups.push(bytes)
    }
    await this.readNotices()
    if (app.get(getRunningJobs).length > 1) counts.overlaps++
    if (this.disk.waitingCount) return
    this.hasRecentFault = false
    expect([app.get(getRunningJobs), [...this.awaited.keys()]]).toEqual([[], []])
  }

  async letDiskWork (mostCalls, { mayFail }) {
    for (let count = 0; count < mostCalls && this.disk.waitingCount; count++) {
      await this.diskStep(mayFail)
      await this.check()
    }
  }
}

// Resolves with how often each thing happened, so that a test can tell that it did.
export async function runRandomJobs (seed, stepCount) {
  shareSheet.offers.length = 0
  const run = new RandomRun(seed, await launchWithTracks({ durationMs: 1000 }, { durationMs: 2000 }))
  for (let step = 0; step < stepCount; step++) {
    await run.listenerStep()
    await run.letDiskWork(run.random.oneOf([0, 2, 10, 50]), { mayFail: true })
  }
  await run.letDiskWork(Infinity, { mayFail: false })
  await run.app.setAppState('inactive')
  await run.letDiskWork(Infinity, { mayFail: false })
  const items = itemsOf(run.app.document)
  await run.forceQuit()
  expect(itemsOf(run.app.document)).toEqual(items)
  return run.counts
}
