/* eslint-env jest */
const { execFileSync } = require('child_process')
const fs = require('fs')
const os = require('os')
const path = require('path')
const { PACKET_FRAMES, decode, encodeLoop, measureFile } = require('./ffmpeg')
const { SAMPLE_RATE_HZ, filter, highPass, rmsOf } = require('./studio/signal')

const NAMES = ['stream', 'birds', 'campfire', 'rain']
const TIMEOUT_MS = 120000

const fileOf = name => path.resolve(__dirname, `../../assets/samples/${name}.m4a`)
const probe = name => JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', fileOf(name)])).streams
const ratioDb = (samples, reference) => 20 * Math.log10(rmsOf(samples) / rmsOf(reference))

// The end of a loop, followed by its start.
const acrossSeam = (samples, reachFrames) => Float32Array.of(...samples.subarray(-reachFrames), ...samples.subarray(0, reachFrames))

test('the samples take under 4 MB together', () => {
  expect(NAMES.reduce((total, name) => total + fs.statSync(fileOf(name)).size, 0)).toBeLessThan(4e6)
})

test('no two samples are within 3 s of the same length', () => {
  const lengthsSec = NAMES.map(name => Number(probe(name)[0].duration)).sort((a, b) => a - b)
  lengthsSec.slice(1).forEach((lengthSec, index) => expect(lengthSec - lengthsSec[index]).toBeGreaterThan(3))
}, TIMEOUT_MS)

describe.each(NAMES)('%s', name => {
  let channels
  beforeAll(() => { channels = decode(fileOf(name)) }, TIMEOUT_MS)

  test('is 30 s or more of stereo AAC at 44.1 kHz, with no padding', () => {
    expect(probe(name)).toMatchObject([{ codec_name: 'aac', profile: 'LC', channels: 2, sample_rate: '44100', duration_ts: channels[0].length }])
    expect(channels[0].length).toBeGreaterThanOrEqual(30 * SAMPLE_RATE_HZ)
  }, TIMEOUT_MS)

  test('is at -26 LUFS with true peaks under -1 dBFS', () => {
    const { lufs, truePeakDb } = measureFile(fileOf(name))
    expect(Math.abs(lufs + 26)).toBeLessThan(0.5)
    expect(truePeakDb).toBeLessThan(-1)
  }, TIMEOUT_MS)

  test('has width, yet loses under 2 dB when folded to mono', () => {
    const [left, right] = channels.map(channel => channel.subarray(0, 10 * SAMPLE_RATE_HZ))
    const mid = left.map((sample, frame) => sample + right[frame])
    const side = left.map((sample, frame) => sample - right[frame])
    const lossDb = 10 * Math.log10(1 + (rmsOf(side) / rmsOf(mid)) ** 2)
    expect(lossDb).toBeGreaterThan(0.2)
    expect(lossDb).toBeLessThan(2)
  }, TIMEOUT_MS)

  test('has no dip or jump at its seam', () => {
    for (const channel of channels) {
      // Without the bass, which swings too slowly for a level over 6 ms to mean much.
      const joined = filter(acrossSeam(channel, 4096), [highPass(1000)])
      for (const start of [4096 - 256, 4096]) expect(Math.abs(ratioDb(joined.subarray(start, start + 256), joined))).toBeLessThan(6)
    }
  })
})

test('a coded loop is as true at its seam as anywhere', () => {
  const frameCount = 64 * PACKET_FRAMES
  const loop = [601, 907].map(cycles => Float32Array.from({ length: frameCount }, (_, frame) => 0.3 * Math.cos(2 * Math.PI * cycles * frame / frameCount)))
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-loop-'))
  const file = path.join(folder, 'loop.m4a')
  encodeLoop(loop, 128, file)
  const decoded = decode(file)
  fs.rmSync(folder, { recursive: true })

  decoded.forEach((channel, side) => {
    expect(channel.length).toBe(frameCount)
    const error = channel.map((sample, frame) => sample - loop[side][frame])
    expect(ratioDb(acrossSeam(error, 64), loop[side])).toBeLessThan(-45)
  })
}, TIMEOUT_MS)
