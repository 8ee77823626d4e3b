const SAMPLE_RATE_HZ = 44100

const toFrames = seconds => Math.round(seconds * SAMPLE_RATE_HZ)
const dbToGain = db => 10 ** (db / 20)
const rmsOf = samples => Math.sqrt(samples.reduce((total, sample) => total + sample * sample, 0) / samples.length)

// Calls `sampleAt(seconds)` once a frame, in order.
function generate (lengthSec, sampleAt) {
  const samples = new Float32Array(toFrames(lengthSec))
  for (let frame = 0; frame < samples.length; frame++) samples[frame] = sampleAt(frame / SAMPLE_RATE_HZ)
  return samples
}

// Whatever runs past the end of `target` comes in at its start. That is what makes the loops seamless.
function addWrapped (target, samples, startFrame, gain) {
  let frame = startFrame % target.length
  for (let index = 0; index < samples.length; index++) {
    target[frame] += gain * samples[index]
    if (++frame === target.length) frame = 0
  }
}

// The biquads of the Audio EQ Cookbook.
function biquad (hz, q, feedforwardOf) {
  const angle = 2 * Math.PI * hz / SAMPLE_RATE_HZ
  const cos = Math.cos(angle)
  const alpha = Math.sin(angle) / (2 * q)
  return [...feedforwardOf(cos, alpha), -2 * cos, 1 - alpha].map(value => value / (1 + alpha))
}

const lowPass = (hz, q = Math.SQRT1_2) => biquad(hz, q, cos => [(1 - cos) / 2, 1 - cos, (1 - cos) / 2])
const highPass = (hz, q = Math.SQRT1_2) => biquad(hz, q, cos => [(1 + cos) / 2, -1 - cos, (1 + cos) / 2])
const bandPass = (hz, q) => biquad(hz, q, (_, alpha) => [alpha, 0, -alpha])

// Filters in place. For a loop, `leadInFrames` of its end are run first, so that the filters meet the start as they will on a repeat.
function filter (samples, filters, leadInFrames = 0) {
  for (const [b0, b1, b2, a1, a2] of filters) {
    let first = 0
    let second = 0
    for (let frame = -leadInFrames; frame < samples.length; frame++) {
      const input = samples[frame < 0 ? frame + samples.length : frame]
      const output = b0 * input + first
      first = b1 * input - a1 * output + second
      second = b2 * input - a2 * output
      if (frame >= 0) samples[frame] = output
    }
  }
  return samples
}

module.exports = { SAMPLE_RATE_HZ, toFrames, dbToGain, rmsOf, generate, addWrapped, lowPass, highPass, bandPass, filter }
