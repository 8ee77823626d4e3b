/* eslint-env jest */
import { between, differenceDb, peakDb } from '@test/support/measure'
import { useMediaFolder } from '@test/support/media'
import { useRenderer } from '@test/support/render'
import { noise, tone, useWavs } from '@test/support/signals'
import { openHost } from '../../../scripts/host'

const renderer = useRenderer()
const wav = useWavs()
const media = useMediaFolder()

test('what reaches the encoder is what playback gives, across segments', async () => {
  const hiss = wav(noise(3.3, 0.2, 1), noise(3.3, 0.2, 2))
  const scene = {
    durationMs: 45000,
    masterVolume: 0.9,
    tracks: [
      { files: [hiss], repeat: true, mode: 'spatial', x: -0.7, y: -0.3, eq: [12, 0, -6, 3, 0] },
      { files: [media.make('a.m4a', { rateHz: 48000 }), hiss], repeat: true, speed: 0.75, x: 0.4, swapLR: true },
      { files: [wav(tone(90, 30, 0.9))], volume: 2, speed: 1.5 }
    ]
  }
  const [live, exported] = [await renderer.render(scene), await renderer.exportSamples(scene)]
  expect(exported.left).toHaveLength(live.left.length)
  expect(peakDb(live.left)).toBeGreaterThan(-1)
  expect(differenceDb(live.left, exported.left)).toBeLessThan(-90)
  expect(differenceDb(live.right, exported.right)).toBeLessThan(-90)
})

test('a track that does not repeat goes silent, and the export starts from zero', async () => {
  const sound = noise(1)
  const { left } = await renderer.exportSamples({ durationMs: 2500, tracks: [{ files: [wav(sound)], positionMs: 500 }] })
  expect(differenceDb(sound, left)).toBeLessThan(-120)
  expect(peakDb(between(left, 1))).toBe(-Infinity)
})

test('32 equalised tracks are all exported', async () => {
  const track = { files: [wav(noise(1, 0.002))], eq: [1, 2, 3, 4, 5], mode: 'spatial', x: 1 }
  const one = await renderer.exportSamples({ durationMs: 1000, tracks: [track] })
  const all = await renderer.exportSamples({ durationMs: 1000, tracks: Array(32).fill(track) })
  expect(differenceDb(all.right, one.right.map(sample => 32 * sample))).toBeLessThan(-90)
})

test('a file that vanishes part-way stops the render, which gives its path', async () => {
  const host = await openHost({ entry: require.resolve('./lost-file.driver') })
  try {
    const paths = [await host.mount(wav(noise(1))), await host.mount(wav(tone(220, 120)))]
    expect(await host.call('renderLosingLast', paths)).toEqual({ code: 'missing', path: paths[1] })
  } finally {
    await host.close()
  }
})
