/* eslint-env jest */
import fc from 'fast-check'

import { stepByKeys } from './range'
import { DRAG_SLOP, draggedValue, extendStroke, isSafeToUndo, NEW_STROKE } from './stroke'
import { distanceTaper } from './tapers'
import { VOLUME_SCALE } from './volume-scale'

const VOLUME = { min: 0, max: 2, step: 0.01, ...VOLUME_SCALE }
const MASTER = { ...VOLUME, max: 1 }
const DISTANCE = { min: 0.2, max: 5, step: 0.1, taper: distanceTaper(0.2) }

const strokeThrough = (...points) => points.reduce((stroke, point) => extendStroke(stroke, ...point), NEW_STROKE)
const dragBy = (points, from, scale, railWidth = 110) =>
  draggedValue(strokeThrough([points + (points < 0 ? -DRAG_SLOP : DRAG_SLOP), 0]), from, scale, railWidth)

test.each([['a row', VOLUME, 110], ['a page', VOLUME, 480], ['the master', MASTER, 140]])(
  'on %s, every whole percent under 20 has at least 4 points of travel',
  (name, scale, railWidth) => {
    const reached = Array.from({ length: 200 }, (_, points) => Math.round(100 * dragBy(points, 0, scale, railWidth)))
    for (let percent = 1; percent < 20; percent++) {
      expect(reached.filter(value => value === percent).length).toBeGreaterThanOrEqual(4)
    }
  }
)

test('a drag starts from the value, goes its own way, and 40 points add under 4 dB or 9%', () => {
  const cases = [fc.integer({ min: 0, max: 200 }), fc.integer({ min: 60, max: 900 })]
  fc.assert(fc.property(...cases, (percent, railWidth) => {
    const from = percent / 100
    const [down, still, up] = [-40, 0, 40].map(points => dragBy(points, from, VOLUME, railWidth))
    expect(Math.abs(still - from)).toBeLessThanOrEqual(Math.abs(from - 1) < 0.05 ? 0.05 : 0)
    expect(down).toBeLessThanOrEqual(from)
    expect(up).toBeGreaterThanOrEqual(from)
    expect(up).toBeLessThanOrEqual(Math.max(from + 0.0901, from * 10 ** (4 / 20)))
  }), { seed: 1 })
})

test('a drag reaches both ends, and rests at 100% on the way', () => {
  expect([-270, -3, 3, 75].map(points => dragBy(points, 1, VOLUME))).toEqual([0, 1, 1, 2])
  expect([-120, -50, 50, 120].map(points => dragBy(points, 1, DISTANCE))).toEqual([0.2, 0.5, 2, 5])
})

test('a stroke that gets steep is a scroll for good, and a sagging drag is not', () => {
  expect(strokeThrough([20, 4], [30, 20], [34, 40], [200, 40]).isScroll).toBe(true)
  expect(strokeThrough([20, 4], [60, 30], [120, 100]).isScroll).toBe(true)
  expect(strokeThrough([20, 4], [90, 30], [10, 35]).isScroll).toBe(false)
  expect(strokeThrough([18, 0], [20, -25]).isScroll).toBe(false)
})

test('a cancelled drag is undone, unless that would make the sound much louder', () => {
  const undone = ({ taper }) => [-150, -90, 90, 150].map(across => isSafeToUndo(strokeThrough([across, 0]), taper))
  expect(undone(VOLUME)).toEqual([false, true, true, true])
  expect(undone(DISTANCE)).toEqual([true, true, true, false])
})

test('keys step a volume by 5%, and by 1% under 20%', () => {
  const presses = [[0.25, -1], [0.2, -1], [0.19, 1], [0.2, 1], [0.3, -10], [0.5, -Infinity], [1.98, 1]]
  expect(presses.map(press => stepByKeys(...press, VOLUME))).toEqual([0.2, 0.19, 0.2, 0.25, 0.12, 0, 2])
})
