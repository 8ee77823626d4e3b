import { decodeAudioData } from 'react-native-audio-api'
import { withScratchMp4 } from './scratch-mp4.native'

export const CLIPS_MP3 = false
export const OBEYS_EDIT_LISTS = true
// From quad and 5.1 in Ogg.
export const LOSES_BACK_CHANNELS = true
export const ALIASES_HIGH_RATES = false

// The library's decoding thread has only a raw pointer to these, so they must not be collected.
const inUse = new Set()

function decodeFromMemory (bytes, sampleRateHz) {
  inUse.add(bytes)
  return decodeAudioData(bytes.buffer, sampleRateHz).finally(() => inUse.delete(bytes))
}

// The library leaks 4 KB for each MP4 that it decodes from memory, which is 8 MB an hour a track.
// That is still better than silence when the disk is full.
const decodeMp4 = (bytes, sampleRateHz) =>
  withScratchMp4(bytes, uri => uri ? decodeAudioData(uri, sampleRateHz) : decodeFromMemory(bytes, sampleRateHz))

const isMp4 = bytes => String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp'

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer. Only MP4 files are resampled well.
export async function decodeBytes (bytes, sampleRateHz) {
  const audio = await (isMp4(bytes) ? decodeMp4 : decodeFromMemory)(bytes, sampleRateHz)
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel))
}
