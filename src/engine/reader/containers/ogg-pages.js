// An Ogg file is a row of pages, each with pieces of the packets of one of its streams (RFC 3533).
import { findText, joinBytes, viewOf } from '../bytes'
import { crc32 } from '../checksums'
import { CHECKSUM_OFFSET, FIRST_PAGE, LAST_PAGE, SEGMENT_BYTES } from '../codecs/ogg-wrapper'
import { refuseDamaged } from '../refuse'

const SIGNATURE = 'OggS'
const SIGNATURE_WORD = 0x4f676753
const HEADER_BYTES = 27
const CONTINUED = 1
// The longest page, and the start of the next.
const PAGE_REACH_BYTES = 2 ** 16
// Each costs a checksum of up to 64 KB.
const MAX_BAD_PAGES = 500

// Gives `isIntact(page)`. A checksum costs more than all else that is done with a page, so it is for pages in doubt.
export function pageChecker () {
  const badOffsets = new Set()
  return ({ bytes, offset }) => {
    const stated = viewOf(bytes).getUint32(CHECKSUM_OFFSET, true)
    if (crc32(bytes.slice().fill(0, CHECKSUM_OFFSET, CHECKSUM_OFFSET + 4)) === stated) return true
    if (badOffsets.add(offset).size > MAX_BAD_PAGES) refuseDamaged()
    return false
  }
}

// Null if it runs past the block.
function parsePage (block, view, start, offset) {
  const lacingEnd = start + HEADER_BYTES + block[start + HEADER_BYTES - 1]
  let end = lacingEnd
  for (let index = start + HEADER_BYTES; index < lacingEnd; index++) end += block[index]
  if (!(end <= block.length)) return null
  const flags = block[start + 5]
  return {
    offset,
    bytes: block.subarray(start, end),
    isContinued: Boolean(flags & CONTINUED),
    isFirst: Boolean(flags & FIRST_PAGE),
    isLast: Boolean(flags & LAST_PAGE),
    // Where the last packet that ends on the page ends, in frames; -1 if none does.
    granule: view.getInt32(start + 10, true) * 2 ** 32 + view.getUint32(start + 6, true),
    serialNumber: view.getUint32(start + 14, true),
    number: view.getUint32(start + 18, true)
  }
}

// The pages that start in about `blockBytes` from `offset`, and where to go on from.
export async function readPages (file, offset, blockBytes, isIntact) {
  const block = await file.read(offset, blockBytes + PAGE_REACH_BYTES)
  const view = viewOf(block)
  const startsPage = at => at + 4 <= block.length && view.getUint32(at) === SIGNATURE_WORD
  const pages = []
  let start = 0
  while (start >= 0 && start < blockBytes) {
    const page = startsPage(start) && parsePage(block, view, start, offset + start)
    if (page && (startsPage(start + page.bytes.length) || isIntact(page))) {
      pages.push(page)
      start += page.bytes.length
    } else {
      start = findText(block, SIGNATURE, start + 1)
    }
  }
  return { pages, nextOffset: offset + (start < 0 ? blockBytes : start) }
}

// The packets that end on the page, and the pieces of one that does not.
// `pieces` are the previous page's, or null if that was not seen.
export function splitPackets ({ bytes, isContinued }, pieces) {
  const lacingEnd = HEADER_BYTES + bytes[HEADER_BYTES - 1]
  const packets = []
  let begun = isContinued ? pieces : []
  let [start, end] = [lacingEnd, lacingEnd]
  for (let index = HEADER_BYTES; index < lacingEnd; index++) {
    end += bytes[index]
    if (bytes[index] === SEGMENT_BYTES) continue
    const data = bytes.subarray(start, end)
    if (begun) packets.push(begun.length ? joinBytes([...begun, data]) : data)
    begun = []
    start = end
  }
  return { packets, pieces: begun && [...begun, bytes.subarray(start, end)] }
}
