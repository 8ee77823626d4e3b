/* eslint-env jest */
import path from 'path'
import { describeOnPhone } from '@test/support/render'
import { signal, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'
import { mountScene } from '../../../scripts/render/renderer'

const wav = useWavs()

describeOnPhone("the core's queues", () => {
  test('100 tracks changed all at once stay clear of their limits, and every one ends as asked', async () => {
    const host = await openHost({ entry: path.join(__dirname, 'queue-limits.driver.js') })
    try {
    // A constant, so that the tracks add up whatever their positions, and one lost event would show.
      const tracks = Array(100).fill({ files: [wav(signal(2, () => 0.005))], repeat: true })
      const { most, peak } = await host.call('storm', await mountScene(host, { durationMs: 1, tracks }))
      expect(most.graphEdits).toBeGreaterThan(100)
      expect(most.graphEdits).toBeLessThan(1024)
      expect(most.parameterEvents).toBeLessThan(1024)
      expect(most.eventsOnOneParameter).toBeLessThan(8)
      expect(peak).toBeCloseTo(0.5, 4)
    } finally {
      await host.close()
    }
  })
})
