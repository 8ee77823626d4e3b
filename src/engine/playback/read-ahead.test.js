/* eslint-env jest */
import { ReadAhead } from './read-ahead'

const FRAMES_PER_SEC = 100

function readAheadOf (stream) {
  const clock = { nowSec: 0 }
  return { clock, readAhead: new ReadAhead(stream, { framesPerSec: FRAMES_PER_SEC, clock, onRead () {} }) }
}

test('after a read that hung for ten minutes, the next does not load ten minutes of sound', async () => {
  // A stream may give as little as half of what is asked.
  const stream = { read: jest.fn(async frames => [{ left: new Float32Array(frames / 2) }]) }
  const { clock, readAhead } = readAheadOf(stream)
  readAhead.prepare(FRAMES_PER_SEC)
  clock.nowSec = 600
  while (!readAhead.prepare(FRAMES_PER_SEC)) await readAhead.reading
  expect(stream.read.mock.calls.map(([frames]) => frames / FRAMES_PER_SEC)).toEqual([3, 8])
})

test('a file that goes on failing is tried less often, and a later failure is again retried promptly', async () => {
  const stream = { read: jest.fn(async () => []) }
  const { clock, readAhead } = readAheadOf(stream)
  async function countReads (lengthSec, { isBlocked }) {
    Object.assign(stream, { isBlocked }).read.mockClear()
    for (const endSec = clock.nowSec + lengthSec; clock.nowSec < endSec; clock.nowSec += 0.25) {
      readAhead.topUp(0)
      await readAhead.reading
    }
    return stream.read.mock.calls.length
  }
  expect(await countReads(10, { isBlocked: true })).toBe(40)
  await countReads(600, { isBlocked: true })
  expect(await countReads(60, { isBlocked: true })).toBe(12)
  await countReads(10, { isBlocked: false })
  expect(await countReads(10, { isBlocked: true })).toBe(40)
})
