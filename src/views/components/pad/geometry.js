// Between a track's spot ({ x, y, distance }) and points on a square pad `size` across.
// All of it runs on the UI thread. A worklet can call only those defined above it.

export const RADIUS_AT_ONE_METRE = 13
export const HEAD_RADIUS = 23
export const HALO_SCALE = 1.42

const EDGE_SHARE = 0.085
const MIN_REACH = 26
const SHRINK_POWER = 0.36
const PHONE_PAD_SIZE = 340

export function clamp (value, min, max) {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

// How much bigger than on a phone the head and dots are drawn. They grow more slowly than the pad.
export function drawingScale (size) {
  'worklet'
  return Math.sqrt(size / PHONE_PAD_SIZE)
}

// From the centre to x = 1. The rest is a margin, so that a dot at the edge is whole.
export function travel (size) {
  'worklet'
  return size * (0.5 - EDGE_SHARE)
}

export function toCircle ({ x, y, distance }, size) {
  'worklet'
  return {
    x: size / 2 + x * travel(size),
    y: size / 2 - y * travel(size),
    radius: RADIUS_AT_ONE_METRE * drawingScale(size) / Math.pow(distance, SHRINK_POWER)
  }
}

export function gapBetween (a, b) {
  'worklet'
  return Math.hypot(a.x - b.x, a.y - b.y)
}

// The id of the dot nearest to a point and within a finger's reach of it, or null.
// Of dots that lie on each other, `favouredId` wins, and else the last, which is drawn on top.
export function dotAt (point, spots, size, favouredId) {
  'worklet'
  let nearestId = null
  let nearestGap = Infinity
  for (const id of Object.keys(spots)) {
    const circle = toCircle(spots[id], size)
    const gap = gapBetween(point, circle)
    const rankedGap = id === favouredId ? gap - 1 : gap
    if (gap <= Math.max(MIN_REACH, circle.radius) && rankedGap <= nearestGap) {
      nearestId = id
      nearestGap = rankedGap
    }
  }
  return nearestId
}
