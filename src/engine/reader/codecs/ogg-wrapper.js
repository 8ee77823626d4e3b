import { joinBytes, littleEndian, textBytes } from '../bytes'
import { crc32 } from '../checksums'

const MAX_SEGMENTS = 255
export const SEGMENT_BYTES = 255
export const FIRST_PAGE = 2
export const LAST_PAGE = 4
export const CHECKSUM_OFFSET = 22

const segmentCount = data => Math.floor(data.length / SEGMENT_BYTES) + 1

function page (packetsData, { serialNumber, number, granule, flags }) {
  const lacing = []
  for (const { length } of packetsData) {
    for (let rest = length; rest >= 0; rest -= SEGMENT_BYTES) lacing.push(Math.min(rest, SEGMENT_BYTES))
  }
  const bytes = joinBytes([
    textBytes('OggS'), [0, flags], littleEndian(granule, 8),
    littleEndian(serialNumber, 4), littleEndian(number, 4), littleEndian(0, 4),
    [lacing.length], lacing, ...packetsData
  ])
  bytes.set(littleEndian(crc32(bytes), 4), CHECKSUM_OFFSET)
  return bytes
}

// Gives a function that makes a whole Ogg file of some packets, whose sound starts at `startFrame`.
export function oggWrapper (headers, serialNumber = 1) {
  const headerPages = headers.map((header, number) =>
    page([header], { serialNumber, number, granule: 0, flags: number ? 0 : FIRST_PAGE }))

  return (packets, startFrame) => {
    const pages = [...headerPages]
    let waiting = []
    let segments = 0
    packets.forEach((packet, index) => {
      waiting.push(packet.data)
      segments += segmentCount(packet.data)
      const next = packets[index + 1]
      if (next && segments + segmentCount(next.data) <= MAX_SEGMENTS) return
      const granule = packet.startFrame + packet.frames - startFrame
      pages.push(page(waiting, { serialNumber, number: pages.length, granule, flags: next ? 0 : LAST_PAGE }))
      waiting = []
      segments = 0
    })
    return joinBytes(pages)
  }
}

// No vendor and no comments: the file's own may hold megabytes of cover art.
export const emptyComments = signature => joinBytes([textBytes(signature), new Uint8Array(8)])
