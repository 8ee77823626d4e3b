// An ADTS packet's header says what MP4 keeps in its AudioSpecificConfig (ISO 14496-3).
import { bigEndianAt } from '../bytes'

const LAYOUT_ELEMENT_ID = '101'
const LONGEST_LAYOUT_BYTES = 64

const bitsOf = (value, length) => value.toString(2).padStart(length, '0')

export const adtsPayload = packet => packet.subarray(packet[1] & 1 ? 7 : 9)

// The program config element that opens a packet, less its comment. Layouts such as 5.1 with side speakers need one.
function layoutBits (payload) {
  const bits = Array.from(payload.subarray(0, LONGEST_LAYOUT_BYTES), byte => bitsOf(byte, 8)).join('')
  if (!bits.startsWith(LAYOUT_ELEMENT_ID)) return ''
  let at = LAYOUT_ELEMENT_ID.length + 10
  function take (length) {
    at += length
    return parseInt(bits.slice(at - length, at), 2)
  }
  const [front, side, back, bass, data, coupling] = [4, 4, 4, 2, 3, 4].map(take)
  for (const mixdownBits of [4, 4, 3]) if (take(1)) at += mixdownBits
  const element = bits.slice(LAYOUT_ELEMENT_ID.length, at + 5 * (front + side + back + coupling) + 4 * (bass + data))
  return element.padEnd(8 * Math.ceil(element.length / 8) + 8, '0')
}

export function adtsConfig (packet) {
  const objectType = (packet[2] >> 6) + 1
  const rateIndex = (packet[2] >> 2) & 15
  const channelConfig = (bigEndianAt(packet, 2, 2) >> 6) & 7
  const layout = channelConfig ? '' : layoutBits(adtsPayload(packet))
  const bits = bitsOf(objectType << 11 | rateIndex << 7 | channelConfig << 3, 16) + layout
  return Uint8Array.from(bits.match(/.{8}/g), byte => parseInt(byte, 2))
}
