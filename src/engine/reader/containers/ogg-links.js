// Ogg files joined end to end, as a recording of a radio station is, make a chain. Each link has its own headers.
import { lastOf } from '../packets'
import { oggCodecOf } from './ogg-codecs'
import { pageChecker, readPages, splitPackets } from './ogg-pages'
import { WALK_BLOCK_BYTES } from './stored-index'

const ENTRY_SPACING_BYTES = 2 ** 15
// Over 20 s from one page to the next.
const DOUBTFUL_STEP_FRAMES = 2 ** 20

const linkAt = ({ offset, serialNumber }, headerOffset) =>
  ({ headerOffset, start: offset, end: offset, serialNumber, granule: 0, entries: [] })

const asNumbers = ({ headerOffset, start, end, serialNumber, entries }) =>
  [headerOffset, start, end, serialNumber].concat(entries)

async function * walkLinks (file) {
  const isIntact = pageChecker()
  let link = null
  let isOpening = false
  for (let offset = 0; offset < file.sizeBytes;) {
    const { pages, nextOffset } = await readPages(file, offset, WALK_BLOCK_BYTES, isIntact)
    offset = nextOffset
    for (const page of pages) {
      // All the streams of a link begin together, and only the first sound is played.
      isOpening &&= page.isFirst
      if (page.isFirst && !isOpening && isIntact(page) && oggCodecOf(splitPackets(page, null).packets[0])) {
        if (link) yield asNumbers(link)
        isOpening = true
        link = linkAt(page, page.offset)
      }
      if (page.serialNumber !== link?.serialNumber) continue
      // The last page's position is cut short by the padding, if it is right at all.
      if (page.granule > 0 && !page.isLast) {
        const stepFrames = page.granule - link.granule
        if ((stepFrames < 0 || stepFrames > DOUBTFUL_STEP_FRAMES) && !isIntact(page)) continue
        // A recorder has begun to count afresh, unless it was the page before that was wrong.
        if (stepFrames < 0 && isIntact(link.lastPage)) {
          yield asNumbers(link)
          link = linkAt(page, link.headerOffset)
        }
        Object.assign(link, { granule: page.granule, lastPage: page })
        const lastEntryOffset = lastOf(link.entries) ?? link.start
        if (page.offset >= lastEntryOffset + ENTRY_SPACING_BYTES) link.entries.push(page.granule, page.offset)
      }
      link.end = page.offset + page.bytes.length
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

export async function findLinks (file, indexOf) {
  return (await indexOf(file, walkLinks)).map(numbers => {
    const [headerOffset, start, end, serialNumber] = numbers
    const offsetBefore = granule => lookUp(numbers.subarray(4), granule) ?? start
    return { headerOffset, start, end, serialNumber, offsetBefore }
  })
}
