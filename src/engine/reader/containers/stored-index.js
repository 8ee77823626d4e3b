// Only a walk right through a file shows where others were joined on to it, and gives an MP3's true length.
// The result, a list of numbers for each part, is kept beside long files as doubles: the version and the file's size,
// then each list after its length, then the sum of all those.
import { openFile, writeBytes } from '@platform/storage/files'
import { FAULTS } from '@platform/system/fault'
import { checkPartCount } from '../limits'
import { withCheckedReads } from '../refuse'

// At twice this, the blocks that await collection come to 100 MB.
export const WALK_BLOCK_BYTES = 2 ** 19

// Raise it whenever a walk would give other numbers for the same file: older indexes are then rebuilt.
const VERSION = 2

const indexPath = path => `${path}.index`
const sumOf = numbers => numbers.reduce((sum, number) => sum + number, 0)

async function load (path) {
  const stored = withCheckedReads(await openFile(indexPath(path)))
  return new Float64Array((await stored.read(0, stored.sizeBytes)).slice().buffer)
}

function parse (all, file) {
  const fields = all.subarray(0, -1)
  if (fields[0] !== VERSION || fields[1] !== file.sizeBytes || sumOf(fields) !== all[fields.length]) return null
  const parts = []
  for (let at = 2; at < fields.length; at += 1 + fields[at]) parts.push(fields.subarray(at + 1, at + 1 + fields[at]))
  return parts
}

function save (file, path, parts) {
  const fields = [VERSION, file.sizeBytes].concat(parts.flatMap(part => [part.length].concat(part)))
  return writeBytes(indexPath(path), new Uint8Array(Float64Array.from(fields.concat(sumOf(fields))).buffer))
}

// Gives `indexOf(file, walk)`, where `walk` is an async generator of the parts. They come back as Float64Arrays.
// The index is fetched at once, so that a slow disk can look for it while the file itself is opened.
export function storedIndexAt (path) {
  // It can always be rebuilt, so one that cannot be read or written must not stop the sound.
  // Rebuilding takes long, though, so a failed read gets a second try.
  const loading = load(path).catch(error => error.code !== FAULTS.MISSING && load(path)).catch(() => null)

  return async (file, walk) => {
    const numbers = await loading
    const stored = numbers && parse(numbers, file)
    if (stored) return stored
    const parts = []
    for await (const part of walk(file)) checkPartCount(parts.push(part))
    if (file.sizeBytes > WALK_BLOCK_BYTES) await save(file, path, parts).catch(() => {})
    return parts.map(part => Float64Array.from(part))
  }
}
