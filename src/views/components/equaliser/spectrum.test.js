/* eslint-env jest */
import fc from 'fast-check'

import { shareOfAxis } from '@components/equaliser-curve'

import { SILENT_SPECTRUM, nextSpectrum } from './spectrum'

const BIN_HZ = 22050 / 2048
const binsOf = dbAt => Float32Array.from({ length: 2048 }, (_, bin) => dbAt(bin))

test('a tone stands at its place on the axis', () => {
  fc.assert(fc.property(fc.integer({ min: 4, max: 1850 }), toneBin => {
    const heights = nextSpectrum(SILENT_SPECTRUM, binsOf(bin => bin === toneBin ? -40 : -Infinity))
    const peakShare = heights.indexOf(Math.max(...heights)) / (heights.length - 1)
    expect(Math.abs(peakShare - shareOfAxis(toneBin * BIN_HZ))).toBeLessThan(0.015)
  }), { seed: 3 })
})

test('pink noise is level', () => {
  const heights = nextSpectrum(SILENT_SPECTRUM, binsOf(bin => -40 - 10 * Math.log10(Math.max(1, bin))))
  expect(Math.min(...heights)).toBeGreaterThan(0.4)
  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.02)
})

test('an overload stays inside the graph, and sinks to nothing in silence', () => {
  let heights = nextSpectrum(SILENT_SPECTRUM, binsOf(() => 20))
  expect(new Set(heights)).toEqual(new Set([1]))
  for (let reading = 0; reading < 50; reading++) heights = nextSpectrum(heights, binsOf(() => -Infinity))
  expect(heights).toEqual(SILENT_SPECTRUM)
})
