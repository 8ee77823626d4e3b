// npm run samples [-- name ...]: synthesises the sample sounds into assets/samples.
const path = require('path')
const { PACKET_FRAMES, encodeLoop, measureFile, measureLayer } = require('./ffmpeg')
const { birds } = require('./sounds/birds')
const { campfire } = require('./sounds/campfire')
const { rain } = require('./sounds/rain')
const { stream } = require('./sounds/stream')
const { mix } = require('./studio/layer')
const { createRandom } = require('./studio/random')
const { SAMPLE_RATE_HZ, dbToGain } = require('./studio/signal')

const FOLDER = path.resolve(__dirname, '../../assets/samples')
// Ambience belongs under a voice, which is usually near -18 LUFS.
const LOUDNESS_LUFS = -26
// Leaves room for the overshoot of coding.
const CEILING = dbToGain(-4)

// The lengths are prime numbers of packets, so the loops drift against each other and a mix does not repeat.
const SAMPLES = {
  stream: { synthesise: stream, seed: 1, packetCount: 2027, kilobitsPerSec: 144 },
  birds: { synthesise: birds, seed: 2, packetCount: 3407, kilobitsPerSec: 96 },
  campfire: { synthesise: campfire, seed: 3, packetCount: 2543, kilobitsPerSec: 144 },
  rain: { synthesise: rain, seed: 4, packetCount: 1777, kilobitsPerSec: 160 }
}

// Rounds off the few clicks that would pass the ceiling, and leaves all below half of it alone.
function softClip (sample) {
  const knee = CEILING / 2
  return Math.abs(sample) <= knee ? sample : Math.sign(sample) * knee * (1 + Math.tanh(Math.abs(sample) / knee - 1))
}

function master (sound) {
  // FFmpeg's meter misreads sound far above full scale, so come close by rms first.
  const layer = mix([[sound, LOUDNESS_LUFS]])
  const gain = dbToGain(LOUDNESS_LUFS - measureLayer(layer).lufs)
  return layer.map(channel => channel.map(sample => softClip(gain * sample)))
}

function makeSample (name) {
  if (!Object.hasOwn(SAMPLES, name)) throw new Error(`Unknown sample "${name}": use ${Object.keys(SAMPLES).join(', ')}`)
  const { synthesise, seed, packetCount, kilobitsPerSec } = SAMPLES[name]
  const lengthSec = packetCount * PACKET_FRAMES / SAMPLE_RATE_HZ
  const file = path.join(FOLDER, `${name}.m4a`)
  encodeLoop(master(synthesise({ random: createRandom(seed), lengthSec })), kilobitsPerSec, file)
  const { lufs, truePeakDb } = measureFile(file)
  console.log(`${name}: ${lengthSec.toFixed(1)} s, ${lufs} LUFS, true peak ${truePeakDb} dBFS`)
}

const names = process.argv.slice(2)
for (const name of names.length > 0 ? names : Object.keys(SAMPLES)) makeSample(name)
