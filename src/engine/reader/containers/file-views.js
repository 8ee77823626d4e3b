const PAGE_BYTES = 2 ** 14
const KEPT_PAGES = 8

export const partOf = (file, start, end = file.sizeBytes) => ({
  sizeBytes: Math.max(0, end - start),
  read: (offset, length) => file.read(start + offset, Math.max(0, Math.min(length, end - start - offset)))
})

// For headers and tables, which are read a few bytes at a time: each read of the file itself is a round trip.
export function withPageCache (file) {
  const pages = []
  return {
    sizeBytes: file.sizeBytes,
    async read (offset, length) {
      if (length > PAGE_BYTES) return file.read(offset, length)
      const end = Math.min(offset + length, file.sizeBytes)
      const index = pages.findIndex(({ start, bytes }) => start <= offset && end <= start + bytes.length)
      const page = index < 0 ? { start: offset, bytes: await file.read(offset, PAGE_BYTES) } : pages.splice(index, 1)[0]
      pages.unshift(page)
      pages.splice(KEPT_PAGES)
      return page.bytes.subarray(offset - page.start, end - page.start)
    }
  }
}
