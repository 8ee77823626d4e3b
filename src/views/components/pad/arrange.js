// Decides where each dot and its label are drawn. Dots that would hide each other step aside, as labels do on a map,
// and a pin stays where the sound really is. Nothing here changes a track.
import { TARGET_SIZE } from '@styles'

import { boxAround, gapBetween, labelBox, overlaps, toPoint } from './geometry'
import { CLEARANCE, isClear, labelChoices, labelWidths, NO_LABEL, roomFor, slotBox, wholeBox } from './label-room'
import { costOf, createSeating, untangle } from './seats'

// Each is tried, and the best is kept. A roomy one gives every seat a thumb's room. One without names is for a pad
// so full that the first labels would leave the last dots nowhere to go.
const PLANS = [
  ...[0, 0.5].map(shift => ({ hasNames: true, isRoomy: true, shift })),
  ...[0, 0.25, 0.5, 0.75].map(shift => ({ hasNames: true, isRoomy: false, shift })),
  ...[0, 0.5].flatMap(shift => [true, false].map(isRoomy => ({ hasNames: false, isRoomy, shift })))
]
const TIGHT_SEAT_COST = 20 ** 2
// A dot that is in no crowd leaves its pin to show its name, but by no more than this much of x or y.
const MAX_STEP_FOR_NAME = 0.65
// More would fill any pad with lines, and the work grows with the square of their number.
const MAX_ARRANGED = 40
const PIN_ROOM = 12

const pinBox = ({ pin }) => boxAround(pin, PIN_ROOM)
const boxesOf = (places, frame) => [...places.values()].map(place => wholeBox(place, frame))

// The seat that a dot had, without the room that its label was lent.
const formerSeat = ({ before, isMoved, widths }) => before?.isAside && !isMoved
  ? { x: before.x, y: before.y, label: { ...before.label, width: Math.min(before.label.width, widths.short) } }
  : null

// The moved dot chooses first. All of a crowd step aside, so that its pins can be seen.
function inTurn (items, frame) {
  const hasRoom = item => frame.captions.every(caption => !overlaps(slotBox(item.pin, frame), caption)) &&
    items.every(other => other === item || gapBetween(item.pin, other.pin) >= 1.5 * frame.slotRadius)
  return items
    .map(item => ({ ...item, wantsPin: item.isMoved || item.before?.isAside === false || hasRoom(item) }))
    .sort((a, b) => b.isMoved - a.isMoved || !!formerSeat(a) - !!formerSeat(b))
}

// The dots that are on their own pins or keep their seats, as a Map from item to place.
function placeSettled (items, hasNames, frame) {
  const places = new Map()
  const taken = []
  function settle (item, place) {
    places.set(item, place)
    taken.push(wholeBox(place, frame))
  }

  for (const item of items.filter(({ wantsPin }) => wantsPin)) {
    const others = items.filter(other => other !== item)
    const seats = others.map(formerSeat).filter(Boolean).map(seat => wholeBox(seat, frame))
    const pins = others.map(other => other.wantsPin ? slotBox(other.pin, frame) : pinBox(other))
    // A dot returns to its pin only if no other has to move for it.
    const barred = formerSeat(item) ? [...taken, ...seats] : taken
    const labels = hasNames ? labelChoices(item.pin, item.widths.short, frame, item.before?.label) : []
    const labelClearOf = boxes => labels.find(label => isClear(labelBox(item.pin, label, frame), boxes))
    const label = labelClearOf([...taken, ...pins, ...seats]) ?? (item.isMoved && labelClearOf(pins))
    const wouldLoseName = !label && formerSeat(item)?.label.width > 0
    if (wouldLoseName || !isClear(slotBox(item.pin, frame), barred)) continue
    settle(item, { ...item.pin, label: label || NO_LABEL })
  }

  for (const item of items) {
    const seat = hasNames && !places.has(item) && formerSeat(item)
    if (seat && isClear(wholeBox(seat, frame), taken)) settle(item, seat)
  }
  return places
}

// Gives { places, isIdeal, cost }, or null if the plan has too few seats.
function tryPlan ({ hasNames, isRoomy, shift }, items, settled, frame) {
  const places = new Map(settled)
  const unseated = items.filter(item => !places.has(item))
  const gap = Math.max(CLEARANCE, isRoomy ? TARGET_SIZE - 2 * frame.slotRadius : 0)
  const barred = [frame.head, ...frame.captions, ...items.map(pinBox), ...boxesOf(places, frame)]
  const seating = createSeating({ gap, shift }, barred, frame)

  // All of one width, so that any two can swap.
  const labelWidth = hasNames ? Math.max(...unseated.map(({ widths }) => widths.short)) : 0
  const seats = []
  for (const item of unseated) {
    const seat = seating.find(item, labelWidth) ?? seating.find(item, 0)
    if (!seat) return null
    seating.take(seat)
    seats.push(seat)
  }
  untangle(unseated, seats)
  unseated.forEach((item, index) => places.set(item, seats[index]))

  for (const [item, { label }] of settled) {
    // One that was just put down, or had no name before either, stays where it is.
    if (label.width > 0 || item.isMoved || item.before?.label.width === 0) continue
    const seat = seating.find(item, item.widths.short)
    if (!seat || gapBetween(seat, item.pin) > MAX_STEP_FOR_NAME * frame.travel) continue
    seating.take(seat)
    places.set(item, seat)
  }

  const cost = [...places].reduce((sum, [item, place]) => sum + costOf(item, place), 0)
  const isIdeal = isRoomy && [...places.values()].every(({ label }) => label.width > 0)
  return { places, isIdeal, cost: cost + (isRoomy ? 0 : TIGHT_SEAT_COST * unseated.length) }
}

// Each label takes what room is left beside it.
function widenLabels (places, frame) {
  const fixed = [frame.head, ...frame.captions, ...[...places.keys()].map(pinBox)]
  for (const [item, place] of [...places].sort(([, a], [, b]) => a.label.width - b.label.width)) {
    places.delete(item)
    const boxes = [...fixed, ...boxesOf(places, frame)]
    const { short, long } = item.widths
    const label = (place.label.width > 0 ? [place.label] : labelChoices(place, short, frame))
      .map(label => ({ ...label, width: Math.min(long, roomFor(place, label, boxes, frame)) }))
      .find(({ width }) => width >= short)
    places.set(item, { ...place, label: label ?? place.label })
  }
  return places
}

function bestPlaces (items, frame) {
  const named = placeSettled(items, true, frame)
  if (items.every(item => named.get(item)?.label.width > 0)) return widenLabels(named, frame)
  const unnamed = placeSettled(items, false, frame)
  const [best] = PLANS
    .map(plan => tryPlan(plan, items, plan.hasNames ? named : unnamed, frame))
    .filter(Boolean)
    .sort((a, b) => b.isIdeal - a.isIdeal || a.cost - b.cost)
  return best && widenLabels(best.places, frame)
}

// `tracks` are [{ id, x, y, nameWidth }]. It gives { [id]: { x, y, pin, isAside, label } }, in points.
// Given the `previous` answer, a dot that has moved since gets its way, and the rest stay where they can.
export function arrange (tracks, frame, previous = {}) {
  const items = tracks.map(track => {
    const [pin, before] = [toPoint(track, frame), previous[track.id]]
    const isMoved = before !== undefined && gapBetween(pin, before.pin) > 0
    return { id: track.id, pin, before, isMoved, widths: labelWidths(track.nameWidth, frame) }
  })
  const places = (items.length <= MAX_ARRANGED && bestPlaces(inTurn(items, frame), frame)) ||
    items.map(item => [item, { ...item.pin, label: NO_LABEL }])
  return Object.fromEntries(
    [...places].map(([{ id, pin }, place]) => [id, { ...place, pin, isAside: gapBetween(place, pin) > 0 }])
  )
}
