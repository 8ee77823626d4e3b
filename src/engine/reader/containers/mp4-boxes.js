// A box is `{ type, start, end }`, where `start` is past its header.
import { bigEndianAt, textAt } from '../bytes'

const HEADER_BYTES = 8
const LONG_HEADER_BYTES = 16
const MAX_CHILDREN = 4096
const MAX_CONTENT_BYTES = 2 ** 16

export const wholeFile = file => ({ start: 0, end: file.sizeBytes })

export async function childrenOf (file, parent, lastType) {
  const boxes = []
  for (let offset = parent.start; offset + HEADER_BYTES <= parent.end && boxes.length < MAX_CHILDREN;) {
    const header = await file.read(offset, LONG_HEADER_BYTES)
    const statedBytes = bigEndianAt(header, 0, 4)
    const isLong = statedBytes === 1
    const sizeBytes = isLong ? bigEndianAt(header, HEADER_BYTES, 8) : statedBytes || parent.end - offset
    if (sizeBytes < HEADER_BYTES) break
    const type = textAt(header, 4)
    const start = offset + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES)
    boxes.push({ type, start, end: Math.min(parent.end, offset + sizeBytes) })
    if (type === lastType) break
    offset += sizeBytes
  }
  return boxes
}

// Undefined if any box on the way is absent.
export async function findBox (file, parent, ...types) {
  let box = parent
  for (const wanted of types) box = box && (await childrenOf(file, box, wanted)).find(({ type }) => type === wanted)
  return box
}

// For small boxes. An absent one is empty.
export const contentOf = async (file, box) =>
  box ? file.read(box.start, Math.max(0, Math.min(MAX_CONTENT_BYTES, box.end - box.start))) : new Uint8Array(0)
