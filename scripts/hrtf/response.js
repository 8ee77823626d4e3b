const SAMPLE_RATE_HZ = 44100
// Twelve points an octave from 20 Hz to 20 kHz. Equal weight at each point is pink noise.
const GRID_HZ = Array.from({ length: 121 }, (_, step) => 20 * 1000 ** (step / 120))

const sum = values => values.reduce((total, value) => total + value, 0)
const mean = values => sum(values) / values.length
const powerToDb = power => 10 * Math.log10(power)
const dbToPower = db => 10 ** (db / 10)
const radiansPerFrame = hz => 2 * Math.PI * hz / SAMPLE_RATE_HZ

// The transform of `taps` at one frequency, by Horner's rule.
function transformAt (taps, hz) {
  const cos = Math.cos(radiansPerFrame(hz))
  const sin = -Math.sin(radiansPerFrame(hz))
  let re = 0
  let im = 0
  for (let index = taps.length - 1; index >= 0; index--) {
    const turned = re * cos - im * sin
    im = re * sin + im * cos
    re = turned + taps[index]
  }
  return { power: re * re + im * im, phaseRad: Math.atan2(im, re) }
}

function earResponseAt ({ feedforward, feedback, delayFrames = 0 }, hz) {
  const zeros = transformAt(feedforward, hz)
  const poles = transformAt(feedback, hz)
  return { power: zeros.power / poles.power, phaseRad: zeros.phaseRad - poles.phaseRad - radiansPerFrame(hz) * delayFrames }
}

// The mean of `powerAt(hz)` over a band, in decibels, as pink noise would weigh it.
function bandLevelDb (powerAt, fromHz, toHz) {
  const count = Math.ceil(36 * Math.log2(toHz / fromHz))
  return powerToDb(mean(Array.from({ length: count }, (_, step) => powerAt(fromHz * (toHz / fromHz) ** ((step + 0.5) / count)))))
}

const levelAroundDb = (powerAt, hz, octaves) => bandLevelDb(powerAt, hz / 2 ** (octaves / 2), hz * 2 ** (octaves / 2))

module.exports = { SAMPLE_RATE_HZ, GRID_HZ, sum, mean, powerToDb, dbToPower, radiansPerFrame, transformAt, earResponseAt, bandLevelDb, levelAroundDb }
