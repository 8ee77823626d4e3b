/* eslint-env jest */
import { between, differenceDb, fftOfSize, peakDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'
import { CENTRES_HZ, EXTREME_SETTINGS, FLAT } from '../../support/equaliser-response'
import { BUILT_IN_PRESETS } from '@core/equaliser/presets'

const EDGE_SEC = 0.5
const renderer = useRenderer()
const wav = useWavs()

// The highest peak, in dBFS, of whatever lies above five times or below a fifth of the tone. The edges are faded and left out.
function artefactDb (samples, toneHz) {
  const fft = fftOfSize(2 ** Math.ceil(Math.log2(samples.length)))
  const [faded, bins, rest] = [1, 2, 2].map(parts => new Float64Array(parts * fft.size))
  const edgeFrames = EDGE_SEC * RATE_HZ
  samples.forEach((sample, frame) => {
    faded[frame] = sample * Math.sin(Math.PI / 2 * Math.min(edgeFrames, frame, samples.length - frame) / edgeFrames) ** 4
  })
  fft.realTransform(bins, faded)
  bins.fill(0, ...[toneHz / 5, toneHz * 5].map(frequencyHz => 2 * Math.round(frequencyHz * fft.size / RATE_HZ)))
  fft.completeSpectrum(bins)
  fft.inverseTransform(rest, bins)
  return peakDb(rest.subarray(2 * edgeFrames, 2 * (samples.length - edgeFrames)))
}

const opposite = setting => setting.map(db => -db)
const dragOf = (frames, settingAt) => Array.from({ length: frames }, (_, frame) => settingAt(frame).map(db => Math.round(2 * db) / 2))
const PRESETS = BUILT_IN_PRESETS.map(({ eq }) => eq)

// The odd intervals bring the changes at ever different phases of the tone and of the engine's tick.
const MOVES = [
  ['all five thrown end to end', 173, EXTREME_SETTINGS.slice(16).flatMap(setting => [setting, opposite(setting)])],
  ['a throw on every frame', 1000 / 60, [1, 2, 3].flatMap(() => EXTREME_SETTINGS.flatMap(setting => [setting, opposite(setting)]))],
  ['a fast drag of all five', 1000 / 60, dragOf(180, frame => FLAT.map((_, band) => 12 * Math.sin(frame / 3 + 2 * band)))],
  ['each slider dragged through zero', 1000 / 60, FLAT.flatMap((_, band) => dragOf(49, frame => FLAT.with(band, frame / 2 - 12)))],
  ['presets', 211, [...PRESETS, ...PRESETS.toReversed()]],
  ['bypass', 191, EXTREME_SETTINGS.flatMap(setting => [setting, FLAT])]
]

describe.each(CENTRES_HZ)('on a -20 dBFS tone at %i Hz', toneHz => {
  const file = wav(tone(toneHz, 1))

  function play (track, intervalMs, settings) {
    const changes = settings.map((eq, index) => ({ atMs: 700 + index * intervalMs, track: 0, set: { eq } }))
    const lastMs = changes.at(-1)?.atMs ?? 0
    return renderer.render({ durationMs: Math.round(lastMs + 900), tracks: [{ files: [file], repeat: true, ...track }], changes })
  }

  test.each(MOVES)('%s: artefacts stay under -80 dBFS', async (_, intervalMs, settings) => {
    const { left } = await play({}, intervalMs, settings)
    expect(peakDb(left)).toBeGreaterThan(-20.1)
    expect(artefactDb(left, toneHz)).toBeLessThan(-80)
  })

  test('in spatial mode too', async () => {
    const [, intervalMs, settings] = MOVES[1]
    const { right } = await play({ mode: 'spatial', y: 1 }, intervalMs, settings)
    expect(artefactDb(right, toneHz)).toBeLessThan(-80)
  })

  // Each trial is a drag of another length, so that its last value falls at another point of the running fade.
  // What then differs from the steady sound must be 39 dB below it, which is a tenth of a decibel of level.
  test('the last value of a drag is fully heard within 150 ms', async () => {
    const band = CENTRES_HZ.indexOf(toneHz)
    const last = [12, 12, 12, 12, 12].with(band, -12)
    const trials = Array.from({ length: 24 }, (_, trial) => ({ fromMs: 100 + 400 * trial, moves: trial }))
    const changes = trials.flatMap(({ fromMs, moves }) => Array.from({ length: moves + 1 }, (_, move) =>
      ({ atMs: fromMs + 6 * move, track: 0, set: { eq: move === moves ? last : EXTREME_SETTINGS[7 * move % 32].with(band, 12) } })))
    const track = { files: [file], repeat: true, eq: last }
    const [dragged, steady] = [await renderer.render({ durationMs: 9800, tracks: [track], changes }), await renderer.render({ durationMs: 9800, tracks: [track] })]
    const residueDb = (fromMs, toMs) => {
      const [heard, wanted] = [dragged, steady].map(({ left }) => between(left, fromMs / 1000, toMs / 1000))
      return differenceDb(heard, wanted) - peakDb(wanted)
    }
    for (const { fromMs, moves } of trials.slice(1)) {
      expect(residueDb(fromMs, fromMs + 150)).toBeGreaterThan(0)
      expect(residueDb(fromMs + 6 * moves + 150, fromMs + 400)).toBeLessThan(-39)
    }
  })
})

test.each(CENTRES_HZ)('the measure would see a sudden 1 dB step at %i Hz', toneHz => {
  expect(artefactDb(tone(toneHz, 2).map((sample, frame) => frame < 44164 ? sample : 0.89 * sample), toneHz)).toBeGreaterThan(-80)
})
