const swapBytes = word => (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24)

// A CRC with no reflection that starts from zero, as all of FLAC's and Ogg's are. It takes four bytes a step,
// which halves the time without a JIT, and keeps the remainder in the processor's byte order to do so.
function checksumOf (bits, polynomial) {
  const ofByte = Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte << 24
    for (let bit = 0; bit < 8; bit++) remainder = (remainder << 1) ^ (remainder < 0 ? polynomial << (32 - bits) : 0)
    return swapBytes(remainder)
  })
  const advance = remainder => (remainder >>> 8) ^ ofByte[remainder & 0xff]
  const tables = [ofByte]
  while (tables.length < 4) tables.unshift(tables[0].map(advance))

  return bytes => {
    const [first, second, third, fourth] = tables
    const aligned = new Uint8Array(bytes)
    const words = new Int32Array(aligned.buffer, 0, aligned.length >> 2)
    let remainder = 0
    for (let index = 0, { length } = words; index < length; index++) {
      const word = remainder ^ words[index]
      remainder = first[word & 0xff] ^ second[(word >> 8) & 0xff] ^ third[(word >> 16) & 0xff] ^ fourth[word >>> 24]
    }
    for (let index = words.byteLength; index < aligned.length; index++) remainder = advance(remainder ^ aligned[index])
    return swapBytes(remainder) >>> (32 - bits)
  }
}

export const crc8 = checksumOf(8, 0x07)
export const crc16 = checksumOf(16, 0x8005)
export const crc32 = checksumOf(32, 0x04c11db7)
