// Files in, stereo at the engine's sample rate out. docs/formats.md says how.
import { openFile } from '@platform/storage/files'
import { openStreams, secondsOf } from './containers'
import { decodeFrames } from './decode-packets'
import { createReader } from './reader'
import { refuseDamaged } from './refuse'

export { MAX_FILE_BYTES } from './limits'
export { isFault } from './refuse'

const TRIAL_FRAMES = 4096
// A damaged start should not condemn a file.
const TRIAL_PLACES = [0, 0.5]

const openStoredStreams = async path => openStreams(await openFile(path), path)

// Only decoding shows that a file will play, and how many channels it has: HE-AAC hides its second.
async function countChannels (stream) {
  const [{ startFrame, frames }] = stream.spans
  for (const place of TRIAL_PLACES) {
    const from = startFrame + Math.floor(place * frames)
    const pieces = await decodeFrames(stream, from, Math.min(from + TRIAL_FRAMES, startFrame + frames))
    if (pieces.length) return stream.codec.channels > 2 ? stream.codec.channels : Math.max(...pieces.map(({ channels }) => channels.length))
  }
  return refuseDamaged()
}

export async function probeFile (path) {
  const streams = await openStoredStreams(path)
  const [first, ...rest] = streams
  return {
    kind: first.kind,
    durationMs: Math.max(1, Math.round(1000 * secondsOf(streams))),
    channels: Math.max(await countChannels(first), ...rest.map(({ codec }) => codec.channels))
  }
}

// `read(fromFrame, wantedFrames)` gives `{ left, right }` from exactly that frame, perhaps fewer than were wanted.
// One read at a time, and the caller must not change the arrays.
export const openReader = async path => createReader(await openStoredStreams(path))
