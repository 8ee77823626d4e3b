import { countFrames, silentPiece } from '@platform/audio/pcm-pieces'
import { createQueueSource, playedSpeed, sourceLeadSec, startsAbruptly } from '@platform/audio/queue-source'
import { SAMPLE_RATE_HZ } from '../constants'
import { QUANTUM_SEC, fade, quantumAfter } from '../graph/fade'
import { STEREO } from '../graph/node-factory'

// A stretcher takes in this much more than it has played, and needs as much silence to give up its last sound.
export const LOOKAHEAD_FRAMES = 0.4 * SAMPLE_RATE_HZ
const READY_WITH_SEC = 0.2
const LONGEST_READ_FRAMES = 2 * SAMPLE_RATE_HZ
const BUFFERED_SEC = 3

function dropFrames (pieces, frames) {
  return pieces.flatMap(piece => {
    const dropped = Math.min(frames, piece.left.length)
    frames -= dropped
    if (dropped === piece.left.length) return []
    return { ...piece, frame: piece.frame + dropped, left: piece.left.subarray(dropped), right: piece.right.subarray(dropped) }
  })
}

// One unbroken run of a track at one speed. A seek, a change of speed or an edit of the queue crossfades to a new voice,
// so that what is heard at any moment follows from the audio clock alone.
export class Voice {
  waitingPieces = []
  spans = [] // where in the queue each run of enqueued frames came from
  enqueuedFrames = 0
  reading = null

  constructor (stream, speed, onRead) {
    Object.assign(this, { stream, speed, onRead })
    this.framesPerSec = playedSpeed(speed) * SAMPLE_RATE_HZ
    this.leadSec = sourceLeadSec(speed, SAMPLE_RATE_HZ)
  }

  read (frames) {
    if (this.reading || this.stream.isEnded) return
    this.reading = this.stream.read(Math.round(Math.min(frames, LONGEST_READ_FRAMES))).then(pieces => {
      this.waitingPieces = this.waitingPieces.concat(pieces)
      this.reading = null
      this.onRead()
    })
  }

  // Reads until it could start `skippedFrames` into its stream, and says whether it can.
  prepare (skippedFrames = 0) {
    const neededFrames = skippedFrames + LOOKAHEAD_FRAMES + READY_WITH_SEC * this.framesPerSec
    if (countFrames(this.waitingPieces) >= neededFrames) return true
    // A read may come back short, and a second would delay the start.
    this.read(1.5 * neededFrames)
    return !this.reading
  }

  // The slow part of starting, done before the time is chosen.
  build (factory, destination, { skippedFrames, fadesIn }) {
    Object.assign(this, { factory, destination, fadesIn: fadesIn || startsAbruptly(this.speed) })
    this.source = factory.counted(createQueueSource(factory.context, this.speed), 'source')
    this.gate = factory.gain(this.fadesIn ? 0 : 1, STEREO)
    factory.chain(this.source.node, this.gate, destination)
    this.waitingPieces = dropFrames(this.waitingPieces, skippedFrames)
    this.enqueueWaiting()
  }

  // Later than asked if the audio clock has run on meanwhile: a stretcher started late would begin with a gap.
  start (wantedSec) {
    const atSec = this.startSec = Math.max(wantedSec, quantumAfter(this.factory.context.currentTime + this.leadSec + QUANTUM_SEC))
    this.source.start(atSec)
    // The earliest time at which it can fade out.
    this.steadyAtSec = this.fadesIn ? fade(this.factory, this.gate, { from: 0, to: 1, atSec }) : atSec
  }

  enqueueWaiting () {
    const pieces = this.waitingPieces.splice(0)
    for (const { itemId, frame, left } of pieces) {
      this.spans.push({ itemId, frame, from: this.enqueuedFrames })
      this.enqueuedFrames += left.length
    }
    if (this.stream.isEnded && !this.reading && !this.isComplete) {
      this.isComplete = true
      pieces.push(silentPiece(LOOKAHEAD_FRAMES))
    }
    if (pieces.length) this.factory.counted(this.source.enqueue(pieces), 'event')
  }

  playedFrames (atSec) {
    return Math.max(0, Math.round((atSec - this.startSec) * this.framesPerSec))
  }

  // 'playing'; 'ended' after its last frame; or 'starved' if reading fell behind, so that the clock no longer tells its place.
  keepFed (nowSec) {
    const played = this.playedFrames(nowSec)
    if (this.isComplete) return played >= this.enqueuedFrames ? 'ended' : 'playing'
    if (played + (this.speed === 1 ? 0 : LOOKAHEAD_FRAMES / 2) > this.enqueuedFrames) return 'starved'

    while (this.spans[1]?.from <= played) this.spans.shift()
    this.enqueueWaiting()
    const aheadFrames = this.enqueuedFrames - played
    // The reads grow, so that many tracks starting together all get a little before any gets a lot.
    if (aheadFrames < BUFFERED_SEC * this.framesPerSec) this.read(Math.max(2 * aheadFrames, SAMPLE_RATE_HZ))
    return 'playing'
  }

  // Null if it had nothing to play.
  cursorAt (atSec) {
    const played = Math.min(this.playedFrames(atSec), this.enqueuedFrames)
    const span = this.spans.find((_, index) => !(this.spans[index + 1]?.from <= played))
    return span ? { itemId: span.itemId, frame: span.frame + played - span.from } : null
  }

  fadeOut (atSec) {
    const stopSec = fade(this.factory, this.gate, { from: 1, to: 0, atSec }) + 4 * QUANTUM_SEC
    this.factory.counted(this.source.stop(stopSec), 'event')
    this.goneAtSec = stopSec + 2 * QUANTUM_SEC
  }

  dispose () {
    this.factory.counted(this.source.dispose(), 'node')
    this.factory.disconnect(this.gate, this.destination)
  }
}
