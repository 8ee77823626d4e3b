/* eslint-env jest */
const fc = require('fast-check')
const { bubble } = require('./events')
const { createRandom } = require('./random')
const { convolveLoop } = require('./reverb')
const { SAMPLE_RATE_HZ, addWrapped, filter, generate, lowPass, rmsOf } = require('./signal')

const RUNS = { seed: 7, numRuns: 20 }

function noise (seed, lengthSec) {
  const random = createRandom(seed)
  return generate(lengthSec, () => random.between(-1, 1))
}

function rotated (samples, frames, gain = 1) {
  const result = new Float32Array(samples.length)
  addWrapped(result, samples, frames, gain)
  return result
}

const distance = (first, second) => rmsOf(first.map((sample, frame) => sample - second[frame]))

test('a seed decides the sound', () => {
  expect(distance(noise(1, 0.01), noise(1, 0.01))).toBe(0)
  expect(distance(noise(1, 0.01), noise(2, 0.01))).toBeGreaterThan(0.5)
})

test('filtering a loop gives the same sound wherever the loop is cut', () => {
  fc.assert(fc.property(fc.nat(), fc.nat(4000), fc.integer({ min: 100, max: 10000 }), (seed, frames, hz) => {
    const filterLoop = samples => filter(samples, [lowPass(hz)], 2000)
    expect(distance(filterLoop(rotated(noise(seed, 0.1), frames)), rotated(filterLoop(noise(seed, 0.1)), frames))).toBeLessThan(1e-6)
  }), RUNS)
})

test('an echo of the end of a loop arrives at its start', () => {
  const loop = noise(1, 0.5)
  const echo = new Float32Array(5000).fill(0.5, 4999)
  expect(distance(convolveLoop(loop, echo), rotated(loop, 4999, 0.5))).toBeLessThan(1e-6)
}, 60000)

test('a drift ends where it began', () => {
  fc.assert(fc.property(fc.nat(), fc.integer({ min: 1, max: 90 }), (seed, lengthSec) => {
    const levelAt = createRandom(seed).drift(1.3, 0.5, lengthSec)
    expect(levelAt(lengthSec - 1e-4)).toBeCloseTo(levelAt(0), 4)
  }), RUNS)
})

test('a bubble starts at its Minnaert pitch and climbs', () => {
  const samples = bubble(6.52, 0.05)
  const upCrossings = [...samples.keys()].filter(frame => samples[frame - 1] < 0 && samples[frame] >= 0)
  const pitchHz = index => SAMPLE_RATE_HZ / (upCrossings.at(index + 1) - upCrossings.at(index))
  expect(Math.abs(pitchHz(0) - 500)).toBeLessThan(15)
  expect(pitchHz(-2)).toBeGreaterThan(650)
})
