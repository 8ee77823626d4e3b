/* eslint-env jest */
import fc from 'fast-check'
import { SOUND_DEFAULTS } from '../track-fields'
import { READING_INTERVAL_SEC, SpectrumAnalysis, shareOfAxis } from '.'

const BIN_HZ = 22050 / 2048
const binsOf = dbAt => Float32Array.from({ length: 2048 }, (_, bin) => dbAt(bin))
const pink = db => binsOf(bin => db - 10 * Math.log10(Math.max(1, bin)))
const SILENCE = pink(-Infinity)
const EVERY_BAND = [0, 1, 2, 3, 4]

// Gives `hear(seconds, ownBinsDb, otherBinsDb)`, which gives what is then shown.
function listener ({ isComparing = false, volume = 1 } = {}) {
  const analysis = new SpectrumAnalysis({ isComparing })
  analysis.own.follow({ ...SOUND_DEFAULTS, volume })
  analysis.other?.follow(SOUND_DEFAULTS)
  return (seconds, ownDb, otherDb) => Array.from({ length: Math.ceil(seconds / READING_INTERVAL_SEC) }, () => {
    analysis.own.hear(ownDb, SILENCE)
    analysis.other?.hear(otherDb, SILENCE)
    return analysis.read()
  }).at(-1)
}

test('a tone stands at its place on the axis', () => {
  fc.assert(fc.property(fc.integer({ min: 8, max: 1850 }), toneBin => {
    const { beforeDb } = listener()(0.1, SILENCE.with(toneBin, -40))
    const peakShare = beforeDb.indexOf(Math.max(...beforeDb)) / (beforeDb.length - 1)
    expect(Math.abs(peakShare - shareOfAxis(toneBin * BIN_HZ))).toBeLessThan(0.015)
  }), { seed: 3 })
})

test('pink noise is level, and is shown even at no volume', () => {
  const { beforeDb } = listener({ volume: 0 })(0.1, pink(-40))
  expect(Math.max(...beforeDb) - Math.min(...beforeDb)).toBeLessThan(1.5)
})

test('in silence a spectrum sinks far faster than its scale', () => {
  const hear = listener()
  hear(1, pink(-20))
  const { beforeDb, peakDb } = hear(4, SILENCE)
  expect(peakDb - Math.max(...beforeDb)).toBeGreaterThan(45)
})

test('marks hold still over a sound whose level wavers round their own', () => {
  const hear = listener({ isComparing: true })
  for (const db of [-41, -38, -42, -38, -42]) expect(hear(4, pink(-40), pink(db)).covered).toEqual(EVERY_BAND)
})

test('a track that falls silent stops covering, and one that has long been silent is no longer covered', () => {
  const hear = listener({ isComparing: true })
  expect(hear(3, pink(-30), pink(-40)).covered).toEqual(EVERY_BAND)
  expect(hear(6, SILENCE, pink(-40)).covered).toEqual([])
  expect(hear(25, pink(-30), SILENCE).covered).toEqual(EVERY_BAND)
  expect(hear(7, pink(-30), SILENCE).covered).toBeNull()
})

test('a voice that goes on much more quietly is not taken for a pause for ever', () => {
  const hear = listener({ isComparing: true })
  expect(hear(5, pink(-40), pink(-25)).covered).toEqual([])
  expect(hear(40, pink(-40), pink(-50)).covered).toEqual(EVERY_BAND)
})
