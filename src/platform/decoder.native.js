import { decodeAudioData } from 'react-native-audio-api'

export const CLIPS_MP3 = false
export const OBEYS_EDIT_LISTS = true

// The library's decoding thread has only a raw pointer to these, so they must not be collected.
const inUse = new Set()

const isOgg = bytes => String.fromCharCode(...bytes.subarray(0, 4)) === 'OggS'

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer. Only MP4 files are resampled well.
export async function decodeBytes (bytes, sampleRateHz) {
  inUse.add(bytes)
  const audio = await decodeAudioData(bytes.buffer, sampleRateHz).finally(() => inUse.delete(bytes))
  const channels = Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel))
  // From 5.1 in Ogg the library loses the back pair, and puts copies of the front pair in its place.
  if (channels.length === 6 && isOgg(bytes)) channels.slice(4).forEach(samples => samples.fill(0))
  return channels
}
