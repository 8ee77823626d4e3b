// A half-band filter, whose even taps are zero. From 96 kHz it is flat to 20 kHz and over 70 dB down from 28 kHz.
// Too slow without a JIT.
const TAP_PAIRS = 32
const REACH_FRAMES = 2 * TAP_PAIRS

const blackman = position => 0.42 + 0.5 * Math.cos(Math.PI * position) + 0.08 * Math.cos(2 * Math.PI * position)

const TAPS = Float64Array.from({ length: TAP_PAIRS }, (_, pair) => {
  const distance = 2 * pair + 1
  return (-1) ** pair / (Math.PI * distance) * blackman(distance / REACH_FRAMES)
})

// The ends, where the filter would run out of samples, are left silent.
export function halveRate (samples) {
  const halved = new Float32Array(Math.ceil(samples.length / 2))
  for (let centre = REACH_FRAMES; centre < samples.length - REACH_FRAMES; centre += 2) {
    let sum = samples[centre] / 2
    for (let pair = 0; pair < TAP_PAIRS; pair++) {
      sum += TAPS[pair] * (samples[centre - 2 * pair - 1] + samples[centre + 2 * pair + 1])
    }
    halved[centre >> 1] = sum
  }
  return halved
}
