/* eslint-env jest */
// What the store relies on. The stand-in and the real engine must both do it.
const path = require('path')
const { FAULTS } = require('@platform/system/fault')
const { tone, useWavs } = require('@test/support/signals')
const { openHost } = require('../../../scripts/host')

// The real engine's sound starts a moment after `play`, and its events come on a tick.
const SLACK_MS = 120
const MISSING_PATH = 'no-such-file'
const TRACK = { id: 'a', volume: 1, speed: 1, eq: [0, 0, 0, 0, 0], repeat: false, swapLR: false, mode: 'stereo', x: 0, y: 0, distance: 1 }

const writeWav = useWavs()
const gone = { id: 'gone', path: MISSING_PATH, durationMs: 1000 }
let host, short, middle, long

const send = (...calls) => host.call('send', ...calls)
const run = durationMs => host.call('run', durationMs)
const ask = async (...call) => (await send(call)).results[0]
const position = (trackId = 'a') => ask('positionMs', trackId)
const details = (events, name) => events.filter(event => event.name === name).map(({ detail }) => detail)

const expectNear = (actualMs, expectedMs, slackMs = SLACK_MS) =>
  expect(actualMs).toBeCloseTo(expectedMs, -Math.log10(2 * slackMs))

beforeAll(async () => {
  host = await openHost({ entry: path.join(__dirname, 'contract.driver.js') })
  const item = async (id, seconds) => ({ id, path: await host.mount(writeWav(tone(440, seconds))), durationMs: seconds * 1000 })
  short = await item('short', 1)
  middle = await item('middle', 2)
  long = await item('long', 10)
})

afterAll(() => host.close())

describe.each(['StandInEngine', 'AudioEngine'])('%s', kind => {
  beforeEach(() => host.call('open', kind, MISSING_PATH))
  afterEach(() => host.call('close'))

  test('probes a sound, and refuses what is missing or is no sound', async () => {
    const probe = await ask('probe', await host.mount(path.join(__dirname, '../../../assets/samples/rain.m4a')))
    expect(probe).toEqual({ kind: 'audio', channels: 2, durationMs: expect.any(Number) })
    expect(Number.isInteger(probe.durationMs) && probe.durationMs >= 30000).toBe(true)
    await expect(ask('probe', MISSING_PATH)).rejects.toMatchObject({ code: FAULTS.MISSING })
    await expect(ask('probe', await host.mount(__filename))).rejects.toMatchObject({ code: FAULTS.UNSUPPORTED })
  })

  test('a new track is paused at 0, and nothing is sent while all is paused', async () => {
    await send(['load', 'a', [long]])
    expect([await run(1000), await position()]).toEqual([[], 0])
  })

  test('tracks played in one tick go together, and report four times a second', async () => {
    await send(['load', 'a', [long]], ['load', 'b', [long]], ['load', 'c', [long]], ['play', 'a'], ['play', 'b'])
    const reports = details(await run(3000), 'onPosition')
    expect([11, 12, 13]).toContain(reports.length)
    for (const report of reports) expect(report).toEqual({ a: report.b, b: expect.any(Number) })
    expectNear(await position(), 3000)
  })

  test('a pause reports its position before it returns, and play goes on from there', async () => {
    await send(['load', 'a', [long]], ['play', 'a'])
    await run(1100)
    const [{ a: pausedMs }] = details((await send(['pause', 'a'])).eventsAtOnce, 'onPosition')
    expectNear(pausedMs, 1100)
    expect([await run(1000), await position()]).toEqual([[], pausedMs])
    await send(['play', 'a'])
    await run(1000)
    expectNear(await position(), pausedMs + 1000)
  })

  test('a seek holds at once, is clamped, and finds the item', async () => {
    await send(['load', 'a', [short, middle]])
    const { results, events } = await send(['seek', 'a', 1234], ['positionMs', 'a'])
    expectNear(results[1], 1234, 0.5)
    expect(details(events, 'onItemChanged')).toEqual([{ trackId: 'a', itemIndex: 1 }])
    expect((await send(['seek', 'a', 9999], ['positionMs', 'a'], ['seek', 'a', -5], ['positionMs', 'a'])).results.filter(Number.isFinite)).toEqual([3000, 0])
  })

  test('after a seek while playing, no report is of the old place', async () => {
    await send(['load', 'a', [long]], ['play', 'a'])
    await run(500)
    await send(['seek', 'a', 7000])
    for (const { a } of details(await run(1000), 'onPosition')) expect(a).toBeGreaterThanOrEqual(7000)
    expectNear(await position(), 8000)
  })

  test.each([0.5, 2])('at %sx the position is source time', async speed => {
    await send(['load', 'a', [long]], ['setSpeed', 'a', speed], ['play', 'a'])
    await run(1000)
    const fromMs = await position()
    await run(2000)
    expectNear(await position() - fromMs, 2000 * speed, 10)
  })

  test('a queue plays through, ends once at its length, and plays again from 0', async () => {
    await send(['load', 'a', [short, middle]], ['play', 'a'])
    const events = await run(4000)
    expect(details(events, 'onItemChanged')).toEqual([{ trackId: 'a', itemIndex: 1 }])
    expect([details(events, 'onEnded'), await position()]).toEqual([[{ trackId: 'a' }], 3000])
    await send(['play', 'a'])
    await run(500)
    expectNear(await position(), 500)
  })

  test('a seek to the end while playing ends the track, or goes round if it repeats', async () => {
    await send(['load', 'a', [middle]], ['load', 'b', [middle]], ['setRepeat', 'b', true], ['play', 'a'], ['play', 'b'])
    await run(500)
    const { events } = await send(['seek', 'a', 9999], ['seek', 'b', 9999])
    expect(details([...events, ...await run(1000)], 'onEnded')).toEqual([{ trackId: 'a' }])
    expectNear(await position('b'), 1000)
  })

  test('a repeating queue goes round and does not end', async () => {
    await send(['load', 'a', [short, middle]], ['setRepeat', 'a', true], ['play', 'a'])
    const events = await run(4600)
    expect(details(events, 'onItemChanged').map(({ itemIndex }) => itemIndex)).toEqual([1, 0, 1])
    expect(details(events, 'onEnded')).toEqual([])
    expectNear(await position(), 1600)
  })

  test.each([
    ['moved', () => [long, short, middle], 11500],
    ['left first', () => [middle, long], 500],
    ['removed', () => [short, long], 1000]
  ])('loading again reports where the track is when its item was %s', async (_, files, positionMs) => {
    await send(['load', 'a', [short, middle, long]], ['seek', 'a', 1500])
    expect(details((await send(['load', 'a', files()])).events, 'onPosition')).toEqual([{ a: positionMs }])
  })

  test('loading again while playing goes on with the same item', async () => {
    await send(['load', 'a', [long]], ['play', 'a'])
    await run(1000)
    await send(['load', 'a', [middle, long]])
    await run(1000)
    expectNear(await position(), 4000)
  })

  test('a missing item is reported and skipped, and with none left the track ends while the others play', async () => {
    const { events: first } = await send(['load', 'a', [gone, long]], ['load', 'b', [gone]], ['setRepeat', 'b', true], ['play', 'a'], ['play', 'b'])
    const events = [...first, ...await run(2000)]
    for (const trackId of ['a', 'b']) {
      expect(details(events, 'onError')).toContainEqual({ trackId, path: MISSING_PATH, code: FAULTS.MISSING, message: expect.any(String) })
    }
    expect(details(events, 'onEnded')).toEqual([{ trackId: 'b' }])
    expectNear(await position(), 3000)
  })

  test('an unloaded track sends nothing more, and calls about it do nothing', async () => {
    await send(['load', 'a', [short]], ['play', 'a'])
    await run(500)
    await send(['unload', 'a'], ['setGain', 'a', 1], ['seek', 'a', 1], ['pause', 'a'], ['play', 'a'])
    expect([await run(1500), await position()]).toEqual([[], undefined])
  })

  test('the sleep fade pauses everything at its deadline, once', async () => {
    await send(['load', 'a', [long]], ['setSleepFade', { endsAtMs: 3000, fadeSec: 1 }], ['play', 'a'])
    await run(500)
    await send(['pause', 'a'])
    await run(1000)
    await send(['play', 'a'])
    expect(details(await run(1400), 'onSleepEnded')).toHaveLength(0)
    expect(details(await run(1000), 'onSleepEnded')).toHaveLength(1)
    // Silent from the deadline, and paused on the next tick.
    expectNear(await position(), 2000, 300)
    await send(['play', 'a'])
    expect(details(await run(1000), 'onSleepEnded')).toHaveLength(0)
    expectNear(await position(), 3000, 300)
  })

  test.each([
    ['is lifted', ['setSleepFade', null]],
    ['ends while nothing plays', ['pause', 'a']]
  ])('a sleep fade that %s sends no event', async (_, call) => {
    await send(['load', 'a', [long]], ['play', 'a'], ['setSleepFade', { endsAtMs: 1000, fadeSec: 1 }])
    await run(500)
    await send(call)
    const events = await run(1000)
    await send(['play', 'a'])
    expect(details([...events, ...await run(500)], 'onSleepEnded')).toEqual([])
  })

  test('an export reports progress and leaves a file, and a cancelled one leaves none', async () => {
    const scene = { masterVolume: 1, tracks: [{ ...TRACK, files: [short] }] }
    const [done, cancelled] = ['done', 'cancelled'].map(name => `temp/${kind}-${name}.m4a`)
    const { events } = await send(['exportMix', scene, 1000, done])
    expect([details(events, 'onExportProgress').at(-1), await host.call('exists', done)]).toEqual([1, true])
    await expect(send(['exportMix', scene, 60000, cancelled], ['cancelExport'])).rejects.toMatchObject({ code: FAULTS.CANCELLED })
    expect(await host.call('exists', cancelled)).toBe(false)
  })
})
