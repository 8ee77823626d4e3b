/* eslint-env jest */
import { between, differenceDb, distortionDb, peakDb, rmsDb, toDb } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { noise, signal, tone, useWavs } from '@test/support/signals'

const renderer = useRenderer()
const wav = useWavs()
const left = noise(1, 0.1, 1)
const right = noise(1, 0.05, 2)
const silence = signal(1, () => 0)
const play = (track, scene) => renderer.render({ durationMs: 1000, tracks: [track], ...scene })
const expectGain = (output, input, gain) => expect(Math.abs(rmsDb(output) - rmsDb(input) - toDb(gain))).toBeLessThan(0.05)

describe('gain', () => {
  test.each([
    [1, 1, 1, 1], [2, 1, 1, 2], [0.3, 1, 1, 0.3], [1, 0.5, 1, 0.5], [1, 1, 0.2, 1], [1, 1, 5, 0.2], [1.5, 0.8, 2.5, 0.48]
  ])('volume %d, master %d at %d m is a gain of %d', async (volume, masterVolume, distance, gain) => {
    const output = await play({ files: [wav(left, right)], volume, distance }, { masterVolume })
    expectGain(output.left, left, gain)
    expectGain(output.right, right, gain)
  })

  test('distance is the same gain in spatial mode', async () => {
    const [near, far] = [await play({ files: [wav(left)], mode: 'spatial' }), await play({ files: [wav(left)], mode: 'spatial', distance: 4 })]
    expectGain(far.left, near.left, 0.25)
  })
})

describe('balance and swap', () => {
  test.each([-0.75, -0.2, 0.5])('x = %d keeps the power and ignores y', async x => {
    const output = await play({ files: [wav(left, right)], x, y: -0.6 })
    expectGain(output.left, left, Math.SQRT2 * Math.cos((x + 1) * Math.PI / 4))
    expectGain(output.right, right, Math.SQRT2 * Math.sin((x + 1) * Math.PI / 4))
  })

  test.each([
    ['hard right', [left, right], { x: 1 }, 'left'],
    ['hard left', [left, right], { x: -1 }, 'right'],
    ['a left-only file, moved right', [left, silence], { x: 0.7 }, 'right'],
    ['a left-only file, swapped', [left, silence], { swapLR: true }, 'left'],
    ['a right-only file, swapped and moved', [silence, left], { swapLR: true, x: 0.4 }, 'right']
  ])('%s leaks under -80 dB', async (_, channels, settings, quietSide) => {
    const output = await play({ files: [wav(...channels)], ...settings })
    expect(rmsDb(output[quietSide]) - rmsDb(output[quietSide === 'left' ? 'right' : 'left'])).toBeLessThan(-80)
  })

  test('swap comes before balance', async () => {
    const output = await play({ files: [wav(left, right)], swapLR: true, x: 1 })
    expect(differenceDb(left.map(sample => sample * Math.SQRT2), output.right)).toBeLessThan(-120)
  })

  test('a mono file is the same in both ears, swapped or not', async () => {
    const output = await play({ files: [wav(left)], swapLR: true })
    expect(differenceDb(left, output.left)).toBeLessThan(-120)
    expect(differenceDb(left, output.right)).toBeLessThan(-120)
  })
})

describe('the limiter', () => {
  const overload = (files, durationMs, settings) => renderer.render({ durationMs, tracks: files.map(file => ({ files: [file], volume: 2, ...settings })) })

  // Below the ceiling, since the phone's core would hide an overshoot by scaling the block to 0 dBFS.
  test.each([
    ['noise', seed => [noise(2, 1, seed), noise(2, 1, seed + 9)]],
    ['lone clicks', seed => [signal(2, (_, frame) => frame % 9973 === 5000 ? 1 : 0), signal(2, (_, frame) => frame % 7919 === seed ? -1 : 0)]],
    ['a tone on the right alone', () => [signal(2, () => 0), tone(3000, 2, 1)]]
  ])('holds four tracks of full-scale %s at 200%% under 0 dBFS', async (_, makeChannels) => {
    const output = await overload([1, 2, 3, 4].map(seed => wav(...makeChannels(seed))), 2000)
    const peak = Math.max(peakDb(output.left), peakDb(output.right))
    expect(peak).toBeLessThan(-0.3)
    expect(peak).toBeGreaterThan(-1)
  })

  test.each([50, 100, 1000])('distorts an overloaded %d Hz tone by less than -80 dB', async frequencyHz => {
    const output = await overload(Array(4).fill(wav(tone(frequencyHz, 3, 1))), 3000)
    expect(distortionDb(between(output.left, 1.5, 2.5), frequencyHz)).toBeLessThan(-80)
  })

  test('leaves quiet audio untouched, from its first sample', async () => {
    const loud = noise(1, 0.9)
    const output = await play({ files: [wav(loud, right)] })
    expect(differenceDb(loud, output.left)).toBeLessThan(-130)
    expect(differenceDb(right, output.right)).toBeLessThan(-130)
  })

  test('lets go after a burst', async () => {
    const burst = tone(1000, 3, 1).map((sample, frame) => frame < 4410 ? sample : sample / 10)
    const output = await overload([wav(burst)], 3000)
    expectGain(between(output.left, 2, 3), between(burst, 2, 3), 2)
  })
})
