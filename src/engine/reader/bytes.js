export const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

export const textAt = (bytes, offset, length = 4) => String.fromCharCode(...bytes.subarray(offset, offset + length))

export const textBytes = text => text.split('').map(letter => letter.charCodeAt(0))

export const bigEndianAt = (bytes, offset, length) =>
  bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0)

export const littleEndianAt = (bytes, offset, length) =>
  bytes.subarray(offset, offset + length).reduceRight((value, byte) => value * 256 + byte, 0)

// Up to 32 bits, counted from the top of the first byte.
export function bitsAt (bytes, startBit, bitCount) {
  const endBit = startBit + bitCount
  const covering = bigEndianAt(bytes, startBit >> 3, Math.ceil(endBit / 8) - (startBit >> 3))
  return Math.floor(covering / 2 ** (-endBit & 7)) % 2 ** bitCount
}

export function littleEndian (value, length) {
  const bytes = []
  for (let rest = value; bytes.length < length; rest = Math.floor(rest / 256)) bytes.push(rest % 256)
  return bytes
}

export const bigEndian = (value, length) => littleEndian(value, length).reverse()

export const totalLength = parts => parts.reduce((sum, part) => sum + part.length, 0)

// The parts are Uint8Arrays or plain arrays of bytes.
export function joinBytes (parts) {
  const joined = new Uint8Array(totalLength(parts))
  let offset = 0
  for (const part of parts) {
    joined.set(part, offset)
    offset += part.length
  }
  return joined
}

// -1 if absent.
export function findText (bytes, text, from = 0) {
  const first = text.charCodeAt(0)
  let offset = bytes.indexOf(first, from)
  while (offset >= 0 && textAt(bytes, offset, text.length) !== text) offset = bytes.indexOf(first, offset + 1)
  return offset
}
