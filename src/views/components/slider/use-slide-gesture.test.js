/* eslint-env jest */
import { createHandlers } from './use-slide-gesture'
import { VOLUME_SCALE } from './volume-scale'

jest.useFakeTimers()

// The volumes that a finger has set while it is still down. It passes a point every 30 ms, and then rests.
function volumesDuring (...points) {
  const volumes = []
  const props = { value: 0.1, min: 0, max: 2, step: 0.01, ...VOLUME_SCALE, onChange: value => volumes.push(value), onHold () {} }
  const { land, start, move } = createHandlers({ current: props }, { current: 126 })
  land({ absoluteX: 0, absoluteY: 0 })
  for (const [index, [absoluteX, absoluteY]] of points.entries()) {
    (index === 0 ? start : move)({ absoluteX, absoluteY })
    jest.advanceTimersByTime(30)
  }
  const whileMoving = [...volumes]
  jest.runAllTimers()
  return { whileMoving, atRest: volumes }
}

test.each([1, -1])('a scroll that sets off sideways (%i) changes nothing, even for a moment', side => {
  const arc = [[20, 4], [45, 15], [70, 35], [85, 70], [90, 120]].map(([across, up]) => [side * across, -up])
  expect(volumesDuring(...arc).atRest).toEqual([])
})

test('a level drag is followed at once, and a short or sloping one after a moment', () => {
  expect(volumesDuring([20, 1], [41, 3]).whileMoving).toEqual([0.15])
  expect(volumesDuring([20, 4], [31, 12])).toEqual({ whileMoving: [], atRest: [0.13] })
})
