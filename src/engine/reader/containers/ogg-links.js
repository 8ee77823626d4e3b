// Ogg files joined end to end, as a recording of a radio station is, make a chain. Each link has its own headers.
import { oggCodecOf } from './ogg-codecs'
import { pageChecker, readPages, splitPackets } from './ogg-pages'
import { indexOf, WALK_BLOCK_BYTES } from './stored-index'

const ENTRY_SPACING_BYTES = 2 ** 15
// Over 20 s from one page to the next.
const DOUBTFUL_STEP_FRAMES = 2 ** 20

const asNumbers = ({ start, end, serialNumber, granule, entries }) => [start, end, serialNumber, granule].concat(entries)

async function * walkLinks (file) {
  const isIntact = pageChecker()
  let link = null
  let isOpening = false
  for (let offset = 0; offset < file.sizeBytes;) {
    const { pages, nextOffset } = await readPages(file, offset, WALK_BLOCK_BYTES, isIntact)
    offset = nextOffset
    for (const page of pages) {
      const { serialNumber, granule } = page
      // All the streams of a link begin together, and only the first sound is played.
      isOpening &&= page.isFirst
      if (page.isFirst && !isOpening && isIntact(page) && oggCodecOf(splitPackets(page, null).packets[0])) {
        if (link) yield asNumbers(link)
        isOpening = true
        link = { start: page.offset, end: page.offset, serialNumber, granule: 0, entries: [], entryOffset: page.offset }
      }
      if (serialNumber !== link?.serialNumber || granule === -1) continue
      const stepFrames = granule - link.granule
      if ((page.isLast || stepFrames < 0 || stepFrames > DOUBTFUL_STEP_FRAMES) && !isIntact(page)) continue
      link.granule = granule
      link.end = page.offset + page.bytes.length
      // The last page's position is cut short by the padding, so its packets cannot be placed from it.
      if (granule <= 0 || page.isLast || page.offset < link.entryOffset + ENTRY_SPACING_BYTES) continue
      link.entries.push(granule, page.offset)
      link.entryOffset = page.offset
    }
  }
  if (link) yield asNumbers(link)
}

// The offset of a page that ends at or before `granule`.
function lookUp (entries, granule) {
  let [low, high] = [0, entries.length / 2]
  while (low < high) {
    const middle = (low + high) >> 1
    if (entries[2 * middle] <= granule) low = middle + 1
    else high = middle
  }
  return entries[2 * low - 1]
}

export async function findLinks (file, path) {
  return (await indexOf(file, path, walkLinks)).map(numbers => {
    const [start, end, serialNumber, lastGranule] = numbers
    return { start, end, serialNumber, lastGranule, offsetBefore: granule => lookUp(numbers.subarray(4), granule) ?? start }
  })
}
