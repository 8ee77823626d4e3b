/* eslint-env jest */
import path from 'path'
import { useMediaFolder } from '@test/support/media'
import { noise, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'

// Plays four looping tracks on a disk that now and then fails or crawls. Gives an object that then holds the result.
export function testNight (lengthSec) {
  const [wav, media] = [useWavs(), useMediaFolder()]
  const night = {}
  let host

  beforeAll(async () => {
    // Left to itself, V8 takes another 16 MB for young objects at some moment of its choosing.
    host = await openHost({ engine: 'phone', entry: path.join(__dirname, 'night.driver.js'), nodeFlags: ['--max-semi-space-size=1'] })
    const queue = ['a.mp3', 'b.opus', 'c.wav', 'd.flac'].map(name => media.make(name, { seconds: 9, rateHz: 48000 }))
    const rain = path.join(__dirname, '../../../assets/samples/rain.m4a')
    // The two on the left cancel for as long as they are on the same sample.
    const tracks = [
      ...[0.1, -0.1].map(amplitude => ({ files: [wav(noise(11, amplitude))], x: -1 })),
      { files: queue, x: 1 },
      { files: [rain], x: 1, speed: 0.75, eq: [3, 0, -2, 0, 1] }
    ].map(track => ({ ...track, repeat: true }))
    Object.assign(night, await host.call('playNight', await mountScene(host, { durationMs: 1, tracks }), lengthSec))
  }, 240000 + 1000 * lengthSec)

  afterAll(() => host.close())

  test('no track has a gap, falls out of time or reports an error', () => {
    expect(Math.min(night.failedCalls, night.slowCalls)).toBeGreaterThan(lengthSec / 30)
    expect(night).toMatchObject({ events: [], tracksWithGaps: 0 })
    expect(night.leftPeak).toBeLessThan(1e-6)
    expect(night.leastRightPeak).toBeGreaterThan(0.2)
  })

  test('nothing is written to the disk', () => {
    expect(night.writes).toEqual([])
  })

  return night
}
