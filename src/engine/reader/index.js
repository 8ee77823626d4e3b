// Files in, stereo at the engine's sample rate out. docs/formats.md says how.
import { openFile } from '@platform/storage/files'
import { openMedia } from './containers'
import { storedIndexAt } from './containers/stored-index'
import { probe } from './probe'
import { createReader } from './reader'
import { refuseIfDamaged } from './refuse'

export { isFault } from './refuse'

async function openStoredMedia (path) {
  const indexOf = storedIndexAt(path)
  return openMedia(await openFile(path), indexOf)
}

// Gives `{ kind, durationMs, channels }`.
export const probeFile = async path => probe(await openStoredMedia(path)).catch(refuseIfDamaged)

// `read(fromFrame, wantedFrames)` gives `{ left, right }` from exactly that frame, perhaps fewer than were wanted.
// One read at a time, and the caller must not change the arrays. After a failed read the reader is as good as before.
export const openReader = async path => createReader(await openStoredMedia(path))
