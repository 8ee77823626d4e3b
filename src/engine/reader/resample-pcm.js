// Resamples PCM by passing it off as uncompressed 32-bit FLAC. There is no other way to the phone's good resampler,
// which is FFmpeg's: WAV goes to a linear one, and a filter in JavaScript costs over ten times as much as this.
import { ALIASES_HIGH_RATES } from '@platform/audio/decoder'
import { bigEndian, joinBytes } from './bytes'
import { crc8 } from './checksums'
import { flacCodec } from './codecs/flac'
import { halveRate } from './halve-rate'
import { fullScaleOf } from './levels'
import { amplify } from './stereo'

const BLOCK_FRAMES = 16384
const SAMPLE_BYTES = 4
const BLOCK_BYTES = BLOCK_FRAMES * SAMPLE_BYTES
const VERBATIM_SUBFRAME = 2
// Neither decoder looks at a packet's closing checksum, which would double the cost.
const UNCHECKED_CHECKSUM = [0, 0]

function streamInfo (channelCount, sampleRateHz) {
  const format = sampleRateHz * 2 ** 12 + ((channelCount - 1) << 9) + ((8 * SAMPLE_BYTES - 1) << 4)
  return joinBytes([bigEndian(BLOCK_FRAMES, 2), bigEndian(BLOCK_FRAMES, 2), new Uint8Array(6), bigEndian(format, 4), new Uint8Array(20)])
}

// Written backwards and then turned round whole, which swaps each sample's bytes for less than a DataView takes.
function bigEndianIntegers (samples, scale) {
  const integers = new Int32Array(samples.length)
  for (let frame = 0, index = samples.length; index > 0; frame++) integers[--index] = samples[frame] * scale
  return new Uint8Array(integers.buffer).reverse()
}

// `number` stays under 128, the most that one byte can give. The sample size is left to the stream's header.
function packetOf (channelsBytes, number) {
  const blocks = channelsBytes.map(bytes => bytes.subarray(number * BLOCK_BYTES, (number + 1) * BLOCK_BYTES))
  const frames = blocks[0].length / SAMPLE_BYTES
  const header = [0xff, 0xf8, 0x70, (blocks.length - 1) << 4, number, ...bigEndian(frames - 1, 2)]
  return { data: joinBytes([header, [crc8(header)], ...blocks.flatMap(block => [[VERBATIM_SUBFRAME], block]), UNCHECKED_CHECKSUM]), frames }
}

export async function resamplePcm (channels, sampleRateHz, outputRateHz) {
  if (sampleRateHz === outputRateHz) return channels
  if (ALIASES_HIGH_RATES && sampleRateHz >= 2 * outputRateHz && sampleRateHz % 2 === 0) {
    return resamplePcm(channels.map(halveRate), sampleRateHz / 2, outputRateHz)
  }
  const fullScale = Math.max(...channels.map(fullScaleOf))
  const channelsBytes = channels.map(samples => bigEndianIntegers(samples, 2 ** 31 / fullScale))
  const packets = Array.from({ length: Math.ceil(channels[0].length / BLOCK_FRAMES) }, (_, number) => packetOf(channelsBytes, number))
  const resampled = await flacCodec(streamInfo(channels.length, sampleRateHz)).decodeAt(packets, outputRateHz)
  return fullScale > 1 ? amplify(resampled, fullScale) : resampled
}
