/* eslint-env jest */
import { boundDbFor, useReader, worstErrorDb } from '@test/support/reader'
import { useMediaFolder } from '@test/support/media'

const media = useMediaFolder()
const reader = useReader()

const RATE_HZ = 44100
const tone = (frequencyHz, phase = 0) => Array(2).fill(`0.5*sin(2*PI*${frequencyHz}*t+${phase})`)

function idealTone (frequencyHz, frames, phase = 0) {
  const left = Float32Array.from({ length: frames }, (_, frame) => 0.5 * Math.sin(2 * Math.PI * frequencyHz * frame / RATE_HZ + phase))
  return { left, right: left }
}

const FILES = [
  ['a.wav', 44100], ['a.wav', 44056], ['a.flac', 44100], ['a.flac', 96000], ['a.mp3', 44100], ['a.mp3', 48000], ['a.mp3', 16000], ['a.aac', 44100],
  ['a.m4a', 44100], ['a.m4a', 48000], ['a.m4a', 24000], ['a.ogg', 44100], ['a.oga', 48000], ['a.opus', 48000], ['a.webm', 48000]
]

describe.each(FILES)('%s at %i Hz', (name, rateHz) => {
  // Two decodings of an MP3 may round in opposite directions, which doubles the bound.
  const boundDb = boundDbFor(name, -91) + 6
  let file, whole
  beforeAll(async () => {
    file = media.make(name, { rateHz, seconds: 11 })
    whole = await reader.read(file, { pieceFrames: [6 * RATE_HZ] })
  })

  test('is the same however it is cut into reads', async () => {
    const cut = await reader.read(file, { pieceFrames: [1, 30011, 255, 7001, 257, 64000] })
    expect(worstErrorDb(cut, whole)).toBeLessThan(boundDb)
  })

  test.each([1, 100003, 11 * RATE_HZ - 500])('lands on frame %i exactly', async fromFrame => {
    const part = await reader.read(file, { fromFrame, frames: 500 })
    expect(worstErrorDb(part, whole, { shift: fromFrame })).toBeLessThan(boundDb)
  })
})

test("AAC's made-up noise has no step where reads meet", async () => {
  const file = media.make('a.m4a', { channels: ['0.3*(random(0)-0.5)'], options: ['-af', 'highpass=5000,lowpass=7000,lowpass=7000', '-aac_pns', '1', '-b:a', '32k'] })
  const pieceFrames = 2000
  const { left } = await reader.read(file, { pieceFrames: [pieceFrames] })
  // The eighth difference passes little but the top of the spectrum, where a step has energy and this sound has none.
  const weights = [1, -8, 28, -56, 70, -56, 28, -8, 1]
  const roughness = shift => Array.from({ length: 100 }, (_, piece) =>
    weights.reduce((sum, weight, tap) => sum + weight * left[(piece + 1) * pieceFrames + shift + tap - 4], 0) ** 2).reduce((sum, value) => sum + value)
  expect(roughness(0)).toBeLessThan(3 * roughness(pieceFrames / 2))
})

describe('a loop of one second', () => {
  // A lossy encoder smears the abrupt ends of the tone. A slip of one frame would be -30 dB all through the next lap.
  test.each([
    ['a.wav', 44100, -90], ['a.wav', 48000, -60], ['a.flac', 96000, -60], ['a.wav', 22050, -55],
    ['a.mp3', 44100, -35], ['a.mp3', 48000, -35], ['a.m4a', 44100, -35], ['a.m4a', 48000, -35], ['a.ogg', 44100, -35], ['a.opus', 48000, -35]
  ])('of %s at %i Hz runs on in phase', async (name, rateHz, boundDb) => {
    const isLossy = !/wav|flac/.test(name)
    const phase = isLossy ? 0 : 1
    const file = media.make(name, { rateHz, seconds: 1, channels: tone(440, phase), options: isLossy ? ['-b:a', '256k'] : [] })
    const laps = await reader.read(file, { frames: 5 * RATE_HZ })
    expect(laps.frameCount).toBe(RATE_HZ)
    const edge = isLossy ? 2048 : 0
    const frames = isLossy ? { from: 4 * RATE_HZ + edge, to: 5 * RATE_HZ - edge } : {}
    expect(worstErrorDb(laps, idealTone(440, 5 * RATE_HZ, phase), frames)).toBeLessThan(boundDb)
  })
})

describe('resampling keeps aliases under -70 dB', () => {
  const MIDDLE = { fromFrame: RATE_HZ / 2, frames: RATE_HZ, pieceFrames: [10000] }
  const make = (name, rateHz, frequencyHz) => media.make(name, {
    rateHz, seconds: 2, channels: tone(frequencyHz), options: name === 'a.wav' ? ['-c:a', 'pcm_s24le'] : []
  })

  // What is left when the tone itself is taken out, against the tone as it was.
  function residueDb (samples, frequencyHz) {
    const waves = [Math.sin, Math.cos].map(wave => samples.map((_, frame) => wave(2 * Math.PI * frequencyHz * frame / RATE_HZ)))
    const gains = waves.map(wave => frequencyHz < RATE_HZ / 2 ? 2 * wave.reduce((sum, value, frame) => sum + value * samples[frame], 0) / samples.length : 0)
    const power = samples.reduce((sum, sample, frame) => sum + (sample - gains[0] * waves[0][frame] - gains[1] * waves[1][frame]) ** 2, 0) / samples.length
    return { aliasDb: 10 * Math.log10(power / 0.125), gainDb: 20 * Math.log10(Math.hypot(...gains) / 0.5) }
  }

  describe.each(['a.wav', 'a.flac'])('%s', name => {
    test.each([
      [8000, 1000], [8000, 3000], [16000, 6000], [22050, 8000], [32000, 12000], [48000, 1000], [48000, 10000], [48000, 15000], [88200, 17000], [96000, 15000], [192000, 15000]
    ])('at %i Hz, with a tone of %i Hz', async (rateHz, frequencyHz) => {
      const { aliasDb, gainDb } = residueDb((await reader.read(make(name, rateHz, frequencyHz), MIDDLE)).left, frequencyHz)
      expect(aliasDb).toBeLessThan(-70)
      expect(Math.abs(gainDb)).toBeLessThan(0.1)
    })

    test.each([
      [26000, 88200], [26000, 96000], [30000, 96000], [43000, 96000], [70000, 192000]
    ])('a tone of %i Hz in a %i Hz file does not fold down', async (frequencyHz, rateHz) => {
      expect(residueDb((await reader.read(make(name, rateHz, frequencyHz), MIDDLE)).left, frequencyHz).aliasDb).toBeLessThan(-70)
    })
  })
})
