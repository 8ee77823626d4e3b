/* eslint-env jest */
import fc from 'fast-check'
import { FAULTS, fault } from '@platform/system/fault'
import { QueueStream } from './queue-stream'
import { carryCursor, cursorAt, positionOf, totalMs } from './timeline'

const SEEDED = { seed: 7, numRuns: 200 }
const queueOf = lengths =>
  lengths.map((length, index) => ({ id: `item ${index}`, path: String(index), durationMs: length }))

// Sample `frame` of file `n` is 1000 n + frame. A length of -1 is a file that is missing.
// `failings` says, for each read in turn, whether the disk fails it.
const readersOf = (lengths, longestRead, failings) => ({
  inTurn: job => job(),
  forget () {},
  async use (path) {
    const frameCount = lengths[path]
    if (frameCount < 0) throw fault(FAULTS.MISSING, 'Missing')
    return {
      frameCount,
      async read (from) {
        if (failings.shift()) throw new Error('EIO')
        const length = Math.min(longestRead, frameCount - from)
        const left = Float32Array.from({ length }, (_, frame) => 1000 * path + from + frame)
        return { left, right: left }
      }
    }
  }
})

test('a stream gives every readable frame in order, however the reads fall or fail, and ends unless it can repeat', () => fc.assert(fc.asyncProperty(
  fc.array(fc.integer({ min: -1, max: 12 }), { minLength: 1, maxLength: 6 }),
  fc.boolean(), fc.nat(), fc.integer({ min: 1, max: 15 }),
  fc.array(fc.constantFrom(true, true, false), { maxLength: 40, size: 'max' }),
  async (lengths, repeat, pick, longestRead, failings) => {
    const index = pick % lengths.length
    const frame = pick % 14
    const failures = []
    const readers = readersOf(lengths, longestRead, [...failings])
    const onFailure = (path, { code }) => code && failures.push(path)
    const cursor = { itemId: `item ${index}`, frame }
    const stream = new QueueStream({ files: queueOf(lengths), repeat }, cursor, readers, onFailure)
    const heard = []
    while (!stream.isEnded && heard.length < 200) (await stream.read(9)).forEach(({ left }) => heard.push(...left))

    const items = lengths.map((length, item) => Array.from({ length }, (_, at) => 1000 * item + at))
    const laps = Array(repeat ? 200 : 0).fill(items.flat()).flat()
    const wanted = [...items[index].slice(frame), ...items.slice(index + 1).flat(), ...laps]
    expect(heard.slice(0, 200)).toEqual(wanted.slice(0, 200))
    expect(failures).toEqual([...new Set(failures)])
  }
), SEEDED))

const queues = fc.array(fc.integer({ min: 1, max: 1e7 }), { minLength: 1, maxLength: 8 }).map(queueOf)

test('a position survives the trip through a cursor, clamped to the queue', () => fc.assert(fc.property(
  queues, fc.integer({ min: -1e6, max: 5e7 }),
  (files, ms) => { expect(positionOf(files, cursorAt(files, ms))).toBe(Math.max(0, Math.min(ms, totalMs(files)))) }
), SEEDED))

test('an edit keeps the item and offset, or else lands on an item that is left', () => fc.assert(fc.property(
  queues.chain(files =>
    fc.tuple(fc.constant(files), fc.shuffledSubarray(files, { minLength: 1 }), fc.nat(totalMs(files)))),
  ([files, edited, ms]) => {
    const cursor = cursorAt(files, ms)
    const carried = carryCursor(cursor, files, edited)
    const ids = edited.map(({ id }) => id)
    expect(ids).toContain(carried.itemId)
    expect(carried === cursor).toBe(ids.includes(cursor.itemId))
  }
), SEEDED))
