/* eslint-env jest */
// Files as taggers, recorders and broken downloads leave them.
import { readFileSync } from 'fs'
import { mp3BoundDb, useReader, worstErrorDb } from '@test/support/reader'
import { decodeWithFfmpeg, useMediaFolder } from '@test/support/media'
import { peakDb } from '@test/support/measure'

const media = useMediaFolder()
const reader = useReader()

const RATE_HZ = 44100
const FRAMES = 5 * RATE_HZ

const word = value => Buffer.from([value >>> 24, value >> 16, value >> 8, value])
const box = (type, ...parts) => {
  const content = Buffer.concat(parts.map(part => Buffer.from(part)))
  return Buffer.concat([word(8 + content.length), Buffer.from(type), content])
}

// Like a picture, it is full of bytes that look like the start of a packet.
const artwork = length => Buffer.from(Array.from({ length }, (_, index) => index % 97 ? (index * 7919 >> 3) & 0xff : 0xff))
const id3 = length => Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from([21, 14, 7, 0].map(shift => (length >> shift) & 0x7f)), artwork(length)])
const ID3_V1 = Buffer.from('TAG'.padEnd(128))
const APE = Buffer.concat([Buffer.from('APETAGEX'), artwork(200000), Buffer.from('APETAGEX'.padEnd(32, '\0'))])

const { expectSameSound } = reader

describe.each(['a.mp3', 'a.aac', 'a.flac', 'a.wav', 'a.aiff', 'a.ogg'])('tags on %s', name => {
  test.each([
    ['two large ones in front', bytes => [id3(300000), id3(20), bytes]],
    ['ID3v1 behind', bytes => [bytes, ID3_V1]],
    ['cover art behind', bytes => [bytes, APE, ID3_V1]]
  ])('%s', async (_, arrange) => {
    const original = media.make(name)
    await expectSameSound(media.alter(original, bytes => Buffer.concat(arrange(bytes))), original)
  })
})

test.each(['a.flac', 'a.ogg', 'a.mp3'])('%s plays behind a tag that understates its size, and behind an HTTP header', async name => {
  const original = media.make(name)
  for (const stray of [[id3(20), Buffer.alloc(900)], [Buffer.from('HTTP/1.0 200 OK\r\n\r\n')]]) {
    await expectSameSound(media.alter(original, bytes => Buffer.concat([...stray, bytes])), original)
  }
})

describe('wrong lengths in headers', () => {
  test.each(['wav', 'flac', 'aiff'])('%s written through a pipe', format =>
    expectSameSound(media.make('piped', { pipedAs: format }), media.make(`a.${format}`)))

  test.each([0, 4000, 2 ** 31])('WAV that says it has %i bytes', async sizeBytes => {
    const original = media.make('a.wav')
    await expectSameSound(media.alter(original, bytes => {
      bytes.writeUInt32LE(36 + sizeBytes, 4)
      bytes.writeUInt32LE(sizeBytes, bytes.indexOf('data') + 4)
    }), original)
  })

  test.each([1000, 2 ** 31])('FLAC that says it has %i frames', async frames => {
    const original = media.make('a.flac')
    await expectSameSound(media.alter(original, bytes => bytes.writeUInt32BE(frames, 22)), original)
  })

  test("MP3 whose tag's size is too small", async () => {
    const original = media.make('a.mp3')
    await expectSameSound(media.alter(original, bytes => Buffer.concat([id3(10), artwork(100000), bytes])), original)
  })

  test('two MP3s joined end to end, one of them mono, both play', async () => {
    const mono = media.make('b.mp3', { options: ['-ac', '1'] })
    const joined = media.alter(media.make('a.mp3'), first => Buffer.concat([first, readFileSync(mono)]))
    const sound = await reader.read(joined)
    // What the second file's header packet and delay, and the first file's padding, leave between them.
    const shift = -(Math.ceil((FRAMES + 1105) / 1152) + 1) * 1152
    expect(worstErrorDb(sound, decodeWithFfmpeg(mono, { isMono: true }), { from: 2000 - shift, to: FRAMES - shift, shift })).toBeLessThan(mp3BoundDb(-100))
  })
})

describe('edit lists', () => {
  // The movie box is last, so nothing that it points to moves when it grows.
  function replaceBox (bytes, parents, type, replacement) {
    const start = bytes.lastIndexOf(type) - 4
    const end = start + bytes.readUInt32BE(start)
    for (const offset of parents.map(parent => bytes.lastIndexOf(parent) - 4)) {
      bytes.writeUInt32BE(bytes.readUInt32BE(offset) + replacement.length - (end - start), offset)
    }
    return Buffer.concat([bytes.subarray(0, start), replacement, bytes.subarray(end)])
  }

  const withEdits = (file, edits) => media.alter(file, bytes => replaceBox(bytes, ['moov', 'trak', 'edts'], 'elst',
    box('elst', word(0), word(edits.length), ...edits.flatMap(([lengthMs, startFrame]) => [word(lengthMs), word(startFrame), word(0x10000)]))))

  test('play the parts that they name, in order, and no wait', async () => {
    const original = media.make('a.m4a')
    const whole = await reader.read(original)
    const edited = await reader.read(withEdits(original, [[700, -1], [1000, 1024 + 3 * RATE_HZ], [2000, 1024 + 500]]))
    expect(edited.frameCount).toBe(3 * RATE_HZ)
    expect(worstErrorDb(edited, whole, { to: RATE_HZ, shift: 3 * RATE_HZ })).toBeLessThan(-120)
    expect(worstErrorDb(edited, whole, { from: RATE_HZ, shift: 500 - RATE_HZ })).toBeLessThan(-120)
  })

  test('a clip cut without encoding starts where it was cut', async () => {
    const original = media.make('a.m4a')
    const clip = await reader.read(media.remux('clip.m4a', original, { before: ['-ss', '2.3'] }))
    expect(worstErrorDb(clip, await reader.read(original), { from: 2048, shift: 2.3 * RATE_HZ + 0.5 | 0 })).toBeLessThan(-120)
  })

  test("Apple's gapless tag stands in for one", async () => {
    const hex = (value, digits) => value.toString(16).toUpperCase().padStart(digits, '0')
    const tag = box('----', box('mean', word(0), 'com.apple.iTunes'), box('name', word(0), 'iTunSMPB'),
      box('data', word(1), word(0), ` 00000000 ${hex(2112, 8)} ${hex(1000, 8)} ${hex(FRAMES - 2000, 16)} 00000000`))
    const tagged = media.alter(media.make('a.m4a', { options: ['-use_editlist', '0'] }), bytes => replaceBox(bytes, ['moov', 'udta', 'meta'], 'ilst', box('ilst', tag)))
    const sound = await reader.read(tagged)
    expect(sound.frameCount).toBe(FRAMES - 2000)
    expect(worstErrorDb(sound, await reader.read(media.make('a.m4a')), { shift: 2112 - 1024 })).toBeLessThan(-120)
  })
})

const FILES = [
  ['a.flac', []], ['a.mp3', []], ['a.mp3', ['-ar', '48000']], ['a.aac', []], ['a.m4a', ['-movflags', 'faststart']], ['a.m4a', ['-movflags', 'faststart', '-ar', '48000']],
  ['a.mp4', ['-movflags', 'empty_moov', '-frag_duration', '200000']], ['a.ogg', ['-page_duration', '200000']], ['a.opus', ['-page_duration', '200000']],
  ['a.oga', ['-page_duration', '200000']],
  ['a.webm', ['-cluster_time_limit', '200']]
]

test.each([['a.wav', []], ['a.aiff', []], ...FILES])('%s %j cut short plays what is there', async (name, options) => {
  const original = media.make(name, { options })
  const cut = media.alter(original, bytes => bytes.subarray(0, Math.floor(0.63 * bytes.length)))
  const sound = await reader.read(cut)
  const heldFrames = decodeWithFfmpeg(cut).left.length
  expect(Math.abs(sound.frameCount - heldFrames)).toBeLessThan(0.03 * RATE_HZ)
  expect(worstErrorDb(sound, await reader.read(original), { to: sound.frameCount - 256 })).toBeLessThan(-85)
})

describe.each([['zeros', 0], ['ones', 0xff]])('after 40 bytes of %s', (_, byte) => {
  test.each(FILES)('%s %j loses a moment and plays on in time', async (name, options) => {
    const original = media.make(name, { options })
    const expected = await reader.read(original)
    const sound = await reader.read(media.alter(original, bytes => bytes.fill(byte, bytes.length >> 1, (bytes.length >> 1) + 40)))
    // Bare packets have no position, so one whose header is hit is simply gone.
    const shift = expected.frameCount - sound.frameCount
    expect(shift).toBeLessThanOrEqual(/mp3|aac/.test(name) ? 1152 : 0)
    const tenths = Array.from({ length: 49 }, (_, tenth) => ({ from: tenth * 4410, to: (tenth + 1) * 4410 }))
    const spoilt = tenths.filter(frames => !(worstErrorDb(sound, expected, frames) < -60 || worstErrorDb(sound, expected, { ...frames, shift }) < -60))
    expect(spoilt.length).toBeLessThanOrEqual(5)
  })
})

test.each([[48000, 255], [48000, 240], [48000, 215], [44100, 255], [44100, 230], [44100, 205]])(
  'at %i Hz, the blast of a packet whose gain has become %i is not heard', async (rateHz, gain) => {
    const original = media.make('a.mp3', { rateHz, options: ['-ac', '1', '-b:a', '64k', '-id3v2_version', '0'] })
    const damaged = media.alter(original, bytes => {
      let offset = 0
      for (let count = 0; count < 100; count++) offset += Math.floor(144 * 64000 / rateHz) + (bytes[offset + 2] >> 1 & 1)
      // The global gain of the packet's first block, from its 71st bit.
      bytes.writeUInt16BE(bytes.readUInt16BE(offset + 8) & ~0x1fe | gain << 1, offset + 8)
    })
    const [sound, expected] = [await reader.read(damaged), await reader.read(original)]
    expect(peakDb(decodeWithFfmpeg(damaged, { isMono: true }).left)).toBeGreaterThan(18)
    expect(peakDb(sound.left)).toBeLessThan(peakDb(expected.left) + 3)
    expect(worstErrorDb(sound, expected, { to: 2 * RATE_HZ })).toBeLessThan(-60)
    expect(worstErrorDb(sound, expected, { from: 3 * RATE_HZ })).toBeLessThan(mp3BoundDb(-100))
  })

test('a float that is not a number, or absurd, is silenced', async () => {
  const file = media.alter(media.make('a.wav', { options: ['-c:a', 'pcm_f32le'] }), bytes => {
    ;[NaN, Infinity, -1e30].forEach((value, index) => bytes.writeFloatLE(value, bytes.indexOf('data') + 8 + 8 * (1000 + index)))
  })
  expect([...(await reader.read(file)).left.subarray(1000, 1003)]).toEqual([0, 0, 0])
})
