// The reader, for tests that run it on a real decoder through scripts/host.
import { openReader } from '@engine/reader'

export { probeFile } from '@engine/reader'

// Reads as the engine does, going back to the start at the end. `pieceFrames` are asked for in turn.
export async function readFrames (path, { fromFrame = 0, frames, pieceFrames = [22050, 132300] } = {}) {
  const reader = await openReader(path)
  const length = frames ?? reader.frameCount - fromFrame
  const [left, right] = [new Float32Array(length), new Float32Array(length)]
  for (let done = 0, turn = 0; done < length; turn++) {
    const wanted = Math.min(length - done, pieceFrames[turn % pieceFrames.length])
    const piece = await reader.read((fromFrame + done) % reader.frameCount, wanted)
    if (!piece.left.length) throw new Error('The reader gave no frames')
    left.set(piece.left, done)
    right.set(piece.right, done)
    done += piece.left.length
  }
  reader.close()
  return { frameCount: reader.frameCount, left, right }
}
