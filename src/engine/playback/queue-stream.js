import { itemIndexOf } from './timeline'

// A queue's samples from a cursor onwards: item after item, lap after lap, with unreadable items skipped.
export class QueueStream {
  isEnded = false
  failedPaths = new Set()
  emptyItemsInARow = 0

  constructor ({ files, repeat }, cursor, readers, onFailure) {
    Object.assign(this, { files, repeat, readers, onFailure })
    this.index = itemIndexOf(files, cursor)
    this.frame = cursor.frame
  }

  // Resolves with pieces, { itemId, frame, left, right }, of about `wantedFrames` in all; fewer at the end.
  read (wantedFrames) {
    return this.readers.inTurn(async () => {
      const pieces = []
      for (let frames = 0; frames < wantedFrames / 2 && !this.isEnded;) {
        const piece = await this.readPiece(wantedFrames - frames)
        if (!piece) continue
        pieces.push(piece)
        frames += piece.left.length
      }
      return pieces
    })
  }

  async readPiece (wantedFrames) {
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
      this.failedPaths.add(path)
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
