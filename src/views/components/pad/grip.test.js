/* eslint-env jest */
import fc from 'fast-check'

import { toCircle, travel } from './geometry'
import { fingerDown, fingersMoved, fingersUp, grippedSpot, NO_GRIP } from './grip'

const SIZE = 340
const SPOTS = { brook: { x: -0.5, y: 0, distance: 1 }, birds: { x: 0.5, y: 0.5, distance: 2 } }
const PAD = { spots: SPOTS, size: SIZE, lastTouchedId: null }

function finger (id, trackId, byX = 0, byY = 0) {
  const { x, y } = toCircle(SPOTS[trackId], SIZE)
  return { id, x: x + byX, y: y + byY }
}

const put = (fingers, pad = PAD) => fingers.reduce((grip, next) => fingerDown(grip, next, pad), NO_GRIP)

test('a dot taken by its edge moves as far as the finger does, and up is in front', () => {
  const grip = fingersMoved(put([finger(0, 'brook', 15)]), [finger(0, 'brook', 15 + travel(SIZE) / 2, -travel(SIZE) / 4)])
  expect(grippedSpot(grip, SIZE)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0.25), distance: 1 })
})

test('neither a trembling tap nor a drag on the bare pad moves anything', () => {
  expect(grippedSpot(fingersMoved(put([finger(0, 'brook')]), [finger(0, 'brook', 3, 3)]), SIZE)).toBeNull()
  const bare = put([{ id: 0, x: 300, y: 300 }], { ...PAD, lastTouchedId: 'birds' })
  expect(grippedSpot(fingersMoved(bare, [finger(0, 'brook')]), SIZE)).toBeNull()
})

test('a pinch takes the dot between the fingers, even if the first finger lands on another', () => {
  const [first, middle] = [finger(0, 'brook'), finger(0, 'birds')]
  expect(put([first, { id: 1, x: 2 * middle.x - first.x, y: 2 * middle.y - first.y }]).trackId).toBe('birds')
})

test('the finger left after a pinch does not drag', () => {
  const pinch = put([finger(0, 'birds', -40), finger(1, 'birds', 40)])
  expect(grippedSpot(fingersMoved(pinch, [finger(1, 'birds', 120)]), SIZE)).toEqual({ ...SPOTS.birds, distance: 1 })
  expect(grippedSpot(fingersMoved(fingersUp(pinch, [{ id: 1 }]), [finger(0, 'brook')]), SIZE)).toBeNull()
})

test('of two dots on one spot, the last touched is taken again', () => {
  const spots = { brook: SPOTS.brook, birds: SPOTS.brook }
  expect(put([finger(0, 'brook')], { ...PAD, spots }).trackId).toBe('birds')
  expect(put([finger(0, 'brook')], { ...PAD, spots, lastTouchedId: 'brook' }).trackId).toBe('brook')
})

test('whatever three fingers do, a spot stays in range and lifting them all lets go', () => {
  const coordinate = fc.oneof(fc.integer({ min: -200, max: 600 }), fc.constantFrom(100, 170, 240))
  const event = fc.record({ id: fc.nat(2), x: coordinate, y: coordinate, lifts: fc.boolean() })
  fc.assert(fc.property(fc.array(event, { maxLength: 40 }), fc.constantFrom(null, 'birds', 'deleted'), (events, lastTouchedId) => {
    const down = new Set()
    let grip = NO_GRIP
    for (const { lifts, ...touch } of events) {
      if (!down.has(touch.id)) grip = fingerDown(grip, touch, { ...PAD, lastTouchedId })
      else grip = lifts ? fingersUp(grip, [touch]) : fingersMoved(grip, [touch])
      if (!(lifts && down.delete(touch.id))) down.add(touch.id)

      const { x, y, distance } = grippedSpot(grip, SIZE) ?? SPOTS.brook
      expect(Math.abs(x) <= 1 && Math.abs(y) <= 1 && distance >= 0.2 && distance <= 5).toBe(true)
    }
    expect(fingersUp(grip, [...down].map(id => ({ id })))).toEqual(NO_GRIP)
  }), { seed: 1, numRuns: 300 })
})
