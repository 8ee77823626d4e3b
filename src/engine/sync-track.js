import { trackGain } from './track-fields'

const sameItems = (a, b, same) => a.length === b?.length && a.every((item, index) => same(item, b[index]))
const sameFile = (a, b) => a.id === b.id && a.path === b.path && a.durationMs === b.durationMs

// Turns a track into engine calls: those that differ from `previous`, or all of them.
// Playback, export and the render command all come through here, so they cannot disagree.
export function syncTrack (engine, track, previous = {}) {
  const { id, x, y, distance } = track
  const changed = (...fields) => fields.some(field => track[field] !== previous[field])

  if (!sameItems(track.files, previous.files, sameFile)) engine.load(id, track.files)
  if (changed('volume', 'distance')) engine.setGain(id, trackGain(track))
  if (changed('speed')) engine.setSpeed(id, track.speed)
  if (!sameItems(track.eq, previous.eq, Object.is)) engine.setEqBands(id, track.eq)
  if (changed('repeat')) engine.setRepeat(id, track.repeat)
  if (changed('swapLR')) engine.setSwapLR(id, track.swapLR)
  if (changed('x')) engine.setPan(id, x)
  // Adding zero clears a negative zero, which atan2 would take for "behind".
  if (changed('x', 'y', 'distance')) engine.setSpatial(id, Math.atan2(x, y + 0), distance)
  if (changed('mode')) engine.setMode(id, track.mode)
}
