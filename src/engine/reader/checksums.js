// A CRC with no reflection that starts from zero, as all of FLAC's and Ogg's are.
function checksumOf (bits, polynomial) {
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte << 24
    for (let bit = 0; bit < 8; bit++) remainder = (remainder << 1) ^ (remainder < 0 ? polynomial << (32 - bits) : 0)
    return remainder
  })
  return bytes => {
    const { length } = bytes
    let remainder = 0
    for (let index = 0; index < length; index++) remainder = (remainder << 8) ^ table[(remainder >>> 24) ^ bytes[index]]
    return remainder >>> (32 - bits)
  }
}

export const crc8 = checksumOf(8, 0x07)
export const crc16 = checksumOf(16, 0x8005)
export const crc32 = checksumOf(32, 0x04c11db7)
