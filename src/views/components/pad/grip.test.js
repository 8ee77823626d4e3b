/* eslint-env jest */
import fc from 'fast-check'

import { frameOf, toPoint } from './geometry'
import { fingerDown, fingersMoved, fingersUp, NO_GRIP } from './grip'

const FRAME = frameOf(340, 340)
const BARE = { x: 300, y: 300 }

function dotOf (id, spot, asideX = 0) {
  const pin = toPoint(spot, FRAME)
  return { id, spot, pin, x: pin.x + asideX, y: pin.y, label: { side: 1, gap: 0, width: 50 } }
}

const BROOK = dotOf('brook', { x: -0.75, y: 0, distance: 1 })
const BIRDS = dotOf('birds', { x: 0.5, y: 0.5, distance: 2 })
const RAIN = dotOf('rain', { x: 0, y: -0.5, distance: 5 }, -100)
const PAD = { dots: [BROOK, BIRDS, RAIN], frame: FRAME, selectedId: 'birds' }

const finger = (id, { x, y }, byX = 0, byY = 0) => ({ id, x: x + byX, y: y + byY })
const put = (fingers, pad = PAD) => fingers.reduce((grip, next) => fingerDown(grip, next, pad), NO_GRIP)
const slide = (grip, ...touches) => fingersMoved(grip, touches, FRAME)

test('a dot taken by its edge or its label moves as far as the finger does, and up is in front', () => {
  for (const byX of [15, 60]) {
    const { moved } = slide(put([finger(0, BROOK, byX)]), finger(0, BROOK, byX + FRAME.travel / 2, -FRAME.travel / 4))
    expect(moved.spot).toEqual({ x: expect.closeTo(-0.25), y: expect.closeTo(0.25), distance: 1 })
  }
})

test('neither a sloppy tap nor a drag on the bare pad moves anything', () => {
  for (const dot of [BROOK, RAIN]) {
    expect(slide(put([finger(0, dot)]), finger(0, dot, 6, 6))).toMatchObject({ moved: null, selectedId: dot.id })
  }
  expect(slide(put([finger(0, BARE)]), finger(0, BROOK)).moved).toBeNull()
})

test('the sound of a dot that stood aside joins the finger without a jump', () => {
  let grip = slide(put([finger(0, RAIN)]), finger(0, RAIN, 0, 11))
  expect(Math.abs(grip.moved.spot.x)).toBeLessThan(0.05)
  expect(grip.moved.x).toBeCloseTo(RAIN.x)
  grip = slide(grip, finger(0, RAIN, 0, 50))
  expect(grip.moved.pin).toEqual({ x: expect.closeTo(RAIN.x), y: expect.closeTo(RAIN.y + 50) })
})

test('a pinch takes the dot under the first finger, and else the selected one', () => {
  expect(put([finger(0, BROOK), finger(1, BIRDS)]).dot).toBe(BROOK)
  expect(put([finger(0, BARE), finger(1, BROOK)]).dot).toBe(BIRDS)
  expect(put([finger(0, BROOK, 50), finger(1, BARE)]).dot).toBe(BIRDS)
})

test('a tap on a label selects its dot', () => {
  expect(fingersUp(put([finger(0, BROOK, 50)]), [{ id: 0 }]).selectedId).toBe('brook')
})

test('a second finger undoes a drift of the first, but not a drag', () => {
  const joinedAfter = byY => fingerDown(slide(put([finger(0, BROOK)]), finger(0, BROOK, 0, byY)), finger(1, BARE), PAD)
  expect(joinedAfter(16)).toMatchObject({ undone: BROOK, dot: BROOK, moved: null })
  expect(joinedAfter(FRAME.travel / 2)).toMatchObject({ undone: null, dot: { spot: { y: -0.5 } } })
})

test('two resting fingers change nothing, and no pinch adds more than 8 dB', () => {
  const pinch = put([finger(0, RAIN), finger(1, RAIN, 10)])
  expect(slide(pinch, finger(1, RAIN, 15)).moved).toBeNull()
  expect(slide(pinch, finger(1, RAIN, 25)).moved.spot.distance).toBe(4)
  expect(slide(pinch, finger(1, RAIN, 300)).moved.spot.distance).toBe(2)
})

test('the finger left after a pinch does not drag', () => {
  const pinch = put([finger(0, BIRDS, -40), finger(1, BIRDS, 40)])
  expect(slide(pinch, finger(1, BIRDS, 120)).moved.spot).toEqual({ ...BIRDS.spot, distance: 1 })
  expect(slide(fingersUp(pinch, [{ id: 1 }]), finger(0, BROOK)).moved).toBeNull()
})

test('of two dots on one spot, the one on top is taken', () => {
  const dots = [BROOK, { ...BROOK, id: 'later' }]
  expect(put([finger(0, BROOK)], { ...PAD, dots }).dot.id).toBe('later')
  expect(put([finger(0, BROOK)], { ...PAD, dots, selectedId: 'brook' }).dot.id).toBe('brook')
})

test('whatever three fingers do, a spot stays in range and lifting them all lets go', () => {
  const coordinate = fc.oneof(fc.integer({ min: -200, max: 600 }), fc.constantFrom(70, 100, 170, 240))
  const event = fc.record({ id: fc.nat(2), x: coordinate, y: coordinate, lifts: fc.boolean() })
  const selection = fc.constantFrom(null, 'birds', 'deleted')
  fc.assert(fc.property(fc.array(event, { maxLength: 40 }), selection, (events, selectedId) => {
    const down = new Set()
    let grip = NO_GRIP
    for (const { lifts, ...touch } of events) {
      if (!down.has(touch.id)) grip = fingerDown(grip, touch, { ...PAD, selectedId })
      else grip = lifts ? fingersUp(grip, [touch]) : slide(grip, touch)
      if (!(lifts && down.delete(touch.id))) down.add(touch.id)

      const { x, y, distance } = (grip.moved ?? BROOK).spot
      expect(Math.abs(x) <= 1 && Math.abs(y) <= 1 && distance >= 0.2 && distance <= 5).toBe(true)
    }
    expect(fingersUp(grip, [...down].map(id => ({ id })))).toMatchObject({ fingers: [], dot: null, moved: null })
  }), { seed: 1, numRuns: 300 })
})
