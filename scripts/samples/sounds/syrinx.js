const { SAMPLE_RATE_HZ, addWrapped, generate, toFrames } = require('../studio/signal')

// A smooth curve (Catmull-Rom) through evenly spaced points, for progress from 0 to 1.
function curveAt (points, progress) {
  const position = progress * (points.length - 1)
  const index = Math.floor(position)
  const part = position - index
  const [before, from, to, after] = [-1, 0, 1, 2].map(offset => points[Math.max(0, Math.min(points.length - 1, index + offset))])
  return from + part * (to - before + part * (2 * before - 5 * from + 4 * to - after + part * (3 * (from - to) + after - before))) / 2
}

// One note. `hz` is its pitch contour; `buzzHz` and `buzz` are the rate and depth of the flutter that makes a trill or a rasp.
// Air pressure drives pitch, level and overtones together, and is never quite steady.
function voice (random, { hz, sec, buzzHz = 0, buzz = 0, overtones = 0.07 }, tuning) {
  const pressureAt = random.drift(70, 0.18, sec)
  const roughnessAt = random.drift(900, 0.007, sec)
  const attackShare = random.between(0.15, 0.4)
  let phase = 0
  return generate(sec, atSec => {
    const progress = atSec / sec
    const flutter = Math.sin(2 * Math.PI * buzzHz * atSec)
    const pressure = pressureAt(atSec)
    const pitchHz = tuning * curveAt(hz, progress) * (1 + buzz * flutter) * pressure ** 0.04 * roughnessAt(atSec)
    phase += 2 * Math.PI * pitchHz / SAMPLE_RATE_HZ
    const swell = Math.sin(Math.PI / 2 * Math.min(1, progress / attackShare, (1 - progress) / 0.35)) ** 2
    const level = swell * pressure * (1 + Math.min(0.7, 8 * buzz) * flutter)
    const third = 3 * pitchHz < SAMPLE_RATE_HZ / 2 ? 0.4 * Math.sin(3 * phase) : 0
    return level * (Math.sin(phase) + overtones * swell * (Math.sin(2 * phase) + third))
  })
}

// Sings notes one after another, each followed by its `restSec`. No two renditions are the same.
function sing (random, notes) {
  const tuning = random.near(1, 0.012)
  let endSec = 0
  const voiced = notes.map(note => {
    const sec = random.near(note.sec, 0.04)
    const startFrame = toFrames(endSec)
    endSec += sec + random.near(note.restSec, 0.06)
    return { startFrame, samples: voice(random, { ...note, sec }, random.near(tuning, 0.006)), gain: random.near(note.gain ?? 1, 0.12) }
  })
  const song = new Float32Array(toFrames(endSec) + 1)
  for (const { samples, startFrame, gain } of voiced) addWrapped(song, samples, startFrame, gain)
  return song
}

module.exports = { sing }
