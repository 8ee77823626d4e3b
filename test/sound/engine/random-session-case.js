/* eslint-env jest */
const path = require('path')
const { noise, tone, useWavs } = require('@test/support/signals')
const { openHost } = require('../../../scripts/host')

const MOST_TRACKS = 12

function testRandomSession (actionCount) {
  const writeWav = useWavs()
  let host, session

  beforeAll(async () => {
    host = await openHost({ entry: path.join(__dirname, 'random-session.driver.js') })
    const files = [
      writeWav(tone(441, 1), tone(441, 1)),
      writeWav(noise(4, 0.9)),
      writeWav(tone(100, 0.05)),
      path.join(__dirname, '../../../assets/samples/rain.m4a')
    ]
    const paths = []
    for (const file of files) paths.push(await host.mount(file))
    session = await host.call('runSession', { paths, seed: Number(process.env.SEED ?? 1), actionCount, mostTracks: MOST_TRACKS })
    if (process.env.HOST_LOG) console.log({ ...session, checks: session.checks.map(({ engine }) => engine.playingIds.length).join(' ') })
  })

  afterAll(() => host.close())

  test('nothing fails, and the engine agrees with the store, playing and paused', () => {
    expect(session.errors).toEqual([])
    for (const { engine, store } of session.checks) expect(engine).toEqual(store)
    const playingCounts = session.checks.map(({ engine }) => engine.playingIds.length)
    expect(playingCounts).toContain(0)
    expect(Math.max(...playingCounts)).toBeGreaterThanOrEqual(MOST_TRACKS / 2)
  })

  test("the phone's queues for graph edits and parameter events never fill", () => {
    const { graphEdits, parameterEvents, eventsOnOneParameter } = session.editPeaks
    expect(Math.min(graphEdits, parameterEvents, eventsOnOneParameter)).toBeGreaterThan(0)
    expect(graphEdits).toBeLessThan(1024)
    expect(parameterEvents).toBeLessThan(1024)
    expect(eventsOnOneParameter).toBeLessThan(64)
  })

  test('the sound never clips, and afterwards a track is heard exactly as it is set', () => {
    expect(session.peak).toBeGreaterThan(0.1)
    expect(session.peak).toBeLessThanOrEqual(1)
    const [left, right] = session.endingPeaks
    expect(left).toBeLessThan(1e-5)
    expect(right).toBeCloseTo(0.1 * 0.5 * Math.SQRT2, 3)
  })

  test('nothing is left once every scene is deleted', () => {
    expect(session.leftOver).toEqual({ tracks: 0, positions: 0, players: 0, strips: 0, isAwake: false })
    // Those of one scene that is fading out, and of the next.
    expect(session.chainCount).toBeLessThanOrEqual(2 * MOST_TRACKS)
  })
}

module.exports = { testRandomSession }
