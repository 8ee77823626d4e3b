import { hasBlast } from './levels'
import { endOf, lastOf } from './packets'

// A decoder that resamples keeps this much back at the end. No packet is so short.
const HELD_BACK_FRAMES = 48

// After this many tries at one stretch of damage, the rest of it stays silent.
const MAX_ATTEMPTS = 96

const isLossy = codec => codec.preRollFrames > 0

// With those before them that a lossy decoder needs to settle.
export async function packetsToDecode ({ codec, packets }, startFrame, endFrame) {
  const margin = isLossy(codec) ? 2 * HELD_BACK_FRAMES : 0
  const found = await packets(Math.max(0, startFrame - codec.preRollFrames), endFrame + margin)
  return codec.dropSparePreRoll?.(found, startFrame) ?? found
}

// Packets are decoded together only if they follow on and have the same channels: a change crashes the phone's decoder.
export function splitIntoRuns (packets, codec) {
  const runs = []
  let runChannels
  packets.forEach((packet, index) => {
    const channels = codec.channelsOf?.(packet.data) ?? runChannels
    const followsOn = index > 0 && packet.startFrame === endOf(packets[index - 1])
    if (!followsOn || channels !== (runChannels ?? channels)) runs.push([])
    lastOf(runs).push(packet)
    runChannels = channels
  })
  return runs
}

// Null unless it is all there and sane: at a bad packet, decoders stop or skip without a word.
// `ratio` is of the rate that it is decoded at to the codec's.
export async function ifIntact (decoding, { codec, frames, ratio = 1 }) {
  const channels = await decoding.catch(() => null)
  const isWhole = channels && Math.abs(channels[0].length - frames * ratio) <= HELD_BACK_FRAMES * Math.max(1, ratio)
  return isWhole && !(isLossy(codec) && hasBlast(channels, codec.blastLevel)) ? channels : null
}

async function decodeWhole (packets, codec) {
  const startFrame = codec.firstPacketIsSilent ? endOf(packets[0]) : packets[0].startFrame
  const frames = endOf(lastOf(packets)) - startFrame
  const channels = frames ? await ifIntact(codec.decode(packets), { codec, frames }) : []
  return channels && { startFrame, channels }
}

// Decodes the longest good stretch, drops the packet that ends it, and goes on from there.
async function decodeAroundDamage (packets, codec) {
  const pieces = []
  let attempts = 0
  for (let rest = packets; rest.length && attempts < MAX_ATTEMPTS;) {
    let good = { count: 0 }
    // The count starts small, so that a row of bad packets costs one try each.
    for (let tooMany = rest.length + 1; good.count + 1 < tooMany; attempts++) {
      const count = Math.min(4 * good.count + 1, Math.ceil((good.count + tooMany) / 2), tooMany - 1)
      const piece = await decodeWhole(rest.slice(0, count), codec)
      if (piece) good = { count, piece }
      else tooMany = count
    }
    if (good.piece) pieces.push(good.piece)
    rest = rest.slice(good.count + 1)
  }
  return pieces
}

// Gives pieces `{ startFrame, channels }`: just one, unless there is damage.
export async function decodeFrames (stream, startFrame, endFrame) {
  const { codec } = stream
  const pieces = []
  for (const run of splitIntoRuns(await packetsToDecode(stream, startFrame, endFrame), codec)) {
    const whole = await decodeWhole(run, codec)
    pieces.push(...whole ? [whole] : await decodeAroundDamage(run, codec))
  }
  return pieces.filter(({ channels }) => channels.length)
}
