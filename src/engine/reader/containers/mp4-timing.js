// When an MP4 track's packets are meant to sound. Packets are found by counting their frames, but where clips
// were joined, or a recorder dropped some sound, the table of durations leaves gaps and overlaps between them.
import { openTable } from './mp4-table'
import { DRIFT_SECONDS, JUMP_SECONDS, STEADY_PACKETS } from './stamps'

const ROW_BYTES = 8
const ROWS_PER_READ = 2 ** 15

export const openDurations = (file, box) => openTable(file, box, { rowBytes: ROW_BYTES })

// Encoders mark their padding by giving the last packet less time.
export const lastPacketTicks = async durations =>
  durations.rows ? (await durations.read(durations.rows - 1, 1)).getUint32(4) : 0

// Gives `{ frame, shiftFrames }` for each place from which the packets sound later, or earlier, than their count says.
async function findShifts (durations, { framesPerTick, packetFrames, sampleRateHz, frameCount }) {
  const shifts = [{ frame: 0, shiftFrames: 0 }]
  let [frame, drift, steadyDrift, obeyedDrift] = [0, 0, NaN, 0]
  for (let firstRow = 0; firstRow < durations.rows && frame < frameCount; firstRow += ROWS_PER_READ) {
    const view = await durations.read(firstRow, ROWS_PER_READ)
    for (let offset = 0; offset < view.byteLength && frame < frameCount; offset += ROW_BYTES) {
      const count = view.getUint32(offset)
      const isSteady = count >= STEADY_PACKETS
      const hasJumped = isSteady && Math.abs(drift - steadyDrift) > JUMP_SECONDS * sampleRateHz
      if (hasJumped || Math.abs(drift - obeyedDrift) > DRIFT_SECONDS * sampleRateHz) {
        obeyedDrift = drift
        shifts.push({ frame, shiftFrames: Math.round(drift) })
      }
      if (isSteady) steadyDrift = drift
      else drift += count * (view.getInt32(offset + 4) * framesPerTick - packetFrames)
      frame += count * packetFrames
    }
  }
  return shifts
}

// The spans that put the counted frames on the track's clock.
// An overlap cuts the earlier one short: its end is padding.
export async function readTimedSpans (durations, format) {
  const spans = []
  let [endFrame, endOffset] = [format.frameCount, Infinity]
  for (const { frame, shiftFrames } of (await findShifts(durations, format)).reverse()) {
    const offsetFrames = frame + shiftFrames
    spans.push({ offsetFrames, startFrame: frame, frames: Math.min(endFrame - frame, endOffset - offsetFrames) })
    endFrame = frame
    endOffset = Math.min(endOffset, offsetFrames)
  }
  return spans.reverse()
}
