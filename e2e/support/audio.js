const SAMPLE_RATE_HZ = 44100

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

  return { start, stop, record, isRunning: () => page.evaluate('audioTap.isRunning()') }
}
