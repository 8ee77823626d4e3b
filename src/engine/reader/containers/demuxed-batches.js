// mediabunny's packets, as the packet walker takes them.
import { nullIfDamaged } from '../refuse'
import { JUMP_SECONDS, STEADY_PACKETS } from './stamps'

const SKIP_SECONDS = 0.25
const MAX_SKIPS = 16
// Matroska's stamps are in milliseconds.
const ROUNDING_SECONDS = 0.0011

// Frame 0 is at `originSeconds` on the container's clock. `finalNumber` is its last packet's.
export function demuxedBatches ({ sink, packetAt, codec, originSeconds, finalNumber }) {
  const { sampleRateHz, stepFrames } = codec
  const frameAt = seconds => Math.round((seconds - originSeconds) * sampleRateHz / stepFrames) * stepFrames

  // Damage ends mediabunny's walk, but it can seek beyond.
  async function skipDamage ({ timestamp, sequenceNumber }) {
    for (let skips = 1; skips <= MAX_SKIPS; skips++) {
      const packet = await packetAt(timestamp + skips * SKIP_SECONDS).catch(nullIfDamaged)
      if (packet?.sequenceNumber > sequenceNumber) return packet
    }
    return null
  }

  const gapSeconds = (packet, previous) =>
    packet.timestamp - previous.timestamp - codec.countFrames(previous.data) / sampleRateHz

  async function startsSteadyRun (first) {
    for (let count = 1, packet = first; count < STEADY_PACKETS; count++) {
      const next = await sink.getNextPacket(packet).catch(nullIfDamaged)
      if (!next || Math.abs(gapSeconds(next, packet)) > ROUNDING_SECONDS) return false
      packet = next
    }
    return true
  }

  // Gives a function that is shown each packet in turn, and says whether a joined clip starts there.
  function joinFinder () {
    let [steadyCount, jumpSeconds] = [0, NaN]
    return async (packet, previous) => {
      const gap = gapSeconds(packet, previous)
      if (Math.abs(gap) <= ROUNDING_SECONDS) {
        if (++steadyCount >= STEADY_PACKETS) jumpSeconds = 0
        return false
      }
      steadyCount = 0
      jumpSeconds += gap
      return Math.abs(jumpSeconds) > JUMP_SECONDS && startsSteadyRun(packet)
    }
  }

  async function * batchesAt (frame) {
    const sought = frame > 0 && await packetAt(originSeconds + frame / sampleRateHz).catch(nullIfDamaged)
    let packet = sought || await sink.getFirstPacket()
    const startsClip = joinFinder()
    for (let previous = null; packet;) {
      // A copy, because the view keeps a whole cluster of picture alive.
      const data = packet.data.slice()
      const placed = { data, startFrame: frameAt(packet.timestamp), frames: codec.countFrames(data, previous?.data) }
      // Muxers disagree on where a Vorbis packet starts, so its stamps jump at every change of block size.
      const isCounted = previous && (codec.firstPacketIsSilent || !await startsClip(packet, previous))
      yield { packets: [placed], followsOn: Boolean(isCounted) }
      if (packet.sequenceNumber === finalNumber) return
      const next = await sink.getNextPacket(packet).catch(nullIfDamaged)
      previous = next && packet
      packet = next ?? await skipDamage(packet)
    }
  }

  return { frameAt, batchesAt }
}
