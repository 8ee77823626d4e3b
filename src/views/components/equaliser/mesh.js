// Whatever moves is drawn as triangles and straight lines, which a GPU takes as they are.
// A path would be parsed and masked afresh on every frame.

// Heights, spread evenly across `width`.
export function pointsAcross (ys, width) {
  'worklet'
  const step = width / (ys.length - 1)
  return ys.map((y, index) => ({ x: index * step, y }))
}

// A triangle strip that fills the area between a line and a level.
export function stripTo (points, levelY) {
  'worklet'
  const strip = []
  for (const point of points) strip.push(point, { x: point.x, y: levelY })
  return strip
}
