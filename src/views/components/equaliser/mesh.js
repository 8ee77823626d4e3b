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

// A triangle strip that lies along the top of a line. Its vertices pair off with those of `stripTo`.
export function fringeAbove (points, thickness) {
  'worklet'
  const strip = []
  points.forEach((point, index) => {
    const before = points[index - 1] ?? point
    const after = points[index + 1] ?? point
    const scale = thickness / Math.hypot(after.x - before.x, after.y - before.y)
    strip.push(point, { x: point.x + (after.y - before.y) * scale, y: point.y - (after.x - before.x) * scale })
  })
  return strip
}
