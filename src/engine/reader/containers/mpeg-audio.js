// MP3 and ADTS files.
import { bigEndian, bigEndianAt, textAt } from '../bytes'
import { aacCodec, isSignedByFaac } from '../codecs/aac'
import { mp3Codec, sideInfoBytes } from '../codecs/mp3'
import { spanBetween } from '../packets'
import { refuse } from '../refuse'
import { findPacket, framingOf, isAdts, walkPackets } from './mpeg-framing'
import { indexPackets, PACKETS_PER_ENTRY } from './mpeg-index'

// Nearly always the first suffices. The second gets past a tag whose size is wrong.
const SEARCH_BYTES = [2 ** 14, 2 ** 21]
const MAX_BLOCK_BYTES = 2 ** 19
const DECODER_DELAY_FRAMES = 529
// The packet count, the byte count, the seek table and the quality, each there if its flag is set.
const XING_FIELD_BYTES = [4, 4, 100, 4]
const VBRI_OFFSET = 36

async function findFirstPacket (file) {
  for (const length of SEARCH_BYTES) {
    const bytes = await file.read(0, length)
    const offset = findPacket(bytes, 0)
    if (offset < 0) continue
    const lengthAt = framingOf(bytes.subarray(offset))
    return { offset, lengthAt, data: bytes.slice(offset, offset + lengthAt(bytes, offset)) }
  }
  return refuse('This is not a kind of file that can be played')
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

function adtsConfig (header) {
  const objectType = (header[2] >> 6) + 1
  const channelConfig = (bigEndianAt(header, 2, 2) >> 6) & 7
  return Uint8Array.from(bigEndian((objectType << 11) | ((header[2] >> 2) & 15) << 7 | (channelConfig << 3), 2))
}

const adtsPayload = packet => packet.subarray(packet[1] & 1 ? 7 : 9)

export async function openMpegAudio (file, path) {
  const { offset: firstOffset, data: first, lengthAt } = await findFirstPacket(file)
  const { codec, payloadOf, encoderHeader } = isAdts(first)
    ? { codec: aacCodec(adtsConfig(first)), payloadOf: adtsPayload }
    : { codec: mp3Codec(first), payloadOf: packet => packet, encoderHeader: readEncoderHeader(first) }
  const { packetCount, offsets } = await indexPackets(file, path, firstOffset + (encoderHeader ? first.length : 0), lengthAt)
  const frames = codec.stepFrames
  // A file that was cut short, or had another joined on, no longer ends in the padding that its header tells of.
  const paddingFrames = Math.abs(encoderHeader?.packetCount - packetCount) <= 1 ? encoderHeader.paddingFrames : 0
  const delayFrames = encoderHeader?.delayFrames ?? (isSignedByFaac(payloadOf(first)) ? frames : 0)

  return {
    kind: 'audio',
    codec,
    spans: [spanBetween(delayFrames, packetCount * frames - paddingFrames)],
    async packets (startFrame, endFrame) {
      const firstWanted = Math.floor(startFrame / frames)
      const end = Math.min(packetCount, Math.ceil(endFrame / frames))
      const entry = Math.floor(firstWanted / PACKETS_PER_ENTRY)
      const start = offsets[entry]
      const blockBytes = Math.min(MAX_BLOCK_BYTES, (offsets[Math.ceil(end / PACKETS_PER_ENTRY)] ?? file.sizeBytes) - start)
      const packets = []
      let number = entry * PACKETS_PER_ENTRY
      await walkPackets(file, { start, blockBytes, lengthAt }, (bytes, offset, length) => {
        if (number >= firstWanted) packets.push({ data: payloadOf(bytes.subarray(offset, offset + length)), startFrame: number * frames, frames })
        return ++number >= end
      })
      return packets
    }
  }
}
