/* eslint-env jest */
import { readFileSync } from 'fs'
import { IS_PHONE, useReader, worstErrorDb } from '@test/support/reader'
import { useMediaFolder } from '@test/support/media'
import { between, rmsDb, toDb } from '@test/support/measure'

const media = useMediaFolder()
const reader = useReader()

const RATE_HZ = 44100

const make = (name, rateHz, options = [], seconds = 2) => media.make(name, { rateHz, seconds, options })
const join = files => media.write('joined', Buffer.concat(files.map(file => readFileSync(file))))

async function expectInTurn (joined, files) {
  const sound = await reader.read(joined)
  let from = 0
  for (const file of files) {
    const part = await reader.read(file)
    expect(worstErrorDb(sound, part, { from, to: from + part.frameCount, shift: -from })).toBeLessThan(-85)
    from += part.frameCount
  }
  expect(sound.frameCount).toBe(from)
  expect((await reader.probe(joined)).durationMs).toBe(Math.round(1000 * from / RATE_HZ))
}

test.each([
  ['Vorbis, all with one serial number', [['a.ogg', 44100], ['a.ogg', 44100, ['-q:a', '8']], ['a.ogg', 44100]]],
  ['Vorbis, Opus and FLAC', [['a.ogg', 22050, ['-ac', '1']], ['a.opus', 48000, ['-serial_offset', '7']], ['a.oga', 44100, ['-serial_offset', '8']]]],
  ['MP3 of changing rates', [['a.mp3', 44100, ['-ac', '1']], ['a.mp3', 48000], ['a.mp3', 22050], ['a.mp3', 44100]]],
  ['ADTS of changing rates and channels', [['a.aac', 44100], ['a.aac', 48000], ['a.aac', 48000, ['-ac', '6']]]],
  ['FLAC of one length', [['a.flac', 44100], ['a.flac', 44100]]],
  ['FLAC of changing rates, channels and lengths', [['a.flac', 44100, [], 9], ['a.flac', 48000, ['-ac', '1']], ['a.flac', 44100, [], 1]]]
])('%s, joined end to end, play in turn', async (_, recipes) => {
  const files = recipes.map(recipe => make(...recipe))
  await expectInTurn(join(files), files)
})

test('FLAC files that FFmpeg joined without encoding play in turn', async () => {
  const files = [5, 2].map(seconds => make('a.flac', 44100, [], seconds))
  await expectInTurn(media.concatenate('joined.flac', files), files)
})

describe.each([
  ['a.m4b', ''], ['a.m4b', '-ar 48000 -flags:a -bitexact'], ['a.m4b', '-ar 22050'], ['a.aac', ''], ['a.mka', '-c:a aac'],
  ['a.mp3', ''], ['a.flac', ''], ['a.mka', '-c:a flac'], ...IS_PHONE ? [['a.m4a', '-c:a alac']] : []
])('in %s %s joined from mono and stereo chapters', (name, options) => {
  const LEVELS = { mono: [0.2], stereo: [0.4, 0.1] }
  const chapter = kind => media.make(name, {
    seconds: 2, channels: LEVELS[kind].map(level => `${level}*sin(2*PI*440*t)`), options: options.split(' ').filter(Boolean)
  })

  test.each([['stereo', 'mono', 'stereo'], ['mono', 'stereo', 'mono']])('%s, %s and %s each reach both ears', async (first, second, third) => {
    const kinds = [first, second, third]
    const book = media.concatenate(name, kinds.map(chapter))
    expect((await reader.probe(book)).channels).toBe(2)
    const { left, right } = await reader.read(book)
    kinds.forEach((kind, index) => [left, right].forEach((samples, ear) => {
      const levelDb = toDb((LEVELS[kind][ear] ?? LEVELS[kind][0]) * Math.SQRT1_2)
      expect(Math.abs(rmsDb(between(samples, 2 * index + 0.2, 2 * index + 1.95)) - levelDb)).toBeLessThan(0.6)
    }))
  })
})

test('a link with damaged headers is left out of a chain', async () => {
  const [first, last] = [make('a.ogg', 44100), make('a.opus', 48000)]
  // The end of the setup header, which is also the end of the second page.
  const damaged = media.alter(first, bytes => {
    const end = bytes.indexOf('OggS', bytes.indexOf('\x05vorbis'))
    bytes.fill(0xff, end - 20, end)
  })
  await expectInTurn(join([first, damaged, last]), [first, last])
})

test('a mono file with a stereo one joined on is stereo', async () => {
  expect((await reader.probe(join([make('a.mp3', 44100, ['-ac', '1']), make('a.mp3', 48000)]))).channels).toBe(2)
})
