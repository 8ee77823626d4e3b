// Resamples PCM by passing it off as uncompressed 24-bit FLAC. There is no other way to the phone's good resampler,
// which is FFmpeg's: WAV goes to a linear one, and a filter in JavaScript costs over ten times as much as this.
import { ALIASES_HIGH_RATES } from '@platform/decoder'
import { bigEndian, joinBytes, viewOf } from './bytes'
import { crc8 } from './checksums'
import { flacCodec } from './codecs/flac'
import { halveRate } from './halve-rate'
import { fullScaleOf } from './levels'
import { amplify } from './stereo'

const BLOCK_FRAMES = 16384
const SAMPLE_BYTES = 3
const VERBATIM_SUBFRAME = 2
// Neither decoder looks at a packet's closing checksum, which would double the cost.
const CHECKSUM_BYTES = 2

function streamInfo (channelCount, sampleRateHz) {
  const format = sampleRateHz * 2 ** 12 + ((channelCount - 1) << 9) + ((8 * SAMPLE_BYTES - 1) << 4)
  return joinBytes([bigEndian(BLOCK_FRAMES, 2), bigEndian(BLOCK_FRAMES, 2), new Uint8Array(6), bigEndian(format, 4), new Uint8Array(20)])
}

// Each 32-bit write leaves a spare low byte, which the next one covers.
function writeSamples (view, start, samples, scale) {
  const { length } = samples
  for (let frame = 0, offset = start; frame < length; frame++, offset += SAMPLE_BYTES) view.setInt32(offset, samples[frame] * scale)
}

// `number` stays under 128, the most that one byte can give.
function packetOf (channels, number, scale) {
  const frames = channels[0].length
  const header = [0xff, 0xf8, 0x70, ((channels.length - 1) << 4) | 0x0c, number, ...bigEndian(frames - 1, 2)]
  header.push(crc8(header))
  const subframeBytes = 1 + SAMPLE_BYTES * frames
  const data = new Uint8Array(header.length + channels.length * subframeBytes + CHECKSUM_BYTES)
  data.set(header)
  channels.forEach((samples, channel) => {
    const offset = header.length + channel * subframeBytes
    data[offset] = VERBATIM_SUBFRAME
    writeSamples(viewOf(data), offset + 1, samples, scale)
  })
  return { data, frames }
}

export async function resamplePcm (channels, sampleRateHz, outputRateHz) {
  if (sampleRateHz === outputRateHz) return channels
  if (ALIASES_HIGH_RATES && sampleRateHz >= 2 * outputRateHz && sampleRateHz % 2 === 0) {
    return resamplePcm(channels.map(halveRate), sampleRateHz / 2, outputRateHz)
  }
  const fullScale = Math.max(...channels.map(fullScaleOf))
  const packets = Array.from({ length: Math.ceil(channels[0].length / BLOCK_FRAMES) }, (_, number) => {
    const block = channels.map(samples => samples.subarray(number * BLOCK_FRAMES, (number + 1) * BLOCK_FRAMES))
    return packetOf(block, number, 2 ** 31 / fullScale)
  })
  const resampled = await flacCodec(streamInfo(channels.length, sampleRateHz)).decodeAt(packets, outputRateHz)
  return fullScale > 1 ? amplify(resampled, fullScale) : resampled
}
