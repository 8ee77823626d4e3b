// mediabunny's packets, as the packet walker takes them.
import { nullIfDamaged } from '../refuse'

const SKIP_SECONDS = 0.25
const MAX_SKIPS = 16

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

  async function * batchesAt (frame) {
    let packet = (frame > 0 && await packetAt(originSeconds + frame / sampleRateHz).catch(nullIfDamaged)) || await sink.getFirstPacket()
    for (let previous = null; packet;) {
      // A copy, because the view keeps a whole cluster of picture alive.
      const data = packet.data.slice()
      yield { packets: [{ data, startFrame: frameAt(packet.timestamp), frames: codec.countFrames(data, previous) }], followsOn: Boolean(previous) }
      if (packet.sequenceNumber === finalNumber) return
      const next = await sink.getNextPacket(packet).catch(nullIfDamaged)
      previous = next && data
      packet = next ?? await skipDamage(packet)
    }
  }

  return { frameAt, batchesAt }
}
