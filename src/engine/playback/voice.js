import { silentPiece } from '@platform/audio/pcm-pieces'
import { createQueueSource, playedSpeed, sourceLeadSec, startsAbruptly } from '@platform/audio/queue-source'
import { SAMPLE_RATE_HZ } from '../constants'
import { QUANTUM_SEC, SCHEDULING_LEAD_SEC, fade, quantumAfter } from '../graph/fade'
import { STEREO } from '../graph/node-factory'
import { ReadAhead } from './read-ahead'
import { LONGEST_CATCH_UP_SEC } from './underruns'

// A stretcher takes in this much more than it has played, and needs as much silence to give up its last sound.
export const LOOKAHEAD_FRAMES = 0.4 * SAMPLE_RATE_HZ

// One unbroken run of a track at one speed. A seek, a change of speed or an edit of the queue crossfades to a new
// voice, so that what is heard at any moment follows from the audio clock alone.
export class Voice {
  spans = [] // where in the queue each run of enqueued frames came from
  enqueuedFrames = 0

  constructor (stream, { speed, clock, onRead }) {
    Object.assign(this, { stream, speed, clock })
    this.framesPerSec = playedSpeed(speed) * SAMPLE_RATE_HZ
    this.leadSec = sourceLeadSec(speed, SAMPLE_RATE_HZ)
    this.readAhead = new ReadAhead(stream, { framesPerSec: this.framesPerSec, clock, onRead })
  }

  // Reads until it could start `skippedFrames` into its stream, and says whether it can.
  prepare (skippedFrames = 0) {
    return this.readAhead.prepare(skippedFrames + LOOKAHEAD_FRAMES)
  }

  // The slow part of starting, done before the time is chosen.
  build (factory, destination, { skippedFrames, fadesIn }) {
    Object.assign(this, { factory, destination, fadesIn: fadesIn || startsAbruptly(this.speed) })
    this.source = factory.counted(createQueueSource(factory.context, this.speed), 'source')
    this.fader = factory.gain(this.fadesIn ? 0 : 1, STEREO)
    factory.chain(this.source.node, this.fader, destination)
    this.enqueue(this.readAhead.take(skippedFrames))
  }

  // Gives the time at which it is heard. That is later than `dueSec` if the audio clock has run on meanwhile,
  // as a stretcher started late would begin with a gap. Its place counts from `dueSec` all the same.
  start (dueSec) {
    const earliestSec = () => quantumAfter(this.clock.nowSec + this.leadSec + QUANTUM_SEC / 2)
    const atSec = earliestSec() > dueSec ? quantumAfter(earliestSec() + this.factory.leadSec) : dueSec
    this.source.start(atSec)
    // The earliest time at which it can fade out.
    this.steadyAtSec = this.fadesIn ? fade(this.factory, this.fader, { from: 0, to: 1, atSec }) : atSec
    this.startSec = dueSec
    this.isLate = earliestSec() > dueSec
    return atSec
  }

  enqueue (pieces) {
    for (const { itemId, frame, left } of pieces) {
      this.spans.push({ itemId, frame, from: this.enqueuedFrames })
      this.enqueuedFrames += left.length
    }
    this.isComplete = this.readAhead.isFinished
    if (this.isComplete) pieces.push(silentPiece(LOOKAHEAD_FRAMES))
    if (pieces.length) this.factory.counted(this.source.enqueue(pieces), 'event')
  }

  playedFrames (atSec) {
    return Math.max(0, Math.round((atSec - this.startSec) * this.framesPerSec))
  }

  // When it runs out of samples, unless it is fed before. From then on the clock no longer tells its place.
  get underrunSec () {
    if (this.isComplete) return Infinity
    const playableFrames = this.enqueuedFrames - (this.speed === 1 ? 0 : LOOKAHEAD_FRAMES / 2)
    return this.startSec + playableFrames / this.framesPerSec - SCHEDULING_LEAD_SEC
  }

  get hasEnded () {
    return this.isComplete && this.playedFrames(this.clock.nowSec) >= this.enqueuedFrames
  }

  keepFed () {
    const { nowSec } = this.clock
    if (this.isComplete || nowSec >= this.underrunSec) return
    // After an underrun it may be asked where it was a while ago.
    const forgottenFrames = this.playedFrames(nowSec - LONGEST_CATCH_UP_SEC)
    while (this.spans[1]?.from <= forgottenFrames) this.spans.shift()
    this.enqueue(this.readAhead.take())
    this.readAhead.topUp(this.underrunSec - nowSec)
  }

  // Null if it had nothing to play.
  cursorAt (atSec) {
    const played = Math.min(this.playedFrames(atSec), this.enqueuedFrames)
    const span = this.spans.find((_, index) => !(this.spans[index + 1]?.from <= played))
    return span ? { itemId: span.itemId, frame: span.frame + Math.max(0, played - span.from) } : null
  }

  fadeOut (atSec) {
    const stopSec = fade(this.factory, this.fader, { from: 1, to: 0, atSec }) + 4 * QUANTUM_SEC
    this.factory.counted(this.source.stop(stopSec), 'event')
    this.goneAtSec = stopSec + 2 * QUANTUM_SEC
  }

  dispose () {
    this.factory.counted(this.source.dispose(), 'node')
    this.factory.disconnect(this.fader, this.destination)
  }
}
