// Lends a few seconds of MP4 to the decoder as a file. The files are written over in place, never made anew,
// so that a night of play stays in the system's cache and little of it reaches the flash.
import { fileUri, overwriteStart } from '../storage/files'

// As many as the library has decoding threads.
const FILE_COUNT = 4

// The library picks its decoder by the ending.
const freePaths = Array.from({ length: FILE_COUNT }, (_, index) => `temp/decoding-${index}.mp4`)
const waiting = []

const takePath = () => freePaths.pop() ?? new Promise(resolve => waiting.push(resolve))
const givePath = path => waiting.length ? waiting.shift()(path) : freePaths.push(path)

// `bytes` must end in a box that runs to the end of the file, to hide what is left of a longer piece.
// `use` is given the file's URI, or null if it could not be written.
export async function withScratchMp4 (bytes, use) {
  const path = await takePath()
  return overwriteStart(path, bytes).then(() => fileUri(path), () => null).then(use).finally(() => givePath(path))
}
