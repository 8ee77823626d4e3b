// Which parts of an MP4 track are meant to be heard.
import { bigEndianAt, findText, textAt } from '../bytes'
import { spanBetween } from '../packets'
import { refuseDamaged } from '../refuse'
import { childrenOf, contentOf, findBox } from './mp4-boxes'

const MAX_EDITS = 1000
const GAPLESS_TAG = 'iTunSMPB'

export async function timescaleOf (file, header) {
  const content = await contentOf(file, header)
  return bigEndianAt(content, content[0] ? 20 : 12, 4) || refuseDamaged()
}

// An empty edit is a wait.
async function readEdits (file, track) {
  const content = await contentOf(file, await findBox(file, track, 'edts', 'elst'))
  const fieldBytes = content[0] ? 8 : 4
  const rowBytes = 2 * fieldBytes + 4
  const length = Math.min(MAX_EDITS, bigEndianAt(content, 4, 4), Math.floor((content.length - 8) / rowBytes))
  return Array.from({ length }, (_, row) => 8 + row * rowBytes)
    .map(offset => ({
      isEmpty: content[offset + fieldBytes] >= 0x80,
      movieTicks: bigEndianAt(content, offset, fieldBytes),
      startTicks: bigEndianAt(content, offset + fieldBytes, fieldBytes)
    }))
}

// Apple's encoders give their padding in a tag of hexadecimal numbers: zero, the delay, the padding, the true length.
async function readGaplessTag (file, movie) {
  const meta = await findBox(file, movie, 'udta', 'meta')
  const list = meta && await findBox(file, { ...meta, start: meta.start + 4 }, 'ilst')
  for (const item of list ? await childrenOf(file, list) : []) {
    const content = item.type === '----' ? await contentOf(file, item) : null
    const nameOffset = content ? findText(content, GAPLESS_TAG) : -1
    const text = nameOffset >= 0 ? textAt(content, nameOffset, 128) : ''
    const fields = /[\da-f]{8} ([\da-f]{8}) [\da-f]{8} ([\da-f]{16})/i.exec(text)
    if (fields) return { delayTicks: parseInt(fields[1], 16), lengthTicks: parseInt(fields[2], 16) }
  }
  return null
}

// The spans count frames on the track's clock, which ends at `frameCount`.
export async function readEditedSpans (file, { movie, track, framesPerTick, sampleRateHz, frameCount }) {
  const toFrames = ticks => Math.round(ticks * framesPerTick)
  const framesPerMovieTick = sampleRateHz / movie.timescale
  const edits = await readEdits(file, track)
  const spans = []
  let offsetFrames = 0
  for (const { isEmpty, movieTicks, startTicks } of edits) {
    const frames = movieTicks * framesPerMovieTick
    if (isEmpty) {
      // With no picture to keep in step with, only the start matters: it lines the tracks up.
      if (movie.hasPicture || !spans.length) offsetFrames += Math.round(frames)
      continue
    }
    const startFrame = toFrames(startTicks)
    // An edit's length is rounded to the movie's coarser clock, and zero means all.
    const stopsEarly = movieTicks > 0 && startFrame + frames + framesPerMovieTick <= frameCount
    const heardFrames = stopsEarly ? Math.round(frames) : Math.max(0, frameCount - startFrame)
    spans.push({ offsetFrames, startFrame, frames: heardFrames })
    offsetFrames += heardFrames
  }

  const [first = spanBetween(0, frameCount)] = spans
  const tag = spans.length <= 1 && await readGaplessTag(file, movie.box)
  // A tag that was copied along when the sound was encoded again disagrees with the edit list.
  if (tag && (!first.startFrame || first.startFrame === toFrames(tag.delayTicks))) {
    const end = toFrames(tag.delayTicks + tag.lengthTicks)
    const isPadding = tag.lengthTicks > 0 && frameCount - end < sampleRateHz / 2
    const span = spanBetween(toFrames(tag.delayTicks), isPadding ? Math.min(end, frameCount) : frameCount)
    return [{ ...span, offsetFrames: first.offsetFrames }]
  }
  return spans.length ? spans : [first]
}
