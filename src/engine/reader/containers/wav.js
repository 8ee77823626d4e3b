import { bigEndianAt, littleEndianAt, textAt } from '../bytes'
import { pcmCodec, WAV_TAGS } from '../codecs/pcm'
import { refuseCodec, refuseDamaged } from '../refuse'
import { listChunks, samplesStream } from './chunks'
import { partOf } from './file-views'
import { openMpegAudio } from './mpeg-audio'

const EXTENSIBLE_TAG = 0xfffe
const MP3_TAG = 0x55
const REFUSED_TAGS = { 0x02: 'ADPCM', 0x11: 'ADPCM', 0x31: 'GSM', 0x50: 'MP2', 0x2000: 'Dolby Digital (AC-3)' }
const FORMAT_BYTES = 40

export async function openWav (file, indexOf) {
  const isBigEndian = textAt(await file.read(0, 4), 0) === 'RIFX'
  const numberAt = isBigEndian ? bigEndianAt : littleEndianAt
  const chunks = await listChunks(file, numberAt)
  if (!chunks.has('fmt ') || !chunks.has('data')) refuseDamaged()
  const format = await file.read(chunks.get('fmt ').start, FORMAT_BYTES)
  const isExtensible = numberAt(format, 0, 2) === EXTENSIBLE_TAG
  const tag = numberAt(format, isExtensible ? 24 : 0, 2)
  const data = chunks.get('data')
  if (tag === MP3_TAG) return openMpegAudio(partOf(file, data.start), indexOf)
  // RF64 keeps sizes past 4 GB apart.
  if (chunks.has('ds64')) data.sizeBytes = numberAt(await file.read(chunks.get('ds64').start + 8, 8), 0, 8)

  const sampleBytes = Math.ceil(numberAt(format, 14, 2) / 8)
  const encoding = Object.keys(WAV_TAGS).find(name => WAV_TAGS[name] === tag) ?? refuseCodec(REFUSED_TAGS[tag])
  return samplesStream(file, data, pcmCodec({
    encoding: encoding === 'signed' && sampleBytes === 1 ? 'unsigned' : encoding,
    sampleBytes,
    isBigEndian,
    channels: numberAt(format, 2, 2),
    channelMask: isExtensible ? numberAt(format, 20, 4) : undefined,
    sampleRateHz: numberAt(format, 4, 4)
  }), numberAt)
}
