/* eslint-env jest */
// The suite runs these on a stepped clock, and the soak on a speaker.
import path from 'path'
import { between, differenceDb, firstSoundSec, peakDb } from '@test/support/measure'
import { decodeWithFfmpeg, useMediaFolder } from '@test/support/media'
import { RATE_HZ, noise, signal, tone, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'

const STEM_SEC = 40
const RAMP_PER_SEC = 0.002

// Gives `run(name, tracks, details)`, for an export of the driver, and `stems(count)`.
// The stems' left channels cancel only if all are on the same sample, and their right channels tell the position.
export function useMishaps (setup) {
  const wav = useWavs()
  let host, files
  beforeAll(async () => {
    host = await openHost({ engine: 'phone', entry: path.join(__dirname, 'mishaps.driver.js') })
    const ramp = signal(STEM_SEC, sec => RAMP_PER_SEC * sec)
    const part = (amplitude, ...span) => wav(...[noise(STEM_SEC, amplitude), ramp].map(samples => between(samples, ...span)))
    // The second comes in two items, so that it is read at other moments and runs out at another.
    files = [[part(0.05, 0)], [part(-0.05, 0, 1.7), part(-0.05, 1.7)]]
  })
  afterAll(() => host.close())
  return {
    wav,
    stems: count => Array.from({ length: count }, (_, index) => ({ files: files[index % 2] })),
    run: async (name, tracks, details) => host.call(name, { ...setup, scene: await mountScene(host, { durationMs: 1, tracks }) }, details)
  }
}

const positionSec = (sample, stemCount) => sample / stemCount / RAMP_PER_SEC

export function expectEndsTogether ({ left, right }) {
  expect(right.at(-1)).toBeGreaterThan(0)
  expect(peakDb(left.subarray(-RATE_HZ / 2))).toBeLessThan(-120)
}

// For two stems. What was heard of both adds up to the place that they have reached.
export function expectNothingSkipped ({ left, right }) {
  const heardSec = right.filter((sample, frame) => sample > 1e-7 && Math.abs(left[frame]) < 1e-6).length / RATE_HZ
  expect(heardSec - positionSec(right.at(-1), 2)).toBeGreaterThan(-0.01)
  expect(heardSec - positionSec(right.at(-1), 2)).toBeLessThan(0.4)
}

// From its first sound on, it is the file. A 16-bit decoder is the least exact.
function expectUnbroken (left, file) {
  const source = decodeWithFfmpeg(file).left
  const heard = between(left, firstSoundSec(left, 0.05) - firstSoundSec(source, 0.05))
  expect(differenceDb(between(heard, 0.1), between(source, 0.1))).toBeLessThan(-60)
}

const windowPeaks = (samples, windowSec) => Array.from({ length: Math.floor(samples.length / RATE_HZ / windowSec) }, (_, index) =>
  10 ** (peakDb(between(samples, index * windowSec, (index + 1) * windowSec)) / 20))

// In a tone, once it has begun.
export function expectNoGap (left) {
  expect(Math.min(...windowPeaks(between(left, firstSoundSec(left) + 0.1), 0.005))).toBeGreaterThan(0.05)
}

export function testMishaps ({ run, stems, wav }) {
  const media = useMediaFolder()

  test.each(['a.wav', 'a.mp3', 'a.m4a', 'a.webm'])('failed reads of %s are retried, with no gap and no error', async name => {
    const file = media.make(name, { seconds: 14 })
    const { left, events, failureCount } = await run('failReads', [{ files: [file] }], { lengthSec: 12 })
    expect(failureCount).toBeGreaterThan(1)
    expect(events).toEqual([])
    expect(firstSoundSec(left)).toBeLessThan(1)
    expectUnbroken(left, file)
  })

  test.each([
    ['a.mp3', 44100, 400, 1], ['a.m4a', 48000, 400, 1], ['a.wav', 48000, 400, 1],
    ['a.mp3', 44100, 220, 2], ['a.opus', 48000, 220, 2]
  ])('%s at %i Hz, with %i ms a call at %ix, starts within 2 s and has no gap', async (name, rateHz, callMs, speed) => {
    const file = media.make(name, { seconds: 21 * speed, rateHz, channels: ['0.1*sin(2*PI*440*t)', '0.1*sin(2*PI*550*t)'] })
    const { left } = await run('slowDisk', [{ files: [file], speed }], { callSec: callMs / 1000, lengthSec: 20 })
    expectNoGap(left)
    expect(firstSoundSec(left)).toBeLessThanOrEqual(2)
  })

  test('eight tracks paused ten times and skipped five times stay on the same sample', async () => {
    const { moments } = await run('moveTogether', stems(8), { pauses: 10, skipsMs: [20000, -10000, -10000, 20000, -10000], callSec: 0.001 })
    moments.forEach(expectEndsTogether)
    expect(positionSec(moments.at(-1).right[0] - moments.at(-6).right[0], 8)).toBeGreaterThan(10)
  })

  test.each([[[]], [['pause', 'play']]])('after JavaScript stalls for 7 s, and the calls %j, tracks go on together', async calls => {
    const heard = await run('stallJavaScript', stems(2), { stallSec: 7, calls })
    expect(Math.min(...windowPeaks(between(heard.right, 2), 0.1))).toBeLessThan(1e-7)
    expectEndsTogether(heard)
    expectNothingSkipped(heard)
  })

  test('woken 10 s before the timer ends, it plays the rest of the fade, and the level never rises', async () => {
    const tracks = [{ files: [wav(tone(1000, 5))], repeat: true }]
    const { left, events } = await run('jumpWallClock', tracks, { timerSec: 3600, fadeSec: 30, jumpSec: 3589, lengthSec: 11 })
    const levels = windowPeaks(left, 0.05).map(peak => peak / 0.1)
    expect(levels[10]).toBeCloseTo(1, 2)
    for (const sec of [3, 6, 9]) expect(levels[sec / 0.05]).toBeCloseTo((11 - sec) / 30, 1.5)
    expect(Math.max(...levels.slice(1).map((level, index) => level - levels[index]))).toBeLessThan(1e-4)
    expect(peakDb(between(left, 11.4))).toBe(-Infinity)
    expect(events).toEqual([{ name: 'onSleepEnded' }])
  })
}
