import { SAMPLE_RATE_HZ } from '../constants'

// Found by a numerical search for the least straying between the sliders. These seven stray 0.5 dB at most;
// the best six that were found stray 1.1 dB. Shelves ignore q.
export const EQ_FILTERS = Object.freeze([
  { type: 'peaking', frequencyHz: 117, q: 1.13 },
  { type: 'highshelf', frequencyHz: 164, q: 1 },
  { type: 'peaking', frequencyHz: 223, q: 1.6 },
  { type: 'highshelf', frequencyHz: 883, q: 1 },
  { type: 'peaking', frequencyHz: 910, q: 1.7 },
  { type: 'peaking', frequencyHz: 3680, q: 1.5 },
  { type: 'highshelf', frequencyHz: 4410, q: 1 }
])

const warp = frequencyHz => Math.tan(Math.PI * frequencyHz / SAMPLE_RATE_HZ)

function reachOf ({ type, frequencyHz, q }, atHz) {
  const ratioSquared = (warp(atHz) / warp(frequencyHz)) ** 2
  return type === 'peaking'
    ? ratioSquared / (ratioSquared + (q * (1 - ratioSquared)) ** 2)
    : ratioSquared ** 2 / (1 + ratioSquared ** 2)
}

// How much of each filter's gain is felt at a frequency, from 0 to 1. It does not depend on the gain.
export const reachesAt = frequencyHz => EQ_FILTERS.map(filter => reachOf(filter, frequencyHz))

export const amplitudeOf = db => 10 ** (db / 20)

// Web Audio's bell and shelf both have the power response G (1 - r + G r) / (G (1 - r) + r),
// for amplitude G and reach r.
export function cascadeDb (amplitudes, reaches) {
  let power = 1
  for (let index = 0; index < reaches.length; index++) {
    const G = amplitudes[index]
    const r = reaches[index]
    power *= G * (1 - r + G * r) / (G * (1 - r) + r)
  }
  return 10 * Math.log10(power)
}

// The decibels that the response moves for one decibel of a filter's gain.
export const sensitivity = (G, r) => (G * r / (1 - r + G * r) + r / (G * (1 - r) + r)) / 2
