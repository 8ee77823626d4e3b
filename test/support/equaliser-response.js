// Measures the equaliser on rendered sound, for the plot and for the tests. It knows nothing of how the filters work.
const RATE_HZ = 44100
const CENTRES_HZ = [60, 230, 910, 3600, 14000]
const SWEEP_HZ = Array.from({ length: 241 }, (_, index) => 20 * 1000 ** (index / 240))
const FLAT = [0, 0, 0, 0, 0]
const EXTREME_SETTINGS = Array.from({ length: 32 }, (_, bits) => CENTRES_HZ.map((_, band) => (bits >> band) & 1 ? 12 : -12))
// Seven seconds of a LibriVox reading, about -30 dBFS in the middle band and with nothing above 7 kHz.
const SPEECH_FILE = '/usr/share/pocketsphinx/test/data/librivox/sense_and_sensibility_01_austen_64kb-0870.wav'

// Each setting gets a slot: time for the change to end, then a click and time for it to ring out.
const SLOT_MS = 600
const LISTEN_FROM_MS = 300
const CLICK_AT_MS = 340
const framesIn = ms => ms * RATE_HZ / 1000

function clickSlot () {
  const samples = new Float32Array(framesIn(SLOT_MS))
  samples[framesIn(CLICK_AT_MS)] = 0.05
  return samples
}

// Goertzel's algorithm.
function levelDb (samples, frequencyHz) {
  const feedback = 2 * Math.cos(2 * Math.PI * frequencyHz / RATE_HZ)
  let last = 0
  let beforeLast = 0
  for (let frame = 0; frame < samples.length; frame++) {
    const next = samples[frame] + feedback * last - beforeLast
    beforeLast = last
    last = next
  }
  return 10 * Math.log10(last ** 2 + beforeLast ** 2 - feedback * last * beforeLast)
}

// For each setting, `(frequencyHz, side) => dB` against the same track with no equaliser. `clickFile` holds `clickSlot()`.
async function measureResponses (renderer, clickFile, settings, track) {
  const sound = await renderer.render({
    durationMs: (settings.length + 1) * SLOT_MS,
    tracks: [{ ...track, files: [clickFile], repeat: true }],
    changes: settings.map((eq, index) => ({ atMs: (index + 1) * SLOT_MS, track: 0, set: { eq } }))
  })
  const slot = (index, side) => sound[side].subarray(framesIn(index * SLOT_MS + LISTEN_FROM_MS), framesIn((index + 1) * SLOT_MS))
  return settings.map((_, index) => (frequencyHz, side = 'left') =>
    levelDb(slot(index + 1, side), frequencyHz) - levelDb(slot(0, side), frequencyHz))
}

// The lower and higher of the sliders on either side. Beyond the ends there is only one.
function neighboursDb (setting, frequencyHz) {
  const below = CENTRES_HZ.findLastIndex(centreHz => centreHz <= frequencyHz)
  const pair = setting.slice(Math.max(0, below), below + 2)
  return [Math.min(...pair), Math.max(...pair)]
}

const centreErrorDb = (setting, responseAt) => Math.max(...CENTRES_HZ.map((centreHz, band) => Math.abs(responseAt(centreHz) - setting[band])))

const overshootDb = (setting, responseAt) => Math.max(0, ...SWEEP_HZ.map(frequencyHz => {
  const [lowDb, highDb] = neighboursDb(setting, frequencyHz)
  const db = responseAt(frequencyHz)
  return Math.max(lowDb - db, db - highDb)
}))

module.exports = {
  CENTRES_HZ, EXTREME_SETTINGS, FLAT, SPEECH_FILE, SWEEP_HZ, centreErrorDb, clickSlot, levelDb, measureResponses, neighboursDb, overshootDb
}
