// WebM and MP4 that were recorded live, or cut short, have no table to seek by, and mediabunny would walk them
// from the start at every opening. So a place near the target is found by halving, and put into its empty table.
// Those tables are private to mediabunny: its version is pinned, and a test counts the bytes that a seek reads.
import { bigEndianAt, findText, textAt } from '../bytes'

const NEAR_ENOUGH_BYTES = 2 ** 18
const BLOCK_BYTES = 2 ** 16
const OVERLAP_BYTES = 2 ** 14
const EARLY_SECONDS = 1

const CLUSTER_ID = '\x1f\x43\xb6\x75'
const CHECKSUM_ID = 0xbf
const CHECKSUM_BYTES = 6
const TIMESTAMP_ID = 0xe7

// Each finder gives `{ offset, ticks }` for the first whole header in the bytes, or null.
function findCluster (bytes) {
  for (let offset = findText(bytes, CLUSTER_ID); offset >= 0; offset = findText(bytes, CLUSTER_ID, offset + 1)) {
    const sizeBytes = Math.clz32(bytes[offset + 4]) - 23
    let element = offset + 4 + sizeBytes
    if (bytes[element] === CHECKSUM_ID) element += CHECKSUM_BYTES
    const length = bytes[element + 1] - 0x80
    const isWhole = bytes[element] === TIMESTAMP_ID && length > 0 && length <= 8 && element + 2 + length <= bytes.length
    if (isWhole) return { offset, ticks: bigEndianAt(bytes, element + 2, length) }
  }
  return null
}

const fragmentFinder = trackId => bytes => {
  for (let name = findText(bytes, 'moof', 4); name >= 0; name = findText(bytes, 'moof', name + 1)) {
    if (textAt(bytes, name + 8) !== 'mfhd') continue
    const fragment = bytes.subarray(name - 4, name - 4 + bigEndianAt(bytes, name - 4, 4))
    let header = findText(fragment, 'tfhd')
    while (header >= 0 && bigEndianAt(fragment, header + 8, 4) !== trackId) {
      header = findText(fragment, 'tfhd', header + 1)
    }
    const time = header < 0 ? -1 : findText(fragment, 'tfdt', header)
    if (time < 0 || time + 16 > fragment.length) continue
    return { offset: name - 4, ticks: bigEndianAt(fragment, time + 8, fragment[time + 4] ? 8 : 4) }
  }
  return null
}

async function findBetween (file, find, from, to) {
  for (let start = from; start < to; start += BLOCK_BYTES) {
    const found = find(await file.read(start, BLOCK_BYTES + OVERLAP_BYTES))
    if (found) return { ...found, offset: start + found.offset }
  }
  return null
}

async function findLastBefore (file, find, ticks) {
  let best = null
  for (let low = 0, high = file.sizeBytes; high - low > NEAR_ENOUGH_BYTES;) {
    const middle = Math.floor((low + high) / 2)
    const found = await findBetween(file, find, middle, high)
    if (found?.ticks <= ticks) [best, low] = [found, found.offset]
    else high = middle
  }
  return best
}

function tableOf ({ id, cuePoints, fragmentLookupTable, demuxer }) {
  const cuePoint = ({ offset, ticks }) => ({ time: ticks, clusterPosition: offset })
  const fragmentRow = ({ offset, ticks }) => ({ timestamp: ticks, moofOffset: offset })
  if (cuePoints) return { rows: cuePoints, find: findCluster, rowOf: cuePoint }
  if (demuxer?.isFragmented) return { rows: fragmentLookupTable, find: fragmentFinder(id), rowOf: fragmentRow }
  return null
}

// Gives `packetAt(seconds, options)`.
export async function packetFinder (file, track, sink) {
  const table = tableOf(track._backing.internalTrack ?? {})
  if (!table || table.rows.length) return (seconds, options) => sink.getPacket(seconds, options)
  const ticksPerSecond = await track.getTimeResolution()
  return async (seconds, options) => {
    const place = await findLastBefore(file, table.find, (seconds - EARLY_SECONDS) * ticksPerSecond)
    table.rows.splice(0, 1, ...place ? [table.rowOf(place)] : [])
    return sink.getPacket(seconds, options)
  }
}
