import { SCHEDULING_LEAD_SEC, quantumAfter } from '../graph/fade'
import { OpenReaders } from './open-readers'
import { QueueStream } from './queue-stream'
import { carryCursor, cursorAt, itemIndexOf, positionOf, startOf, totalMs } from './timeline'
import { Voice } from './voice'

// One track's transport: where it is, and which voice should be heard. Its calls only take note;
// the graph is touched in `step`, `buildNext` and `begin`, which the mixer runs.
export class Player {
  isPlaying = false
  readers = new OpenReaders()
  voice = null // being heard
  isFollowingVoice = false // otherwise the place is `cursor`, and any voice is on its way out
  next = null // { voice, takesOverFromSec }: reading its first samples
  fading = []

  constructor (settings, { clock, onRead, onFailure, onEnded }) {
    Object.assign(this, { settings, clock, onRead, onFailure, onEnded })
    this.cursor = startOf(settings.files[0])
  }

  get place () {
    const heard = this.isFollowingVoice && this.voice.cursorAt(this.clock())
    return heard && itemIndexOf(this.settings.files, heard) >= 0 ? heard : this.cursor
  }

  get positionMs () { return positionOf(this.settings.files, this.place) }
  get itemIndex () { return itemIndexOf(this.settings.files, this.place) }
  get isSounding () { return Boolean(this.voice) || this.fading.length > 0 }
  get reads () { return [this.voice?.reading, this.next?.voice.reading].filter(Boolean) }

  // It is to start afresh, rather than take over from itself.
  get isCued () { return this.isPlaying && !this.isFollowingVoice }

  update (settings) {
    const { place, settings: old } = this
    this.settings = settings
    if (['files', 'speed', 'repeat'].every(field => settings[field] === old[field])) return
    const carried = carryCursor(place, old.files, settings.files)
    if (carried === place && this.isFollowingVoice) this.prepare(place, this.clock())
    else this.moveTo(carried)
  }

  play () {
    if (this.isPlaying) return
    const { files } = this.settings
    this.isPlaying = true
    this.moveTo(this.positionMs >= totalMs(files) ? startOf(files[0]) : this.cursor)
  }

  pause () {
    this.isPlaying = false
    this.moveTo(this.place)
  }

  seek (positionMs) {
    this.moveTo(cursorAt(this.settings.files, positionMs))
  }

  moveTo (cursor) {
    this.isFollowingVoice = false
    this.prepare(cursor)
  }

  prepare (cursor, takesOverFromSec) {
    this.cursor = cursor
    this.next?.voice.stream.cancel()
    this.next = null
    if (!this.isFollowingVoice) this.voice?.stream.cancel()
    if (!this.isPlaying) return

    const voice = new Voice(new QueueStream(this.settings, cursor, this.readers, this.onFailure), this.settings.speed, this.onRead)
    this.next = { voice, takesOverFromSec }
    // Not before the caller has finished: a track is often given several settings in a row.
    Promise.resolve().then(() => voice.prepare())
  }

  // The earliest time at which the next voice could be heard; null while it is still reading, or the last change is unfinished.
  earliestStartSec () {
    const nowSec = this.clock()
    if (!this.next?.voice.prepare() || this.voice?.steadyAtSec > nowSec + SCHEDULING_LEAD_SEC) return null
    return this.nextStartSec
  }

  get nextStartSec () { return quantumAfter(this.clock() + SCHEDULING_LEAD_SEC + this.next.voice.leadSec) }

  buildNext (factory, input, skippedFrames = 0) {
    // A fade would blunt the file's own beginning.
    this.next.voice.build(factory, input, { skippedFrames, fadesIn: this.isSounding || this.cursor.frame > 0 })
  }

  begin (atSec) {
    const { voice } = this.next
    voice.start(atSec)
    this.retireVoice(voice.startSec)
    Object.assign(this, { voice, next: null, isFollowingVoice: true })
  }

  retireVoice (atSec) {
    if (!this.voice) return
    this.voice.stream.cancel()
    this.voice.fadeOut(atSec)
    this.fading.push(this.voice)
    this.voice = null
  }

  // Says whether it needs calling again soon.
  step (factory, input) {
    while (this.fading[0]?.goneAtSec <= this.clock()) this.fading.shift().dispose()
    if (this.isFollowingVoice && this.next) this.takeOver(factory, input)
    if (this.isFollowingVoice) this.keepPlaying()
    if (this.voice && !this.isPlaying) this.retireVoice(Math.max(this.clock() + SCHEDULING_LEAD_SEC, this.voice.steadyAtSec))
    return Boolean(this.next) || this.fading.length > 0
  }

  // The new voice skips what the old one plays until they cross.
  takeOver (factory, input) {
    const atSec = this.earliestStartSec()
    if (atSec === null) return
    const skippedFrames = this.voice.playedFrames(atSec) - this.voice.playedFrames(this.next.takesOverFromSec)
    if (!this.next.voice.prepare(skippedFrames)) return
    this.buildNext(factory, input, skippedFrames)
    this.begin(atSec)
  }

  keepPlaying () {
    const state = this.voice.keepFed(this.clock())
    if (state === 'starved') this.moveTo(this.place)
    if (state !== 'ended' || this.next) return

    // A file that failed under the listener keeps its place, in case it can be read again.
    const hasFailed = this.voice.stream.failedPaths.has(this.settings.files[this.itemIndex].path)
    this.pause()
    if (!hasFailed) this.seek(Infinity)
    this.onEnded()
  }

  close () {
    this.pause()
    this.readers.close()
  }
}
