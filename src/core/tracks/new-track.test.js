/* eslint-env jest */
import { newTrack } from './new-track'

test('no new dot lands on another, however many there are', () => {
  const neighbours = []
  while (neighbours.length < 32) neighbours.push(newTrack({ sceneId: 'scene', file: { id: 'file', durationMs: 1 }, neighbours, fields: {} }))
  const heights = neighbours.map(({ y }) => y).sort((a, b) => a - b)
  expect(Math.min(...heights.slice(1).map((y, index) => y - heights[index]))).toBeGreaterThan(0.025)
})
