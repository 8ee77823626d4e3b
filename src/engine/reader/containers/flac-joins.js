// FLAC files joined without encoding keep their own numbering, so each must be searched by itself.
import { findText } from '../bytes'
import { findFlacHeaders, startsFlacFile } from '../codecs/flac'
import { WALK_BLOCK_BYTES } from './stored-index'

// For the packet after one that starts in the block.
const LOOK_AHEAD_BYTES = 2 ** 18

function findFileHeaders (bytes) {
  const found = []
  for (let index = findText(bytes, 'fLaC'); index >= 0; index = findText(bytes, 'fLaC', index + 1)) {
    if (startsFlacFile(bytes, index)) found.push({ index, isFileHeader: true })
  }
  return found
}

// Sound can look like a header by chance, but not like a first and a second in a row.
const findFirstPackets = bytes => findFlacHeaders(bytes).filter(({ number, frames }, index, all) =>
  number === 0 &&
  all.slice(index + 1, index + 3).some(next => next.frames === frames && (next.number === 1 || next.number === frames)))

async function * walkParts (file) {
  let [headerOffset, start] = [0, 0]
  // The first packet after a file's header starts nothing new.
  let followsHeader = true
  for (let base = 0; base < file.sizeBytes; base += WALK_BLOCK_BYTES) {
    const bytes = await file.read(base, WALK_BLOCK_BYTES + LOOK_AHEAD_BYTES)
    const marks = [...findFileHeaders(bytes), ...findFirstPackets(bytes)]
      .filter(({ index }) => index < WALK_BLOCK_BYTES)
    for (const { index, isFileHeader } of marks.sort((first, second) => first.index - second.index)) {
      if (base + index > start && (isFileHeader || !followsHeader)) {
        yield [headerOffset, start, base + index]
        start = base + index
      }
      if (isFileHeader) headerOffset = start
      followsHeader = isFileHeader
    }
  }
  yield [headerOffset, start, file.sizeBytes]
}

// A part starts at its header, or at its first packet if it shares an earlier part's header.
export const findFlacParts = async (file, indexOf) =>
  (await indexOf(file, walkParts)).map(([headerOffset, start, end]) => ({ headerOffset, start, end }))
