// What an MP4 track's headers say of it.
import { bigEndianAt, findText, textAt } from '../bytes'
import { aacCodec } from '../codecs/aac'
import { ALAC_CONFIG_BYTES, alacCodec } from '../codecs/alac'
import { refuse } from '../refuse'
import { contentOf, findBox } from './mp4-boxes'

const AAC_OBJECT_TYPES = [0x40, 0x66, 0x67]
const DESCRIPTORS = { stream: 3, decoder: 4, config: 5 }
const FORMAT_OFFSET = 12
const PROTECTED_FORMATS = ['enca', 'drms', 'aavd']
// Cover art and chapter pictures can be tracks too.
const STILL_FORMATS = ['jpeg', 'png ']
// "und", and QuickTime's "unspecified".
const NO_LANGUAGE = [0x55c4, 0x7fff]
const UNKNOWN_TICKS = [2 ** 32 - 1, 2 ** 64]

export async function describeTrack (file, box) {
  const header = await contentOf(file, await findBox(file, box, 'tkhd'))
  const media = await findBox(file, box, 'mdia')
  const mediaHeader = await contentOf(file, await findBox(file, media, 'mdhd'))
  const handler = textAt(await contentOf(file, await findBox(file, media, 'hdlr')), 8)
  const tables = await findBox(file, media, 'minf', 'stbl')
  const entries = await contentOf(file, await findBox(file, tables, 'stsd'))
  const format = textAt(entries, FORMAT_OFFSET)
  // A header of version 1 has wider times.
  const language = bigEndianAt(mediaHeader, mediaHeader[0] ? 32 : 20, 2)
  const movieTicks = header[0] ? bigEndianAt(header, 28, 8) : bigEndianAt(header, 20, 4)
  return {
    box,
    media,
    tables,
    entries,
    format,
    id: bigEndianAt(header, header[0] ? 20 : 12, 4),
    isSound: handler === 'soun',
    isPicture: handler === 'vide' && !STILL_FORMATS.includes(format),
    isDefault: Boolean(header[3] & 1),
    group: bigEndianAt(header, header[0] ? 46 : 34, 2),
    language: NO_LANGUAGE.includes(language) ? undefined : String(language),
    movieTicks: UNKNOWN_TICKS.includes(movieTicks) ? 0 : movieTicks
  }
}

// Null if the sound is not AAC. MOV nests the box in several ways, so it is searched for.
function findAacConfig (entries) {
  let offset = findText(entries, 'esds')
  if (offset < 0) return null
  offset += 8
  const enter = tag => {
    if (entries[offset++] !== tag) return 0
    let length = 0
    do length = length * 128 + (entries[offset] & 0x7f); while (entries[offset++] & 0x80)
    return length
  }
  if (!enter(DESCRIPTORS.stream)) return null
  offset += 3
  if (!enter(DESCRIPTORS.decoder) || !AAC_OBJECT_TYPES.includes(entries[offset])) return null
  offset += 13
  const length = enter(DESCRIPTORS.config)
  return length ? entries.slice(offset, offset + length) : null
}

// The name comes up to three times, so the box is known by its size.
function findAlacConfig (entries) {
  const offset = findText(entries, '\0\0\0\x24alac') + 12
  return entries.slice(offset, offset + ALAC_CONFIG_BYTES)
}

// Null unless it is AAC or ALAC, whose packets are all of one length.
export function evenCodecOf ({ format, entries }) {
  if (PROTECTED_FORMATS.includes(format)) refuse('It is copy-protected.')
  if (format === 'alac') return alacCodec(findAlacConfig(entries))
  const config = findAacConfig(entries)
  return config && aacCodec(config)
}
