/* eslint-env jest */
import fc from 'fast-check'

import { toCircle } from './geometry'
import { placeLabels } from './place-labels'

const SIZE = 340

const axis = fc.oneof(fc.constantFrom(-1, 0, 1), fc.double({ min: -1, max: 1, noNaN: true }))
const labels = maxLength => fc.array(
  fc.record({ x: axis, y: axis, distance: fc.constantFrom(0.2, 1, 5), width: fc.integer({ min: 20, max: 130 }), prefersAbove: fc.boolean() }),
  { minLength: 1, maxLength, size: 'max' }
).map(list => list.map((label, id) => ({ ...label, id, height: 18, circle: toCircle(label, SIZE) })))

const overlaps = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom

test('labels stay inside the pad and off each other, and the first always shows', () => {
  fc.assert(fc.property(labels(32), list => {
    const boxes = Object.values(placeLabels(list, SIZE, []))
    const shown = boxes.filter(Boolean)
    expect(boxes[0]).not.toBeNull()
    for (const box of shown) {
      expect(box.left >= 0 && box.top >= 0 && box.right <= SIZE && box.bottom <= SIZE).toBe(true)
      expect(shown.filter(other => overlaps(box, other))).toEqual([box])
    }
  }), { seed: 1, numRuns: 100 })
})

test('four labels all show, wherever their dots are', () => {
  fc.assert(fc.property(labels(4), list => {
    expect(Object.values(placeLabels(list, SIZE, []))).not.toContain(null)
  }), { seed: 1, numRuns: 300 })
})

test('a lone label never covers its dot, which is whole on the pad at any distance', () => {
  fc.assert(fc.property(labels(1), list => {
    const { x, y, radius } = list[0].circle
    expect(Math.min(x, y, SIZE - x, SIZE - y)).toBeGreaterThan(radius)
    expect(overlaps(placeLabels(list, SIZE, [])[0], { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius })).toBe(false)
  }), { seed: 1, numRuns: 300 })
})
