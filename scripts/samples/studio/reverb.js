const FFT = require('fft.js')
const { addWrapped, filter, generate, highPass, lowPass, rmsOf } = require('./signal')

const FFT_SIZE = 2 ** 18
const fft = new FFT(FFT_SIZE)

function spectrumOf (samples) {
  const padded = new Float64Array(FFT_SIZE)
  padded.set(samples)
  const spectrum = new Float64Array(2 * FFT_SIZE)
  fft.realTransform(spectrum, padded)
  fft.completeSpectrum(spectrum)
  return spectrum
}

// Circular convolution, by overlap-add.
function convolveLoop (samples, impulse) {
  const response = spectrumOf(impulse)
  const blockFrames = FFT_SIZE - impulse.length
  const result = new Float32Array(samples.length)
  const block = new Float64Array(2 * FFT_SIZE)
  for (let start = 0; start < samples.length; start += blockFrames) {
    const spectrum = spectrumOf(samples.subarray(start, start + blockFrames))
    for (let bin = 0; bin < spectrum.length; bin += 2) {
      const re = spectrum[bin]
      spectrum[bin] = re * response[bin] - spectrum[bin + 1] * response[bin + 1]
      spectrum[bin + 1] = re * response[bin + 1] + spectrum[bin + 1] * response[bin]
    }
    fft.inverseTransform(block, spectrum)
    addWrapped(result, fft.fromComplexArray(block, new Float64Array(FFT_SIZE)), start, 1)
  }
  return result
}

// Scattering from trunks and banks, with unit energy: it builds up, and the treble dies first.
function outdoorImpulse (random, decaySec) {
  const tail = (fallSec, filters) => filter(generate(decaySec, atSec =>
    random.normal() * (1 - Math.exp(-atSec * 60 / decaySec)) * 10 ** (-3 * atSec / fallSec)), filters)
  const impulse = tail(decaySec, [lowPass(4500)])
  addWrapped(impulse, tail(decaySec * 0.6, [highPass(4500)]), 0, 0.9)
  const gain = 1 / (rmsOf(impulse) * Math.sqrt(impulse.length))
  return impulse.map(sample => gain * sample)
}

module.exports = { convolveLoop, outdoorImpulse }
