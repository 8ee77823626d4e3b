import { decodeSurroundVorbis, isSurroundVorbis } from './decoder-vorbis'

export const ROUNDS_MP3_TO_16_BITS = false
export const DECODES_ALAC = false
// Chromium skips twice as much FLAC as an edit list says.
export const OBEYS_EDIT_LISTS = false
export const LOSES_BACK_CHANNELS = false
// Its filter does not lengthen with the ratio: from 96 kHz, a 26 kHz tone folds down at -41 dB.
export const ALIASES_HIGH_RATES = true

const contexts = new Map()

// Chromium divides positive 16-bit samples by 32767 and negative ones by 32768. Rounding down undoes that.
function restoreSteps (samples, sampleBits) {
  const steps = 2 ** (sampleBits - 1)
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] = Math.min(steps - 1, Math.floor(samples[frame] * steps)) / steps
  }
}

// Decodes a small, whole file to one Float32Array a channel at `sampleRateHz`, in WAV's channel order.
// `bytes` must fill its buffer, and is used up. `sampleBits` is for lossless sound at its own rate.
export async function decodeBytes (bytes, sampleRateHz, sampleBits) {
  if (isSurroundVorbis(bytes)) return decodeSurroundVorbis(bytes)
  if (!contexts.has(sampleRateHz)) contexts.set(sampleRateHz, new window.OfflineAudioContext(1, 1, sampleRateHz))
  const audio = await contexts.get(sampleRateHz).decodeAudioData(bytes.buffer)
  const channels = Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel))
  if (sampleBits <= 16) channels.forEach(samples => restoreSteps(samples, sampleBits))
  return channels
}
