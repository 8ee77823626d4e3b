import { countFrames } from '@platform/audio/pcm-pieces'

// In seconds of listening. Each grows with the time that reads have been taking.
const READY_SEC = { min: 0.2, max: 2 }
const READ_SEC = { min: 2, max: 6 }
const BUFFERED_SEC = { min: 4, max: 12 }
// How much of the slowest read's time still counts after each further read.
const SLOWNESS_KEPT = 0.9
// Grows by a second for each minute of failure, so that a bad file does not keep the disk busy all night.
export const RETRY_INTERVAL_SEC = { min: 0.25, max: 5 }

const within = ({ min, max }, value) => Math.max(min, Math.min(max, value))

function dropFrames (pieces, frames) {
  return pieces.flatMap(piece => {
    const dropped = Math.min(frames, piece.left.length)
    frames -= dropped
    if (dropped === piece.left.length) return []
    const [left, right] = [piece.left, piece.right].map(samples => samples.subarray(dropped))
    return { ...piece, frame: piece.frame + dropped, left, right }
  })
}

// Reads a voice's stream ahead of the sound: in longer reads and further ahead if the disk is slow,
// and again after a while if it fails.
export class ReadAhead {
  pieces = []
  reading = null
  slowestReadSec = 0
  retryAtSec = 0
  failingSinceSec = null

  constructor (stream, { framesPerSec, clock, onRead }) {
    Object.assign(this, { stream, framesPerSec, clock, onRead })
  }

  get isFinished () { return this.stream.isEnded && !this.reading }
  get isWaitingToRetry () { return this.clock.nowSec < this.retryAtSec }

  // Reads until it holds enough to start on, beyond `spentFrames`, and says whether it does.
  prepare (spentFrames) {
    const spareSec = (countFrames(this.pieces) - spentFrames) / this.framesPerSec
    if (spareSec >= within(READY_SEC, this.slowestReadSec)) return true
    this.read(READY_SEC.max - Math.min(0, spareSec) + this.slowestReadSec)
    return this.isFinished
  }

  // `bufferedSec` is what the voice has yet to play.
  topUp (bufferedSec) {
    const marginSec = 4 * this.slowestReadSec
    if (bufferedSec < within(BUFFERED_SEC, BUFFERED_SEC.min + marginSec)) this.read(within(READ_SEC, marginSec))
  }

  take (skippedFrames = 0) {
    return dropFrames(this.pieces.splice(0), skippedFrames)
  }

  read (lengthSec) {
    if (this.reading || this.stream.isEnded || this.isWaitingToRetry) return
    const fromSec = this.clock.nowSec
    this.reading = this.stream.read(Math.ceil(lengthSec * this.framesPerSec)).then(pieces => {
      const { nowSec } = this.clock
      this.pieces = this.pieces.concat(pieces)
      // Capped, or a read that hung for minutes would be followed by one of minutes of sound.
      this.slowestReadSec = within({ min: SLOWNESS_KEPT * this.slowestReadSec, max: READ_SEC.max }, nowSec - fromSec)
      const { isBlocked } = this.stream
      this.failingSinceSec = isBlocked ? this.failingSinceSec ?? nowSec : null
      if (isBlocked) this.retryAtSec = nowSec + within(RETRY_INTERVAL_SEC, (nowSec - this.failingSinceSec) / 60)
      this.reading = null
      this.onRead(pieces)
    })
  }
}
