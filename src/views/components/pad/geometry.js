// Between a track's spot ({ x, y, distance }) and points on the pad.
// The worklets run on the UI thread, and each can call only those defined above it.

export const RADIUS_AT_ONE_METRE = 12.5
export const HEAD_RADIUS = 23

const PHONE_PAD_SIZE = 340
const MARGIN = { share: 0.1, min: 22 }
const SHRINK_POWER = 0.18
// Any smaller, and the farthest dot could not hold its number.
const MIN_DOT_SCALE = 0.96
const MAX_DOT_SCALE = 1.25
const SLOT_RADIUS = 17
const LINE_HEIGHT = 16
const CAPTION_WIDTH = 42
const MAX_TEXT_SCALE = 1.3
// A pad this small has room for 16 dots only at the ordinary text size.
const SMALLEST_PAD_SIZE = 190

export const boxAround = ({ x, y }, width, height = width) =>
  ({ left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 })

export const overlaps = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom

// The measures of a pad. Sounds lie in a square at its middle, and labels may use all of it.
// `travel` is from the centre to x = 1. `slotRadius` is the room that a dot is given whatever its distance, and half
// the height of a label. The head and the dots grow more slowly than the pad.
export function frameOf (width, height, wantedTextScale = 1) {
  const size = Math.min(width, height)
  const centre = { x: width / 2, y: height / 2 }
  const maxTextScale = clamp(size / SMALLEST_PAD_SIZE, 1, MAX_TEXT_SCALE)
  const textScale = Math.min(wantedTextScale, maxTextScale)
  const headScale = Math.sqrt(size / PHONE_PAD_SIZE)
  const dotScale = clamp(headScale, MIN_DOT_SCALE, MAX_DOT_SCALE)
  const slotRadius = Math.round(Math.max(SLOT_RADIUS * dotScale, LINE_HEIGHT * textScale))
  const travel = size / 2 - Math.max(MARGIN.min, size * MARGIN.share)
  const captionHeight = LINE_HEIGHT * textScale
  const captionOffset = Math.min(centre.y, travel + slotRadius + captionHeight + 1) - captionHeight / 2
  const captionAt = y => boxAround({ x: centre.x, y }, CAPTION_WIDTH * textScale, captionHeight)
  return {
    width,
    height,
    centre,
    travel,
    textScale,
    maxTextScale,
    headScale,
    dotScale,
    slotRadius,
    head: boxAround(centre, 2 * HEAD_RADIUS * headScale),
    captions: [captionAt(centre.y - captionOffset), captionAt(centre.y + captionOffset)]
  }
}

export function clamp (value, min, max) {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

export function gapBetween (a, b) {
  'worklet'
  return Math.hypot(a.x - b.x, a.y - b.y)
}

export function toPoint ({ x, y }, { centre, travel }) {
  'worklet'
  return { x: centre.x + x * travel, y: centre.y - y * travel }
}

export function dotRadius (distance, { dotScale }) {
  'worklet'
  return RADIUS_AT_ONE_METRE * dotScale / Math.pow(distance, SHRINK_POWER)
}

// A label is on the dot's right (`side` 1) or left (-1), and `gap` away from it.
export function labelBox ({ x, y }, { side, gap, width }, { slotRadius }) {
  'worklet'
  const near = x + side * (slotRadius + gap)
  const far = near + side * width
  return { left: Math.min(near, far), top: y - slotRadius, right: Math.max(near, far), bottom: y + slotRadius }
}
