const FFT = require('fft.js')

const RATE_HZ = 44100

const toDb = ratio => 20 * Math.log10(ratio)
const between = (samples, fromSec, toSec) => samples.subarray(Math.round(fromSec * RATE_HZ), toSec && Math.round(toSec * RATE_HZ))

function peakDb (samples) {
  let peak = 0
  for (let frame = 0; frame < samples.length; frame++) peak = Math.max(peak, Math.abs(samples[frame]))
  return toDb(peak)
}

const rmsDb = samples => toDb(Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length))

const differenceDb = (a, b) => peakDb(a.map((sample, frame) => sample - b[frame]))

// Blackman-Harris, so that a tone's skirts lie below -92 dB.
const windowAt = share => [0.35875, -0.48829, 0.14128, -0.01168].reduce((sum, weight, term) => sum + weight * Math.cos(2 * Math.PI * term * share), 0)

// Making one takes longer than using it.
const ffts = {}
const fftOfSize = size => (ffts[size] ??= new FFT(size))

function transform (samples, size) {
  const fft = fftOfSize(size)
  const padded = new Float64Array(size)
  padded.set(samples)
  const bins = new Float64Array(2 * size)
  fft.realTransform(bins, padded)
  return { fft, bins }
}

const sizeFor = frames => 2 ** Math.ceil(Math.log2(frames))

// The amplitude of a tone in each bin.
function spectrum (samples) {
  const size = sizeFor(4 * samples.length)
  const { bins } = transform(samples.map((sample, frame) => sample * windowAt(frame / samples.length)), size)
  const scale = 2 / (0.35875 * samples.length)
  function band (lowHz, highHz) {
    const [from, to] = [lowHz, highHz].map(hz => Math.min(size / 2, Math.round(hz * size / RATE_HZ)))
    return new Float64Array(to - from).map((_, index) => scale * Math.hypot(bins[2 * (from + index)], bins[2 * (from + index) + 1]))
  }
  return { binHz: RATE_HZ / size, band }
}

// The frequency at the centre of the power within a few per cent of `nearHz`.
function pitchIn ({ band, binHz }, nearHz, spread = 0.04) {
  const firstBin = Math.round(nearHz * (1 - spread) / binHz)
  const powers = band(nearHz * (1 - spread), nearHz * (1 + spread)).map(amplitude => amplitude ** 2)
  return binHz * powers.reduce((sum, power, bin) => sum + power * (firstBin + bin), 0) / powers.reduce((sum, power) => sum + power)
}

const pitchHz = (samples, nearHz, spread) => pitchIn(spectrum(samples), nearHz, spread)

const bandDb = (samples, lowHz, highHz) => rmsDb(spectrum(samples).band(lowHz, highHz))

// What is left of a steady tone once the best-fitting sine is taken away, in decibels against the tone.
function distortionDb (samples, frequencyHz) {
  const waves = [Math.sin, Math.cos].map(wave => new Float64Array(samples).map((_, frame) => wave(2 * Math.PI * frequencyHz * frame / RATE_HZ)))
  const [sine, cosine] = waves.map(wave => 2 * wave.reduce((sum, value, frame) => sum + value * samples[frame], 0) / samples.length)
  return rmsDb(new Float64Array(samples).map((sample, frame) => sample - sine * waves[0][frame] - cosine * waves[1][frame])) - rmsDb(samples)
}

// The highest peak, in dBFS, of whatever lies above `aboveHz`. The first and last 0.2 s are faded and left out.
function clickDb (samples, aboveHz) {
  const edgeFrames = 0.2 * RATE_HZ
  const size = sizeFor(samples.length)
  const taper = frame => Math.sin(Math.PI / 2 * Math.min(1, frame / edgeFrames, (samples.length - frame) / edgeFrames)) ** 4
  const { fft, bins } = transform(new Float64Array(samples).map((sample, frame) => sample * taper(frame)), size)
  bins.fill(0, 0, 2 * Math.ceil(aboveHz * size / RATE_HZ))
  fft.completeSpectrum(bins)
  const filtered = new Float64Array(2 * size)
  fft.inverseTransform(filtered, bins)
  return peakDb(filtered.subarray(2 * edgeFrames, 2 * (samples.length - edgeFrames)))
}

// How much later `late` is than `early`, by the peak of their correlation.
function lagSec (early, late, longestFrames = 60) {
  const scores = Array.from({ length: 2 * longestFrames + 1 }, (_, index) => {
    let sum = 0
    for (let frame = longestFrames; frame < early.length - longestFrames; frame++) sum += early[frame] * late[frame + index - longestFrames]
    return sum
  })
  return (scores.indexOf(Math.max(...scores)) - longestFrames) / RATE_HZ
}

const firstSoundSec = (samples, threshold = 0.01) => samples.findIndex(sample => Math.abs(sample) > threshold) / RATE_HZ
const lastSoundSec = (samples, threshold = 0.01) => samples.findLastIndex(sample => Math.abs(sample) > threshold) / RATE_HZ

module.exports = {
  bandDb, between, clickDb, differenceDb, distortionDb, fftOfSize, firstSoundSec, lagSec, lastSoundSec, peakDb, pitchHz, pitchIn, rmsDb, spectrum, toDb
}
