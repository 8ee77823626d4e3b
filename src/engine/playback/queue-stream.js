import { isFault } from '../reader'
import { itemIndexOf } from './timeline'

const TRIES_PER_READ = 4

// A queue's samples from a cursor onwards: item after item, lap after lap, with missing and unplayable items skipped.
// `onFailure(path, error)` hears of those, and of a read that the disk has failed at every try.
export class QueueStream {
  isEnded = false
  isBlocked = false // the disk cut the last read short, and the next goes on from the same frame
  failedPaths = new Set()
  emptyItemsInARow = 0

  constructor ({ files, repeat }, cursor, readers, onFailure) {
    Object.assign(this, { files, repeat, readers, onFailure })
    this.index = itemIndexOf(files, cursor)
    this.frame = cursor.frame
  }

  // Resolves with pieces, { itemId, frame, left, right }, of about `wantedFrames` in all.
  // There are fewer, perhaps none, if it ends or is blocked.
  read (wantedFrames) {
    return this.readers.inTurn(async () => {
      const pieces = []
      this.isBlocked = false
      for (let frames = 0; frames < wantedFrames / 2 && !this.isEnded && !this.isBlocked;) {
        const piece = await this.readPiece(wantedFrames - frames)
        if (!piece) continue
        pieces.push(piece)
        frames += piece.left.length
      }
      return pieces
    })
  }

  async readPiece (wantedFrames, triesLeft = TRIES_PER_READ) {
    const { id: itemId, path } = this.files[this.index]
    const { frame } = this
    if (this.failedPaths.has(path)) return this.nextItem()
    try {
      const reader = await this.readers.use(path)
      if (frame >= reader.frameCount) return this.nextItem()
      const { left, right } = await reader.read(frame, wantedFrames)
      this.frame += left.length
      this.emptyItemsInARow = -1
      return { itemId, frame, left, right }
    } catch (error) {
      if (isFault(error)) this.failedPaths.add(path)
      else if (triesLeft > 1) return this.readPiece(wantedFrames, triesLeft - 1)
      else this.isBlocked = true
      this.readers.forget(path)
      this.onFailure(path, error)
    }
  }

  nextItem () {
    const isLast = this.index === this.files.length - 1
    if ((isLast && !this.repeat) || ++this.emptyItemsInARow > this.files.length) this.isEnded = true
    this.index = isLast ? 0 : this.index + 1
    this.frame = 0
  }

  cancel () {
    this.isEnded = true
  }
}
