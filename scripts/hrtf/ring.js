// Lists with one entry a direction, clockwise from the front, that wrap round.

const mirrorOf = (ring, index) => ring.at(-index)

const smooth = ring => ring.map((value, index) => (ring.at(index - 1) + 2 * value + ring[(index + 1) % ring.length]) / 4)

module.exports = { mirrorOf, smooth }
