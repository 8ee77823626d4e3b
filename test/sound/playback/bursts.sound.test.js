/* eslint-env jest */
import path from 'path'
import { between, clickDb, peakDb } from '@test/support/measure'
import { describeOnPhone } from '@test/support/render'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'

const wav = useWavs()
const times = makeChange => Array.from({ length: 16 }, (_, index) => makeChange(index + 1))

describeOnPhone.each([640, 4480])('with bursts of %d frames in the middle of a step', burstFrames => {
  let host

  beforeAll(async () => { host = await openHost({ entry: path.join(__dirname, 'bursts.driver.js') }) })
  afterAll(() => host.close())

  test.each([
    ['a drag', times(step => ({ x: step / 16 }))],
    ['seeking', times(step => ({ positionMs: 400 * step }))],
    ['changing speed', times(step => ({ speed: 0.5 + step / 20 }))]
  ])('%s leaves no gap, no click and no copy that the volume cannot silence', async (_, changes) => {
    const scene = await mountScene(host, { durationMs: 1, tracks: [{ files: [wav(tone(200, 12))], mode: 'spatial', y: 1, speed: 0.5 }] })
    const { bursts, during, last } = await host.call('changeDuringBursts', scene, { changes, burstFrames, lastChange: { volume: 0 } })
    expect(bursts).toBeGreaterThan(2)
    for (let sec = 0; sec < during.length / RATE_HZ - 0.03; sec += 0.01) expect(peakDb(between(during, sec, sec + 0.03))).toBeGreaterThan(-30)
    expect(clickDb(during, 600)).toBeLessThan(-70)
    expect(peakDb(last)).toBeLessThan(-140)
  })
})
