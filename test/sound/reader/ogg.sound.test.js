/* eslint-env jest */
import { useReader, worstErrorDb } from '@test/support/reader'
import { decodeWithFfmpeg, useMediaFolder } from '@test/support/media'
import { crc32 } from '@engine/reader/checksums'

const media = useMediaFolder()
const reader = useReader()

const RATE_HZ = 44100
const FRAMES = 5 * RATE_HZ

const pageOffsets = bytes => [...bytes.toString('latin1').matchAll(/OggS/g)].map(({ index }) => index)
const pagesOf = bytes => pageOffsets(bytes).map((offset, index, all) => bytes.subarray(offset, all[index + 1]))

// As a faulty muxer would write it, with a good checksum.
function restamp (page, change) {
  page.writeBigInt64LE(change(page.readBigInt64LE(6)), 6)
  page.writeUInt32LE(crc32(page.fill(0, 22, 26)), 22)
}

test.each(['a.ogg', 'a.opus', 'a.oga'])('%s with a picture in its comments', name =>
  reader.expectSameSound(media.make(name, { options: ['-metadata', `METADATA_BLOCK_PICTURE=${'A'.repeat(120000)}`] }), media.make(name)))

test('the sound of a Theora film plays', () =>
  reader.expectSameSound(media.makeVideo('a.ogv', { options: ['-c:v', 'libtheora', '-c:a', 'libvorbis'] }), media.make('a.ogg')))

test.each(['a.ogg', 'a.opus'])('%s recorded from the middle of a broadcast starts there', async name => {
  const original = media.make(name, { rateHz: 44100, options: ['-page_duration', '1000000'] })
  const recording = media.alter(original, bytes => {
    const offsets = pageOffsets(bytes)
    return Buffer.concat([bytes.subarray(0, offsets[2]), bytes.subarray(offsets[4])])
  })
  const [late, whole] = [await reader.read(recording), await reader.read(original)]
  expect(Math.abs(late.frameCount - decodeWithFfmpeg(recording).left.length)).toBeLessThan(0.03 * RATE_HZ)
  // Opus's start may fall between two of our frames, which these sweeps show as -38 dB at most.
  expect(worstErrorDb(late, whole, { from: RATE_HZ, to: late.frameCount - 256, shift: whole.frameCount - late.frameCount })).toBeLessThan(-35)
})

test.each(['a.ogg', 'a.opus'])('%s cut without encoding starts where it was cut', async name => {
  const original = media.make(name)
  const clip = await reader.read(media.remux(name, original, { before: ['-ss', '2.3'] }))
  expect(Math.abs(clip.frameCount - 2.7 * RATE_HZ)).toBeLessThan(0.01 * RATE_HZ)
  expect(worstErrorDb(clip, await reader.read(original), { from: RATE_HZ, to: 2 * RATE_HZ, shift: FRAMES - clip.frameCount })).toBeLessThan(-35)
})

test("a damaged position in a page's header does not change the length", async () => {
  const original = media.make('a.opus')
  const sound = await reader.read(media.alter(original, bytes => bytes.fill(0x11, pageOffsets(bytes)[4] + 9, pageOffsets(bytes)[4] + 10)))
  const expected = await reader.read(original)
  expect(sound.frameCount).toBe(expected.frameCount)
  expect(worstErrorDb(sound, expected, { from: 4 * RATE_HZ })).toBeLessThan(-60)
})

describe.each(['a.ogg', 'a.opus'])('%s plays whole', name => {
  test.each([['0', () => 0n], ['-1', () => -1n], ['far too small', granule => granule / 4n], ['far too large', granule => 50n * granule]])('if its last position is %s', async (_, change) => {
    const original = media.make(name)
    const sound = await reader.read(media.alter(original, bytes => restamp(pagesOf(bytes).at(-1), change)))
    expect(Math.abs(sound.frameCount - FRAMES)).toBeLessThan(0.03 * RATE_HZ)
    expect(worstErrorDb(sound, await reader.read(original), { to: FRAMES - 256 })).toBeLessThan(-85)
  })

  test('if its positions start again in the middle', async () => {
    const sound = await reader.read(media.alter(media.make(name), bytes => {
      const pages = pagesOf(bytes)
      const passed = pages[4].readBigInt64LE(6)
      for (const page of pages.slice(5)) restamp(page, granule => granule - passed)
    }))
    expect(Math.abs(sound.frameCount - FRAMES)).toBeLessThan(0.05 * RATE_HZ)
  })
})
