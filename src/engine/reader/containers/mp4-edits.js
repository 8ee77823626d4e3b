// Which parts of an MP4 track are meant to be heard.
import { bigEndianAt, findText, textAt } from '../bytes'
import { spanBetween } from '../packets'
import { childrenOf, contentOf, findBox } from './mp4-boxes'

const MAX_EDITS = 1000
const GAPLESS_TAG = 'iTunSMPB'

export async function timescaleOf (file, header) {
  const content = await contentOf(file, header)
  return bigEndianAt(content, content[0] ? 20 : 12, 4)
}

// Empty edits, which only delay the sound against the picture, are left out.
async function readEdits (file, track) {
  const content = await contentOf(file, await findBox(file, track, 'edts', 'elst'))
  const fieldBytes = content[0] ? 8 : 4
  const rowBytes = 2 * fieldBytes + 4
  const length = Math.min(MAX_EDITS, bigEndianAt(content, 4, 4), Math.floor((content.length - 8) / rowBytes))
  return Array.from({ length }, (_, row) => 8 + row * rowBytes)
    .filter(offset => content[offset + fieldBytes] < 0x80)
    .map(offset => ({ movieTicks: bigEndianAt(content, offset, fieldBytes), startTicks: bigEndianAt(content, offset + fieldBytes, fieldBytes) }))
}

// Apple's encoders give their padding in a tag of hexadecimal numbers: zero, the delay, the padding, the true length.
async function readGaplessTag (file, movie) {
  const meta = await findBox(file, movie, 'udta', 'meta')
  const list = meta && await findBox(file, { ...meta, start: meta.start + 4 }, 'ilst')
  for (const item of list ? await childrenOf(file, list) : []) {
    const content = item.type === '----' ? await contentOf(file, item) : null
    const nameOffset = content ? findText(content, GAPLESS_TAG) : -1
    const fields = nameOffset >= 0 && /[\da-f]{8} ([\da-f]{8}) [\da-f]{8} ([\da-f]{16})/i.exec(textAt(content, nameOffset, 128))
    if (fields) return { delayTicks: parseInt(fields[1], 16), lengthTicks: parseInt(fields[2], 16) }
  }
  return null
}

export async function readSpans (file, { movie, track, framesPerTick, sampleRateHz, frameCount }) {
  const toFrames = ticks => Math.round(ticks * framesPerTick)
  const edits = await readEdits(file, track)
  const tag = edits.length <= 1 && await readGaplessTag(file, movie)
  // A tag that was copied along when the sound was encoded again disagrees with the edit list.
  if (tag && (!edits[0]?.startTicks || edits[0].startTicks === tag.delayTicks)) {
    const end = toFrames(tag.delayTicks + tag.lengthTicks)
    const isPadding = tag.lengthTicks > 0 && frameCount - end < sampleRateHz / 2
    return [spanBetween(toFrames(tag.delayTicks), isPadding ? Math.min(end, frameCount) : frameCount)]
  }
  if (!edits.length) return [spanBetween(0, frameCount)]

  const framesPerMovieTick = sampleRateHz / await timescaleOf(file, await findBox(file, movie, 'mvhd'))
  return edits.map(({ movieTicks, startTicks }) => {
    const end = toFrames(startTicks) + movieTicks * framesPerMovieTick
    // An edit's length is rounded to the movie's coarser clock, and zero means all.
    const stopsEarly = movieTicks > 0 && end + framesPerMovieTick <= frameCount
    return spanBetween(toFrames(startTicks), stopsEarly ? Math.round(end) : frameCount)
  })
}
