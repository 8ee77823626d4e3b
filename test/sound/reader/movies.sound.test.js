/* eslint-env jest */
// Files with several sound tracks, and videos whose sound does not cover the picture.
import { between, firstSoundSec, lastSoundSec } from '@test/support/measure'
import { useMediaFolder } from '@test/support/media'
import { useReader, worstErrorDb } from '@test/support/reader'

const media = useMediaFolder()
const reader = useReader()

const RATE_HZ = 44100
const FRAGMENTED = '-movflags empty_moov+delay_moov -frag_duration 500000'
const BOTH_DEFAULT = '-disposition:a:0 default -disposition:a:1 default'
const FIRST_DEFAULT = '-disposition:a:0 default -disposition:a:1 0'
const SECOND_DEFAULT = '-disposition:a:0 0 -disposition:a:1 default'
const TWO_LANGUAGES = '-metadata:s:a:0 language=eng -metadata:s:a:1 language=jpn'

const words = text => text.split(' ').filter(Boolean)
const tone = (frequencyHz, codec, { seconds = 1, rateHz = 48000, channelCount = 2 } = {}) =>
  media.make(/opus|vorbis/.test(codec) ? 'a.webm' : 'a.mov', {
    seconds, rateHz, channels: Array(channelCount).fill(`0.3*sin(2*PI*${frequencyHz}*t)`), options: ['-c:a', codec]
  })
const picture = (name, seconds) =>
  media.makeVideo(name, { seconds, options: ['-an', '-c:v', name === 'a.webm' ? 'libvpx' : 'mpeg4'] })

// Sets each MP4 track's group of alternatives. Screen recorders use 0, which is none.
const inGroup = (file, group) => media.alter(file, bytes => {
  for (const { index } of bytes.toString('latin1').matchAll(/tkhd/g)) bytes.writeUInt16BE(group, index + 38)
})
const ungrouped = file => inGroup(file, 0)

// The level of each tone in each ear, to the nearest 0.1.
async function levelsIn (file) {
  const { left, right } = await reader.read(file, { fromFrame: 0.3 * RATE_HZ, frames: 0.1 * RATE_HZ })
  return [300, 700].map(frequencyHz => [left, right].map(samples => {
    const along = wave => samples.reduce((sum, sample, frame) => sum + sample * wave(2 * Math.PI * frequencyHz * frame / RATE_HZ), 0)
    return Math.round(20 * Math.hypot(along(Math.sin), along(Math.cos)) / samples.length) / 10
  }))
}
const [HEARD, UNHEARD] = [[0.3, 0.3], [0, 0]]

describe.each([
  ['a.mp4', 'aac', ''], ['a.mp4', 'aac', FRAGMENTED], ['a.mov', 'pcm_s16le', ''], ['a.mkv', 'aac', ''],
  ['a.webm', 'libopus', ''], ['a.webm', 'libvorbis', '-live 1']
])('%s with %s %s', (name, codec, layout) => {
  const combine = (sources, options = '') => media.combine(name, sources, words(`${layout} ${options}`))
  const twoTracks = options => combine([tone(300, codec), tone(700, codec, { rateHz: 44100, channelCount: 1 })], options)

  test('tracks that are enabled together are mixed', async () => {
    expect(await levelsIn(ungrouped(twoTracks(BOTH_DEFAULT)))).toEqual([HEARD, HEARD])
  })

  test('of alternatives, the default one plays', async () => {
    expect(await levelsIn(twoTracks(SECOND_DEFAULT))).toEqual([UNHEARD, HEARD])
    expect(await levelsIn(ungrouped(twoTracks(FIRST_DEFAULT)))).toEqual([HEARD, UNHEARD])
  })

  test('two languages are never mixed', async () => {
    expect(await levelsIn(ungrouped(twoTracks(`${BOTH_DEFAULT} ${TWO_LANGUAGES}`)))).toEqual([HEARD, UNHEARD])
  })

  test('the video keeps its timeline, with silence before and after its sound', async () => {
    const file = combine([picture(name, 4), [tone(300, codec), 2]])
    const { kind, durationMs } = await reader.probe(file)
    const { left, frameCount } = await reader.read(file)
    expect(kind).toBe('video')
    expect(Math.abs(durationMs - 4000)).toBeLessThan(10)
    expect(Math.round(1000 * frameCount / RATE_HZ)).toBe(durationMs)
    expect(Math.abs(firstSoundSec(left, 0.1) - 2)).toBeLessThan(0.025)
    expect(Math.abs(lastSoundSec(left, 0.1) - 3)).toBeLessThan(0.025)
  })
})

test('two enabled tracks of one group are not mixed', async () => {
  const file = media.combine('a.mp4', [tone(300, 'aac'), tone(700, 'aac')], words(BOTH_DEFAULT))
  expect(await levelsIn(inGroup(file, 1))).toEqual([HEARD, UNHEARD])
})

test("a film's sound in two codecs is not doubled", async () => {
  expect(await levelsIn(media.combine('a.mkv', [tone(300, 'aac'), tone(700, 'libopus')], words(BOTH_DEFAULT)))).toEqual([HEARD, UNHEARD])
})

test.each([['a.mp4', ''], ['a.mp4', FRAGMENTED], ['a.mkv', '']])('in %s %s, AAC stands in for a default of AC-3', async (name, layout) => {
  const file = media.combine(name, [tone(300, 'ac3'), tone(700, 'aac')], words(`${layout} ${FIRST_DEFAULT}`))
  expect(await levelsIn(file)).toEqual([UNHEARD, HEARD])
})

test('in Ogg, Vorbis stands in for Speex', async () => {
  const speex = media.make('a.spx', { seconds: 1, rateHz: 16000 })
  expect(await levelsIn(media.combine('a.ogg', [speex, tone(700, 'libvorbis')]))).toEqual([UNHEARD, HEARD])
})

test('mixed tracks keep their own starts and ends, however they are read', async () => {
  const file = ungrouped(media.combine('a.mp4', [tone(300, 'aac'), [tone(700, 'aac'), 0.6]], words(BOTH_DEFAULT)))
  const whole = await reader.read(file)
  expect(await levelsIn(file)).toEqual([HEARD, UNHEARD])
  expect(lastSoundSec(whole.left, 0.1)).toBeCloseTo(1.6, 2)
  expect(worstErrorDb(await reader.read(file, { pieceFrames: [1, 9001, 255] }), whole)).toBeLessThan(-85)
})

test('a picture that outlasts the sound by less than a frame puts no gap in a loop', async () => {
  const file = media.combine('a.mp4', [picture('a.mp4', 1), tone(300, 'aac', { seconds: 0.95 })])
  expect((await reader.probe(file)).durationMs).toBe(950)
})

// Matroska's stamps are rounded, so AAC is placed to the nearest packet there.
describe.each([['a.mp4', 0.005], ['a.mkv', 0.013]])('%s joined from clips', (name, toleranceSeconds) => {
  test.each([0.7, 0.95, 1])('with %f s of sound to each second of picture stays in step', async seconds => {
    const beep = media.make('a.m4a', { seconds, channels: ['0.5*between(t,0.4,0.5)*sin(2*PI*1000*t)'] })
    const clip = media.combine('a.mp4', [picture('a.mp4', 1), beep])
    const { left } = await reader.read(media.concatenate(name, Array(12).fill(clip)))
    const beepsSec = Array.from({ length: 12 }, (_, index) => firstSoundSec(between(left, index), 0.2))
    expect(Math.abs(beepsSec[0] - 0.4)).toBeLessThan(0.03)
    expect(Math.max(...beepsSec.map(sec => Math.abs(sec - beepsSec[0])))).toBeLessThan(toleranceSeconds)
  })
})
