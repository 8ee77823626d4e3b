// A file opens into `{ kind, seconds, silentEndSeconds, streams }`, with a stream for each sound track that is heard,
// or for each recording if several were joined end to end:
//   codec         its sample rate and channels, and `decode(packets)`
//   spans         the parts that are heard, so without the encoder's padding
//   packets       `(startFrame, endFrame)` gives those that cover the frames
//   startSeconds  when it starts, unless it simply follows the stream before
import { findText, textAt } from '../bytes'
import { startsFlacFile } from '../codecs/flac'
import { checkFileSize } from '../limits'
import { refuse, refuseIfDamaged, refuseUnknown, withCheckedReads } from '../refuse'
import { openAiff } from './aiff'
import { partOf, withPageCache } from './file-views'
import { openFlac } from './flac'
import { openMatroska } from './matroska'
import { openMp4 } from './mp4'
import { openMpegAudio } from './mpeg-audio'
import { openOgg } from './ogg'
import { inSequence } from './timeline'
import { openWav } from './wav'

// Up to the second packet of an MPEG transport stream.
const SIGNATURE_BYTES = 189
const LEADING_JUNK_BYTES = 2 ** 14
const ID3_HEADER_BYTES = 10
const MAX_ID3_TAGS = 16

const soundOnly = open => async (file, indexOf) => inSequence([await open(file, indexOf)].flat())

// These may hold MP3 packets in between other things, which would play as a stutter.
const foreign = name => () => refuse(`The app can't play ${name} files.`)

/* eslint-disable no-control-regex */
const CONTAINERS = [
  [/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/, soundOnly(openWav)],
  [/^FORM[^]{4}AIF[FC]/, soundOnly(openAiff)],
  [/^fLaC/, soundOnly(openFlac)],
  [/^[^]{4}(ftyp|moov|mdat|wide|free|skip)/, openMp4],
  [/^OggS/, soundOnly(openOgg)],
  [/^\x1a\x45\xdf\xa3/, openMatroska],
  [/^RIFF[^]{4}AVI/, foreign('AVI')],
  [/^RIFF/, refuseUnknown],
  [/^FLV/, foreign('Flash video')],
  [/^caff/, foreign('CAF')],
  [/^\x30\x26\xb2\x75/, foreign('Windows Media')],
  [/^(\x00\x00\x01\xba|G\x40[^]{186}G)/, foreign('MPEG stream')],
  [/^PK\x03\x04/, () => refuse('It is a zip archive. Unpack it first.')],
  [/^/, soundOnly(openUnsigned)]
]
/* eslint-enable no-control-regex */

// MP3 and ADTS have no signature. Nor has a file whose tag understates its size,
// or a stream saved with its HTTP header.
async function openUnsigned (file, indexOf) {
  const bytes = await file.read(0, LEADING_JUNK_BYTES)
  const flacOffset = findText(bytes, 'fLaC')
  if (findText(bytes, 'OggS\0\x02') >= 0) return openOgg(file, indexOf)
  const isFlac = flacOffset >= 0 && startsFlacFile(bytes, flacOffset)
  return isFlac ? openFlac(partOf(file, flacOffset), indexOf) : openMpegAudio(file, indexOf)
}

// Taggers put ID3 in front of anything.
async function afterTags (file) {
  let offset = 0
  for (let count = 0; count < MAX_ID3_TAGS; count++) {
    const header = await file.read(offset, ID3_HEADER_BYTES)
    if (textAt(header, 0, 3) !== 'ID3') break
    const hasFooter = header[5] & 0x10
    const bodyBytes = header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0)
    offset += bodyBytes + ID3_HEADER_BYTES * (hasFooter ? 2 : 1)
  }
  return offset < file.sizeBytes ? partOf(file, offset) : file
}

// Judges the file by its content. `indexOf` is from `storedIndexAt`.
export async function openMedia (storedFile, indexOf) {
  checkFileSize(storedFile.sizeBytes)
  try {
    const file = await afterTags(await withPageCache(withCheckedReads(storedFile)))
    const signature = textAt(await file.read(0, SIGNATURE_BYTES), 0, SIGNATURE_BYTES)
    const [, open] = CONTAINERS.find(([pattern]) => pattern.test(signature))
    return await open(file, indexOf)
  } catch (error) {
    return refuseIfDamaged(error)
  }
}
