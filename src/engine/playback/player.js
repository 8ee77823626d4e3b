import { quantumAfter } from '../graph/fade'
import { isFault } from '../reader'
import { OpenReaders } from './open-readers'
import { QueueStream } from './queue-stream'
import { carryCursor, cursorAt, itemIndexOf, positionOf, startOf, totalMs } from './timeline'
import { Voice } from './voice'

// Shorter trouble with the disk is not heard, so it is not worth a notice.
const REPORT_FAILING_AFTER_SEC = 5
const FIRST_EXTRA_LEAD_SEC = 0.05

// One track's transport: where it is, and which voice should be heard. Its calls only take note;
// the graph is touched in `step`, `buildNext` and `begin`, which the mixer runs.
export class Player {
  isPlaying = false
  readers = new OpenReaders()
  voice = null // being heard
  isFollowingVoice = false // otherwise the place is `cursor`, and any voice is on its way out
  next = null // { voice, takesOverFromSec }: reading its first samples
  fading = []
  reportFailingAtSec = null
  extraLeadSec = 0 // for a voice that replaces a late one

  // `clock` is the scheduler.
  constructor (settings, { clock, onRead, onFailure, onEnded }) {
    Object.assign(this, { settings, clock, onRead, onFailure, onEnded })
    this.cursor = startOf(settings.files[0])
  }

  placeAt (atSec) {
    const heard = this.isFollowingVoice && this.voice.cursorAt(atSec)
    return heard && itemIndexOf(this.settings.files, heard) >= 0 ? heard : this.cursor
  }

  // The present, or the moment at which its voice ran out.
  get heardUntilSec () { return Math.min(this.clock.turnSec, this.voice?.underrunSec ?? Infinity) }
  get place () { return this.placeAt(this.heardUntilSec) }
  get positionMs () { return positionOf(this.settings.files, this.place) }
  get itemIndex () { return itemIndexOf(this.settings.files, this.place) }
  get isSounding () { return Boolean(this.voice) || this.fading.length > 0 }
  get reads () { return [this.voice, this.next?.voice].map(voice => voice?.readAhead.reading).filter(Boolean) }

  // It is to start afresh, rather than take over from itself.
  get isCued () { return this.isPlaying && !this.isFollowingVoice }

  update (settings) {
    const { place, settings: old } = this
    this.settings = settings
    if (['files', 'speed', 'repeat'].every(field => settings[field] === old[field])) return
    const carried = carryCursor(place, old.files, settings.files)
    if (carried === place && this.isFollowingVoice) this.prepare(place, this.heardUntilSec)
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

  // For a voice that has fallen behind the clock: another takes over where it ought to be.
  catchUp () {
    if (!this.next) this.prepare(this.place, this.heardUntilSec)
  }

  // Their context has gone.
  forgetVoices () {
    this.moveTo(this.place)
    Object.assign(this, { voice: null, fading: [], reportFailingAtSec: null })
  }

  prepare (cursor, takesOverFromSec) {
    this.cursor = cursor
    this.next?.voice.stream.cancel()
    this.next = null
    if (!this.isFollowingVoice) this.voice?.stream.cancel()
    if (!this.isPlaying) return

    const { settings, clock } = this
    const stream = new QueueStream(settings, cursor, this.readers, (path, error) => this.noteFailure(path, error))
    const voice = new Voice(stream, { speed: settings.speed, clock, onRead: pieces => this.noteRead(pieces) })
    this.next = { voice, takesOverFromSec }
    // Not before the caller has finished: a track is often given several settings in a row.
    Promise.resolve().then(() => voice.prepare())
  }

  noteRead (pieces) {
    if (pieces.length) this.reportFailingAtSec = null
    this.onRead()
  }

  noteFailure (path, error) {
    if (isFault(error)) return this.onFailure(path, error)
    this.reportFailingAtSec ??= this.clock.nowSec + REPORT_FAILING_AFTER_SEC
    if (this.clock.nowSec < this.reportFailingAtSec) return
    this.reportFailingAtSec = Infinity
    this.onFailure(path, error)
  }

  // False while the next voice is still reading, or the last change is unfinished.
  isNextReady () {
    return this.next.voice.prepare() && !(this.voice?.steadyAtSec > this.bookableSec)
  }

  get bookableSec () { return this.clock.nowSec + this.clock.leadSec }
  get nextStartSec () { return quantumAfter(this.bookableSec + this.next.voice.leadSec) }

  buildNext (factory, input, skippedFrames = 0) {
    // A fade would blunt the file's own beginning.
    this.next.voice.build(factory, input, { skippedFrames, fadesIn: this.isSounding || this.cursor.frame > 0 })
  }

  begin (atSec) {
    const { voice } = this.next
    this.retireVoice(voice.start(atSec))
    Object.assign(this, { voice, next: null, isFollowingVoice: true })
    // Each replacement gets twice the time, or on a slow phone they would all be late, and follow one another for ever.
    this.extraLeadSec = voice.isLate ? Math.max(FIRST_EXTRA_LEAD_SEC, 2 * this.extraLeadSec) : 0
    if (voice.isLate) this.catchUp()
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
    while (this.fading[0]?.goneAtSec <= this.clock.nowSec) this.fading.shift().dispose()
    if (this.isFollowingVoice && this.next) this.takeOver(factory, input)
    if (this.isFollowingVoice) this.keepPlaying()
    if (this.voice && !this.isPlaying) this.retireVoice(Math.max(this.bookableSec, this.voice.steadyAtSec))
    return Boolean(this.next && !this.next.voice.readAhead.isWaitingToRetry) || this.fading.length > 0
  }

  // The new voice skips what the old one plays until they cross.
  takeOver (factory, input) {
    if (!this.isNextReady()) return
    const atSec = this.nextStartSec + quantumAfter(this.extraLeadSec)
    const skippedFrames = this.voice.playedFrames(atSec) - this.voice.playedFrames(this.next.takesOverFromSec)
    if (!this.next.voice.prepare(skippedFrames)) return
    this.buildNext(factory, input, skippedFrames)
    this.begin(atSec)
  }

  keepPlaying () {
    this.voice.keepFed()
    if (!this.voice.hasEnded || this.next) return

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
