// MP3 and ADTS files.
import { bigEndianAt, textAt } from '../bytes'
import { aacCodec, isSignedByFaac } from '../codecs/aac'
import { adtsConfig, adtsPayload } from '../codecs/adts'
import { mp3Codec, sideInfoBytes } from '../codecs/mp3'
import { spanBetween } from '../packets'
import { openEach, refuseUnknown } from '../refuse'
import { findPacket, framingOf, isAdts, MAX_PACKET_BYTES, walkPackets } from './mpeg-framing'
import { WALK_BLOCK_BYTES } from './stored-index'

// Nearly always the first suffices. The second gets past a tag whose size is wrong.
const SEARCH_BYTES = [2 ** 14, 2 ** 21]
const MAX_BLOCK_BYTES = 2 ** 19
const PACKETS_PER_ENTRY = 64
const DECODER_DELAY_FRAMES = 529
// The packet count, the byte count, the seek table and the quality, each there if its flag is set.
const XING_FIELD_BYTES = [4, 4, 100, 4]
const VBRI_OFFSET = 36

async function findFirstPacket (file) {
  for (const length of SEARCH_BYTES) {
    const offset = findPacket(await file.read(0, length), 0)
    if (offset >= 0) return offset
  }
  return refuseUnknown()
}

// For each run of packets of one kind: their count, then the offset of one in every so many.
async function * walkParts (file) {
  for (let start = await findFirstPacket(file); start !== undefined;) {
    const offsets = []
    let count = 0
    const lengthAt = framingOf(await file.read(start, MAX_PACKET_BYTES))
    const walk = { start, lengthAt, blockBytes: WALK_BLOCK_BYTES }
    start = await walkPackets(file, walk, (bytes, offset, length, fileOffset) => {
      if (count++ % PACKETS_PER_ENTRY === 0) offsets.push(fileOffset)
    })
    yield [count].concat(offsets)
  }
}

// An encoder may put a silent packet first that describes the rest. Null if this is not one.
function readEncoderHeader (data) {
  if (textAt(data, VBRI_OFFSET) === 'VBRI') return {}
  const start = 4 + sideInfoBytes(data)
  if (!['Xing', 'Info'].includes(textAt(data, start))) return null
  const flags = data[start + 7]
  const lame = XING_FIELD_BYTES.reduce((offset, bytes, bit) => offset + (flags >> bit & 1) * bytes, start + 8)
  if (!/^(LAME|Lav[cf]|L3\.9)/.test(textAt(data, lame))) return {}
  const gaps = bigEndianAt(data, lame + 21, 3)
  return {
    packetCount: flags & 1 ? bigEndianAt(data, start + 8, 4) : undefined,
    delayFrames: (gaps >> 12) + DECODER_DELAY_FRAMES,
    paddingFrames: Math.max(0, (gaps & 0xfff) - DECODER_DELAY_FRAMES)
  }
}

async function openPart (file, count, offsets) {
  const opening = await file.read(offsets[0], MAX_PACKET_BYTES)
  const lengthAt = framingOf(opening)
  const first = opening.slice(0, lengthAt(opening, 0))
  const { codec, payloadOf, encoderHeader } = isAdts(first)
    ? { codec: aacCodec(adtsConfig(first)), payloadOf: adtsPayload }
    : { codec: mp3Codec(first), payloadOf: packet => packet, encoderHeader: readEncoderHeader(first) }
  const headerCount = encoderHeader ? 1 : 0
  const packetCount = count - headerCount
  const frames = codec.stepFrames
  // A file that was cut short, or had another joined on, no longer ends in the padding that its header tells of.
  const paddingFrames = Math.abs(encoderHeader?.packetCount - packetCount) <= 1 ? encoderHeader.paddingFrames : 0
  const delayFrames = encoderHeader?.delayFrames ?? (isSignedByFaac(payloadOf(first)) ? frames : 0)

  return {
    codec,
    spans: [spanBetween(delayFrames, packetCount * frames - paddingFrames)],
    async packets (startFrame, endFrame) {
      const firstWanted = Math.floor(startFrame / frames)
      const end = Math.min(packetCount, Math.ceil(endFrame / frames))
      const entry = Math.floor((headerCount + firstWanted) / PACKETS_PER_ENTRY)
      const start = offsets[entry]
      const endOffset = offsets[Math.ceil((headerCount + end) / PACKETS_PER_ENTRY)] ?? file.sizeBytes
      const blockBytes = Math.min(MAX_BLOCK_BYTES, endOffset - start)
      const packets = []
      let number = entry * PACKETS_PER_ENTRY - headerCount
      await walkPackets(file, { start, blockBytes, lengthAt }, (bytes, offset, length) => {
        if (number >= firstWanted) {
          const data = payloadOf(bytes.subarray(offset, offset + length))
          packets.push({ data, startFrame: number * frames, frames })
        }
        return ++number >= end
      })
      return packets
    }
  }
}

export const openMpegAudio = async (file, indexOf) =>
  openEach(await indexOf(file, walkParts), part => openPart(file, part[0], part.subarray(1)))
