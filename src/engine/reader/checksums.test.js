/* eslint-env jest */
import fc from 'fast-check'
import { bigEndian, joinBytes, textBytes } from './bytes'
import { crc16, crc32, crc8 } from './checksums'

// The check values of CRC-8/SMBUS, CRC-16/UMTS and, before its final inversion, CRC-32/CKSUM.
describe.each([[8, crc8, 0xf4], [16, crc16, 0xfee8], [32, crc32, 0x89a1897f]])('the CRC of %i bits', (bits, crc, checkValue) => {
  test('gives the published value for "123456789"', () => expect(crc(textBytes('123456789'))).toBe(checkValue))

  test('is zero for any bytes that are followed by their own', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 50 }), fc.nat(3), (bytes, skipped) => {
      const part = bytes.subarray(skipped)
      expect(crc(joinBytes([part, bigEndian(crc(part), bits / 8)]))).toBe(0)
    }), { seed: 1, numRuns: 200 })
  })
})
