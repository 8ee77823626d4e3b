/* eslint-env jest */
import { differenceDb } from '@test/support/measure'
import { decodeWithFfmpeg, useMediaFolder } from '@test/support/media'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'

export function testLaps (renderer, lapCount) {
  const [wav, media] = [useWavs(), useMediaFolder()]
  const play = track => renderer.render({ durationMs: 1000 * lapCount, tracks: [track] })

  test(`a 1 s WAV repeated ${lapCount} times is ${lapCount * RATE_HZ} frames with no step`, async () => {
    const lap = tone(440, 1)
    const { left } = await play({ files: [wav(lap)], repeat: true })
    expect(left).toHaveLength(lapCount * RATE_HZ)
    expect(differenceDb(left, left.map((_, frame) => lap[frame % RATE_HZ]))).toBeLessThan(-120)
  })

  test.each(['loop.mp3', 'loop.m4a'])('a 1 s %s loses its padding, lap after lap', async name => {
    const file = media.make(name, { seconds: 1, channels: ['0.1*sin(2*PI*440*t)'], options: ['-b:a', '192k'] })
    const lap = decodeWithFfmpeg(file, { isMono: true }).left
    const { left } = await play({ files: [file], repeat: true })
    expect(differenceDb(left, left.map((_, frame) => lap[frame % RATE_HZ]))).toBeLessThan(-80)
    expect(differenceDb(left, tone(440, lapCount))).toBeLessThan(-35)
  })
}
