const FFT = require('fft.js')

const RATE_HZ = 44100
const FRAME = 4096

// How much each third of an octave, from 160 Hz to 8 kHz, counts in understanding speech: ANSI S3.5-1997, table 3.
const IMPORTANCE = [
  0.0083, 0.0095, 0.015, 0.0289, 0.044, 0.0578, 0.0653, 0.0711, 0.0818,
  0.0844, 0.0882, 0.0898, 0.0868, 0.0844, 0.0771, 0.0527, 0.0364, 0.0185
]
const edgeHz = third => 1000 * 2 ** ((third - 8.5) / 3)

const hzOf = bin => bin * RATE_HZ / FRAME

// The mean power in each bin, over both channels.
function meanSpectrum (channels) {
  const fft = new FFT(FRAME)
  const bins = fft.createComplexArray()
  const hann = Array.from({ length: FRAME }, (_, frame) => Math.sin(Math.PI * frame / FRAME) ** 2)
  const powers = new Float64Array(FRAME / 2)
  let count = 0
  for (const samples of channels) {
    for (let from = 0; from + FRAME <= samples.length; from += FRAME / 4, count++) {
      fft.realTransform(bins, hann.map((weight, frame) => weight * samples[from + frame]))
      for (let bin = 0; bin < powers.length; bin++) powers[bin] += bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2
    }
  }
  return powers.map(power => power / count)
}

const weightedDb = (spectrum, weightAt) =>
  10 * Math.log10(spectrum.reduce((sum, power, bin) => sum + power * weightAt(hzOf(bin)), 0))

// IEC 61672's curve, but for a constant.
function aWeight (hz) {
  const pole = poleHz => hz ** 2 + poleHz ** 2
  return hz ** 8 / (pole(20.6) ** 2 * pole(107.7) * pole(737.9) * pole(12194) ** 2)
}

const aWeightedDb = spectrum => weightedDb(spectrum, aWeight)

// As in the standard, a band counts no further than 15 dB either way: beyond that it is wholly heard, or wholly lost.
function speechToNoiseDb (speech, noise, noiseGainDb) {
  return IMPORTANCE.reduce((sum, importance, third) => {
    const inBand = hz => Number(hz >= edgeHz(third) && hz < edgeHz(third + 1))
    const ratioDb = weightedDb(speech, inBand) - weightedDb(noise, inBand) - noiseGainDb
    return sum + importance * Math.max(-15, Math.min(15, ratioDb))
  }, 0)
}

module.exports = { aWeightedDb, meanSpectrum, speechToNoiseDb }
