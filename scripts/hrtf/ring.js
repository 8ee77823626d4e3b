// Lists with one entry a direction, clockwise from the front, that wrap round.

const mirrorOf = (ring, index) => ring.at(-index)

const neighbourhood = (ring, index, reach) =>
  Array.from({ length: 2 * reach + 1 }, (_, offset) => ring.at((index + offset - reach) % ring.length))

const smooth = ring => ring.map((_, index) => {
  const [before, here, after] = neighbourhood(ring, index, 1)
  return (before + 2 * here + after) / 4
})

const dropOutliers = ring => ring.map((_, index) => neighbourhood(ring, index, 2).sort((a, b) => a - b)[2])

module.exports = { mirrorOf, smooth, dropOutliers }
