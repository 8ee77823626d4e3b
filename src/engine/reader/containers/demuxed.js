// WebM and Matroska, fragmented MP4, and MP4 with a codec other than AAC or ALAC: all demuxed by mediabunny.
import { CustomSource, EncodedPacketSink, Input, Logging, LogLevel, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny'
import { aacCodec } from '../codecs/aac'
import { flacCodec, STREAM_INFO_BYTES } from '../codecs/flac'
import { mp3Codec } from '../codecs/mp3'
import { opusCodec } from '../codecs/opus'
import { pcmCodec } from '../codecs/pcm'
import { splitVorbisHeaders, vorbisCodec } from '../codecs/vorbis'
import { endOf, lastOf, spanBetween } from '../packets'
import { nullIfDamaged, refuseCodec, refuseSilent } from '../refuse'
import { demuxedBatches } from './demuxed-batches'
import { readDiscardSeconds } from './discard-padding'
import { packetWalker } from './packet-walker'
import { packetFinder } from './seek-points'

// It warns of what we go on to refuse with a reason.
Logging.level = LogLevel.Errors

const CACHE_BYTES = 2 ** 19
const WITHOUT_DATA = { metadataOnly: true }
const PCM_ENCODINGS = { s: 'signed', u: 'unsigned', f: 'float' }

// By mediabunny's name for them, or else the container's.
const REFUSED_CODECS = [
  [/^eac3/, 'Dolby Digital Plus (E-AC-3)'], [/^ac3/, 'Dolby Digital (AC-3)'], [/truehd|mlpa/i, 'Dolby TrueHD'],
  [/dts/i, 'DTS'], [/^(samr|sawb)/, 'AMR'], [/^A_MPEG\/L2/, 'MP2'], [/^(ima4|ms\0)/, 'ADPCM']
]

const CODECS = {
  aac: ({ description }) => aacCodec(description),
  flac: ({ description }) => flacCodec(description.subarray(8, 8 + STREAM_INFO_BYTES)),
  mp3: (config, firstPacket) => mp3Codec(firstPacket.data),
  opus: ({ description }) => opusCodec(description),
  vorbis: ({ description }) => vorbisCodec(...splitVorbisHeaders(description))
}

async function codecOf (track, firstPacket) {
  const name = await track.getCodec() ?? String(await track.getInternalCodecId())
  const pcm = /^pcm-(.)(\d+)(be)?$/.exec(name) ?? /^[au]law$/.exec(name)
  if (!pcm && !CODECS[name]) refuseCodec(REFUSED_CODECS.find(([pattern]) => pattern.test(name))?.[1])
  const config = await track.getDecoderConfig()
  if (!pcm) return CODECS[name](config, firstPacket)
  const [, type, bits = 8, bigEndian] = pcm
  return pcmCodec({
    encoding: PCM_ENCODINGS[type] ?? name,
    sampleBytes: bits / 8,
    isBigEndian: Boolean(bigEndian),
    channels: config.numberOfChannels,
    sampleRateHz: config.sampleRate
  })
}

const openInput = file => new Input({
  formats: [MP4, QTFF, WEBM, MATROSKA],
  source: new CustomSource({
    getSize: () => file.sizeBytes,
    read: (start, end) => file.read(start, end - start),
    maxCacheSize: CACHE_BYTES,
    // Reading ahead saves a round trip a packet.
    prefetchProfile: 'fileSystem',
    // A read ahead that fails is tried again when its bytes are needed.
    handleUnhandledError: () => {}
  })
})

async function paddedFrames ({ format, file, codec, finalPacket }, last) {
  const { sampleRateHz } = codec
  if (format === MP4 || format === QTFF) {
    return finalPacket.duration ? last.frames - finalPacket.duration * sampleRateHz : 0
  }
  return await readDiscardSeconds(file, finalPacket) * sampleRateHz
}

async function openSound (file, track, knownCodec) {
  const format = await track.input.getFormat()
  const sink = new EncodedPacketSink(track)
  const firstPacket = await sink.getFirstPacket() ?? refuseSilent()
  const codec = knownCodec ?? await codecOf(track, firstPacket)
  const { timestamp: originSeconds } = codec.firstPacketIsSilent ? await sink.getNextPacket(firstPacket) : firstPacket
  const packetAt = await packetFinder(file, track, sink)
  const finalPacket = await packetAt(Infinity)
  const finalNumber = finalPacket.sequenceNumber
  const { frameAt, batchesAt } = demuxedBatches({ sink, packetAt, codec, originSeconds, finalNumber })
  const packets = packetWalker(batchesAt, codec)

  const finalFrame = frameAt(finalPacket.timestamp)
  // A Vorbis packet's length depends on the one before.
  const last = codec.firstPacketIsSilent
    ? lastOf(await packets(finalFrame - 2 * codec.preRollFrames, Infinity))
    : { startFrame: finalFrame, frames: codec.countFrames(finalPacket.data) }
  const paddingFrames = Math.round(await paddedFrames({ format, file, codec, finalPacket }, last))
  const isPlausible = paddingFrames > 0 && paddingFrames < codec.sampleRateHz
  // Whatever is stamped before zero is the encoder's delay, or was edited out.
  // Matroska rounds Opus's, which is known exactly.
  const earlyFrames = Math.max(0, Math.round(-originSeconds * codec.sampleRateHz))
  const delayFrames = codec.delayFrames > earlyFrames - codec.stepFrames ? codec.delayFrames : earlyFrames

  return {
    codec,
    spans: [spanBetween(delayFrames, endOf(last) - (isPlausible ? paddingFrames : 0))],
    packets,
    startSeconds: originSeconds < 0 ? 0 : originSeconds + delayFrames / codec.sampleRateHz
  }
}

async function timePicture (file, track) {
  const sink = new EncodedPacketSink(track)
  const first = await sink.getFirstPacket(WITHOUT_DATA)
  const last = await (await packetFinder(file, track, sink))(Infinity, WITHOUT_DATA)
  return { startSeconds: Math.max(0, first.timestamp), endSeconds: last.timestamp + last.duration }
}

// Reads nothing until it is asked. `openSound` can be given the codec, for those that mediabunny does not know.
export function openDemuxer (file) {
  const input = openInput(file)
  const trackWith = async id => (await input.getTracks()).find(track => track.id === id)
  return {
    input,
    openSound: async (id, codec) => openSound(file, await trackWith(id), codec),
    // If the picture is damaged, the sound still plays, on its own timeline.
    timePicture: async id => await timePicture(file, await trackWith(id)).catch(nullIfDamaged) ?? {}
  }
}
