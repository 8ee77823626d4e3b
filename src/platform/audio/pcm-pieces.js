// A piece is { left, right }: a run of stereo samples.
export const countFrames = pieces => pieces.reduce((frames, { left }) => frames + left.length, 0)

export function copyPieces (pieces, left, right) {
  let frame = 0
  for (const piece of pieces) {
    left.set(piece.left, frame)
    right.set(piece.right, frame)
    frame += piece.left.length
  }
}

export function joinPieces (pieces) {
  const frames = countFrames(pieces)
  const joined = { left: new Float32Array(frames), right: new Float32Array(frames) }
  copyPieces(pieces, joined.left, joined.right)
  return joined
}

export function silentPiece (frames) {
  const zeros = new Float32Array(frames)
  return { left: zeros, right: zeros }
}
