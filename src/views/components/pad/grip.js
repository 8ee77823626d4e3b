// What the fingers on the pad are doing, as a value that each touch event replaces. It runs on the UI thread.
// The library's pinch is not used: it starts late, and cannot say which dot is under the fingers.
import { TRACK_RANGES } from '@core/tracks'

import { clamp, dotAt, gapBetween, travel } from './geometry'

const { x: X_RANGE, y: Y_RANGE, distance: DISTANCE_RANGE } = TRACK_RANGES
// A tap, or the first finger of a pinch, must not nudge a dot.
const DRAG_SLOP = 5

// `trackId` is the dot that is held. `start` is its spot, and the fingers' places, when the drag or pinch began.
export const NO_GRIP = { fingers: [], trackId: null, start: null, isMoving: false }

// The spot after it is made `factor` times as near.
export function broughtNearer (spot, factor) {
  'worklet'
  return { ...spot, distance: clamp(spot.distance / factor, DISTANCE_RANGE.min, DISTANCE_RANGE.max) }
}

export function fingerDown (grip, finger, { spots, size, lastTouchedId }) {
  'worklet'
  if (grip.fingers.length === 2) return grip
  const fingers = [...grip.fingers, finger]
  let trackId = dotAt(finger, spots, size, lastTouchedId)
  if (fingers.length === 2) {
    const between = { x: (fingers[0].x + finger.x) / 2, y: (fingers[0].y + finger.y) / 2 }
    trackId = (grip.isMoving ? grip.trackId : dotAt(between, spots, size, lastTouchedId)) ?? grip.trackId ?? trackId ?? lastTouchedId
  }
  if (!spots[trackId]) return { ...NO_GRIP, fingers }
  return { fingers, trackId, start: { spot: spots[trackId], fingers }, isMoving: fingers.length === 2 }
}

export function fingersMoved (grip, touches) {
  'worklet'
  const fingers = grip.fingers.map(finger => touches.find(touch => touch.id === finger.id) ?? finger)
  const isMoving = grip.isMoving || (grip.start !== null && gapBetween(fingers[0], grip.start.fingers[0]) > DRAG_SLOP)
  return { ...grip, fingers, isMoving }
}

// The finger that a pinch leaves behind holds nothing.
export function fingersUp (grip, touches) {
  'worklet'
  const fingers = grip.fingers.filter(finger => !touches.some(touch => touch.id === finger.id))
  return fingers.length === grip.fingers.length ? grip : { ...NO_GRIP, fingers }
}

// Where the held dot now is, or null while it has not been moved.
export function grippedSpot ({ fingers, start, isMoving }, size) {
  'worklet'
  if (!isMoving) return null
  if (fingers.length === 2) {
    const startGap = Math.max(1, gapBetween(start.fingers[0], start.fingers[1]))
    return broughtNearer(start.spot, gapBetween(fingers[0], fingers[1]) / startGap)
  }
  return {
    x: clamp(start.spot.x + (fingers[0].x - start.fingers[0].x) / travel(size), X_RANGE.min, X_RANGE.max),
    y: clamp(start.spot.y - (fingers[0].y - start.fingers[0].y) / travel(size), Y_RANGE.min, Y_RANGE.max),
    distance: start.spot.distance
  }
}
