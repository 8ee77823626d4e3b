/* eslint-env jest */
import { boundDbFor, IS_PHONE, mp3BoundDb, useReader, worstErrorDb } from '@test/support/reader'
import { decodeWithFfmpeg, PICTURE, useMediaFolder } from '@test/support/media'
import { describeOnPhone } from '@test/support/render'

const media = useMediaFolder()
const reader = useReader()

const SECONDS = 4.2
const FRAMES = 185220
// FFmpeg resamples a file's very ends differently.
const EDGE_FRAMES = 256
const UNTOLD_PADDING_FRAMES = 2304

const make = (name, options = '', more) => media.make(name, { seconds: SECONDS, options: options.split(' ').filter(Boolean), ...more })

async function expectToMatchFfmpeg (file, { boundDb, slackFrames = 0, isMono, edgeFrames = 0 }) {
  const sound = await reader.read(file)
  expect(sound.frameCount).toBeGreaterThanOrEqual(FRAMES)
  expect(sound.frameCount).toBeLessThanOrEqual(FRAMES + slackFrames)
  expect(worstErrorDb(sound, decodeWithFfmpeg(file, { isMono }), { from: edgeFrames, to: FRAMES - edgeFrames })).toBeLessThan(boundDb)
}

describe('lossless sound is read bit for bit', () => {
  test.each([
    ['a.wav', '-c:a pcm_u8'], ['a.wav', '-c:a pcm_s16le'], ['a.wav', '-c:a pcm_s24le'], ['a.wav', '-c:a pcm_s32le'],
    ['a.wav', '-c:a pcm_f32le'], ['a.wav', '-c:a pcm_f64le'], ['a.wav', '-c:a pcm_alaw'], ['a.wav', '-c:a pcm_mulaw'], ['a.wav', '-rf64 always'],
    ['a.aiff', '-c:a pcm_s8'], ['a.aiff', '-c:a pcm_s16be'], ['a.aiff', '-c:a pcm_s24be'], ['a.aiff', '-c:a pcm_s16le'], ['a.aiff', '-c:a pcm_f32be'],
    ['a.flac', '-sample_fmt s16'], ['a.flac', '-sample_fmt s32 -frame_size 1000'], ['a.mp4', '-c:a flac -strict -2'], ['a.oga', '-c:a flac'],
    ['a.mov', '-c:a pcm_s16be'], ['a.mov', '-c:a pcm_s24le']
  ])('%s %s', (name, options) => expectToMatchFfmpeg(make(name, options), { boundDb: -150 }))
})

describeOnPhone('ALAC', () => {
  test.each([
    ['a.m4a', '-sample_fmt s16p'], ['a.m4a', '-sample_fmt s32p'], ['a.mov', ''], ['a.mka', ''],
    ['a.mp4', '-movflags empty_moov -frag_duration 500000']
  ])('in %s %s is read bit for bit', (name, options) =>
    expectToMatchFfmpeg(make(name, `-c:a alac ${options}`), { boundDb: -150 }))

  test.each([8000, 48000, 96000, 192000])('at %i Hz', rateHz =>
    expectToMatchFfmpeg(make('a.m4a', '-c:a alac', { rateHz }), { boundDb: -80, edgeFrames: EDGE_FRAMES }))

  test.each([['mono', 1], ['4.0', 4], ['5.1', 6]])('in %s', async (layout, count) => {
    const channels = Array.from({ length: count }, (_, channel) => `0.1*sin(2*PI*${40 + 20 * channel}*t)`)
    const file = make('a.m4a', '-c:a alac', { channels, layout })
    expect(await reader.probe(file)).toEqual({ kind: 'audio', durationMs: 4200, channels: count })
    await expectToMatchFfmpeg(file, { boundDb: -120, isMono: count === 1 })
  })
})

describe("lossy sound is FFmpeg's, with the encoder's padding gone", () => {
  test.each([
    ['a.mp3', '-b:a 128k'], ['a.mp3', '-q:a 5'], ['a.mp3', '-b:a 32k'], ['a.mp4', '-c:a libmp3lame'],
    ['a.m4a', ''], ['a.m4b', '-movflags faststart'], ['a.mov', ''], ['a.ogg', '-c:a libvorbis']
  ])('%s %s', (name, options) => expectToMatchFfmpeg(make(name, options), { boundDb: boundDbFor(name + options, -100) }))

  test.each([
    ['a.opus', ''], ['a.opus', '-frame_duration 60'], ['a.opus', '-frame_duration 2.5'], ['a.opus', '-mapping_family 255'],
    ['a.webm', ''], ['a.webm', '-live 1'], ['a.mp4', '-c:a libopus -strict -2']
  ])('Opus in %s %s', (name, options) => expectToMatchFfmpeg(make(name, options, { rateHz: 48000 }), { boundDb: -65, edgeFrames: EDGE_FRAMES }))
})

describe('where the file does not tell of its padding, all of it plays', () => {
  test.each([
    ['a.mp3', '-write_xing 0 -q:a 5'], ['a.wav', '-c:a libmp3lame'], ['a.aac', ''], ['a.webm', '-c:a libvorbis'],
    ['a.mp4', '-movflags empty_moov -frag_duration 500000']
  ])('%s %s', (name, options) => expectToMatchFfmpeg(make(name, options), { boundDb: boundDbFor(name + options, -100), slackFrames: UNTOLD_PADDING_FRAMES }))
})

describe.each([8000, 22050, 32000, 48000, 96000])('at %i Hz', rateHz => {
  test.each(['a.wav', 'a.flac', 'a.m4a', 'a.ogg', ...rateHz > 48000 ? [] : ['a.mp3']])('%s', name =>
    // Coding noise reaches half the sample rate, where no two resamplers agree.
    expectToMatchFfmpeg(make(name, '', { rateHz }), { boundDb: /wav|flac/.test(name) ? -80 : -50, edgeFrames: EDGE_FRAMES }))
})

test.each([
  ['a.wav', '-c:a pcm_s24le'], ['a.wav', '-c:a pcm_s24le -ac 1'], ['a.wav', '-ac 1'], ['a.aiff', ''],
  ['a.mov', '-c:a pcm_s16le'], ['a.mov', '-c:a pcm_s24le']
])('%s %s at 48 kHz', (name, options) => expectToMatchFfmpeg(
  make(name, options, { rateHz: 48000 }), { boundDb: -80, isMono: options.includes('-ac 1'), edgeFrames: EDGE_FRAMES }))

describe('channels', () => {
  test.each(['a.wav', 'a.flac', 'a.mp3', 'a.m4a', 'a.ogg'])('mono %s is the same in both ears', async name => {
    const file = make(name, '-ac 1')
    expect(await reader.probe(file)).toEqual({ kind: 'audio', durationMs: 4200, channels: 1 })
    await expectToMatchFfmpeg(file, { boundDb: boundDbFor(name, -100), isMono: true })
  })

  test('mono AAC at a low rate is not taken for HE-AAC that hides its stereo', async () => {
    const file = make('a.m4a', '-ac 1', { rateHz: 22050 })
    expect((await reader.probe(file)).channels).toBe(1)
    await expectToMatchFfmpeg(file, { boundDb: -50, isMono: true, edgeFrames: EDGE_FRAMES })
  })

  test.each([
    ...['a.wav', 'a.aiff', 'a.flac', 'a.m4a', 'a.ogg', 'a.opus'].flatMap(name => [[name, '5.1', 6], [name, '7.1', 8]]),
    ['a.wav', '2.1', 3], ['a.wav', '4.0', 4], ['a.flac', 'quad', 4], ['a.opus', 'quad', 4], ['a.aac', '5.1(side)', 6], ['a.aac', '2.1', 3], ['a.m4a', '2.1', 3], ['a.m4a', '3.0', 3]
  ])('%s in %s folds to stereo as in FFmpeg', async (name, layout, count) => {
    const channels = Array.from({ length: count }, (_, channel) => `0.1*sin(2*PI*${40 + 20 * channel}*t)`)
    const file = make(name, '', { channels, layout, rateHz: 48000 })
    expect((await reader.probe(file)).channels).toBe(count)
    await expectToMatchFfmpeg(file, { boundDb: -65, edgeFrames: EDGE_FRAMES, slackFrames: name === 'a.aac' ? UNTOLD_PADDING_FRAMES : 0 })
  })
})

describe('pictures', () => {
  test.each([['a.mp4', '-c:v mpeg4'], ['a.mov', '-c:v mpeg4'], ['a.webm', '-c:v libvpx -c:a libvorbis']])('%s is video, and its sound plays', async (name, options) => {
    const file = media.makeVideo(name, { seconds: SECONDS, options: options.split(' ') })
    expect((await reader.probe(file)).kind).toBe('video')
    await expectToMatchFfmpeg(file, { boundDb: -100, slackFrames: name === 'a.webm' ? 1024 : 0 })
  })

  test.each(['png', 'mjpeg'])('a track of chapter pictures in %s is not video', async codec => {
    const file = make('a.mov', `-c:v ${codec}`, { inputs: ['-t', '0.3', ...PICTURE] })
    expect((await reader.probe(file)).kind).toBe('audio')
  })

  test.each(['a.mp3', 'a.m4a', 'a.flac'])('cover art in %s is not video', async name => {
    const file = make(name, '-map 0 -map 1 -c:v png -disposition:v attached_pic', { inputs: ['-t', '0.1', ...PICTURE] })
    expect((await reader.probe(file)).kind).toBe('audio')
    await expectToMatchFfmpeg(file, { boundDb: boundDbFor(name, -100) })
  })
})

test.each([
  ['a.wav', '-c:a pcm_f32le', 44100], ['a.wav', '-c:a pcm_f32le', 48000], ['a.mp3', '', 44100], ['a.mp3', '-ac 1', 22050], ['a.ogg', '', 44100], ['a.opus', '', 48000]
])('samples over full scale are kept in %s %s at %i Hz', async (name, options, rateHz) => {
  const { left } = await reader.read(make(name, options, { rateHz, channels: Array(2).fill('1.5*sin(2*PI*440*t)') }), { fromFrame: 44100, frames: 44100 })
  const rms = Math.sqrt(left.reduce((sum, sample) => sum + sample ** 2, 0) / left.length)
  expect(rms * Math.SQRT2).toBeGreaterThan(1.4)
})

test('an MP3 is not clipped where it is loud, and gains no hiss where it is quiet', async () => {
  const file = make('a.mp3', '', { channels: Array(2).fill('(0.01+1.3*between(t,1,2)*sin(PI*t))*sin(2*PI*440*t)') })
  const [sound, expected] = [await reader.read(file, { pieceFrames: [22050] }), decodeWithFfmpeg(file)]
  // Decoded 12 dB down, the steps of a 16-bit decoder are that much larger.
  expect(worstErrorDb(sound, expected)).toBeLessThan(mp3BoundDb(-112) + 12)
  expect(worstErrorDb(sound, expected, { to: 22050 })).toBeLessThan(mp3BoundDb(-100))
  expect(worstErrorDb(sound, expected, { from: 3 * 44100 })).toBeLessThan(mp3BoundDb(-100))
})

test.each(['a.wav', 'a.flac', 'a.mp3', 'a.m4a', 'a.ogg', 'a.opus'])('%s plays when it is only 20 ms long', async name => {
  const { frameCount, left } = await reader.read(make(name, '', { seconds: 0.02 }))
  expect(frameCount).toBe(882)
  expect(Math.max(...left)).toBeGreaterThan(0.2)
})

describe('refusals', () => {
  test.each([
    ...IS_PHONE ? [] : [['a.m4a', '-c:a alac', /ALAC.*phone/], ['a.mka', '-c:a alac', /ALAC.*phone/]],
    ['a.wav', '-c:a adpcm_ima_wav', /ADPCM/], ['a.mp4', '-c:a ac3', /Dolby Digital \(/], ['a.mka', '-c:a eac3', /Dolby Digital Plus/],
    ['a.mka', '-c:a dca -strict -2', /DTS/], ['a.wav', '-ar 3000', /4 to 384 kHz/], ['a.wav', '-af pan=hexadecagonal|c0=c0', /16 channels.*1 to 8/],
    ['a.wma', '', /Windows Media/], ['a.avi', '-c:a libmp3lame', /AVI/], ['a.ts', '-c:a aac', /MPEG stream/], ['a.mp2', '', /kind of file/]
  ])('%s %s', (name, options, message) =>
    expect(reader.probe(make(name, options))).rejects.toMatchObject({ code: 'unsupported', message: expect.stringMatching(message) }))

  test('a video with no sound', () =>
    expect(reader.probe(media.makeVideo('a.mp4', { options: ['-an', '-c:v', 'mpeg4'] }))).rejects.toMatchObject({ code: 'unsupported', message: 'It has no sound.' }))

  test('an empty file', () => expect(reader.probe(media.write('a.mp3', ''))).rejects.toMatchObject({ code: 'unsupported' }))
})
