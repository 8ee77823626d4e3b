// Finds seats for dots that step aside. Seats are in rows, so that a crowd reads as a list.
// A place is { x, y, label }, and an item has the `pin` that its dot should stay near.
import { clamp } from './geometry'
import { CLEARANCE, NO_LABEL, wholeBox } from './label-room'

// Enough of the line to the pin shows to be followed.
const LINE_LENGTH = 16
// A dot goes about this much farther from its pin for the sake of its name.
const NAME_WORTH = 140
const INWARD_LABEL_COST = 60 ** 2

// A near place is best, with a label that points away from the pin.
export function costOf ({ pin }, { x, y, label }) {
  const labelCost = label.width === 0 ? NAME_WORTH ** 2 : (x - pin.x) * label.side < 0 ? INWARD_LABEL_COST : 0
  return (x - pin.x) ** 2 + (y - pin.y) ** 2 + labelCost
}

// The free stretches of rows that are `gap` apart. `shift` moves them all down by a share of a row.
export function createSeating ({ gap, shift }, barredBoxes, frame) {
  const { slotRadius, width, height, centre } = frame
  const rowHeight = 2 * slotRadius + gap
  let stretches = []
  const firstY = slotRadius + (centre.y - slotRadius + shift * rowHeight) % rowHeight
  for (let y = firstY; y <= height - slotRadius; y += rowHeight) {
    stretches.push({ y, left: CLEARANCE, right: width - CLEARANCE })
  }

  function bar (box, margin) {
    const [left, right] = [box.left - margin, box.right + margin]
    const rest = []
    for (const stretch of stretches) {
      const isOtherRow = stretch.y + slotRadius < box.top || stretch.y - slotRadius > box.bottom
      if (isOtherRow || right <= stretch.left || left >= stretch.right) rest.push(stretch)
      else rest.push({ ...stretch, right: left }, { ...stretch, left: right })
    }
    stretches = rest.filter(stretch => stretch.right - stretch.left >= 2 * slotRadius)
  }
  for (const box of barredBoxes) bar(box, CLEARANCE)

  // The best seat with room for a label this wide, or null.
  function find (item, labelWidth) {
    const labels = labelWidth > 0 ? [1, -1].map(side => ({ side, gap: 0, width: labelWidth })) : [NO_LABEL]
    let [best, leastCost] = [null, Infinity]
    for (const label of labels) {
      const wishedX = item.pin.x + (label.width > 0 ? label.side * (slotRadius + LINE_LENGTH) : 0)
      for (const { y, left, right } of stretches) {
        const minX = left + slotRadius + (label.side < 0 ? label.width : 0)
        const maxX = right - slotRadius - (label.side > 0 ? label.width : 0)
        if (minX > maxX) continue
        const seat = { x: clamp(wishedX, minX, maxX), y, label }
        const cost = costOf(item, seat)
        if (cost < leastCost) [best, leastCost] = [seat, cost]
      }
    }
    return best
  }

  return { find, take: seat => bar(wholeBox(seat, frame), gap) }
}

// Swaps seats while that shortens the lines to the pins, which also uncrosses them.
export function untangle (items, seats) {
  const cost = (itemIndex, seatIndex) => costOf(items[itemIndex], seats[seatIndex])
  for (let hasSwapped = true; hasSwapped;) {
    hasSwapped = false
    for (let a = 0; a < items.length; a++) {
      for (let b = 0; b < a; b++) {
        if (cost(a, b) + cost(b, a) + 1 < cost(a, a) + cost(b, b)) {
          [seats[a], seats[b]] = [seats[b], seats[a]]
          hasSwapped = true
        }
      }
    }
  }
}
