import { decodeAudioData } from 'react-native-audio-api'

export const ROUNDS_MP3_TO_16_BITS = true
export const DECODES_ALAC = true
export const OBEYS_EDIT_LISTS = true
// From quad and 5.1 in Ogg.
export const LOSES_BACK_CHANNELS = true
export const ALIASES_HIGH_RATES = false

// The library's decoding thread has only a raw pointer to these, so they must not be collected.
const inUse = new Set()

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer. Only MP4 files are resampled well.
export async function decodeBytes (bytes, sampleRateHz) {
  inUse.add(bytes)
  const audio = await decodeAudioData(bytes.buffer, sampleRateHz).finally(() => inUse.delete(bytes))
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel))
}
