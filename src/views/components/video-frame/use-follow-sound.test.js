/* eslint-env jest */
import { renderHook } from '@testing-library/react-native'
import fc from 'fast-check'

import useFollowSound from './use-follow-sound'

const TICK_MS = 250

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

// A player that stands still at its target for `seekMs` after each seek.
function slowPlayer (speed, seekMs) {
  let from = { pictureMs: 0, atMs: Date.now() }
  const player = {
    pictureMs: () => from.pictureMs + speed * Math.max(0, Date.now() - from.atMs),
    getCurrentPosition: async () => player.pictureMs() / 1000,
    seek: jest.fn(sec => { from = { pictureMs: sec * 1000, atMs: Date.now() + seekMs } })
  }
  return player
}

test('however slowly a player seeks, it falls into step with the sound and is then left alone', () => fc.assert(fc.asyncProperty(
  fc.constantFrom(0.25, 0.5, 1, 1.5, 2), fc.integer({ min: 0, max: 1000 }), fc.integer({ min: 0, max: 60000 }),
  async (speed, seekMs, startMs) => {
    const player = slowPlayer(speed, seekMs)
    const playerRef = { current: player }
    const { rerender, unmount } = renderHook(offsetMs => useFollowSound(playerRef, offsetMs, speed), {
      initialProps: null
    })
    let offsetMs = startMs
    for (let tick = 0; tick < 60; tick++) {
      await jest.advanceTimersByTimeAsync(TICK_MS)
      rerender(offsetMs += speed * TICK_MS)
      await jest.advanceTimersByTimeAsync(0)
    }
    unmount()

    expect(Math.abs(player.pictureMs() - offsetMs)).toBeLessThanOrEqual(200 * Math.max(1, speed))
    expect(player.seek.mock.calls.length).toBeLessThanOrEqual(2)
  }
), { seed: 1, numRuns: 40 }), 60000)
