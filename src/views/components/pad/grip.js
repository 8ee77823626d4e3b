// What the fingers on the pad are doing, as a value that each touch event replaces. It runs on the UI thread.
// The library's pinch is not used: it starts late, and cannot say which dot is under the fingers.
// A dot is { id, spot, x, y, pin, label }, and `pad` is { dots, selectedId, frame }.
import { TRACK_RANGES } from '@core/tracks'

import { clamp, dotRadius, gapBetween, labelBox, toPoint } from './geometry'

const { x: X_RANGE, y: Y_RANGE, distance: DISTANCE_RANGE } = TRACK_RANGES
// How far outside its slot a dot can still be taken.
const REACH = 9
// A sloppy tap must not nudge a dot.
const DRAG_SLOP = 10
// Up to here, a finger that is then joined by another was only settling for a pinch.
const DRIFT = 32
// Over this much of a drag, the sound of a dot that stood aside catches up with the finger.
const CATCH_UP = 32
const PINCH_SLOP = 6
// Fingers that land closer than this would change the distance many times over with a twitch.
const MIN_PINCH_GAP = 60
// 8 dB.
const MAX_GAIN_IN_ONE_GO = 2.5

// `dot` is the one held, as it was when the drag or pinch began, and `starts` are the fingers' places then.
// `moved` is that dot now, once it has changed. `selectedId` is the track that the touch selects, and that a pinch
// would take. `undone` is a dot to be put back as it was.
export const NO_GRIP = { fingers: [], starts: [], dot: null, farthest: 0, moved: null, selectedId: null, undone: null }

// What is seen at a point, or else the dot within a finger's reach, as { dot, isLabel }. The selected dot is on top.
export function targetAt (point, { dots, selectedId, frame }) {
  'worklet'
  let nearest = null
  let nearestGap = frame.slotRadius + REACH
  let labelled = null
  for (const dot of dots) {
    const gap = gapBetween(point, dot)
    if (dot.id === selectedId && gap <= dotRadius(dot.spot.distance, frame)) return { dot, isLabel: false }
    if (gap <= nearestGap) {
      nearest = dot
      nearestGap = gap
    }
    const box = labelBox(dot, dot.label, frame)
    if (point.x > box.left && point.x < box.right && point.y > box.top && point.y < box.bottom) labelled = dot
  }
  const isLabel = labelled !== null && labelled !== nearest && nearestGap > frame.slotRadius
  return { dot: isLabel ? labelled : nearest, isLabel }
}

// The dot made `factor` times as near. Loudness goes as 1 / distance beyond 1 m, and one gesture, which began at
// `startDistance`, can add only so much.
export function broughtNearer (dot, factor, startDistance) {
  'worklet'
  const nearest = startDistance > MAX_GAIN_IN_ONE_GO ? startDistance / MAX_GAIN_IN_ONE_GO : DISTANCE_RANGE.min
  return { ...dot, spot: { ...dot.spot, distance: clamp(dot.spot.distance / factor, nearest, DISTANCE_RANGE.max) } }
}

export function centred (dot, { centre }) {
  'worklet'
  return { ...dot, ...centre, pin: centre, spot: { ...dot.spot, x: 0, y: 0 } }
}

function dragged ({ dot, starts, fingers, farthest }, frame) {
  'worklet'
  const shareAside = 1 - clamp((farthest - DRAG_SLOP) / CATCH_UP, 0, 1)
  const aside = { x: dot.x - dot.pin.x, y: dot.y - dot.pin.y }
  const byX = fingers[0].x - starts[0].x + aside.x * (1 - shareAside)
  const byY = fingers[0].y - starts[0].y + aside.y * (1 - shareAside)
  const spot = {
    x: clamp(dot.spot.x + byX / frame.travel, X_RANGE.min, X_RANGE.max),
    y: clamp(dot.spot.y - byY / frame.travel, Y_RANGE.min, Y_RANGE.max),
    distance: dot.spot.distance
  }
  const pin = toPoint(spot, frame)
  return { ...dot, spot, pin, x: pin.x + aside.x * shareAside, y: pin.y + aside.y * shareAside }
}

function pinched ({ dot, starts, fingers, moved }) {
  'worklet'
  const startGap = gapBetween(starts[0], starts[1])
  const spread = gapBetween(fingers[0], fingers[1]) - startGap
  if (!moved && Math.abs(spread) <= PINCH_SLOP) return null
  return broughtNearer(dot, 1 + spread / Math.max(MIN_PINCH_GAP, startGap), dot.spot.distance)
}

export function fingerDown (grip, finger, pad) {
  'worklet'
  if (grip.fingers.length === 2) return grip
  const fingers = [...grip.fingers, finger]
  const begun = { ...NO_GRIP, fingers, starts: fingers }
  if (fingers.length === 1) {
    // Labels cover much of a full pad. One selects only when tapped or dragged, so that a pinch can begin on it.
    const { dot, isLabel } = targetAt(finger, pad)
    return { ...begun, dot, selectedId: dot && !isLabel ? dot.id : pad.selectedId }
  }
  if (grip.moved && grip.farthest > DRIFT) {
    return { ...begun, dot: grip.moved, moved: grip.moved, selectedId: grip.moved.id }
  }
  const selectedId = grip.selectedId ?? pad.selectedId
  const dot = grip.dot?.id === selectedId ? grip.dot : pad.dots.find(({ id }) => id === selectedId) ?? null
  return { ...begun, dot, selectedId, undone: grip.moved && grip.dot }
}

export function fingersMoved (grip, touches, frame) {
  'worklet'
  if (grip.fingers.length === 0) return grip
  const fingers = grip.fingers.map(finger => touches.find(touch => touch.id === finger.id) ?? finger)
  const next = { ...grip, fingers, undone: null }
  if (!grip.dot) return next
  if (fingers.length === 2) return { ...next, moved: pinched(next) }
  next.farthest = Math.max(grip.farthest, gapBetween(fingers[0], grip.starts[0]))
  return next.farthest > DRAG_SLOP ? { ...next, moved: dragged(next, frame) } : next
}

// The finger that a pinch leaves behind holds nothing.
export function fingersUp (grip, touches) {
  'worklet'
  const fingers = grip.fingers.filter(finger => !touches.some(touch => touch.id === finger.id))
  return fingers.length === grip.fingers.length ? grip : { ...NO_GRIP, fingers, selectedId: grip.dot?.id ?? null }
}
