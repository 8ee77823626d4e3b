const { spawnSync } = require('child_process')
const { SAMPLE_RATE_HZ } = require('./studio/signal')

const PACKET_FRAMES = 1024
// The encoder's first two seconds or so are coarse, while it finds its bit rate.
const MARGIN_FRAMES = 256 * PACKET_FRAMES
const RAW_INPUT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '2', '-i', '-']

function ffmpeg (args, input) {
  const { error, status, stdout, stderr } = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], { input, maxBuffer: Infinity })
  if (error || status !== 0) throw new Error(`FFmpeg failed: ${error?.message ?? stderr}`)
  return { stdout, log: stderr.toString() }
}

function toRaw (layer, marginFrames = 0) {
  const { length } = layer[0]
  const samples = new Float32Array(2 * (length + 2 * marginFrames))
  return Buffer.from(samples.map((_, index) => layer[index % 2].at(((index >> 1) - marginFrames) % length)).buffer)
}

function decode (file) {
  return [0, 1].map(side => {
    const { stdout } = ffmpeg(['-i', file, '-af', `pan=mono|c0=c${side}`, '-f', 'f32le', '-'])
    return new Float32Array(new Uint8Array(stdout).buffer)
  })
}

// EBU R 128.
function meter (source, input) {
  const { log } = ffmpeg([...source, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'], input)
  return { lufs: Number(log.match(/I: +(\S+) LUFS/)[1]), truePeakDb: Number(log.match(/Peak: +(\S+) dBFS/)[1]) }
}

const measureFile = file => meter(['-i', file])
const measureLayer = layer => meter(RAW_INPUT, toRaw(layer))

// AAC packets overlap, so a loop that is coded alone is smeared into silence at both ends. This codes it between its own end
// and start, and keeps the loop's packets and one before them, which the edit list hides as it would any encoder's priming.
// The loop must be a whole number of packets; then there is no padding to trim.
function encodeLoop (layer, kilobitsPerSec, file) {
  ffmpeg([
    ...RAW_INPUT,
    '-af', `asetpts=N-${MARGIN_FRAMES}`,
    '-c:a', 'aac', '-b:a', `${kilobitsPerSec}k`, '-cutoff', '16000',
    // With these three tools off, clicks stay sharp and each channel keeps its waveform for the fold to mono.
    '-aac_tns', '0', '-aac_pns', '0', '-aac_is', '0',
    '-bsf:a', `noise=amount=0:drop='lt(pts\\,${-PACKET_FRAMES})+gte(pts\\,${layer[0].length})'`,
    '-movie_timescale', String(SAMPLE_RATE_HZ), '-movflags', '+faststart', '-bitexact', file
  ], toRaw(layer, MARGIN_FRAMES))
}

module.exports = { PACKET_FRAMES, decode, measureFile, measureLayer, encodeLoop }
