/* eslint-env jest */
import fc from 'fast-check'

import { newTrack } from '@core/tracks'

import { arrange } from './arrange'
import { frameOf, labelBox, overlaps, toPoint } from './geometry'
import { targetAt } from './grip'
import { textWidth, wholeBox } from './label-room'

const PHONE = frameOf(390, 354)
const FRAMES = [[390, 354], [320, 170], [320, 228], [490, 275], [684, 690]]
  .flatMap(size => [1, 2].map(textScale => frameOf(...size, textScale)))

const axis = fc.oneof(fc.constantFrom(-1, 0, 1), fc.integer({ min: -100, max: 100 }).map(steps => steps / 100))
const spot = fc.record({ x: axis, y: axis })
// Scattered, or all on one point.
const scenes = (minLength, maxLength) => fc.tuple(
  fc.array(fc.record({ x: axis, y: axis, nameWidth: fc.integer({ min: 5, max: 400 }) }), { minLength, maxLength }),
  fc.option(spot, { freq: 2 })
).map(([tracks, shared]) => tracks.map((track, id) => ({ ...track, ...shared, id })))

function demoWithChapters (count) {
  const tracks = [['Brook', -0.65, 0.2], ['Birds', 0.45, 0.65], ['Campfire', 0.4, -0.5]]
    .map(([id, x, y]) => ({ id, x, y }))
  for (let number = 1; number <= count; number++) {
    const { x, y } = newTrack({ file: {}, neighbours: tracks, fields: {} })
    tracks.push({ id: `Chapter ${number}`, x, y })
  }
  return tracks.map(track => ({ ...track, nameWidth: textWidth(track.id) }))
}

function faultsOf (places, tracks, frame) {
  const dots = tracks.map(({ id }) => ({ id, spot: { distance: 0.2 }, ...places[id] }))
  return dots.flatMap((dot, index) => {
    const box = wholeBox(dot, frame)
    const touches = [[0, 0], [14, 0], [-14, 0], [0, 14], [0, -14]].map(([x, y]) => ({ x: dot.x + x, y: dot.y + y }))
    return Object.entries({
      'is off the pad': box.left < 0 || box.top < 0 || box.right > frame.width || box.bottom > frame.height,
      'covers another': dots.some(other => other !== dot && overlaps(box, wholeBox(other, frame))),
      'has a label on the head or a caption': dot.label.width > 0 &&
        [frame.head, ...frame.captions].some(fixed => overlaps(fixed, labelBox(dot, dot.label, frame))),
      'has a wrong pin': JSON.stringify(dot.pin) !== JSON.stringify(toPoint(tracks[index], frame)),
      'cannot be taken': touches.some(touch => targetAt(touch, { dots, selectedId: 0, frame }).dot !== dot)
    }).filter(([, isSo]) => isSo).map(([fault]) => `${dot.id} ${fault}`)
  })
}

test('16 dots and their labels stay whole and apart, and each can be taken, wherever they lie and move', () => {
  const moves = fc.array(fc.tuple(fc.nat(15), spot), { maxLength: 4 })
  fc.assert(fc.property(scenes(16, 16), fc.constantFrom(...FRAMES), moves, (tracks, frame, moves) => {
    let places = arrange(tracks, frame)
    expect(faultsOf(places, tracks, frame)).toEqual([])
    for (const [id, to] of moves) {
      const isMoved = to.x !== tracks[id].x || to.y !== tracks[id].y
      tracks = tracks.with(id, { ...tracks[id], ...to })
      places = arrange(tracks, frame, places)
      expect(faultsOf(places, tracks, frame)).toEqual([])
      if (isMoved) expect(places[id].isAside).toBe(false)
    }
  }), { seed: 1, numRuns: 150 })
})

test('four names all show, wherever their dots are', () => {
  fc.assert(fc.property(scenes(1, 4), tracks => {
    expect(Object.values(arrange(tracks, PHONE)).filter(({ label }) => label.width === 0)).toEqual([])
  }), { seed: 1, numRuns: 300 })
})

test("13 files added to the demo all show their names, and the demo's dots stay on their pins", () => {
  const places = Object.entries(arrange(demoWithChapters(13), PHONE))
  expect(places.filter(([, { label }]) => label.width === 0)).toEqual([])
  expect(places.filter(([, { isAside }]) => !isAside).map(([id]) => id).sort()).toEqual(['Birds', 'Brook', 'Campfire'])
})

test('taking a dot out of a crowd moves no other', () => {
  const tracks = Array.from({ length: 6 }, (_, id) => ({ id, x: 0, y: 0.6, nameWidth: 60 }))
  const before = arrange(tracks, PHONE)
  const after = arrange(tracks.with(0, { ...tracks[0], x: -0.5, y: -0.8 }), PHONE, before)
  for (const { id } of tracks.slice(1)) expect(after[id]).toMatchObject({ x: before[id].x, y: before[id].y })
})

test('500 dots are left on their pins', () => {
  const places = Object.values(arrange(demoWithChapters(497), PHONE))
  expect(places.filter(({ isAside }) => !isAside)).toHaveLength(500)
})
