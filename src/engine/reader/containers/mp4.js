// AAC in an ordinary MP4 or MOV file. mediabunny would load the whole sample table, so it gets only the rarer kinds.
import { findText, textAt } from '../bytes'
import { aacCodec, isSignedByFaac } from '../codecs/aac'
import { lastOf, spanBetween } from '../packets'
import { refuse } from '../refuse'
import { openDemuxed } from './demuxed'
import { childrenOf, contentOf, findBox, wholeFile } from './mp4-boxes'
import { readSpans, timescaleOf } from './mp4-edits'
import { openPacketTable, openTable } from './mp4-table'

const AAC_OBJECT_TYPES = [0x40, 0x66, 0x67]
const DESCRIPTORS = { stream: 3, decoder: 4, config: 5 }
// Reading through this much picture costs less than another round trip.
const MAX_GAP_BYTES = 2 ** 14
// Cover art and chapter pictures can be tracks too.
const STILL_CODECS = ['jpeg', 'png ']

async function describeTrack (file, track) {
  const media = await findBox(file, track, 'mdia')
  const tables = await findBox(file, media, 'minf', 'stbl')
  const entries = await contentOf(file, await findBox(file, tables, 'stsd'))
  return {
    track,
    media,
    tables,
    entries,
    format: textAt(entries, 12),
    handler: textAt(await contentOf(file, await findBox(file, media, 'hdlr')), 8),
    isEnabled: Boolean((await contentOf(file, await findBox(file, track, 'tkhd')))[3] & 1)
  }
}

// Null if the sound is not AAC. MOV nests the box in several ways, so it is searched for.
function findAacConfig (entries) {
  let offset = findText(entries, 'esds')
  if (offset < 0) return null
  offset += 8
  const enter = tag => {
    if (entries[offset++] !== tag) return 0
    let length = 0
    do length = length * 128 + (entries[offset] & 0x7f); while (entries[offset++] & 0x80)
    return length
  }
  if (!enter(DESCRIPTORS.stream)) return null
  offset += 3
  if (!enter(DESCRIPTORS.decoder) || !AAC_OBJECT_TYPES.includes(entries[offset])) return null
  offset += 13
  const length = enter(DESCRIPTORS.config)
  return length ? entries.slice(offset, offset + length) : null
}

// Encoders mark their padding by giving the last packet less time.
async function lastPacketTicks (file, tables) {
  const durations = await openTable(file, await findBox(file, tables, 'stts'), { rowBytes: 8 })
  return durations.rows ? (await durations.read(durations.rows - 1, 1)).getUint32(4) : 0
}

async function readPackets (file, places, frames) {
  const groups = []
  for (const place of places) {
    const gapBytes = groups.length ? place.offset - lastOf(groups).end : -1
    if (gapBytes < 0 || gapBytes > MAX_GAP_BYTES) groups.push({ start: place.offset, places: [] })
    lastOf(groups).places.push(place)
    lastOf(groups).end = place.offset + place.sizeBytes
  }
  const packets = await Promise.all(groups.map(async ({ start, end, places }) => {
    const bytes = await file.read(start, end - start)
    return places.map(({ number, offset, sizeBytes }) =>
      ({ data: bytes.subarray(offset - start, offset - start + sizeBytes), startFrame: number * frames, frames }))
  }))
  return packets.flat()
}

export async function openMp4 (file) {
  const movie = await findBox(file, wholeFile(file), 'moov') ?? refuse('The MP4 file is incomplete')
  const parts = await childrenOf(file, movie)
  const tracks = []
  for (const part of parts) if (part.type === 'trak') tracks.push(await describeTrack(file, part))
  const sounds = tracks.filter(({ handler }) => handler === 'soun')
  if (!sounds.length) refuse('The file has no sound')
  if (sounds.every(({ format }) => format === 'alac')) refuse('ALAC is not supported')

  const { track, media, tables, entries, format } = sounds.find(({ isEnabled }) => isEnabled) ?? sounds[0]
  if (['enca', 'drms', 'aavd'].includes(format)) refuse('The file is copy-protected')
  const kind = tracks.some(({ handler, format }) => handler === 'vide' && !STILL_CODECS.includes(format)) ? 'video' : 'audio'
  const config = findAacConfig(entries)
  if (!config || parts.some(({ type }) => type === 'mvex')) return { ...await openDemuxed(file), kind }

  const codec = aacCodec(config)
  const { sampleRateHz, stepFrames: frames } = codec
  const { packetCount, listedCount, locate } = await openPacketTable(file, tables)
  const framesPerTick = sampleRateHz / await timescaleOf(file, await findBox(file, media, 'mdhd'))
  const lastFrames = packetCount === listedCount && Math.round(await lastPacketTicks(file, tables) * framesPerTick)
  const frameCount = (packetCount - 1) * frames + Math.min(frames, lastFrames || frames)
  const packets = async (startFrame, endFrame) =>
    readPackets(file, await locate(Math.floor(startFrame / frames), Math.ceil(endFrame / frames)), frames)

  const [first] = await packets(0, 1)
  const untoldDelayFrames = first && isSignedByFaac(first.data) ? frames : 0
  const spans = (await readSpans(file, { movie, track, framesPerTick, sampleRateHz, frameCount }))
    .map(span => span.startFrame ? span : spanBetween(untoldDelayFrames, Math.min(frameCount, untoldDelayFrames + span.frames)))
  return { kind, codec, spans, packets }
}
