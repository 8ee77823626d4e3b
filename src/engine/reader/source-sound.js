// A stream's sound at its own sample rate, counted from the first frame that is heard.
import { decodeFrames } from './decode-packets'
import { endOf, spansWithin } from './packets'
import { assemble, foldToStereo } from './stereo'

// Exactly those frames. What cannot be decoded is silent.
export async function readSourceSound (stream, startFrame, endFrame) {
  const pieces = []
  for (const span of spansWithin(stream.spans, startFrame, endFrame)) {
    const [from, to] = [span.startFrame, endOf(span)]
    const shift = span.startFrame - span.offsetFrames
    for (const piece of await decodeFrames(stream, from, to)) {
      const start = Math.max(from, piece.startFrame)
      const end = Math.min(to, piece.startFrame + piece.channels[0].length)
      if (start >= end) continue
      const channels = piece.channels.map(samples => samples.subarray(start - piece.startFrame, end - piece.startFrame))
      pieces.push({ sound: foldToStereo(channels, stream.codec.channelMask), offset: start - shift - startFrame })
    }
  }
  return assemble(pieces, endFrame - startFrame)
}
