// Real speech, and a measure of how much of it survives a change of speed.
const { execFileSync } = require('child_process')
const fs = require('fs')
const path = require('path')
const FFT = require('fft.js')
const { floatsOf } = require('./media')
const { RATE_HZ } = require('./signals')

// 25 s of a LibriVox reading, from Debian's pocketsphinx-testdata.
const SPEECH_FOLDER = '/usr/share/pocketsphinx/test/data/librivox'
const BAND_EDGES_HZ = [150, 300, 600, 1200, 2400, 4800, 8000]
const WINDOW_FRAMES = 1024
const HOP_FRAMES = 560
const HOPS_PER_SEGMENT = 30 // 380 ms
const LAG_STEP_FRAMES = 110
const LONGEST_LAG_STEPS = 20 // 50 ms

const HANN = Float64Array.from({ length: WINDOW_FRAMES }, (_, frame) => Math.sin(Math.PI * frame / WINDOW_FRAMES) ** 2)
const BAND_EDGE_BINS = BAND_EDGES_HZ.map(hz => Math.ceil(hz * WINDOW_FRAMES / RATE_HZ))

const decode = (file, ...options) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...options, '-ar', String(RATE_HZ), '-f', 'f32le', '-'], { maxBuffer: Infinity })

function readSpeech () {
  const names = fs.readdirSync(SPEECH_FOLDER).filter(name => name.endsWith('.wav')).sort()
  return floatsOf(Buffer.concat(names.map(name => decode(path.join(SPEECH_FOLDER, name)))))
}

const stretchWithFfmpeg = (monoFile, speed) => floatsOf(decode(monoFile, '-af', `atempo=${speed}`))

// For each band, its amplitude every `stepFrames`.
function bandEnvelopes (samples, stepFrames) {
  const fft = new FFT(WINDOW_FRAMES)
  const padded = new Float32Array(samples.length + WINDOW_FRAMES)
  padded.set(samples, WINDOW_FRAMES / 2)
  const [windowed, bins] = [new Float64Array(WINDOW_FRAMES), new Float64Array(2 * WINDOW_FRAMES)]
  const envelopes = BAND_EDGE_BINS.slice(1).map(() => [])
  for (let start = 0; start < samples.length; start += stepFrames) {
    for (let frame = 0; frame < WINDOW_FRAMES; frame++) windowed[frame] = HANN[frame] * padded[start + frame]
    fft.realTransform(bins, windowed)
    envelopes.forEach((envelope, band) => {
      let power = 0
      for (let index = 2 * BAND_EDGE_BINS[band]; index < 2 * BAND_EDGE_BINS[band + 1]; index++) power += bins[index] * bins[index]
      envelope.push(power ** 0.5)
    })
  }
  return envelopes
}

function segmentCorrelation (a, b, from) {
  let [sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0]
  for (let hop = from; hop < from + HOPS_PER_SEGMENT; hop++) {
    sumA += a[hop]
    sumB += b[hop]
    sumAA += a[hop] * a[hop]
    sumBB += b[hop] * b[hop]
    sumAB += a[hop] * b[hop]
  }
  const covariance = (products, first, second) => products - first * second / HOPS_PER_SEGMENT
  return covariance(sumAB, sumA, sumB) / (covariance(sumAA, sumA, sumA) * covariance(sumBB, sumB, sumB)) ** 0.5
}

// The mean correlation of six band envelopes with the source's, over 380 ms segments, after the intelligibility
// measure STOI. 1 is a perfect match. Stretchers differ in latency, so it is taken at the best lag.
function speechLikeness (source, stretched, speed) {
  const wanted = bandEnvelopes(source, HOP_FRAMES)
  const heard = bandEnvelopes(stretched, LAG_STEP_FRAMES)

  function likenessAt (lagSteps) {
    const steps = wanted[0].map((_, hop) => Math.round(hop * HOP_FRAMES / speed / LAG_STEP_FRAMES) + lagSteps)
    const correlations = wanted.flatMap((envelope, band) => {
      const aligned = steps.map(step => heard[band][step] ?? 0)
      return envelope.slice(HOPS_PER_SEGMENT).map((_, from) => segmentCorrelation(envelope, aligned, from))
    })
    return correlations.reduce((sum, value) => sum + value) / correlations.length
  }
  return Math.max(...Array.from({ length: 2 * LONGEST_LAG_STEPS + 1 }, (_, step) => likenessAt(step - LONGEST_LAG_STEPS)))
}

module.exports = { readSpeech, speechLikeness, stretchWithFfmpeg }
