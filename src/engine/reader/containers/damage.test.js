/* eslint-env jest */
// Whatever the bytes, opening ends in a clear refusal or in a stream that keeps its promises,
// after a bounded amount of reading.
import fc from 'fast-check'
import { readFileSync } from 'fs'
import { useMediaFolder } from '@test/support/media'
import { openMedia } from '.'
import { storedIndexAt } from './stored-index'

const media = useMediaFolder()

const SEED = 20270106
const RUNS = Number(process.env.DAMAGE_RUNS ?? 100)
const TIMEOUT_MS = 1200 * RUNS
const MAX_READS = 3000

function fileOf (bytes) {
  let reads = 0
  return {
    sizeBytes: bytes.length,
    get reads () { return reads },
    async read (offset, length) {
      // A phone would refuse these, or read to the end of the file.
      if (!Number.isInteger(offset) || !Number.isInteger(length) || offset < 0 || length < 0) reads = Infinity
      if (++reads > MAX_READS) throw Object.assign(new Error('Reading has gone astray'), { code: 'missing' })
      return bytes.slice(offset, offset + length)
    }
  }
}

const openStreams = async file => (await openMedia(file, storedIndexAt('media/damaged'))).streams

async function expectRefusalOrStream (bytes) {
  const file = fileOf(bytes)
  const streams = await openStreams(file).catch(error => {
    expect(['unsupported', 'too-large']).toContain(error.code)
    expect(error.reason).toMatch(/^(Its?|The app) .*\.$/)
  })
  for (const { stream, startFrame, frames } of streams?.flatMap(stream => stream.spans.slice(0, 3).map(span => ({ stream, ...span }))) ?? []) {
    expect([startFrame, frames].every(Number.isSafeInteger) && startFrame >= 0 && frames > 0).toBe(true)
    for (const from of [0, Math.floor(frames / 2), frames - 1].map(frame => startFrame + frame)) {
      const packets = await stream.packets(from, Math.min(from + 9000, startFrame + frames))
      expect(
        packets.flatMap(packet => [packet.startFrame, packet.frames]).filter(count => !Number.isSafeInteger(count))
      ).toEqual([])
    }
  }
  expect(file.reads).toBeLessThanOrEqual(MAX_READS)
  return Boolean(streams)
}

// Headers and tables are at either end, so most of the damage is aimed there.
function damageTo (length) {
  const place = fc.oneof(
    fc.nat(60),
    fc.nat(Math.min(900, length - 1)),
    fc.nat(Math.min(1200, length - 1)).map(back => length - 1 - back),
    fc.nat(length - 1)
  )
  const junk = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom([0], [0, 0, 0, 0], [0, 0, 0, 1], [0xff, 0xff, 0xff, 0xff], [0x7f, 0xff, 0xff, 0xff], Array(200).fill(0), Array(200).fill(0xff)))
  return fc.record({
    blots: fc.array(fc.tuple(place, junk), { minLength: 1, maxLength: 4, size: 'max' }),
    cutAt: fc.option(place, { freq: 2, nil: length })
  })
}

async function expectDamageToBeHarmless (original) {
  expect(await expectRefusalOrStream(original)).toBe(true)
  await fc.assert(fc.asyncProperty(damageTo(original.length), async ({ blots, cutAt }) => {
    const bytes = original.slice()
    for (const [offset, junk] of blots) bytes.set(junk.slice(0, bytes.length - offset), offset)
    await expectRefusalOrStream(bytes.subarray(0, cutAt))
  }), { seed: SEED, numRuns: RUNS })
}

test.each([
  ['a.wav', ''], ['a.wav', '-rf64 always -c:a pcm_s24le'], ['a.aiff', '-c:a pcm_f32be'], ['a.mp3', ''], ['a.aac', ''], ['a.flac', ''],
  ['a.m4a', ''], ['a.mov', '-movflags faststart'], ['a.mp4', '-movflags empty_moov+skip_trailer -frag_duration 200000'],
  ['a.ogg', ''], ['a.oga', '-page_duration 200000'], ['a.opus', '-page_duration 200000'], ['a.webm', '-live 1 -cluster_time_limit 200'], ['a.webm', '-c:a libvorbis']
])('damaged %s %s', async (name, options) => {
  const original = new Uint8Array(
    readFileSync(media.make(name, { seconds: 0.8, options: options.split(' ').filter(Boolean) }))
  )
  await expectDamageToBeHarmless(original)
}, TIMEOUT_MS)

test.each(['a.mp4', 'a.mkv'])('damaged %s with a picture, and AAC and ALAC that start late', async name => {
  const sources = [
    media.makeVideo('a.mp4', { seconds: 0.5, options: ['-an', '-c:v', 'mpeg4'] }),
    ...['alac', 'aac'].map(codec => [media.make('a.m4a', { seconds: 0.3, options: ['-c:a', codec] }), 0.2])
  ]
  await expectDamageToBeHarmless(new Uint8Array(readFileSync(media.combine(name, sources))))
}, TIMEOUT_MS)

test.each(['a.flac', 'a.ogg', 'a.aac'])('damaged %s with another joined on', async name => {
  const parts = [[], ['-ar', '48000', '-ac', '3']].map(options =>
    readFileSync(media.make(name, { seconds: 0.4, options }))
  )
  await expectDamageToBeHarmless(new Uint8Array(Buffer.concat(parts)))
}, TIMEOUT_MS)

test("sound that looks like the header of another of FLAC's packets is not taken for one", async () => {
  const bytes = new Uint8Array(readFileSync(media.make('a.flac', { seconds: 1 })))
  const readPackets = async () => (await openStreams(fileOf(bytes)))[0].packets(0, 44100)
  const packets = await readPackets()
  const lengths = found => found.map(({ data }) => data.length)
  bytes.set(packets[1].data.subarray(0, 6), packets[7].offset + 100)
  expect(lengths(await readPackets())).toEqual(lengths(packets))
})

test('noise is refused, whatever it begins like', () => fc.assert(fc.asyncProperty(
  fc.constantFrom('', 'ID3', 'fLaC', 'OggS', 'RIFF....WAVE', 'FORM....AIFF', '\0\0\0\x10ftyp', '\x1a\x45\xdf\xa3', '\xff\xfb\x90', '\xff\xf1\x50'),
  fc.uint8Array({ maxLength: 3000, size: 'max' }),
  async (signature, noise) => {
    expect(await expectRefusalOrStream(Uint8Array.from([...Buffer.from(signature, 'latin1'), ...noise]))).toBe(false)
  }), { seed: SEED, numRuns: RUNS }), TIMEOUT_MS)
