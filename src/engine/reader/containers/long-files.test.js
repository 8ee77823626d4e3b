/* eslint-env jest */
// What a long file costs is counted in bytes read, which do not vary with the machine.
import { copyFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'fs'
import RNFS from 'react-native-fs'
import { absolutePath, fileExists, makeFolder, openFile } from '@platform/storage/files'
import { useMediaFolder } from '@test/support/media'
import { openMedia } from '.'
import { MAX_FILE_BYTES } from '../limits'
import { storedIndexAt } from './stored-index'

const media = useMediaFolder()

const PATH = 'media/long'
const INDEX_PATH = `${PATH}.index`
const LAP_SECONDS = 10
const LAPS = 120
const NOISE = ['0.2*random(0)-0.1', '0.2*random(1)-0.1']

beforeEach(() => makeFolder('media'))
afterEach(() => RNFS.device.reset())

const openStreams = async (file, path) => (await openMedia(file, storedIndexAt(path))).streams

function store (name, { options = [], laps = LAPS, make = media.make, encoding } = {}) {
  const lap = make(name, { seconds: LAP_SECONDS, channels: NOISE, options: encoding })
  // FLAC's packets are numbered, so they cannot be copied.
  const copying = name === 'a.flac' ? ['-c:a', 'flac', '-compression_level', '0'] : []
  copyFileSync(
    media.remux(name, lap, { before: ['-stream_loop', String(laps - 1)], options: [...copying, ...options] }),
    absolutePath(PATH)
  )
}

async function readMiddle () {
  const file = await openFile(PATH)
  let bytesRead = 0
  const counted = { ...file, read: (offset, length) => { bytesRead += length; return file.read(offset, length) } }
  const [stream] = await openStreams(counted, PATH)
  const middle = Math.floor(stream.frameCount / 2)
  const packets = await stream.packets(middle, middle + 20000)
  const { sampleRateHz } = stream.codec
  return {
    packets,
    seconds: stream.frameCount / sampleRateHz,
    missSeconds: (packets[0].startFrame - middle) / sampleRateHz,
    share: bytesRead / file.sizeBytes
  }
}

test.each([
  ['a.mp3', {}], ['a.aac', {}], ['a.m4a', {}], ['a.flac', { laps: 30 }], ['a.opus', { encoding: ['-b:a', '256k'] }], ['a.webm', {}],
  ['a.webm', { options: ['-live', '1'], laps: 2 * LAPS }], ['a.mp4', { options: ['-movflags', 'empty_moov+skip_trailer', '-frag_duration', '2000000'] }]
])('opening %s %j in the middle reads little of it', async (name, recipe) => {
  store(name, recipe)
  await readMiddle()
  const { seconds, missSeconds, share } = await readMiddle()
  expect(seconds / (recipe.laps ?? LAPS)).toBeCloseTo(LAP_SECONDS, 1)
  expect(Math.abs(missSeconds)).toBeLessThan(0.1)
  expect(share).toBeLessThan(0.2)
}, 120000)

test("a long video's packets are those of its sound alone", async () => {
  store('a.mp4', { make: media.makeVideo, encoding: ['-c:v', 'mpeg4'] })
  const sound = media.remux('a.m4a', absolutePath(PATH), { options: ['-vn'] })
  const { packets } = await readMiddle()
  copyFileSync(sound, absolutePath(PATH))
  expect(packets).toEqual((await readMiddle()).packets)
}, 120000)

describe.each(['a.mp3', 'a.ogg'])('the index of %s', name => {
  beforeEach(() => store(name, { laps: 10, encoding: ['-b:a', '192k'] }))

  test.each([
    ['cut short', () => truncateSync(absolutePath(INDEX_PATH), 200)],
    ['from another version of the walk', () => {
      const numbers = new Float64Array(new Uint8Array(readFileSync(absolutePath(INDEX_PATH))).buffer)
      const fields = [numbers[0] - 1, numbers[1], 1, 0]
      writeFileSync(absolutePath(INDEX_PATH), Float64Array.of(...fields, fields[0] + fields[1] + 1))
    }],
    ['junk', () => writeFileSync(absolutePath(INDEX_PATH), 'not an index')]
  ])('is rebuilt if it is %s', async (_, spoil) => {
    const { packets } = await readMiddle()
    const { size } = statSync(absolutePath(INDEX_PATH))
    spoil()
    expect((await readMiddle()).packets).toEqual(packets)
    expect(statSync(absolutePath(INDEX_PATH)).size).toBe(size)
  })

  test('is not believed of another file', async () => {
    await readMiddle()
    store(name, { laps: 8, encoding: ['-b:a', '192k'] })
    expect((await readMiddle()).seconds).toBeCloseTo(8 * LAP_SECONDS, -0.5)
  })

  test('is done without if it cannot be written', async () => {
    RNFS.device.failWrite({ lasting: true })
    expect((await readMiddle()).packets.length).toBeGreaterThan(0)
    expect(await fileExists(INDEX_PATH)).toBe(false)
  })
})

const tooLarge = limit => ({ code: 'too-large', reason: expect.stringContaining(limit) })

test('a file past the limit is refused unread', async () => {
  const read = jest.fn()
  await expect(openStreams({ sizeBytes: MAX_FILE_BYTES + 1, read }, PATH)).rejects.toMatchObject(tooLarge('64 GB'))
  expect(read).not.toHaveBeenCalled()
})

test('a WAV of 201 hours is refused for its length', async () => {
  const wav = media.make('a.wav', {
    seconds: 0.1,
    rateHz: 4000,
    options: ['-ac', '1', '-c:a', 'pcm_u8'],
    pipedAs: 'wav'
  })
  copyFileSync(wav, absolutePath(PATH))
  truncateSync(absolutePath(PATH), 201 * 3600 * 4000)
  await expect(openStreams(await openFile(PATH), PATH)).rejects.toMatchObject(tooLarge('200 hours'))
})

test('an Ogg of 1,001 recordings is refused for their number', async () => {
  writeFileSync(
    absolutePath(PATH),
    Buffer.concat(Array(1001).fill(readFileSync(media.make('a.opus', { seconds: 0.02 }))))
  )
  await expect(openStreams(await openFile(PATH), PATH)).rejects.toMatchObject(
    tooLarge('recordings than the limit of 1,000')
  )
})

test('a WAV past 4 GB is read to its end', async () => {
  const wav = media.alter(media.make('a.wav', { seconds: 0.1 }), bytes =>
    bytes.writeUInt32LE(2 ** 32 - 1, bytes.indexOf('data') + 4)
  )
  copyFileSync(wav, absolutePath(PATH))
  // Sparse, so it takes no room.
  truncateSync(absolutePath(PATH), statSync(wav).size + 5 * 2 ** 30)
  expect((await openStreams(await openFile(PATH), PATH))[0].frameCount).toBe(4410 + 5 * 2 ** 28)
})

test.each(['a.mp3', 'a.m4a', 'a.opus'])('%s deleted while open is missing, not damaged', async name => {
  store(name, { laps: 20 })
  const [stream] = await openStreams(await openFile(PATH), PATH)
  await RNFS.unlink(absolutePath(PATH))
  await expect(stream.packets(3000000, 3100000)).rejects.toMatchObject({ code: 'missing' })
})
