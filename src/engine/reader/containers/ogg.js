// Opus, Vorbis and FLAC in Ogg. mediabunny knows neither chains nor FLAC here, and reads megabytes at each seek.
import { endOf, lastOf, spanBetween } from '../packets'
import { openEach, refuse, refuseSilent } from '../refuse'
import { oggCodecOf } from './ogg-codecs'
import { findLinks } from './ogg-links'
import { pageChecker, readPages, splitPackets } from './ogg-pages'
import { packetWalker } from './packet-walker'

const BLOCK_BYTES = 2 ** 16
// Sound copied out of WebM has its positions rounded to a millisecond.
const JITTER_SECONDS = 0.002
const MAX_PADDING_SECONDS = 0.25

// Gives the link's pages from `start`, each with the `packets` that end on it,
// and whether it `followsOn` from the one before.
async function * walkPages (file, link, start, isIntact) {
  let [last, pieces] = [null, null]
  for (let offset = start; offset < link.end;) {
    const { pages, nextOffset } = await readPages(file, offset, Math.min(BLOCK_BYTES, link.end - offset), isIntact)
    offset = nextOffset
    for (const page of pages.filter(({ serialNumber }) => serialNumber === link.serialNumber)) {
      const followsOn = page.number === last?.number + 1
      const split = splitPackets(page, followsOn ? pieces : null)
      ;[last, pieces] = [page, split.pieces]
      yield { ...page, packets: split.packets.filter(data => data.length), followsOn }
    }
  }
}

async function readHeaders (pages) {
  const headers = []
  for await (const { packets } of pages) {
    for (const data of packets) {
      const oggCodec = oggCodecOf(headers[0])
      if (oggCodec?.isSound(data)) return { isSound: oggCodec.isSound, codec: oggCodec.create(headers) }
      headers.push(data)
    }
  }
  return refuseSilent()
}

// A batch for each page, with its packets placed in the link's own count of frames, less `originGranule`.
async function * placePackets (pages, { codec, isSound, isIntact, originGranule }) {
  // What the last page ended with, if that page was the one before.
  let before = null
  for await (const page of pages) {
    if (!page.followsOn) before = null
    const sound = page.packets.filter(isSound)
    if (!sound.length) continue
    const packets = sound.map((data, index) =>
      ({ data, frames: codec.countFrames(data, sound[index - 1] ?? before?.data) }))
    const countedStart = packets.reduce((granule, { frames }) => granule - frames, page.granule)
    if (!(Math.abs(countedStart - before?.granule) <= JITTER_SECONDS * codec.sampleRateHz) && !isIntact(page)) {
      before = null
      continue
    }
    // The last page's position leaves out the padding.
    let frame = (page.isLast ? before?.granule ?? Math.max(0, countedStart) : countedStart) - originGranule
    for (const packet of packets) {
      packet.startFrame = frame
      frame += packet.frames
    }
    yield { packets, followsOn: Boolean(before), granule: page.granule }
    before = { granule: page.granule, data: lastOf(sound) }
  }
}

// The last page's position is believed only as far as it trims that page's padding.
async function findEndFrame (batches, originGranule, { sampleRateHz }) {
  let last = null
  for await (const batch of batches) last = batch
  if (!last) return 0
  const [countedFrame, statedFrame] = [endOf(lastOf(last.packets)), last.granule - originGranule]
  const earliestFrame = Math.max(0, countedFrame - MAX_PADDING_SECONDS * sampleRateHz)
  return statedFrame < countedFrame && statedFrame > earliestFrame ? statedFrame : countedFrame
}

async function openLink (file, link, isIntact) {
  const pagesFrom = offset => walkPages(file, link, offset, isIntact)
  const { codec, isSound } = await readHeaders(pagesFrom(link.headerOffset))
  const batchesFrom = (offset, originGranule) =>
    placePackets(pagesFrom(offset), { codec, isSound, isIntact, originGranule })
  const { value: first = refuseSilent() } = await batchesFrom(link.start, 0).next()
  // Above zero in a recording that joined a broadcast. Below zero, the start is meant to be left out.
  const originGranule = first.packets[0].startFrame
  const endFrame = await findEndFrame(batchesFrom(link.offsetBefore(Infinity), originGranule), originGranule, codec)
  return {
    codec,
    spans: [spanBetween(Math.max(0, -originGranule) + (codec.delayFrames ?? 0), endFrame)],
    packets: packetWalker(frame => batchesFrom(link.offsetBefore(frame + originGranule), originGranule), codec)
  }
}

export async function openOgg (file, indexOf) {
  const links = await findLinks(file, indexOf)
  if (!links.length) refuse('It has no sound that the app can play.')
  const isIntact = pageChecker()
  return openEach(links, link => openLink(file, link, isIntact))
}
