/* eslint-env jest */
import { pointsAcross, stripTo } from './mesh'

test('a strip joins each point of a line to the level', () => {
  expect(stripTo(pointsAcross([5, 30, 10], 100), 20).map(({ x, y }) => [x, y]))
    .toEqual([[0, 5], [0, 20], [50, 30], [50, 20], [100, 10], [100, 20]])
})
