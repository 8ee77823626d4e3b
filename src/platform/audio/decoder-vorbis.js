// Chromium garbles Vorbis of more than two channels, so that alone is decoded by libvorbis, loaded when first met.
const SIGNATURE = 'OggS\x01vorbis'
const CHANNELS_OFFSET = 39

// By channel count: where in Vorbis's order each of WAV's channels is.
const WAV_ORDER = {
  3: [0, 2, 1],
  4: [0, 1, 2, 3],
  5: [0, 2, 1, 3, 4],
  6: [0, 2, 1, 5, 3, 4],
  7: [0, 2, 1, 6, 5, 3, 4],
  8: [0, 2, 1, 7, 5, 6, 3, 4]
}

export const isSurroundVorbis = bytes =>
  bytes[CHANNELS_OFFSET] > 2 && String.fromCharCode(...bytes.subarray(0, 4), ...bytes.subarray(28, 35)) === SIGNATURE

// At the file's own sample rate.
export async function decodeSurroundVorbis (bytes) {
  const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis')
  const decoder = new OggVorbisDecoder()
  await decoder.ready
  const { channelData } = await decoder.decodeFile(bytes).finally(() => decoder.free())
  return WAV_ORDER[channelData.length].map(channel => channelData[channel])
}
