const FLOAT_FORMAT = 3

// A 32-bit float WAV of one array of samples for each channel.
function encodeWav (channels, sampleRate = 44100) {
  const frameBytes = 4 * channels.length
  const dataBytes = channels[0].length * frameBytes
  const header = Buffer.alloc(44)
  header.write('RIFF....WAVEfmt ')
  header.writeUInt32LE(36 + dataBytes, 4)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(FLOAT_FORMAT, 20)
  header.writeUInt16LE(channels.length, 22)
  header.writeUInt32LE(sampleRate, 24)
  header.writeUInt32LE(sampleRate * frameBytes, 28)
  header.writeUInt16LE(frameBytes, 32)
  header.writeUInt16LE(32, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataBytes, 40)

  const interleaved = new Float32Array(dataBytes / 4)
  channels.forEach((samples, channel) => samples.forEach((sample, frame) => { interleaved[frame * channels.length + channel] = sample }))
  return Buffer.concat([header, Buffer.from(interleaved.buffer)])
}

module.exports = { encodeWav }
