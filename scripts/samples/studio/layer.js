const { convolveLoop, outdoorImpulse } = require('./reverb')
const { addWrapped, dbToGain, filter, generate, rmsOf, toFrames } = require('./signal')

// A layer is one loop's length of stereo sound: `[left, right]`.
const createLayer = lengthSec => [0, 1].map(() => new Float32Array(toFrames(lengthSec)))

// `pan` runs from -1 (left) to 1. It sets levels alone: a delay between the channels would comb when folded to mono.
function place (layer, samples, { atSec, gain = 1, pan = 0 }) {
  const angle = (Math.max(-1, Math.min(1, pan)) + 1) * Math.PI / 4
  addWrapped(layer[0], samples, toFrames(atSec), gain * Math.cos(angle))
  addWrapped(layer[1], samples, toFrames(atSec), gain * Math.sin(angle))
}

const shape = (layer, filters) => layer.map(channel => filter(channel, filters, toFrames(1)))

// Turbulence: noise whose level follows `gainAt(seconds)`. At a `width` of 0 the channels are the same, and at 1 unrelated.
function noiseLayer ({ random, lengthSec }, { gainAt, width, filters }) {
  const noise = () => generate(lengthSec, atSec => random.between(-1, 1) * gainAt(atSec))
  const mid = noise()
  const side = noise()
  return shape([width, -width].map(share => mid.map((sample, frame) => sample + share * side[frame])), filters)
}

function reverberate (layer, random, { decaySec, wetDb }) {
  return layer.map((channel, side) => {
    const reflected = channel.map((sample, frame) => 0.65 * sample + 0.35 * layer[1 - side][frame])
    const result = channel.slice()
    addWrapped(result, convolveLoop(reflected, outdoorImpulse(random, decaySec)), 0, dbToGain(wetDb))
    return result
  })
}

// Sums `[layer, levelDb]` pairs, with each layer first brought to that rms level.
function mix (parts) {
  const total = parts[0][0].map(channel => new Float32Array(channel.length))
  for (const [layer, levelDb] of parts) {
    const gain = dbToGain(levelDb) / Math.hypot(...layer.map(rmsOf))
    layer.forEach((channel, side) => addWrapped(total[side], channel, 0, gain))
  }
  return total
}

module.exports = { createLayer, place, shape, noiseLayer, reverberate, mix }
