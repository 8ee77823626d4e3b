import { SAMPLE_RATE_HZ } from '@engine/constants'

import { eventually } from './wait'

function joinSamples (batches) {
  const bytes = Buffer.concat(batches.map(batch => Buffer.from(batch, 'base64')))
  return new Float32Array(Uint8Array.from(bytes).buffer)
}

// What the app really sends to the speakers, as { left, right } at 44.1 kHz.
// Lengths are counted on the audio clock, which stands still while nothing plays.
export function audioOutput (page) {
  const start = () => page.evaluate('audioTap.start()')

  async function stop () {
    const { left, right } = await page.evaluate('audioTap.stop()')
    return { left: joinSamples(left), right: joinSamples(right) }
  }

  // `settleMs` is heard and dropped first, for a change to glide in.
  async function record (durationMs, { settleMs = 0 } = {}) {
    const [from, to] = [settleMs, settleMs + durationMs].map(ms => Math.round(ms * SAMPLE_RATE_HZ / 1000))
    await start()
    await page.waitForFunction(frames => window.audioTap.recordedFrames() >= frames, to, { polling: 50, timeout: 30000 + 4 * durationMs })
    const { left, right } = await stop()
    return { left: left.slice(from, to), right: right.slice(from, to) }
  }

  // Waits for a change to arrive, which `hasArrived` tells from a moment of sound, and then records once.
  // There is no second try, so a gap or a click in that recording shows.
  async function recordOnce (hasArrived, durationMs = 500) {
    await eventually(async () => {
      if (!hasArrived(await record(100))) throw new Error('The change was never heard')
    })
    return record(durationMs, { settleMs: 100 })
  }

  return { start, stop, record, recordOnce, isRunning: () => page.evaluate('audioTap.isRunning()') }
}
