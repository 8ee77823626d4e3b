import { bigEndianAt, textAt } from '../bytes'
import { pcmCodec } from '../codecs/pcm'
import { refuseCodec, refuseDamaged } from '../refuse'
import { listChunks, samplesStream } from './chunks'

const COMMON_BYTES = 22
const SOUND_HEADER_BYTES = 8
const COMPRESSIONS = new Map(Object.entries({
  none: {},
  twos: {},
  in24: {},
  in32: {},
  sowt: { isBigEndian: false },
  'raw ': { encoding: 'unsigned' },
  fl32: { encoding: 'float', sampleBytes: 4 },
  fl64: { encoding: 'float', sampleBytes: 8 },
  alaw: { encoding: 'alaw', sampleBytes: 1 },
  ulaw: { encoding: 'ulaw', sampleBytes: 1 }
}))

// An 80-bit float: a biased exponent, then a mantissa with its leading one.
const extendedAt = (bytes, offset) =>
  bigEndianAt(bytes, offset + 2, 4) * 2 ** (bigEndianAt(bytes, offset, 2) - 16383 - 31)

export async function openAiff (file) {
  const isCompressed = textAt(await file.read(8, 4), 0) === 'AIFC'
  const chunks = await listChunks(file, bigEndianAt)
  if (!chunks.has('COMM') || !chunks.has('SSND')) refuseDamaged()
  const common = await file.read(chunks.get('COMM').start, COMMON_BYTES)
  const compression = COMPRESSIONS.get(isCompressed ? textAt(common, 18).toLowerCase() : 'none')
  const codec = pcmCodec({
    encoding: 'signed',
    sampleBytes: Math.ceil(bigEndianAt(common, 6, 2) / 8),
    isBigEndian: true,
    channels: bigEndianAt(common, 0, 2),
    sampleRateHz: Math.round(extendedAt(common, 8)),
    ...(compression ?? refuseCodec())
  })
  const { start, sizeBytes } = chunks.get('SSND')
  const leadBytes = SOUND_HEADER_BYTES + bigEndianAt(await file.read(start, 4), 0, 4)
  const samples = { start: start + leadBytes, sizeBytes: Math.max(0, sizeBytes - leadBytes) }
  return samplesStream(file, samples, codec, bigEndianAt)
}
