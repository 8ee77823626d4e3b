// Finds packets through a track's sample tables, which stay on disk: a long audiobook's are tens of megabytes.
import { bigEndianAt, viewOf } from '../bytes'
import { lastOf } from '../packets'
import { refuseDamaged } from '../refuse'
import { findBox } from './mp4-boxes'

const RUN_BYTES = 12
const RUNS_PER_PAGE = 1024
const RUNS_PER_READ = 64 * RUNS_PER_PAGE
const MAX_PACKET_BYTES = 2 ** 16

// `read(first, count)` gives a DataView of those rows.
export async function openTable (file, box, { rowBytes, countOffset = 4 }) {
  if (!box) refuseDamaged()
  const start = box.start + countOffset + 4
  const statedRows = bigEndianAt(await file.read(start - 4, 4), 0, 4)
  const rows = Math.max(0, Math.min(statedRows, Math.floor((box.end - start) / rowBytes)))
  const read = async (first, count) =>
    viewOf(await file.read(start + first * rowBytes, Math.min(count, rows - first) * rowBytes))
  return { rows, statedRows, read }
}

async function openSizes (file, tables) {
  const box = await findBox(file, tables, 'stsz')
  const table = await openTable(file, box, { rowBytes: 4, countOffset: 8 })
  const commonBytes = bigEndianAt(await file.read(box.start + 4, 4), 0, 4)
  if (commonBytes) return { count: table.statedRows, read: async () => () => commonBytes }
  return {
    count: table.rows,
    async read (first, end) {
      const view = await table.read(first, end - first)
      return packet => view.getUint32(4 * (packet - first))
    }
  }
}

async function openOffsets (file, tables) {
  const longBox = await findBox(file, tables, 'co64')
  const table = await openTable(file, longBox ?? await findBox(file, tables, 'stco'), { rowBytes: longBox ? 8 : 4 })
  return {
    count: table.rows,
    async read (first, end) {
      const view = await table.read(first, end - first)
      return longBox
        ? chunk => view.getUint32(8 * (chunk - first)) * 2 ** 32 + view.getUint32(8 * (chunk - first) + 4)
        : chunk => view.getUint32(4 * (chunk - first))
    }
  }
}

// A run is a series of chunks that hold the same number of packets. Only where each page of runs starts is remembered.
async function openChunks (file, tables, chunkCount) {
  const table = await openTable(file, await findBox(file, tables, 'stsc'), { rowBytes: RUN_BYTES })

  // The view goes on a row past the page, to say where its last run ends. Gives the packet after the page.
  function walkPage (view, start, firstPacket, visit) {
    const { byteLength } = view
    const end = Math.min(byteLength, start + RUNS_PER_PAGE * RUN_BYTES)
    let packet = firstPacket
    let chunk = view.getUint32(start) - 1
    for (let offset = start; offset < end; offset += RUN_BYTES) {
      const endChunk = offset + RUN_BYTES < byteLength ? view.getUint32(offset + RUN_BYTES) - 1 : chunkCount
      const packetsEach = view.getUint32(offset + 4)
      if (chunk < 0 || endChunk < chunk || endChunk > chunkCount) refuseDamaged()
      visit?.(chunk, endChunk, packet, packetsEach)
      packet += (endChunk - chunk) * packetsEach
      chunk = endChunk
    }
    return packet
  }

  const pages = []
  let packetCount = 0
  for (let firstRow = 0, view; firstRow < table.rows; firstRow += RUNS_PER_PAGE) {
    const rowInView = firstRow % RUNS_PER_READ
    if (!rowInView) view = await table.read(firstRow, RUNS_PER_READ + 1)
    const firstPacket = packetCount
    packetCount = walkPage(view, rowInView * RUN_BYTES, firstPacket)
    pages.push({ firstRow, firstPacket, endPacket: packetCount })
  }

  async function holding (first, end) {
    const chunks = []
    for (const page of pages.filter(({ firstPacket, endPacket }) => endPacket > first && firstPacket < end)) {
      const view = await table.read(page.firstRow, RUNS_PER_PAGE + 1)
      walkPage(view, 0, page.firstPacket, (firstChunk, endChunk, runStart, packetsEach) => {
        if (runStart >= end || !packetsEach) return
        const firstStep = Math.max(0, Math.floor((first - runStart) / packetsEach))
        for (let step = firstStep; firstChunk + step < endChunk; step++) {
          const firstPacket = runStart + step * packetsEach
          if (firstPacket >= end) return
          chunks.push({ chunk: firstChunk + step, firstPacket, endPacket: Math.min(end, firstPacket + packetsEach) })
        }
      })
    }
    return chunks
  }

  return { packetCount, holding }
}

export async function openPacketTable (file, tables) {
  const sizes = await openSizes(file, tables)
  const offsets = await openOffsets(file, tables)
  const chunks = await openChunks(file, tables, offsets.count)
  const listedCount = Math.min(sizes.count, chunks.packetCount, file.sizeBytes)

  // `{ number, offset, sizeBytes }` for each of those packets that the file really holds.
  async function locate (first, end) {
    const held = first < end ? await chunks.holding(first, end) : []
    if (!held.length) return []
    const sizeOf = await sizes.read(held[0].firstPacket, end)
    const offsetOf = await offsets.read(held[0].chunk, lastOf(held).chunk + 1)
    const places = []
    for (const { chunk, firstPacket, endPacket } of held) {
      for (let number = firstPacket, offset = offsetOf(chunk); number < endPacket; number++) {
        const sizeBytes = sizeOf(number)
        const isHeld = sizeBytes > 0 && sizeBytes <= MAX_PACKET_BYTES && offset + sizeBytes <= file.sizeBytes
        if (number >= first && isHeld) places.push({ number, offset, sizeBytes })
        offset += sizeBytes
      }
    }
    return places
  }

  // A file cut short lists more than it holds.
  let packetCount = 0
  for (let tooMany = listedCount + 1, guess = listedCount; packetCount + 1 < tooMany;) {
    if ((await locate(guess - 1, guess)).length) packetCount = guess
    else tooMany = guess
    guess = Math.floor((packetCount + tooMany) / 2)
  }
  return { packetCount, listedCount, locate: (first, end) => locate(first, Math.min(end, packetCount)) }
}
