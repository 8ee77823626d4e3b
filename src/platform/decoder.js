const contexts = new Map()

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer, and is used up.
export async function decodeBytes (bytes, sampleRateHz) {
  if (!contexts.has(sampleRateHz)) contexts.set(sampleRateHz, new window.OfflineAudioContext(1, 1, sampleRateHz))
  const audio = await contexts.get(sampleRateHz).decodeAudioData(bytes.buffer)
  return Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel))
}
