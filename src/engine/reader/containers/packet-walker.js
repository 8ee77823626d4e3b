// Gives a container's packets exact positions. Its own may be rounded or jittery, so they serve only to seek
// and to notice gaps: from one packet to the next, frames are counted.
import { endOf, lastOf, overlapping } from '../packets'
import { DRIFT_SECONDS } from './stamps'

const MAX_HELD_PACKETS = 8192

// `batchesAt(frame)` is an async generator of `{ packets, followsOn }`, from a packet at or before that frame.
// Gives a stream's `packets(startFrame, endFrame)`.
export function packetWalker (batchesAt, { sampleRateHz }) {
  let held = []
  let batches = null

  function hold (packet, previous) {
    const inStep = previous?.frames > 0 && Math.abs(packet.startFrame - endOf(previous)) < DRIFT_SECONDS * sampleRateHz
    if (inStep) packet.startFrame = endOf(previous)
    if (previous?.frames === 0) previous.startFrame = packet.startFrame
    held.push(packet)
  }

  return async (startFrame, endFrame) => {
    const isHeld = held.length && startFrame >= held[0].startFrame && startFrame <= endOf(lastOf(held))
    if (!isHeld) [held, batches] = [[], batchesAt(startFrame)]
    function dropEarly () {
      held = held.filter((packet, index) => endOf(packet) >= startFrame || index === held.length - 1)
    }
    const needsMore = () => !held.length || endOf(lastOf(held)) < endFrame || !lastOf(held).frames
    dropEarly()
    while (needsMore() && held.length < MAX_HELD_PACKETS) {
      const { value: batch } = await batches.next().catch(error => {
        // The generator is spent, so the next call must seek.
        held = []
        throw error
      })
      if (!batch) break
      batch.packets.forEach((packet, index) => hold(packet, index || batch.followsOn ? lastOf(held) : undefined))
      if (endOf(lastOf(held)) < startFrame) dropEarly()
    }
    return overlapping(held, startFrame - 1, endFrame)
  }
}
