const PAGE_BYTES = 2 ** 14
const KEPT_PAGES = 8
// Enough for most files' tags, tables and first seconds.
const HEAD_BYTES = 2 ** 19
const TAIL_BYTES = 2 ** 18

export const partOf = (file, start, end = file.sizeBytes) => ({
  sizeBytes: Math.max(0, end - start),
  read: (offset, length) => file.read(start + offset, Math.max(0, Math.min(length, end - start - offset)))
})

// Headers and tables are read a few bytes at a time, and each read of the file itself is a round trip.
// They are at either end, so both ends are fetched at once to begin with.
export async function withPageCache (file) {
  const { sizeBytes } = file
  const readPage = async (start, length) => ({ start, bytes: await file.read(start, length) })
  let pages = await Promise.all(sizeBytes > HEAD_BYTES + TAIL_BYTES
    ? [readPage(0, HEAD_BYTES), readPage(sizeBytes - TAIL_BYTES, TAIL_BYTES)]
    : [readPage(0, sizeBytes)])
  return {
    sizeBytes,
    async read (offset, length) {
      const end = Math.min(offset + length, sizeBytes)
      const index = pages.findIndex(({ start, bytes }) => start <= offset && end <= start + bytes.length)
      if (index < 0 && length > PAGE_BYTES) {
        // The sound has moved on from the ends, so their memory can go.
        pages = pages.filter(({ bytes }) => bytes.length <= PAGE_BYTES)
        return file.read(offset, length)
      }
      const page = index < 0 ? await readPage(offset, PAGE_BYTES) : pages.splice(index, 1)[0]
      pages.unshift(page)
      pages.splice(KEPT_PAGES)
      return page.bytes.subarray(offset - page.start, end - page.start)
    }
  }
}
