// Lends a few seconds of MP4 to the decoder as a file. The files are written over in place, never made anew,
// so that a night of play stays in the system's cache and little of it reaches the flash.
import { fileUri, overwriteStart } from './files'

// As many as the library has decoding threads.
const FILE_COUNT = 4
// A box of size 0 runs to the end of the file, and so hides what is left of a longer piece.
const FREE_TO_THE_END = [0, 0, 0, 0, ...Array.from('free', letter => letter.charCodeAt(0))]

// The library picks its decoder by the ending.
const freePaths = Array.from({ length: FILE_COUNT }, (_, index) => `temp/decoding-${index}.mp4`)
const waiting = []

const takePath = () => freePaths.pop() ?? new Promise(resolve => waiting.push(resolve))
const givePath = path => waiting.length ? waiting.shift()(path) : freePaths.push(path)

// `use` is given the file's URI, or null if it could not be written.
export async function withScratchMp4 (bytes, use) {
  const closed = new Uint8Array(bytes.length + FREE_TO_THE_END.length)
  closed.set(bytes)
  closed.set(FREE_TO_THE_END, bytes.length)
  const path = await takePath()
  return overwriteStart(path, closed).then(() => fileUri(path), () => null).then(use).finally(() => givePath(path))
}
