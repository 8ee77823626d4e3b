// The least MP4 that decoders accept, around a few seconds of packets. A general muxer costs over ten times as much.
import { bigEndian, joinBytes, textBytes, totalLength, viewOf } from '../bytes'
import { dataOf } from '../packets'

const zeros = length => new Uint8Array(length)

function words (values) {
  const bytes = zeros(4 * values.length)
  const view = viewOf(bytes)
  values.forEach((value, index) => view.setUint32(4 * index, value))
  return bytes
}

const boxHeader = (type, parts) => [...bigEndian(8 + totalLength(parts), 4), ...textBytes(type)]

export const box = (type, ...parts) => joinBytes([boxHeader(type, parts), ...parts])

const FILE_TYPE = box('ftyp', textBytes('isom'), zeros(4), textBytes('isom'))
const IDENTITY_MATRIX = words([0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000])
const TRACK_HEADER = box('tkhd', words([3, 0, 0, 1, 0, 0, 0, 0, 0, 0x1000000]), IDENTITY_MATRIX, zeros(8))
const HANDLER = box('hdlr', zeros(8), textBytes('soun'), zeros(13))
const SOUND_HEADER = box('smhd', zeros(8))
const DATA_IS_HERE = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))))

// Rates that the field cannot hold are left to the codec's own header.
export const sampleEntry = (type, { channels, sampleRateHz, bits = 16 }, codecBox) => box(type,
  words([0, 1, 0, 0, (channels << 16) | bits, 0, sampleRateHz < 2 ** 16 ? sampleRateHz * 2 ** 16 : 0]), codecBox)

const descriptor = (tag, ...parts) => {
  const length = totalLength(parts)
  return joinBytes([[tag, 0x80 | (length >> 7), length & 0x7f], ...parts])
}

export const mpegSampleEntry = (format, objectType, config) => sampleEntry('mp4a', format, box('esds', zeros(4),
  descriptor(3, [0, 1, 0],
    descriptor(4, [objectType, 0x15], zeros(11), config ? descriptor(5, config) : []),
    descriptor(6, [2]))))

// With `skippedFrames`, an edit list has the decoder leave out that much of the start.
export function wrapInMp4 (packets, entry, sampleRateHz, skippedFrames = 0) {
  const data = dataOf(packets)
  const durations = [0, packets.length]
  let frameCount = 0
  for (const { frames } of packets) {
    durations.push(1, frames)
    frameCount += frames
  }
  const timing = words([0, 0, 0, sampleRateHz, frameCount])
  const sampleTable = box('stbl',
    box('stsd', words([0, 1]), entry),
    box('stts', words(durations)),
    box('stsc', words([0, 1, 1, packets.length, 1])),
    box('stsz', words([0, 0, packets.length, ...data.map(({ length }) => length)])),
    box('stco', words([0, 1, FILE_TYPE.length + 8])))
  const editList = box('elst', words([0, 1, frameCount - skippedFrames, skippedFrames, 0x10000]))
  const edits = skippedFrames ? box('edts', editList) : []
  const movie = box('moov',
    box('mvhd', timing, words([0x10000, 0x1000000, 0, 0]), IDENTITY_MATRIX, zeros(24), words([2])),
    box('trak', TRACK_HEADER, edits,
      box('mdia', box('mdhd', timing, zeros(4)), HANDLER, box('minf', SOUND_HEADER, DATA_IS_HERE, sampleTable))))
  return joinBytes([FILE_TYPE, boxHeader('mdat', data), ...data, movie])
}
