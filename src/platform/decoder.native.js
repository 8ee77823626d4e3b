import { decodeAudioData } from 'react-native-audio-api'

// The library's decoding thread has only a raw pointer to these, so they must not be collected.
const inUse = new Set()

// Ogg's channels come out in Vorbis order. By channel count: where each of WAV's is found.
const OGG_CHANNELS = {
  3: [0, 2, 1],
  5: [0, 2, 1, 3, 4],
  6: [0, 2, 1, 5, 3, 4],
  7: [0, 2, 1, 6, 5, 3, 4],
  8: [0, 2, 1, 7, 5, 6, 3, 4]
}

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer. Only MP4 files are resampled well.
export async function decodeBytes (bytes, sampleRateHz) {
  inUse.add(bytes)
  const audio = await decodeAudioData(bytes.buffer, sampleRateHz).finally(() => inUse.delete(bytes))
  const isOgg = String.fromCharCode(...bytes.subarray(0, 4)) === 'OggS'
  const order = isOgg ? OGG_CHANNELS[audio.numberOfChannels] : undefined
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(order?.[channel] ?? channel))
}
