// MP4 and MOV. mediabunny would load the whole sample table, so it gets only fragmented files and the rarer codecs.
import { isSignedByFaac } from '../codecs/aac'
import { endOf, lastOf, spanBetween, spansWithin } from '../packets'
import { refuseDamaged } from '../refuse'
import { openDemuxer } from './demuxed'
import { childrenOf, findBox, wholeFile } from './mp4-boxes'
import { readEditedSpans, timescaleOf } from './mp4-edits'
import { openPacketTable } from './mp4-table'
import { lastPacketTicks, openDurations, readTimedSpans } from './mp4-timing'
import { describeTrack, evenCodecOf } from './mp4-tracks'
import { openSoundTracks } from './sound-tracks'
import { inParallel } from './timeline'

// Reading through this much picture costs less than another round trip.
const MAX_GAP_BYTES = 2 ** 14

async function readPackets (file, places, codec) {
  const groups = []
  for (const place of places) {
    const gapBytes = groups.length ? place.offset - lastOf(groups).end : -1
    if (gapBytes < 0 || gapBytes > MAX_GAP_BYTES) groups.push({ start: place.offset, places: [] })
    lastOf(groups).places.push(place)
    lastOf(groups).end = place.offset + place.sizeBytes
  }
  const packets = await Promise.all(groups.map(async ({ start, end, places }) => {
    const bytes = await file.read(start, end - start)
    return places.map(({ number, offset, sizeBytes }) => {
      const data = bytes.subarray(offset - start, offset - start + sizeBytes)
      return { data, startFrame: number * codec.stepFrames, frames: codec.countFrames(data) }
    })
  }))
  return packets.flat()
}

// Edits choose from the track's clock, and the timed spans say which frames sound at those times.
const applyEdits = (edits, timedSpans) => edits.flatMap(edit => spansWithin(timedSpans, edit.startFrame, endOf(edit))
  .map(span => ({ ...span, offsetFrames: span.offsetFrames - edit.startFrame + edit.offsetFrames })))

async function openTabledTrack (file, movie, { box, media, tables }, codec) {
  const { sampleRateHz, stepFrames: packetFrames } = codec
  const { packetCount, listedCount, locate } = await openPacketTable(file, tables)
  const packets = async (startFrame, endFrame) =>
    readPackets(file, await locate(Math.floor(startFrame / packetFrames), Math.ceil(endFrame / packetFrames)), codec)

  const framesPerTick = sampleRateHz / await timescaleOf(file, await findBox(file, media, 'mdhd'))
  const durations = await openDurations(file, await findBox(file, tables, 'stts'))
  const isCutShort = packetCount < listedCount
  const lastFrames = !isCutShort && Math.round(await lastPacketTicks(durations) * framesPerTick)
  const frameCount = (packetCount - 1) * packetFrames + Math.min(packetFrames, lastFrames || packetFrames)
  const format = { framesPerTick, packetFrames, sampleRateHz, frameCount }
  // With no picture to keep in step with, AAC's gaps are closed. ALAC has a short packet wherever files were joined.
  const isTimed = movie.hasPicture || codec.hasShortPackets
  const timedSpans = isTimed ? await readTimedSpans(durations, format) : [spanBetween(0, frameCount)]

  const clockFrames = lastOf(timedSpans).offsetFrames + lastOf(timedSpans).frames
  const [first] = await packets(0, 1)
  const untoldDelayFrames = first && isSignedByFaac(first.data) ? packetFrames : 0
  const edits = (await readEditedSpans(file, { ...format, movie, track: box, frameCount: clockFrames }))
    .map(edit => ({ ...edit, startFrame: edit.startFrame || untoldDelayFrames }))
  return { codec, spans: applyEdits(edits, timedSpans), packets, isCutShort }
}

export async function openMp4 (file) {
  const box = await findBox(file, wholeFile(file), 'moov') ?? refuseDamaged()
  const parts = await childrenOf(file, box)
  const tracks = []
  for (const part of parts) if (part.type === 'trak') tracks.push(await describeTrack(file, part))
  const picture = tracks.find(({ isPicture }) => isPicture)
  const isFragmented = parts.some(({ type }) => type === 'mvex')
  const timescale = await timescaleOf(file, await findBox(file, box, 'mvhd'))
  const movie = { box, timescale, hasPicture: Boolean(picture) }
  const demuxer = openDemuxer(file)

  const streams = await openSoundTracks(tracks.filter(({ isSound }) => isSound), track => {
    const codec = evenCodecOf(track)
    return codec && !isFragmented ? openTabledTrack(file, movie, track, codec) : demuxer.openSound(track.id, codec)
  })
  if (!picture) return inParallel(streams)
  if (isFragmented) return inParallel(streams, await demuxer.timePicture(picture.id))
  const isCutShort = streams.some(stream => stream.isCutShort)
  return inParallel(streams, { startSeconds: 0, endSeconds: isCutShort ? 0 : picture.movieTicks / timescale })
}
