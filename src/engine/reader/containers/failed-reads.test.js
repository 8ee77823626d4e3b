/* eslint-env jest */
// Each read of a file is made to fail in turn. The failure must come out as it is, and a second try must give
// just what a good disk gives.
import { readFileSync } from 'fs'
import RNFS from 'react-native-fs'
import { useMediaFolder } from '@test/support/media'
import { openMedia } from '.'
import { isFault } from '../refuse'
import { storedIndexAt } from './stored-index'

const media = useMediaFolder()

const NOISE = ['0.2*random(0)-0.1', '0.2*random(1)-0.1']
const FAILURES = {
  fails: () => { throw Object.assign(new Error('read failed: EIO (I/O error)'), { code: 'EIO' }) },
  'comes up short': bytes => bytes.subarray(0, bytes.length >> 1)
}

afterEach(() => RNFS.device.reset())

async function readThrough (bytes, failingRead, fail) {
  let reads = 0
  const file = {
    sizeBytes: bytes.length,
    async read (offset, length) {
      const part = bytes.slice(offset, offset + length)
      return reads++ === failingRead ? fail(part) : part
    }
  }
  const retried = attempt => attempt().catch(error => {
    expect(isFault(error)).toBe(false)
    expect(error.message).toMatch(/EIO|short/)
    return attempt()
  })
  const open = () => retried(() => openMedia(file, storedIndexAt(`media/${failingRead}`)))

  const { seconds, streams: [stream] } = await open()
  const packets = []
  for (const eighth of [4, 5, 6, 7, 2, 3]) {
    const [from, to] = [eighth, eighth + 1].map(count => Math.floor(count * stream.frameCount / 8))
    packets.push(
      (await retried(() => stream.packets(from, to))).map(({ startFrame, data }) => [startFrame, data.length]).join()
    )
  }
  // This opening goes by the index that the first one stored.
  return { result: [seconds, packets, (await open()).seconds], reads }
}

describe.each([
  ['a.wav', '', 5], ['a.flac', '', 10], ['a.mp3', '-b:a 320k', 25], ['a.m4a', '-c:a alac', 5], ['a.oga', '-c:a flac', 10],
  ['a.webm', '-b:a 500k -vbr off -compression_level 0 -live 1 -cluster_time_limit 500', 25],
  ['a.mp4', '-c:a alac -movflags empty_moov+skip_trailer -frag_duration 500000', 10]
])('%s %s', (name, options, seconds) => {
  test.each(Object.keys(FAILURES))('is unharmed by a read that %s', async failure => {
    const file = media.make(name, { seconds, channels: NOISE, options: options.split(' ').filter(Boolean) })
    const bytes = new Uint8Array(readFileSync(file))
    const { result, reads } = await readThrough(bytes)
    // More than each opening's reads of the two ends.
    expect(reads).toBeGreaterThan(4)
    for (let read = 0; read < reads; read++) {
      expect((await readThrough(bytes, read, FAILURES[failure])).result).toEqual(result)
    }
  }, 120000)
})
