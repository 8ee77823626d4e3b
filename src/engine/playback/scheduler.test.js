/* eslint-env jest */
import { SCHEDULING_LEAD_SEC } from '../graph/fade'
import { BUSY_INTERVAL_MS, Scheduler } from './scheduler'

let outputs, system, onStopped, scheduler

function openOutput ({ onTick }) {
  const context = { currentTime: 0, isRunning: false }
  async function resume () {
    if (system.openingMs) await new Promise(resolve => setTimeout(resolve, system.openingMs))
    if (system.refuses) throw new Error('Refused')
    context.isRunning = true
  }
  outputs.push({ context, onTick, resume, suspend () {}, close: jest.fn(), setTickInterval () {} })
  return outputs.at(-1)
}

async function pass (durationMs, { isClockMoving }) {
  for (let ms = 0; ms < durationMs; ms += 100) {
    if (isClockMoving && outputs.at(-1).context.isRunning) outputs.at(-1).context.currentTime += 0.1
    await jest.advanceTimersByTimeAsync(100)
  }
}

beforeEach(async () => {
  jest.useFakeTimers()
  outputs = []
  system = { refuses: false, isPlaying: true, intervalMs: BUSY_INTERVAL_MS }
  onStopped = jest.fn()
  scheduler = new Scheduler({ openOutput, isRealTime: true }, {
    step: () => system, onOutputLost () {}, mayReopen: () => system.isPlaying, onStopped
  })
  scheduler.start()
  await pass(5000, { isClockMoving: true })
})

afterEach(() => jest.useRealTimers())

test('a clock that hesitates keeps its context, and one that stops gets another each time', async () => {
  await pass(1500, { isClockMoving: false })
  await pass(1000, { isClockMoving: true })
  expect(outputs).toHaveLength(1)
  for (let count = 0; count < 8; count++) {
    await pass(2000, { isClockMoving: false })
    await pass(2000, { isClockMoving: true })
  }
  expect(outputs.map(({ close }) => close.mock.calls.length)).toEqual([...Array(8).fill(1), 0])
  expect(onStopped).not.toHaveBeenCalled()
})

test('it outlasts an audio server that takes 6 s to come back', async () => {
  system.refuses = true
  await pass(6000, { isClockMoving: false })
  system.refuses = false
  await pass(3000, { isClockMoving: true })
  expect([scheduler.isAwake, onStopped.mock.calls]).toEqual([true, []])
})

test('a new context that takes 5 s to open is waited for', async () => {
  system.openingMs = 5000
  await pass(2000, { isClockMoving: false })
  await pass(20000, { isClockMoving: true })
  expect([outputs.length, scheduler.isAwake, onStopped.mock.calls]).toEqual([2, true, []])
})

test('a new context that does not open is given up, and stays closed if it opens later', async () => {
  system.openingMs = 20000
  await pass(30000, { isClockMoving: false })
  expect([scheduler.output, scheduler.isAwake, onStopped.mock.calls.length]).toEqual([null, false, 1])
})

test.each([[false], [true]])('it gives up, once, if no context plays (refused: %s)', async refuses => {
  system.refuses = refuses
  await pass(30000, { isClockMoving: false })
  expect([outputs.length, onStopped.mock.calls.length, jest.getTimerCount()]).toEqual([6, 1, 0])
})

test('with nothing playing, a dead context is closed and not replaced', async () => {
  system.isPlaying = false
  await pass(10000, { isClockMoving: false })
  expect([outputs.length, scheduler.output, jest.getTimerCount()]).toEqual([1, null, 0])
})

test('a play that the system refuses is reported at once, and not tried again later', async () => {
  system.refuses = true
  scheduler.start()
  await pass(100, { isClockMoving: false })
  expect([onStopped.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0])
})

test('no timer runs while the context rests', () => {
  system.intervalMs = 0
  outputs[0].onTick()
  expect(jest.getTimerCount()).toBe(0)
})

test.each([[46, 46], [10, 10], [500, 46]])('with ticks in clumps %i ms apart, events are booked %i ms further ahead', (gapMs, extraMs) => {
  for (let tick = 0; tick < 60; tick++) {
    if (tick % 4 === 0) jest.setSystemTime(Date.now() + gapMs)
    outputs[0].onTick()
  }
  expect(Math.round(1000 * (scheduler.leadSec - SCHEDULING_LEAD_SEC))).toBe(extraMs)
})
