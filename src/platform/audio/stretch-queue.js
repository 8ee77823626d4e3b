import { Stretch } from '@soundtouchjs/core'

const FEED_FRAMES = 1024
const COARSE_STEP_FRAMES = 8
const FINER_STEPS = [[-4, 4], [-2, 2], [-1, 1]]

// A long search for each splice keeps chords and bass in tune. Short sequences keep consonants, and drop or double
// fewer beats. docs/measurements.md has the figures.
function windowsFor (speed) {
  if (speed < 1) return { sequenceMs: 60, seekWindowMs: 40, overlapMs: 20 }
  if (speed <= 1.5) return { sequenceMs: 40, seekWindowMs: 20, overlapMs: 20 }
  return { sequenceMs: 14, seekWindowMs: 14, overlapMs: 7 }
}

class CloselySearchedStretch extends Stretch {
  // The library tapers only one of the two pieces that it compares, which shifts the best match and detunes bass.
  preCalculateCorrelationReferenceStereo () {
    this.refMidBuffer.set(this.midBuffer)
    this.refMidBufferEnergy = this.midBuffer.reduce((sum, sample) => sum + sample * sample, 0)
  }

  // Its quick search for a splice tries a dozen places, and its full one is too slow for the audio thread.
  getQuickScanOffsets (stage) {
    if (stage) return FINER_STEPS[stage - 1]
    return Array.from({ length: this.seekLength / COARSE_STEP_FRAMES }, (_, step) => step * COARSE_STEP_FRAMES)
  }
}

// Stereo samples in, the same sound at another speed out. The browser's worklet and its export share it.
export class StretchQueue {
  pieces = []
  frameInPiece = 0

  constructor ({ speed, sampleRate }) {
    if (speed === 1) return
    this.stretch = new CloselySearchedStretch({ sampleRate, createBuffers: true })
    this.stretch.setStretchParameters(windowsFor(speed))
    this.stretch.tempo = speed
    this.feed = { left: new Float32Array(FEED_FRAMES), right: new Float32Array(FEED_FRAMES) }
    this.interleaved = new Float32Array(2 * FEED_FRAMES)
  }

  enqueue (piece) {
    this.pieces.push(piece)
  }

  // Fills the two arrays, or as much of them as the queue allows.
  pull (left, right) {
    if (!this.stretch) return this.take(left, right)

    const { outputBuffer } = this.stretch
    while (outputBuffer.frameCount < left.length && this.pieces.length) this.stretchMore()
    const frames = Math.min(left.length, outputBuffer.frameCount)
    const { vector, startIndex } = outputBuffer
    for (let frame = 0; frame < frames; frame++) {
      left[frame] = vector[startIndex + 2 * frame]
      right[frame] = vector[startIndex + 2 * frame + 1]
    }
    outputBuffer.receive(frames)
    return frames
  }

  stretchMore () {
    const { feed: { left, right }, interleaved, stretch } = this
    const frames = this.take(left, right)
    for (let frame = 0; frame < frames; frame++) {
      interleaved[2 * frame] = left[frame]
      interleaved[2 * frame + 1] = right[frame]
    }
    stretch.inputBuffer.putSamples(interleaved, 0, frames)
    stretch.process()
  }

  take (left, right) {
    let filled = 0
    while (filled < left.length && this.pieces.length) {
      const [piece] = this.pieces
      const end = Math.min(piece.left.length, this.frameInPiece + left.length - filled)
      left.set(piece.left.subarray(this.frameInPiece, end), filled)
      right.set(piece.right.subarray(this.frameInPiece, end), filled)
      filled += end - this.frameInPiece
      this.frameInPiece = end % piece.left.length
      if (!this.frameInPiece) this.pieces.shift()
    }
    return filled
  }
}
