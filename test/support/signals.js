/* eslint-env jest */
const fs = require('fs')
const os = require('os')
const path = require('path')
const { encodeWav } = require('../../scripts/render/wav')

const RATE_HZ = 44100

const signal = (seconds, sampleAt) => new Float32Array(Math.round(seconds * RATE_HZ)).map((_, frame) => sampleAt(frame / RATE_HZ, frame))

const tone = (frequencyHz, seconds, amplitude = 0.1) => signal(seconds, sec => amplitude * Math.sin(2 * Math.PI * frequencyHz * sec))

function noise (seconds, amplitude = 0.1, seed = 1) {
  return signal(seconds, () => {
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0
    return amplitude * (seed / 2 ** 31 - 1)
  })
}

// Gives a function that writes one array of samples for each channel to a new WAV, removed after the tests.
function useWavs () {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-signals-'))
  let count = 0
  afterAll(() => fs.rmSync(folder, { recursive: true }))
  return (...channels) => {
    const file = path.join(folder, `${count++}.wav`)
    fs.writeFileSync(file, encodeWav(channels))
    return file
  }
}

module.exports = { RATE_HZ, noise, signal, tone, useWavs }
