// FLAC packets carry their position but not their length, so they are found by searching.
import { bigEndianAt, findText } from '../bytes'
import { crc16 } from '../checksums'
import { findFlacHeaders, flacCodec, STREAM_INFO_BYTES } from '../codecs/flac'
import { endOf, lastOf, overlapping, spanBetween } from '../packets'
import { nullIfDamaged, openEach, refuseDamaged } from '../refuse'
import { partOf } from './file-views'
import { findFlacParts } from './flac-joins'

const STREAM_INFO_OFFSET = 8
const MAX_METADATA_BLOCKS = 1000
const LONGEST_PACKET_BYTES = 2 ** 21
const MAX_TRAILING_BYTES = 2 ** 25
const MAX_READ_BYTES = 2 ** 23
const MAX_SEARCH_STEPS = 64
const ORDER_PROBES = [0.23, 0.51, 0.79]
const TRAILING_TAGS = ['TAG', 'APETAGEX', 'ID3', 'LYRICSBEGIN']

async function skipMetadata (file) {
  let offset = 4
  for (let count = 0; count < MAX_METADATA_BLOCKS && offset < file.sizeBytes; count++) {
    const header = await file.read(offset, 4)
    offset += 4 + bigEndianAt(header, 1, 3)
    if (header[0] & 0x80) return offset
  }
  return refuseDamaged()
}

const findHeaders = (bytes, channels) => findFlacHeaders(bytes).filter(header => header.channels === channels)

// Packets are numbered by frame if their sizes vary. Early encoders did so without saying.
function framesPerNumber ([first, second]) {
  if (!first) refuseDamaged()
  return first.blocksVary || second?.number === first.number + first.frames ? 1 : first.frames
}

// Gives `scan(offset, length, knownOffset)`: the packets that start in those bytes, the last of them perhaps cut off.
async function scanner (file, { audioOffset, channels, probeBytes }) {
  const unitFrames = framesPerNumber(findHeaders(await file.read(audioOffset, probeBytes), channels))
  return async (start, length, knownOffset = audioOffset) => {
    const bytes = await file.read(start, length)
    const found = findHeaders(bytes, channels)
      .map(({ index, number, frames }) => ({ offset: start + index, startFrame: number * unitFrames, frames }))
    // Sound can look like a header by chance, but not like one that fits its neighbours.
    const fits = (packet, index) =>
      found.slice(Math.max(0, index - 2), index).some(earlier => endOf(earlier) === packet.startFrame) ||
      found.slice(index + 1, index + 3).some(later => later.startFrame === endOf(packet))
    return found
      .filter((packet, index) => packet.offset === knownOffset || fits(packet, index))
      .map((packet, index, all) => {
        const next = all[index + 1]
        return { ...packet, data: bytes.subarray(packet.offset - start, next && next.offset - start) }
      })
  }
}

// The length of the file's last packet without any tags after it, or undefined if it is cut short.
function wholeLength (data) {
  const tagOffsets = TRAILING_TAGS.map(tag => findText(data, tag, tag === 'TAG' ? Math.max(0, data.length - 128) : 0))
  return [data.length, ...tagOffsets].find(length => length > 0 && crc16(data.subarray(0, length)) === 0)
}

// The header's own count is zero in a file that was piped and too high in one cut short.
async function findEnd (file, scan, { audioOffset, probeBytes, statedFrames }) {
  for (let length = probeBytes; length <= MAX_TRAILING_BYTES; length *= 4) {
    const start = Math.max(audioOffset, file.sizeBytes - length)
    const last = lastOf(await scan(start, length))
    if (last) {
      const lastBytes = wholeLength(last.data.subarray(0, LONGEST_PACKET_BYTES)) ??
        (endOf(last) === statedFrames ? last.data.length : 0)
      return { offset: last.offset + lastBytes, startFrame: lastBytes ? endOf(last) : last.startFrame }
    }
    if (start === audioOffset) break
  }
  return refuseDamaged()
}

async function openPart (file, streamInfo, audioOffset) {
  const codec = flacCodec(streamInfo)
  const blockFrames = bigEndianAt(streamInfo, 2, 2)
  const channels = codec.channelsOf(await file.read(audioOffset, 4))
  const packetBytes = Math.ceil(blockFrames * channels * (codec.sampleBits + 1) / 8) + 64
  const layout = {
    audioOffset,
    channels,
    probeBytes: 3 * packetBytes,
    statedFrames: bigEndianAt(streamInfo, 13, 5) % 2 ** 36
  }
  const scan = await scanner(file, layout)
  const position = ({ offset, startFrame }) => ({ offset, startFrame })
  const beginning = position((await scan(audioOffset, layout.probeBytes))[0] ?? { offset: audioOffset, startFrame: 0 })
  const end = await findEnd(file, scan, layout)
  let recent = []

  // A packet at or a little before `frame`. Guesses by proportion,
  // and halves in between in case the bit rate is uneven.
  async function seek (frame) {
    let low = lastOf(recent.filter(({ startFrame }) => startFrame <= frame)) ?? beginning
    let high = end
    const isFar = () => frame - low.startFrame > 2 * blockFrames && high.offset - low.offset > layout.probeBytes
    for (let step = 0; step < MAX_SEARCH_STEPS && isFar(); step++) {
      const share = step % 3 === 2 ? 0.5 : Math.min(1, (frame - low.startFrame) / (high.startFrame - low.startFrame))
      const guess = low.offset + share * (high.offset - low.offset)
      const offset = Math.max(low.offset + 1, Math.floor(guess - layout.probeBytes / 2))
      const packets = await scan(offset, layout.probeBytes)
      const before = lastOf(packets.filter(({ startFrame }) => startFrame <= frame))
      if (before) low = position(before)
      else high = { offset, startFrame: packets[0]?.startFrame ?? high.startFrame }
    }
    return low
  }

  async function packets (startFrame, endFrame) {
    const from = await seek(startFrame)
    const bytesPerFrame = (end.offset - beginning.offset) / (end.startFrame - beginning.startFrame)
    const likelyBytes = Math.ceil(1.15 * bytesPerFrame * (endFrame - from.startFrame)) + layout.probeBytes
    for (let length = Math.min(likelyBytes, MAX_READ_BYTES); ; length *= 2) {
      const reachesEnd = from.offset + length >= end.offset
      const found = await scan(from.offset, Math.min(length, end.offset - from.offset), from.offset)
      if (reachesEnd || length >= MAX_READ_BYTES || lastOf(found)?.startFrame >= endFrame) {
        recent = found.map(position)
        return overlapping(found, startFrame, endFrame)
      }
    }
  }

  // A quick look, which spares nearly every file a walk from end to end.
  async function isOneRecording () {
    if (end.startFrame !== layout.statedFrames) return false
    const probes = await Promise.all(ORDER_PROBES.map(share =>
      scan(Math.floor(audioOffset + share * (end.offset - audioOffset)), layout.probeBytes)))
    const frames = probes.flatMap(packets => packets.slice(0, 1)).map(({ startFrame }) => startFrame)
    return frames.every((frame, index) => !index || frame > frames[index - 1])
  }

  const spans = [spanBetween(beginning.startFrame, end.startFrame)]
  return { codec: { ...codec, channels }, spans, packets, isOneRecording }
}

export async function openFlac (file, indexOf) {
  async function open ({ headerOffset, start, end }) {
    const part = partOf(file, start, end)
    const streamInfo = await file.read(headerOffset + STREAM_INFO_OFFSET, STREAM_INFO_BYTES)
    return openPart(part, streamInfo, start === headerOffset ? await skipMetadata(part) : 0)
  }
  const whole = await open({ headerOffset: 0, start: 0, end: file.sizeBytes }).catch(nullIfDamaged)
  return await whole?.isOneRecording() ? whole : openEach(await findFlacParts(file, indexOf), open)
}
