/* eslint-env jest */
import fc from 'fast-check'
import { bigEndian, joinBytes, viewOf } from '../bytes'
import { readTimedSpans } from './mp4-timing'

const PACKET_FRAMES = 1024

// A row is `[packets, frames that each lasts]`.
const spansOf = rows => readTimedSpans(
  { rows: rows.length, read: async () => viewOf(joinBytes(rows.flat().map(value => bigEndian(value, 4)))) },
  {
    framesPerTick: 1,
    packetFrames: PACKET_FRAMES,
    sampleRateHz: 48000,
    frameCount: PACKET_FRAMES * rows.reduce((sum, [count]) => sum + count, 0)
  })

test('each joined clip starts when it is stamped, and none runs into the next', () => fc.assert(fc.asyncProperty(
  fc.array(fc.tuple(fc.integer({ min: 8, max: 500 }), fc.oneof(fc.nat(800), fc.integer({ min: 1250, max: 99999 }))), { minLength: 1 }),
  async clips => {
    const spans = await spansOf(clips.flatMap(([count, lastFrames]) => [[count, PACKET_FRAMES], [1, lastFrames]]))
    let [startFrame, offsetFrames] = [0, 0]
    clips.forEach(([count, lastFrames], index) => {
      const heardOfLast = index < clips.length - 1 ? Math.min(PACKET_FRAMES, lastFrames) : PACKET_FRAMES
      expect(spans[index]).toEqual({ startFrame, offsetFrames, frames: count * PACKET_FRAMES + heardOfLast })
      startFrame += (count + 1) * PACKET_FRAMES
      offsetFrames += count * PACKET_FRAMES + lastFrames
    })
  }), { seed: 1 }))

test('stamps that jitter by up to 10 ms do not break the sound up', () => fc.assert(fc.asyncProperty(
  fc.array(fc.integer({ min: -480, max: 480 }), { minLength: 20, maxLength: 200 }),
  async errors => {
    const rows = errors.map((error, index) => [1, PACKET_FRAMES + error - (errors[index - 1] ?? 0)])
    expect(await spansOf(rows)).toHaveLength(1)
  }), { seed: 1 }))
