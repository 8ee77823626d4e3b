// How each codec sits in Ogg: what its first packet begins with, which packets are sound, and what its headers make.
import { textAt } from '../bytes'
import { flacCodec, STREAM_INFO_BYTES } from '../codecs/flac'
import { opusCodec } from '../codecs/opus'
import { vorbisCodec } from '../codecs/vorbis'

const STREAM_INFO_OFFSET = 17

const OGG_CODECS = [{
  signature: 'OpusHead',
  isSound: data => data[0] !== 0x4f || !['OpusHead', 'OpusTags'].includes(textAt(data, 0, 8)),
  create: ([head]) => opusCodec(head)
}, {
  signature: '\x01vorbis',
  isSound: data => !(data[0] & 1),
  create: ([identity, , setup]) => vorbisCodec(identity, setup)
}, {
  signature: '\x7fFLAC',
  isSound: data => data[0] === 0xff,
  create: ([head]) => flacCodec(head.subarray(STREAM_INFO_OFFSET, STREAM_INFO_OFFSET + STREAM_INFO_BYTES))
}]

export const oggCodecOf = firstPacket =>
  firstPacket && OGG_CODECS.find(({ signature }) => textAt(firstPacket, 0, signature.length) === signature)
