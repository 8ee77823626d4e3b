// What WAV and AIFF share: a list of named chunks, one of which is bare samples.
import { textAt } from '../bytes'
import { spanBetween } from '../packets'

const FIRST_CHUNK_OFFSET = 12
const HEADER_BYTES = 8
const MAX_CHUNKS = 1000

const isChunkName = name => /^[\w ]{4}$/.test(name)

// By name. The size of the whole, which recorders often leave wrong, is not consulted.
export async function listChunks (file, numberAt) {
  const chunks = new Map()
  let offset = FIRST_CHUNK_OFFSET
  for (let count = 0; offset + HEADER_BYTES <= file.sizeBytes && count < MAX_CHUNKS; count++) {
    const header = await file.read(offset, HEADER_BYTES)
    const chunk = { start: offset + HEADER_BYTES, sizeBytes: numberAt(header, 4, 4) }
    if (!chunks.has(textAt(header, 0))) chunks.set(textAt(header, 0), chunk)
    offset = chunk.start + chunk.sizeBytes
    // Odd chunks should be padded, but not every writer does it.
    if (chunk.sizeBytes % 2 && !isChunkName(textAt(await file.read(offset, 4), 0))) offset++
  }
  return chunks
}

// A recorder that was stopped leaves a size of zero, or of the last time that it wrote one.
async function trueSizeBytes (file, { start, sizeBytes }, numberAt) {
  const available = file.sizeBytes - start
  if (sizeBytes >= available) return available
  const after = await file.read(start + sizeBytes, HEADER_BYTES + 1)
  const isChunkAt = offset =>
    isChunkName(textAt(after, offset)) && numberAt(after, offset + 4, 4) <= available - sizeBytes + 1
  const isTag = /^(TAG|ID3|APETAGEX|LIST|id3 )/.test(textAt(after, 0, 8))
  const isSlack = sizeBytes > 0 && available - sizeBytes < HEADER_BYTES
  return isChunkAt(0) || isChunkAt(sizeBytes % 2) || isTag || isSlack ? sizeBytes : available
}

export async function samplesStream (file, chunk, codec, numberAt) {
  const frameCount = Math.floor(await trueSizeBytes(file, chunk, numberAt) / codec.frameBytes)
  return {
    codec,
    spans: [spanBetween(0, frameCount)],
    async packets (startFrame, endFrame) {
      const frames = Math.min(endFrame, frameCount) - startFrame
      const data = await file.read(chunk.start + startFrame * codec.frameBytes, frames * codec.frameBytes)
      return [{ startFrame, frames, data }]
    }
  }
}
