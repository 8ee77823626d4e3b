// Gives mediabunny's packets exact positions. Timestamps may be rounded or jittery, so they serve only to seek
// and to notice gaps: from one packet to the next, frames are counted.
import { endOf, lastOf, overlapping } from '../packets'
import { isFault } from '../refuse'

const GAP_SECONDS = 0.1
const SKIP_SECONDS = 0.25
const MAX_SKIPS = 16
const MAX_HELD_PACKETS = 8192

function nullIfDamaged (error) {
  if (isFault(error)) throw error
  return null
}

// Frame 0 is at `originSeconds` on the container's clock. `finalNumber` is its last packet's.
export function packetWalker ({ sink, packetAt, codec, originSeconds, finalNumber }) {
  const { sampleRateHz, stepFrames } = codec
  const frameAt = seconds => Math.round((seconds - originSeconds) * sampleRateHz / stepFrames) * stepFrames
  let held = []
  let newest = null

  function hold (packet, previous) {
    const stampedFrame = frameAt(packet.timestamp)
    const followsOn = previous?.frames > 0 && Math.abs(stampedFrame - endOf(previous)) < GAP_SECONDS * sampleRateHz
    const startFrame = followsOn ? endOf(previous) : stampedFrame
    if (previous?.frames === 0) previous.startFrame = startFrame
    // A copy, because the view keeps a whole cluster of picture alive.
    held.push({ data: packet.data.slice(), startFrame, frames: codec.countFrames(packet.data, previous?.data) })
    newest = packet
  }

  async function seek (frame) {
    held = []
    const packet = (frame > 0 && await packetAt(originSeconds + frame / sampleRateHz).catch(nullIfDamaged)) || await sink.getFirstPacket()
    hold(packet)
  }

  // Damage ends mediabunny's walk, but it can seek beyond.
  async function skipDamage () {
    for (let skips = 1; skips <= MAX_SKIPS; skips++) {
      const packet = await packetAt(newest.timestamp + skips * SKIP_SECONDS).catch(nullIfDamaged)
      if (packet?.sequenceNumber > newest.sequenceNumber) return packet
    }
    return null
  }

  async function packets (startFrame, endFrame) {
    if (!held.length || startFrame < held[0].startFrame || startFrame > endOf(lastOf(held))) await seek(startFrame)
    held = held.filter((packet, index) => endOf(packet) >= startFrame || index === held.length - 1)
    while ((endOf(lastOf(held)) < endFrame || !lastOf(held).frames) && held.length < MAX_HELD_PACKETS) {
      if (newest.sequenceNumber === finalNumber) break
      const next = await sink.getNextPacket(newest).catch(nullIfDamaged)
      const packet = next ?? await skipDamage()
      if (!packet) break
      hold(packet, next ? lastOf(held) : undefined)
    }
    return overlapping(held, startFrame - 1, endFrame)
  }

  return { frameAt, packets }
}
