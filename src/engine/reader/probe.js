import { decodeFrames } from './decode-packets'
import { endOf, lastOf } from './packets'
import { refuseDamaged } from './refuse'

const TRIAL_FRAMES = 4096
// A damaged start should not condemn a file.
const TRIAL_PLACES = [0, 0.5]
const MAX_STEREO_SEARCHES = 16

function frameAt ({ spans }, share) {
  const [{ startFrame }] = spans
  return startFrame + Math.floor(share * (endOf(lastOf(spans)) - startFrame))
}

// Only decoding shows that a file will play, and how many channels it has: HE-AAC hides its second.
async function decodedChannels (stream) {
  for (const share of TRIAL_PLACES) {
    const from = frameAt(stream, share)
    const pieces = await decodeFrames(stream, from, from + TRIAL_FRAMES)
    if (pieces.length) return Math.max(...pieces.map(({ channels }) => channels.length))
  }
  return refuseDamaged()
}

// A book that opens in mono may have stereo chapters.
async function hasStereoPart (stream) {
  const { codec, packets, seconds } = stream
  const searches = codec.channelsOf ? Math.min(MAX_STEREO_SEARCHES, Math.floor(seconds)) : 0
  for (let search = 0; search < searches; search++) {
    const frame = frameAt(stream, (search + 0.5) / searches)
    if ((await packets(frame, frame + 1)).some(({ data }) => codec.channelsOf(data) === 2)) return true
  }
  return false
}

async function countChannels ([first, ...rest]) {
  const decoded = await decodedChannels(first)
  const stated = first.codec.channels
  const channels = Math.max(stated > 2 ? stated : decoded, ...rest.map(({ codec }) => codec.channels))
  return channels === 1 && await hasStereoPart(first) ? 2 : channels
}

export const probe = async ({ kind, seconds, streams }) =>
  ({ kind, durationMs: Math.max(1, Math.round(1000 * seconds)), channels: await countChannels(streams) })
