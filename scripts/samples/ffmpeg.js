const { spawnSync } = require('child_process')
const { SAMPLE_RATE_HZ } = require('./studio/signal')

const PACKET_FRAMES = 1024
// Enough of the loop on either side for the encoder's bit rate and windows to settle.
const MARGIN_FRAMES = 32 * PACKET_FRAMES
const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '2']

function ffmpeg (args, input) {
  const { error, status, stdout, stderr } = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], { input, maxBuffer: Infinity })
  if (error || status !== 0) throw new Error(`FFmpeg failed: ${error?.message ?? stderr}`)
  return { stdout, log: stderr.toString() }
}

function toRaw (layer, marginFrames = 0) {
  const { length } = layer[0]
  const samples = new Float32Array(2 * (length + 2 * marginFrames))
  return Buffer.from(samples.map((_, index) => layer[index % 2][((index >> 1) - marginFrames + length) % length]).buffer)
}

function decode (file) {
  const samples = new Float32Array(Uint8Array.from(ffmpeg(['-i', file, '-f', 'f32le', '-']).stdout).buffer)
  return [0, 1].map(side => new Float32Array(samples.length / 2).map((_, frame) => samples[2 * frame + side]))
}

// EBU R 128.
function measureLoudness (layer) {
  const { log } = ffmpeg([...RAW_FORMAT, '-i', '-', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'], toRaw(layer))
  return { lufs: Number(log.match(/I: +(\S+) LUFS/)[1]), truePeakDb: Number(log.match(/Peak: +(\S+) dBFS/)[1]) }
}

// AAC packets overlap, so a loop that is coded alone is smeared into silence at both ends. This codes it between its own end
// and start, and keeps the loop's packets and one before them, which the edit list hides as it would any encoder's priming.
// The loop must be a whole number of packets; then there is no padding to trim.
function encodeLoop (layer, kilobitsPerSec, file) {
  ffmpeg([
    ...RAW_FORMAT, '-i', '-',
    '-af', `asetpts=N-${MARGIN_FRAMES}`,
    // Noise substitution and intensity stereo would blur the clicks and bubbles, and change the fold to mono.
    '-c:a', 'aac', '-b:a', `${kilobitsPerSec}k`, '-aac_pns', '0', '-aac_is', '0', '-cutoff', '16000',
    '-bsf:a', `noise=amount=0:drop='lt(pts\\,${-PACKET_FRAMES})+gte(pts\\,${layer[0].length})'`,
    '-movie_timescale', String(SAMPLE_RATE_HZ), '-movflags', '+faststart', '-bitexact', file
  ], toRaw(layer, MARGIN_FRAMES))
}

module.exports = { PACKET_FRAMES, decode, measureLoudness, encodeLoop }
