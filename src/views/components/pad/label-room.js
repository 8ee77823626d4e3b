// How wide a label is, and where it fits. A label is { side, gap, width }.
import { boxAround, labelBox, overlaps } from './geometry'

export const LABEL_PADDING = { near: 3, far: 10 }
export const NO_LABEL = { side: 1, gap: 0, width: 0 }
export const CLEARANCE = 2

// In points at the ordinary text size.
const DISTANCE_WIDTH = 31
const SHORT_NAME_WIDTH = 68
// A name only a little longer than that is kept whole: "Recording 12" must not lose its number.
const WHOLE_NAME_WIDTH = 88
const LONG_NAME_WIDTH = 132
// Reckoned a little wide, and not measured, so that the pad is laid out once and before it is first drawn.
const CHARACTER_WIDTHS = [
  [/[ .,:'!ijlI]/, 3.6], [/[-()frt]/, 4.6], [/[mwMW@%]/, 11], [/[a-z\d_à-ÿ]/, 7.1], [/[ -\u04ff]/, 8.6]
]
const WIDEST_CHARACTER = 15

const widthOf = character => CHARACTER_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST_CHARACTER

export const textWidth = text => Array.from(text).reduce((width, character) => width + widthOf(character), 0)

// The label's width with enough of the name to know it by, and with as much as any label shows.
export function labelWidths (nameWidth, { textScale, dotScale }) {
  const upTo = limit =>
    Math.ceil(Math.max(DISTANCE_WIDTH, Math.min(nameWidth, limit)) * textScale) + LABEL_PADDING.near + LABEL_PADDING.far
  const shortLimit = nameWidth <= WHOLE_NAME_WIDTH ? WHOLE_NAME_WIDTH : SHORT_NAME_WIDTH
  return { short: upTo(shortLimit), long: upTo(LONG_NAME_WIDTH * dotScale) }
}

export const slotBox = (point, frame) => boxAround(point, 2 * frame.slotRadius)

// A dot and its label.
export function wholeBox (place, frame) {
  const [box, { left, right }] = [labelBox(place, place.label, frame), slotBox(place, frame)]
  return place.label.side > 0 ? { ...box, left } : { ...box, right }
}

export const isClear = (box, others) => !others.some(other => overlaps(box, other))

const isInside = (box, { width }) => box.left >= CLEARANCE && box.right <= width - CLEARANCE

// The labels that a dot at `point` could have, best first.
// One that would lie on the head or a caption starts beyond it, but never on its far side.
export function labelChoices (point, width, frame, former = NO_LABEL) {
  const firstSide = former.width > 0 ? former.side : Math.sign(point.x - frame.centre.x) || 1
  return [firstSide, -firstSide]
    .map(side => {
      const box = labelBox(point, { side, gap: 0, width }, frame)
      const gaps = [frame.head, ...frame.captions]
        .filter(fixed => overlaps(box, fixed))
        .map(fixed => CLEARANCE + (side > 0 ? fixed.right - box.left : box.right - fixed.left))
      return { side, gap: Math.max(0, ...gaps), width }
    })
    .filter(label => label.gap === 0 || (point.x - frame.centre.x) * label.side >= 0)
    .filter(label => isInside(labelBox(point, label, frame), frame))
    .sort((a, b) => a.gap - b.gap)
}

// How wide a label could grow before it met the edge or one of the boxes.
export function roomFor (point, label, boxes, frame) {
  const reach = labelBox(point, { ...label, width: frame.width }, frame)
  const inTheWay = boxes.filter(box => overlaps(reach, box))
  const room = label.side > 0
    ? Math.min(frame.width, ...inTheWay.map(({ left }) => left)) - reach.left
    : reach.right - Math.max(0, ...inTheWay.map(({ right }) => right))
  return Math.floor(room - CLEARANCE)
}
