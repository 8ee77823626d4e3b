/* eslint-env jest */
import { fringeAbove, pointsAcross, stripTo } from './mesh'

test('a strip joins each point of a line to the level', () => {
  expect(stripTo(pointsAcross([5, 30, 10], 100), 20).map(({ x, y }) => [x, y]))
    .toEqual([[0, 5], [0, 20], [50, 30], [50, 20], [100, 10], [100, 20]])
})

test.each([
  ['level', [40, 40, 40], [0, -5]],
  ['rising', [80, 40, 0], [-4, -3]],
  ['falling', [0, 40, 80], [4, -3]]
])('a fringe stands square to a %s line, on its upper side', (_, ys, [dx, dy]) => {
  const points = pointsAcross(ys, 60)
  expect(fringeAbove(points, 5))
    .toEqual(points.flatMap(({ x, y }) => [{ x, y }, { x: expect.closeTo(x + dx), y: expect.closeTo(y + dy) }]))
})
