/* eslint-env jest */
import fc from 'fast-check'

import { duplicateOfTrack, newTrack } from './new-track'
import { MixTrack } from './track'

const addedTo = neighbours =>
  newTrack({ sceneId: 'scene', file: { id: 'file', durationMs: 1 }, neighbours, fields: {} })

function sceneOf (count) {
  const tracks = []
  while (tracks.length < count) tracks.push(addedTo(tracks))
  return tracks
}

test('32 new dots are in the middle, and none lands on another', () => {
  const tracks = sceneOf(32)
  const heights = tracks.map(({ y }) => y).sort((a, b) => a - b)
  expect(tracks.filter(({ x }) => x !== 0)).toEqual([])
  expect(Math.min(...heights.slice(1).map((y, index) => y - heights[index]))).toBeGreaterThan(0.025)
})

test('any 16 tracks in a row have 16 colours, and a deleted track frees its own', () => {
  const tracks = sceneOf(60)
  for (const start of [0, 7, 44]) {
    expect(new Set(tracks.slice(start, start + 16).map(({ color }) => color)).size).toBe(16)
  }
  expect(addedTo([...tracks.slice(0, 4), ...tracks.slice(5, 16)]).color).toBe(tracks[4].color)
})

test('placing the 500th track reads no more of the others than placing the 100th', () => {
  const readsAmong = count => {
    const get = jest.fn(Reflect.get)
    addedTo(Array(count).fill(new Proxy({ x: 0, y: 0.5, color: '#4FC3F7' }, { get })))
    return get.mock.calls.length
  }
  expect(readsAmong(499)).toBe(readsAmong(99))
})

test('a duplicate lies clear of its original, and sounds the same', () => {
  const axis = fc.oneof(fc.constantFrom(-1, 0, 1), fc.integer({ min: -1000, max: 1000 }).map(steps => steps / 1000))
  const degreesOf = ({ x, y }) => Math.atan2(x, y) * 180 / Math.PI
  fc.assert(fc.property(fc.record({ x: axis, y: axis, mode: fc.constantFrom('stereo', 'spatial') }), fields => {
    const track = MixTrack({ ...fields, distance: 3 })
    const copy = duplicateOfTrack(track, [track], { name: 'Copy' })
    expect(Math.hypot(copy.x - track.x, copy.y - track.y)).toBeGreaterThanOrEqual(0.3)
    expect(copy.color).not.toBe(track.color)
    expect(copy.toObject()).toMatchObject({ name: 'Copy', distance: 3 })
    if (track.mode === 'stereo') expect(copy.x).toBe(track.x)
    // x and y are kept to three places.
    else expect(Math.abs((degreesOf(copy) - degreesOf(track) + 540) % 360 - 180)).toBeLessThan(0.13)
  }), { seed: 1, numRuns: 300 })
})
