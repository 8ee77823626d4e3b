/* eslint-env jest */
import { FAULTS } from '@platform/system/fault'
import { between, clickDb, firstSoundSec, lastSoundSec, peakDb, rmsDb } from '@test/support/measure'
import { describeOnPhone } from '@test/support/render'
import { RATE_HZ, tone } from '@test/support/signals'
import { expectEndsTogether, expectNoGap, expectNothingSkipped, testMishaps, useMishaps } from './mishap-cases'

async function expectCleanDrag (name, { run, wav }) {
  const changes = Array.from({ length: 45 }, (_, step) =>
    ({ x: Math.sin(step / 5), y: Math.cos(step / 5), volume: 1 - step / 50, eq: [step % 12, 0, 0, 0, 0] }))
  const { left } = await run(name, [{ files: [wav(tone(173, 5))], repeat: true, mode: 'spatial' }], changes)
  expect(clickDb(left, 3 * 173)).toBeLessThan(-70)
  expect(rmsDb(between(left, 0, 0.2)) - rmsDb(left.subarray(-RATE_HZ / 10))).toBeGreaterThan(10)
}

describeOnPhone('on a stepped clock', () => {
  const { run, stems, wav } = useMishaps({ clock: 'stepped', burstFrames: 2048 })

  testMishaps({ run, stems, wav })

  test('a drag has no clicks, even with a burst as each fade is booked', () => expectCleanDrag('dragIntoBursts', { run, wav }))

  test('on a disk that can barely keep up, reads grow until there is no gap', async () => {
    const { left } = await run('slowDisk', [{ files: [wav(tone(440, 30))] }], { callSec: 2.2, lengthSec: 30 })
    expectNoGap(left)
  })

  test('a file that goes while it plays is reported as missing, and its track keeps its place', async () => {
    const { left, positionMs, events } = await run('loseFile', [{ files: [wav(tone(440, 12))] }])
    expect(events).toMatchObject([{ name: 'onError', code: FAULTS.MISSING }, { name: 'onEnded' }])
    expect(positionMs / 1000).toBeCloseTo(lastSoundSec(left) - firstSoundSec(left), 2)
  })

  test('a track whose file fails for 8 s rejoins the other on the same sample, and says so once', async () => {
    const heard = await run('loseDisk', stems(2), { trackCount: 1, outageSec: 8 })
    expect(rmsDb(between(heard.left, 8, 9))).toBeGreaterThan(-32)
    expect(between(heard.right, 0.5).every(sample => sample > 0)).toBe(true)
    expectEndsTogether(heard)
    expect(heard.events).toMatchObject([{ name: 'onError', trackId: 'track 0', code: 'EIO' }])
  })

  test('after the whole disk fails for 20 s, tracks go on together from where the first ran out', async () => {
    const heard = await run('loseDisk', stems(2), { trackCount: 2, outageSec: 20 })
    expect(peakDb(between(heard.right, 10, 20))).toBeLessThan(-140)
    expectEndsTogether(heard)
    expectNothingSkipped(heard)
    expect(heard.events.map(({ name }) => name)).toEqual(['onError', 'onError'])
  })

  test('tracks that miss their common start catch up with it', async () => {
    const heard = await run('stallInStart', stems(4))
    expect(peakDb(heard.left)).toBeGreaterThan(-40)
    expectEndsTogether(heard)
  })

  test('voices that are slow to build stop replacing one another, and each old one is freed', async () => {
    const heard = await run('buildSlowly', stems(2), { buildSec: 0.07 })
    expect(heard.built).toBeGreaterThan(2)
    expect([heard.built, heard.freed]).toEqual([heard.builtEarlier, heard.built - 2])
    expectEndsTogether(heard)
  })

  test('a wall clock that is put back does not lift the sleep fade', async () => {
    const { left } = await run('jumpWallClock', [{ files: [wav(tone(1000, 9))] }], { timerSec: 4, fadeSec: 4, jumpSec: -60, lengthSec: 4 })
    expect(peakDb(between(left, 2))).toBeLessThan(-25.9)
    expect(lastSoundSec(left, 1e-4)).toBeCloseTo(4, 1)
  })
})

describeOnPhone('on a speaker that takes 2,048 frames at a time', () => {
  const { run, stems, wav } = useMishaps({ clock: 'speaker', burstFrames: 2048 })

  test('eight tracks start, resume and skip on the same sample', async () => {
    const { moments } = await run('moveTogether', stems(8), { pauses: 2, skipsMs: [30000], callSec: 0.008 })
    moments.forEach(expectEndsTogether)
  })

  test('a drag of the place, the volume and a band has no clicks', () => expectCleanDrag('drag', { run, wav }))

  test.each([['playing', false], ['paused', true]])('if the stream dies while %s, a fresh context goes on from the same place', async (_, whilePaused) => {
    const heard = await run('loseStream', stems(2), { whilePaused })
    expectEndsTogether(heard)
    expectNothingSkipped(heard)
    expect(heard.spectrumCount).toBeGreaterThan(0)
    expect(heard.events).toEqual([])
  })

  test.each(['a call', 'unplugging'])('a stream that dies after %s is not replaced', async news => {
    expect(await run('loseStreamAfter', stems(1), news)).toMatchObject({ hasOutput: false, playingIds: [] })
  })
})
