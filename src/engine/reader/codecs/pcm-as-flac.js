// Resamples PCM by passing it off as uncompressed FLAC. The phone's good resampler is FFmpeg's, which is built without
// PCM: WAV goes to a linear resampler, and a filter in JavaScript costs over ten times as much as this.
import { bigEndian, joinBytes } from '../bytes'
import { crc8 } from '../checksums'
import { flacCodec } from './flac'

const BLOCK_FRAMES = 16384
const VERBATIM_SUBFRAME = 2
// Neither decoder looks at a packet's closing checksum, which would double the cost.
const UNCHECKED_CHECKSUM = [0, 0]

function streamInfo (channelCount, { sampleBytes, sampleRateHz }) {
  const blockSize = bigEndian(BLOCK_FRAMES, 2)
  const format = sampleRateHz * 2 ** 12 + ((channelCount - 1) << 9) + ((8 * sampleBytes - 1) << 4)
  return joinBytes([blockSize, blockSize, new Uint8Array(6), bigEndian(format, 4), new Uint8Array(20)])
}

// `number` stays under 128, the most that one byte can give. The sample size is left to the stream's header.
function packetOf (channelsBytes, sampleBytes, number) {
  const blockBytes = BLOCK_FRAMES * sampleBytes
  const blocks = channelsBytes.map(bytes => bytes.subarray(number * blockBytes, (number + 1) * blockBytes))
  const frames = blocks[0].length / sampleBytes
  const header = [0xff, 0xf8, 0x70, (blocks.length - 1) << 4, number, ...bigEndian(frames - 1, 2)]
  const subframes = blocks.flatMap(block => [[VERBATIM_SUBFRAME], block])
  return { data: joinBytes([header, [crc8(header)], ...subframes, UNCHECKED_CHECKSUM]), frames }
}

// `channelsBytes` has each channel's samples as big-endian integers.
export function resampleAsFlac (channelsBytes, format, outputRateHz) {
  const length = Math.ceil(channelsBytes[0].length / format.sampleBytes / BLOCK_FRAMES)
  const packets = Array.from({ length }, (_, number) => packetOf(channelsBytes, format.sampleBytes, number))
  return flacCodec(streamInfo(channelsBytes.length, format)).decodeAt(packets, outputRateHz)
}

// Copying 32-bit frames into a 16-bit array keeps the first sample of each, with no loop in JavaScript.
function splitStereo (bytes) {
  const fromSecondSample = joinBytes([bytes.subarray(2), [0, 0]])
  return [bytes, fromSecondSample].map(({ buffer }) => new Int16Array(new Int32Array(buffer)))
}

// For mono or stereo. `bytes` must fill its buffer, and is used up.
export function resample16Bits (bytes, format, outputRateHz) {
  const channels = format.channels === 2 ? splitStereo(bytes) : [new Int16Array(bytes.buffer)]
  // Reversing the samples, and then all their bytes, swaps the bytes of each.
  const bigEndianBytes = samples =>
    format.isBigEndian ? new Uint8Array(samples.buffer) : new Uint8Array(samples.reverse().buffer).reverse()
  return resampleAsFlac(channels.map(bigEndianBytes), format, outputRateHz)
}
