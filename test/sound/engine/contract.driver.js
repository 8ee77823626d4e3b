// Lets a test outside drive either engine, on a wall clock that moves only with the audio.
import { fileExists } from '@platform/storage/files'
import { createFastEngine } from '../../../scripts/render/fast-engine'
import { SAMPLE_RATE_HZ } from '@engine/constants'
import { StandInEngine } from '../../doubles/stand-in-engine'

const EVENTS = ['onPosition', 'onItemChanged', 'onEnded', 'onError', 'onSleepEnded', 'onExportProgress']
const LONGEST_SEC = 15
const STEP_MS = 100

let driver
let events
let nowMs

function createStandIn (missingPath) {
  const engine = new StandInEngine()
  engine.loseFile(missingPath)
  return { engine, run: frames => engine.advance(frames * 1000 / SAMPLE_RATE_HZ), finish: () => engine.close() }
}

export async function open (kind, missingPath) {
  nowMs = 0
  Date.now = () => nowMs
  events = []
  driver = kind === 'StandInEngine' ? createStandIn(missingPath) : await createFastEngine({ longestSec: LONGEST_SEC })
  for (const name of EVENTS) driver.engine[name](detail => events.push({ name, detail }))
}

export const close = () => driver.finish()

export const exists = fileExists

// Makes the calls in one tick. Gives their results, and the events that were sent before the last returned.
export async function send (...calls) {
  const earlierCount = events.length
  const results = calls.map(([method, ...args]) => driver.engine[method](...args))
  const eventsAtOnce = events.slice(earlierCount)
  return { results: await Promise.all(results), eventsAtOnce, events: events.splice(0) }
}

// Gives the events since the last call.
export async function run (durationMs) {
  for (let doneMs = 0; doneMs < durationMs; doneMs += STEP_MS) {
    const frames = Math.round((nowMs + STEP_MS) * SAMPLE_RATE_HZ / 1000) - (driver.frame ?? nowMs * SAMPLE_RATE_HZ / 1000)
    await driver.run(frames)
    nowMs += STEP_MS
  }
  return events.splice(0)
}
