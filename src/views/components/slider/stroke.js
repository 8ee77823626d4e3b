// What a finger on a slider means. Lengths are in points, from where it landed.
import { snapToRange } from './range'

// A stroke is a drag once it has gone this far sideways, unless it first went `SCROLL_SLOP` up or down.
export const DRAG_SLOP = 16
export const SCROLL_SLOP = 10
// A thumb rolls this far as it lifts.
const LIFT_ROLL = 28
const DETENT_REACH = 4
const LONG_DRAG = 100
// Height over width, which is 35 degrees.
const STEEPEST_DRAG = 0.7
// No thumb's arc stays level for this far.
const LEVEL_REACH = 40

export const NEW_STROKE = { across: 0, side: 0, reach: 0, isLevel: false, isScroll: false }

// A thumb scrolls in an arc, which may set off sideways. So a drag that gets steep was a scroll.
export function extendStroke (stroke, across, down) {
  if (stroke.isScroll) return stroke
  const reach = Math.max(stroke.reach, Math.abs(across))
  if (Math.abs(down) > Math.max(reach * STEEPEST_DRAG, LIFT_ROLL)) return { ...stroke, isScroll: true }
  const isLevel = reach >= LEVEL_REACH && Math.abs(down) <= SCROLL_SLOP
  return { across, side: stroke.side || Math.sign(across), reach, isLevel, isScroll: false }
}

// The value moves from where it was, never to where the finger is, and its knob never outruns the finger.
export function draggedValue ({ across, side }, startValue, { min, max, step, taper, detent }, railWidth) {
  const rate = Math.min(1, taper.toPoints(max) / railWidth)
  const points = taper.toPoints(startValue) + (across - side * DRAG_SLOP) * rate
  const isAtDetent = detent !== undefined && Math.abs(points - taper.toPoints(detent)) < DETENT_REACH
  return isAtDetent ? detent : snapToRange(taper.toValue(points), min, max, step)
}

// A cancelled drag is undone, unless it had turned the sound well down: it must not jump back up.
export const isSafeToUndo = ({ across }, taper) => across * (taper?.quieterSide ?? 0) < LONG_DRAG
