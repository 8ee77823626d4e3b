import { clamp, HALO_SCALE } from './geometry'

const DOT_GAP = 2
const EDGE_GAP = 2
const RING_COUNT = 3
// Covering a label is far worse than covering a dot.
const LABEL_WEIGHT = 1000
// Above, below, to each side and the corners; `y` is flipped for a dot whose label belongs underneath.
const DIRECTIONS = [[0, -1], [0, 1], [1, 0], [-1, 0], [1, -1], [-1, -1], [1, 1], [-1, 1]]

function overlapArea (box, others) {
  'worklet'
  const { left, top, right, bottom } = box
  let area = 0
  for (let index = 0; index < others.length; index++) {
    const other = others[index]
    if (other.left < right && other.right > left && other.top < bottom && other.bottom > top) {
      area += (Math.min(right, other.right) - Math.max(left, other.left)) * (Math.min(bottom, other.bottom) - Math.max(top, other.top))
    }
  }
  return area
}

export function boxAround (x, y, width, height) {
  'worklet'
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 }
}

function bestBox ({ circle, width, height, prefersAbove }, size, labelBoxes, shapeBoxes) {
  'worklet'
  let best = null
  let leastCost = Infinity
  for (let attempt = 0; attempt < RING_COUNT * DIRECTIONS.length && leastCost > 0; attempt++) {
    const direction = DIRECTIONS[attempt % DIRECTIONS.length]
    const gap = circle.radius * HALO_SCALE + DOT_GAP + Math.floor(attempt / DIRECTIONS.length) * height
    const isCorner = direction[0] !== 0 && direction[1] !== 0
    const x = circle.x + direction[0] * ((isCorner ? circle.radius / 2 : gap) + width / 2)
    const y = circle.y + direction[1] * (prefersAbove ? 1 : -1) * (gap + height / 2)
    const box = boxAround(
      clamp(x, EDGE_GAP + width / 2, size - EDGE_GAP - width / 2),
      clamp(y, EDGE_GAP + height / 2, size - EDGE_GAP - height / 2),
      width,
      height
    )
    const labelCost = LABEL_WEIGHT * overlapArea(box, labelBoxes)
    const cost = labelCost < leastCost ? labelCost + overlapArea(box, shapeBoxes) : labelCost
    if (cost < leastCost) {
      best = box
      leastCost = cost
    }
  }
  return overlapArea(best, labelBoxes) === 0 ? best : null
}

// Gives each label ({ id, circle, width, height, prefersAbove }) a box inside the pad, near its dot, and clear of
// the dots and `fixedBoxes` where it can be. Labels never cover each other: earlier ones choose first, and one that
// has no room gets null.
export function placeLabels (labels, size, fixedBoxes) {
  'worklet'
  const shapeBoxes = fixedBoxes.concat(labels.map(({ circle }) => boxAround(circle.x, circle.y, 2 * circle.radius, 2 * circle.radius)))
  const labelBoxes = []
  const boxes = {}
  for (const label of labels) {
    const box = bestBox(label, size, labelBoxes, shapeBoxes)
    if (box) labelBoxes.push(box)
    boxes[label.id] = box
  }
  return boxes
}
